import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { COMMON_TEXT } from '../../../text/common';
import { RESTORE_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useOwnerConfirmation } from '../../lock/use-owner-confirmation';
import type { RouteProps } from '../../navigation';
import { useIsRunning } from '../backup-services';
import { RestoreFlow } from './restore-flow';

export function RestoreScreen({ navigation, route }: RouteProps<'Restore'>): ReactNode {
  const confirmOwner = useOwnerConfirmation();
  const [isRestored, setIsRestored] = useState(false);
  usePreventRemove(useIsRunning('restore'), () => {});
  const origin = route.params.source;

  if (!isRestored)
    return <RestoreFlow origin={origin} confirmOwner={confirmOwner} onRestored={() => setIsRestored(true)} />;
  const footer = <Button label={COMMON_TEXT.done} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />;
  return (
    <Screen title={RESTORE_TEXT.titles[origin]} footer={footer}>
      <EmptyState icon={CircleCheck} title={RESTORE_TEXT.restored} message={RESTORE_TEXT.restoredHint} />
    </Screen>
  );
}
