import type { NewRoundRequest } from '../../src/books/collect/round-commands';
import { type TestBooks, TODAY } from '../support/test-books';

export const RAJU_ROUND: NewRoundRequest = { date: TODAY, collector: 'Raju', areas: [], scope: 'due' };

/** Those due are Usha in Aroor for 30,000, then Neela and Mani in Kaloor for 700 and 1,000. Tara only owes. */
export async function addRoundCustomers({ addCustomer, addSale }: TestBooks) {
  const neelaId = await addCustomer('Neela', { area: 'Kaloor', phone: '9000012345' });
  await addSale(neelaId, '2026-03-31', 400);
  await addSale(neelaId, '2026-04-03', 300);
  await addSale(neelaId, TODAY, 70);
  const ushaId = await addCustomer('Usha', { area: 'Aroor' });
  await addSale(ushaId, '2026-03-01', 30_000, { crates: { cratesOut: 7, cratesBack: null } });
  const maniId = await addCustomer('Mani', { area: 'kaloor ' });
  await addSale(maniId, '2026-03-01', 1000);
  const taraId = await addCustomer('Tara');
  await addSale(taraId, TODAY, 900);
  return { neelaId, ushaId, maniId, taraId };
}
