import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { RowMessage } from '../../importing/wording/problems';
import { ListRow } from '../../ui/list-row';

export function ErrorRow({ title, message, onPress }: RowMessage & { onPress?: () => void }): ReactNode {
  return <ListRow icon={CircleAlert} iconTone="danger" title={title} subtitle={message} onPress={onPress} />;
}
