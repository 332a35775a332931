import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

export type SetupProgress = Record<'hasCustomer' | 'hasSale' | 'hasEarlierSale', 0 | 1>;

const SETUP_PROGRESS = `
  SELECT EXISTS (SELECT 1 FROM customer WHERE id <> ${CASH_ACCOUNT_ID}) AS hasCustomer,
    EXISTS (SELECT 1 FROM saleLine) AS hasSale,
    EXISTS (SELECT 1 FROM saleLine CROSS JOIN entry ON entry.id = saleId WHERE date < ?) AS hasEarlierSale`;

export function getSetupProgress(context: ReadContext): Promise<SetupProgress> {
  return queryOneRow(context, SETUP_PROGRESS, [context.today]);
}
