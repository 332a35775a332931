import type { ReactNode } from 'react';
import { TAB_LABELS } from '../../text/home';
import { Screen } from '../../ui/screen';

export function CollectScreen(): ReactNode {
  return <Screen title={TAB_LABELS.Collect} />;
}
