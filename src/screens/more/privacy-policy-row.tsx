import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useShare } from '../common/use-share';

export function PrivacyPolicyRow({ url }: { url: string }): ReactNode {
  const t = useTranslator();
  const share = useShare();
  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={t('privacyPolicy.title')}
        subtitle={t('privacyPolicy.subtitle')}
        onPress={() => share.run((sharing) => sharing.openUrl(url))}
      />
      <FailureNotice failure={share.failure} />
    </>
  );
}
