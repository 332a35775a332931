import type { ReactNode } from 'react';
import { buildHandover, type DayTotals } from '../../domain/day-close';
import { formatMoney } from '../../text/format-money';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const METHODS = ['cash', 'cheque', 'transfer', 'total'] as const;

/** One row for each method, because three columns of figures in lakhs do not fit a phone. */
export function HandoverTable({ totals }: { totals: DayTotals }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const handover = buildHandover(totals);
  return (
    <Section title={t('closing.handover')}>
      {METHODS.map((method) => (
        <ListRow
          key={method}
          title={t(method === 'total' ? 'common.total' : `methods.${method}`)}
          subtitle={t('closing.byPlace', {
            field: formatMoney(handover[method].field, currency),
            office: formatMoney(handover[method].office, currency),
          })}
          value={formatMoney(handover[method].total, currency)}
        />
      ))}
    </Section>
  );
}
