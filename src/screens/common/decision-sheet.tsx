import { type ReactNode, useState } from 'react';
import type { AdjustmentDecisions } from '../../books/corrections/apply-correction';
import type { Adjustment } from '../../domain/entry';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from './services';

interface DecisionSheetProps {
  adjustments: Adjustment[];
  onConfirm: (decisions: AdjustmentDecisions) => void;
  onClose: () => void;
}

/** Asks whether to keep or void each adjustment. There is no default answer. */
export function DecisionSheet({ adjustments, onConfirm, onClose }: DecisionSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [decisions, setDecisions] = useState<AdjustmentDecisions>({});
  const isComplete = adjustments.every(({ id }) => id in decisions);
  const footer = <Button label={t('common.continue')} disabled={!isComplete} onPress={() => onConfirm(decisions)} />;

  return (
    <Sheet title={t('feedback.decisionTitle')} onClose={onClose} footer={footer}>
      <Text>{t('feedback.decisionMessage')}</Text>
      {adjustments.map((adjustment) => {
        const { id, amount, date } = adjustment;
        const label = joinDetails(
          getEntryTitle(t, adjustment),
          formatMoney(Math.abs(amount), currency),
          formatDate(t, date),
        );
        return (
          <Card key={id}>
            <Text variant="strong">{label}</Text>
            <ChipGroup
              label={label}
              options={['keep', 'void'] as const}
              value={decisions[id] ?? null}
              getLabel={(decision) => t(`feedback.decisions.${decision}`)}
              onChange={(decision) => setDecisions({ ...decisions, [id]: decision })}
            />
          </Card>
        );
      })}
    </Sheet>
  );
}
