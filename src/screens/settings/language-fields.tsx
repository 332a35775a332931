import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { LANGUAGE_SETTING } from '../../books/business/language';
import { APP_LANGUAGES, type AppLanguage, type Language, LANGUAGES } from '../../domain/languages';
import { LANGUAGE_NAMES } from '../../text/languages';
import { ChipGroup, TitledChipGroup } from '../../ui/chips';
import { Column, Row, SectionTitle } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useLanguageState } from '../common/languages';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';

/** The owner's language, which applies at once. The icon and the names read the same in every language. */
export function LanguageChooser(): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const colors = useColors();
  const { ownerLanguage } = useLanguageState();
  const action = useAction({ execute: (language: AppLanguage) => books.write(LANGUAGE_SETTING.setValue, language) });
  return (
    <Column>
      <Row>
        <Languages size={20} color={colors.primary} />
        <SectionTitle>{t('languages.title')}</SectionTitle>
      </Row>
      <ChipGroup
        label={t('languages.title')}
        options={APP_LANGUAGES}
        value={ownerLanguage}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        onChange={action.run}
      />
      <FailureNotice failure={action.failure} />
    </Column>
  );
}

interface CustomerLanguageChipsProps {
  label: string;
  /** The label of null. */
  inheritedLabel: string;
  value: Language | null;
  onChange: (language: Language | null) => void;
}

export function CustomerLanguageChips({
  label,
  inheritedLabel,
  value,
  onChange,
}: CustomerLanguageChipsProps): ReactNode {
  return (
    <TitledChipGroup
      label={label}
      options={['inherited', ...LANGUAGES] as const}
      value={value ?? 'inherited'}
      getLabel={(option) => (option === 'inherited' ? inheritedLabel : LANGUAGE_NAMES[option])}
      onChange={(option) => onChange(option === 'inherited' ? null : option)}
    />
  );
}
