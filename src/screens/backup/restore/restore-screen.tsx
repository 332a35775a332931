import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOwnerConfirmation } from '../../lock/lock-context';
import type { RouteProps } from '../../routes';
import { useIsRunning } from '../backup-services';
import { RestoreFlow } from './restore-flow';

export function RestoreScreen({ navigation, route }: RouteProps<'Restore'>): ReactNode {
  const confirmOwner = useOwnerConfirmation();
  usePreventRemove(useIsRunning('restore'), () => {});
  return <RestoreFlow origin={route.params.source} confirmOwner={confirmOwner} />;
}
