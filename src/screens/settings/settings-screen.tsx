import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { changeUnit, saveBusiness } from '../../books/business/business';
import { type Business, ROUNDING_OPTIONS, THEME_PREFERENCES } from '../../domain/business';
import type { UnitChange } from '../../domain/units';
import { joinDetails } from '../../text/format-text';
import { TitledChipGroup } from '../../ui/chips';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { SwitchRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useBusiness } from '../common/services';
import { useAction } from '../common/use-action';
import type { RouteProps } from '../routes';
import { UnitsField } from './business-fields';
import { CurrencySetting } from './currency-setting';
import { LanguageChooser } from './language-fields';
import { MessageSettingRow } from './message-setting';
import { NumberingRow } from './numbering-row';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const business = useBusiness();
  const action = useAction({
    execute: (change: Partial<Business> | UnitChange) =>
      'unit' in change ? books.write(changeUnit, change) : books.write(saveBusiness, change),
  });

  return (
    <Screen title={t('settings.title')} footer={<FailureNotice failure={action.failure} />}>
      <LanguageChooser />
      <RowGroup>
        <ListRow
          icon={Store}
          title={t('business.title')}
          subtitle={joinDetails(business.name, t(`business.uses.${business.useFor}`))}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon={Lock}
          title={t('settings.lock')}
          subtitle={t('settings.lockHint')}
          onPress={() => navigation.navigate('LockSettings')}
        />
        <NumberingRow />
        <MessageSettingRow />
        <SwitchRow
          title={t('crates.setting')}
          subtitle={t('crates.settingHint')}
          value={business.tracksCrates}
          onChange={(tracksCrates) => action.run({ tracksCrates })}
        />
      </RowGroup>
      <CurrencySetting />
      <TitledChipGroup
        label={t('settings.rounding')}
        options={ROUNDING_OPTIONS}
        value={business.rounding}
        getLabel={(rounding) => t(`settings.roundings.${rounding}`)}
        onChange={(rounding) => action.run({ rounding })}
      />
      <Caption>{t('settings.roundingHint')}</Caption>
      <TitledChipGroup
        label={t('settings.theme')}
        options={THEME_PREFERENCES}
        value={business.theme}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onChange={(theme) => action.run({ theme })}
      />
      <UnitsField value={business.units} onChange={action.run} />
    </Screen>
  );
}
