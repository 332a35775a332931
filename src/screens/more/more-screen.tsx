import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Fish from 'lucide-react-native/icons/fish';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness, usePorts } from '../common/services';
import { useAppNavigation } from '../routes';
import { PrivacyPolicyRow } from './privacy-policy-row';

function MenuLink({
  route,
  icon,
}: {
  route:
    | 'Cheques'
    | 'Transfers'
    | 'Disputes'
    | 'Expenses'
    | 'PastCloses'
    | 'Fish'
    | 'Backup'
    | 'Import'
    | 'AuditLog'
    | 'CheckBooks'
    | 'Settings'
    | 'Licence';
  icon: LucideIcon;
}): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t(`more.links.${route}.title`)}
      subtitle={t(`more.links.${route}.subtitle`)}
      icon={icon}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function MoreScreen(): ReactNode {
  const t = useTranslator();
  const { privacyPolicyUrl } = usePorts();
  const navigation = useAppNavigation();
  const { tracksCrates } = useBusiness();
  return (
    <Screen
      title={t('tabs.More')}
      actions={
        <IconButton
          icon={Languages}
          tone="primary"
          label={t('languages.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Section title={t('sending.dailyWork')}>
        <ListRow
          icon={Route}
          title={t('rounds.title')}
          subtitle={t('rounds.menuHint')}
          onPress={() => navigation.navigate('Rounds')}
        />
        <ListRow
          icon={Send}
          title={t('sending.title')}
          subtitle={t('sending.menuHint')}
          onPress={() => navigation.navigate('Sending', { kind: 'slip' })}
        />
        <MenuLink route="Expenses" icon={Wallet} />
        {tracksCrates && (
          <ListRow
            icon={Package}
            title={t('crates.title')}
            subtitle={t('crates.menuHint')}
            onPress={() => navigation.navigate('Crates')}
          />
        )}
      </Section>
      <Section title={t('more.sections.money')}>
        <MenuLink route="Cheques" icon={Landmark} />
        <MenuLink route="Transfers" icon={ArrowLeftRight} />
        <MenuLink route="Disputes" icon={Scale} />
        <MenuLink route="PastCloses" icon={Moon} />
      </Section>
      <Section title={t('more.sections.books')}>
        <MenuLink route="Backup" icon={CloudUpload} />
        <MenuLink route="Fish" icon={Fish} />
        <MenuLink route="Import" icon={FileSpreadsheet} />
        <MenuLink route="AuditLog" icon={ScrollText} />
        <MenuLink route="CheckBooks" icon={ListChecks} />
      </Section>
      <Section title={t('more.sections.app')}>
        <MenuLink route="Settings" icon={Settings} />
        <MenuLink route="Licence" icon={BadgeCheck} />
        {privacyPolicyUrl !== null && <PrivacyPolicyRow url={privacyPolicyUrl} />}
      </Section>
    </Screen>
  );
}
