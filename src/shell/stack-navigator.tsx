import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
  NativeStackView,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Routes } from '../screens/routes';
import { ReusingStackView } from './reusing-stack-view';

// The native stack destroys a screen when it closes. iOS keeps it all the same, for the swipe back.
const StackView = Platform.OS === 'ios' ? NativeStackView : ReusingStackView;

function StackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, navigation, descriptors, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  return render(<StackView state={state} navigation={navigation} descriptors={descriptors} describe={describe} />);
}

export const Stack: TypedNavigator<NativeStackTypeBag<Routes>> = createNavigatorFactory(StackNavigator)();
