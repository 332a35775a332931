import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { saveBusiness } from '../../books/business/business';
import { type Business, ROUNDING_OPTIONS, THEME_PREFERENCES } from '../../domain/business';
import { joinDetails } from '../../text/format-text';
import { BUSINESS_TEXT, BUSINESS_USE_LABELS, ROUNDING_LABELS, SETTINGS_TEXT, THEME_LABELS } from '../../text/settings';
import { TitledChipGroup } from '../../ui/chips';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import type { RouteProps } from '../navigation';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useBusiness } from '../common/services';
import { useCommand } from '../common/use-command';
import { UnitsField } from './business-fields';
import { CurrencySetting } from './currency-setting';
import { NumberingRow } from './numbering-row';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const books = useBooks();
  const business = useBusiness();
  const command = useCommand({ execute: (changes: Partial<Business>) => books.write(saveBusiness, changes) });

  return (
    <Screen title={SETTINGS_TEXT.title} footer={<FailureNotice failure={command.failure} />}>
      <RowGroup>
        <ListRow
          icon={Store}
          title={BUSINESS_TEXT.title}
          subtitle={joinDetails(business.name, BUSINESS_USE_LABELS[business.useFor])}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon={Lock}
          title={SETTINGS_TEXT.lock}
          subtitle={SETTINGS_TEXT.lockHint}
          onPress={() => navigation.navigate('LockSettings')}
        />
        <NumberingRow />
      </RowGroup>
      <CurrencySetting />
      <TitledChipGroup
        label={SETTINGS_TEXT.rounding}
        options={ROUNDING_OPTIONS}
        value={business.rounding}
        getLabel={(rounding) => ROUNDING_LABELS[rounding]}
        onChange={(rounding) => command.run({ rounding })}
      />
      <Caption>{SETTINGS_TEXT.roundingHint}</Caption>
      <UnitsField value={business.units} onChange={(units) => command.run({ units })} />
      <TitledChipGroup
        label={SETTINGS_TEXT.theme}
        options={THEME_PREFERENCES}
        value={business.theme}
        getLabel={(theme) => THEME_LABELS[theme]}
        onChange={(theme) => command.run({ theme })}
      />
    </Screen>
  );
}
