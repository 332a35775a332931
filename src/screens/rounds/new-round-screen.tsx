import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createRound, MAX_ROUND_LEAD_DAYS, type NewRoundRequest } from '../../books/collect/round-commands';
import { listCollectors } from '../../books/collect/round-queries';
import {
  getAmountToCollect,
  listStopCandidates,
  ROUND_SCOPES,
  selectStops,
  type StopCandidate,
} from '../../books/collect/round-stops';
import { addDays } from '../../domain/date';
import { sumBy } from '../../lib/collections';
import { formatMoney } from '../../text/format-money';
import { BlankScreen } from '../../ui/blank-screen';
import { Chip } from '../../ui/chips';
import { FormChipGroup, FormDateField, FormTextField } from '../../ui/fields/form-fields';
import { Column, LAYOUT, Row, SectionTitle } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { useCurrency, useToday } from '../common/services';
import { useDismissOnChange, useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useFormDraft } from '../common/use-draft';
import type { RouteProps } from '../routes';

interface AreaChipsProps {
  candidates: StopCandidate[];
  value: readonly string[];
  onChange: (areas: string[]) => void;
}

function AreaChips({ candidates, value, onChange }: AreaChipsProps): ReactNode {
  const t = useTranslator();
  const areas = [...new Set(candidates.map(({ area }) => area ?? ''))];
  if (areas.length < 2) return null;
  return (
    <Column>
      <SectionTitle>{t('rounds.areas')}</SectionTitle>
      <Row wraps role="group" aria-label={t('rounds.areas')}>
        <Chip
          role="checkbox"
          label={t('rounds.allAreas')}
          isSelected={value.length === 0}
          onPress={() => onChange([])}
        />
        {areas.map((area) => (
          <Chip
            key={area}
            role="checkbox"
            label={area === '' ? t('rounds.noArea') : area}
            isSelected={value.includes(area)}
            onPress={() => onChange(value.includes(area) ? value.filter((other) => other !== area) : [...value, area])}
          />
        ))}
      </Row>
    </Column>
  );
}

export function NewRoundScreen({ navigation }: RouteProps<'NewRound'>): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const form = useForm<NewRoundRequest>({ defaultValues: { collector: '', date: today, areas: [], scope: 'due' } });
  const draft = useFormDraft(form);
  const [date, areas, scope] = useWatch({ control: form.control, name: ['date', 'areas', 'scope'] });
  const collectors = useBooksQuery(listCollectors);
  const candidates = useBooksQuery(listStopCandidates, date);
  const action = useFormAction(form, {
    execute: (request) => draft.write(createRound, request),
    onSuccess: (roundId) => navigation.replace('Round', { roundId }),
  });
  useDismissOnChange(action, [scope, ...areas].join());
  if (!collectors || !candidates) return <BlankScreen />;

  const stops = selectStops(candidates, { areas, scope });
  const total = (
    <Row accessible role="status">
      <Text variant="barBody" tone="muted" style={LAYOUT.fill}>
        {t('rounds.stopCount', { count: stops.length })}
      </Text>
      <Text variant="figure">{formatMoney(sumBy(stops, getAmountToCollect), currency)}</Text>
    </Row>
  );
  return (
    <FormScreen
      title={t('rounds.newRound')}
      form={form}
      action={action}
      submitLabel={t('rounds.create')}
      footer={total}
    >
      <FormTextField
        form={form}
        name="collector"
        label={t('rounds.collector')}
        autoCapitalize="words"
        suggestions={{ label: t('rounds.recentCollectors'), values: collectors }}
      />
      <AreaChips
        candidates={candidates}
        value={areas}
        onChange={(value) => form.setValue('areas', value, { shouldDirty: true })}
      />
      <SectionTitle>{t('rounds.scope')}</SectionTitle>
      <FormChipGroup
        form={form}
        name="scope"
        label={t('rounds.scope')}
        options={ROUND_SCOPES}
        getLabel={(option) => t(`rounds.scopes.${option}`)}
      />
      <FormDateField
        form={form}
        name="date"
        label={t('common.date')}
        today={today}
        maxDate={addDays(today, MAX_ROUND_LEAD_DAYS)}
      />
    </FormScreen>
  );
}
