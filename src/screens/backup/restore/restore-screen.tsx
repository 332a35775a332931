import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useOwnerConfirmation } from '../../lock/lock-context';
import type { RouteProps } from '../../routes';
import { useIsRunning } from '../backup-services';
import { RestoreFlow } from './restore-flow';
import { RestoredScreen } from './restored-screen';

export function RestoreScreen({ navigation, route }: RouteProps<'Restore'>): ReactNode {
  const confirmOwner = useOwnerConfirmation();
  const [isRestored, setIsRestored] = useState(false);
  usePreventRemove(useIsRunning('restore'), () => {});

  if (isRestored) return <RestoredScreen onDone={() => navigation.popTo('Tabs', { screen: 'Home' })} />;
  return (
    <RestoreFlow origin={route.params.source} confirmOwner={confirmOwner} onRestored={() => setIsRestored(true)} />
  );
}
