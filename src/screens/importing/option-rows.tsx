import { type ReactElement, type ReactNode, useState } from 'react';
import { COLLECTION_PLACES, PAYMENT_METHODS } from '../../domain/entry';
import { UNITS } from '../../domain/quantity';
import type { Defaults, ReadOptions } from '../../importing/records/options';
import type { Source } from '../../importing/records/source';
import type { FormatAssumption } from '../../importing/table/column-formats';
import { describeAssumption, describeDefault } from '../../importing/wording/notices';
import type { RowMessage } from '../../importing/wording/problems';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { DateSheet } from '../../ui/fields/date-field';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import type { OptionsState } from './use-reading';

const DEFAULT_CHOICES = {
  method: PAYMENT_METHODS,
  place: COLLECTION_PLACES,
  paidBy: ['cash', 'bank'],
  unit: UNITS,
} as const;

function ChangeRow({ title, message, onPress }: RowMessage & { onPress: () => void }): ReactNode {
  const t = useTranslator();
  const button = (
    <Button
      variant="link"
      label={t('common.change')}
      accessibilityLabel={t('importPreview.change', { subject: title })}
      onPress={onPress}
    />
  );
  return <ListRow title={title} subtitle={message} actions={button} />;
}

function invertAssumption(options: ReadOptions, assumption: FormatAssumption): Partial<ReadOptions> {
  if (assumption.code === 'dateOrder') {
    const order = assumption.order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
    return { dateOrders: { ...options.dateOrders, [assumption.field]: order } };
  }
  return {
    decimalMarks: { ...options.decimalMarks, [assumption.field]: assumption.mark === '.' ? ',' : '.' },
  };
}

function DefaultRow({
  name,
  options,
  onOptionsChange,
}: OptionsState & { name: keyof Defaults; options: ReadOptions }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`importDefaults.names.${name}`);
  const closeSheet = (): void => setIsOpen(false);

  function selectValue(value: string): void {
    onOptionsChange({ [name]: value });
    closeSheet();
  }

  return (
    <>
      <ChangeRow {...describeDefault(t, name, options)} onPress={() => setIsOpen(true)} />
      {isOpen && name === 'balanceDate' && (
        <DateSheet
          label={label}
          today={today}
          maxDate={today}
          value={options[name]}
          onChange={selectValue}
          onClose={closeSheet}
        />
      )}
      {isOpen && name !== 'balanceDate' && (
        <Sheet title={label} onClose={closeSheet}>
          <ChipGroup
            label={label}
            options={DEFAULT_CHOICES[name]}
            value={options[name]}
            getLabel={(value) => t(`importDefaults.values.${value}`)}
            onChange={selectValue}
          />
        </Sheet>
      )}
    </>
  );
}

/** Returns a row for each format and default that a file's sheets assumed. */
export function renderOptionRows(
  t: Translator,
  sources: Source | Source[],
  { onOptionsChange }: OptionsState,
): ReactElement[] {
  const rowsByKey = new Map<string, ReactElement>();
  for (const source of [sources].flat()) {
    const { options } = source;
    for (const assumption of source.assumptions) {
      const onPress = (): void => onOptionsChange(invertAssumption(options, assumption));
      const key = `format ${assumption.field}`;
      rowsByKey.set(key, <ChangeRow key={key} {...describeAssumption(t, assumption, source)} onPress={onPress} />);
    }
    for (const name of source.usedDefaults) {
      rowsByKey.set(name, <DefaultRow key={name} name={name} options={options} onOptionsChange={onOptionsChange} />);
    }
  }
  return [...rowsByKey.values()];
}

export function renderNoticeRows(notices: RowMessage[]): ReactElement[] {
  return notices.map(({ title, message }) => <ListRow key={title + message} title={title} subtitle={message} />);
}
