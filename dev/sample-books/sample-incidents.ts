import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { recordReturn } from '../../src/books/adjustments/record-return';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import type { Transaction } from '../../src/books/context';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { createCustomer, setCustomerArchived } from '../../src/books/customers/customer-store';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { setItemHidden } from '../../src/books/items/item-store';
import { type NewPaymentRequest, recordPayment } from '../../src/books/payments/payment-commands';
import { editSale, recordSale } from '../../src/books/sales/sale-commands';
import { listSaleLines, resolveItemId } from '../../src/books/sales/sale-lines';
import { queryOneRow } from '../../src/books/sql/query-rows';
import type { Customer } from '../../src/books/tables';
import { addDays } from '../../src/domain/date';
import type { Sale } from '../../src/domain/entry';
import { RUPEE } from './market';

const BOUNCED_CHEQUE_NUMBER = '004417';

function getCustomerByName(tx: Transaction, name: string): Promise<Customer> {
  return queryOneRow(tx, 'SELECT * FROM customer WHERE name = ?', [name]);
}

/** Returns the newest unpaid sale whose first line weighs at least 5 kg. */
function getLatestWeighedSale(tx: Transaction): Promise<Sale> {
  return queryOneRow(
    tx,
    `SELECT entry.* FROM entry JOIN saleLine ON saleId = entry.id AND lineIndex = 0 JOIN item ON item.id = itemId
     WHERE unit = 'kg' AND quantityThousandths >= 5000 AND openAmount > 0 ORDER BY entry.id DESC LIMIT 1`,
  );
}

async function receiveCheque(
  tx: Transaction,
  customerName: string,
  cheque: Pick<NewPaymentRequest, 'amount' | 'chequeNumber' | 'chequeDate'>,
): Promise<void> {
  const { id: customerId } = await getCustomerByName(tx, customerName);
  await recordPayment(tx, { customerId, date: tx.today, method: 'cheque', place: 'field', bank: 'SBI', ...cheque });
}

function receiveUnfundedCheque(tx: Transaction): Promise<void> {
  return receiveCheque(tx, 'Royal Caterers', { amount: 15_000 * RUPEE, chequeNumber: BOUNCED_CHEQUE_NUMBER });
}

function receivePostDatedCheque(tx: Transaction): Promise<void> {
  const chequeDate = addDays(tx.today, 10);
  return receiveCheque(tx, 'Tara Sea Foods', { amount: 10_000 * RUPEE, chequeNumber: '118206', chequeDate });
}

async function bounceUnfundedCheque(tx: Transaction): Promise<void> {
  const cheque = await queryOneRow<{ id: number }>(tx, 'SELECT id FROM entry WHERE chequeNumber = ?', [
    BOUNCED_CHEQUE_NUMBER,
  ]);
  await bounceCheque(tx, { paymentId: cheque.id, date: tx.today, charge: 250 * RUPEE, note: 'Funds insufficient' });
}

async function disputeLatestSale(tx: Transaction, reason: string): Promise<void> {
  await raiseDispute(tx, { entryId: (await getLatestWeighedSale(tx)).id, reason });
}

async function acceptOpenDispute(tx: Transaction): Promise<void> {
  const dispute = await queryOneRow<{ id: number }>(tx, `SELECT id FROM dispute WHERE status = 'open'`);
  await acceptDispute(tx, { disputeId: dispute.id, amount: -200 * RUPEE, resolution: 'Agreed to take 200 off' });
}

async function returnPartOfSale(tx: Transaction): Promise<void> {
  const { id: saleId } = await getLatestWeighedSale(tx);
  await recordReturn(tx, { saleId, date: tx.today, lineIndex: 0, quantityThousandths: 2000, note: 'Gone soft' });
}

async function addMissingLine(tx: Transaction): Promise<void> {
  const { id, customerId, date, discount } = await getLatestWeighedSale(tx);
  const lines = [...(await listSaleLines(tx, id)), { item: 'Transport', unit: null, amount: 150 * RUPEE }];
  await editSale(tx, id, { customerId, date, discount, lines, reason: 'Left out the transport' });
}

async function voidDuplicateSale(tx: Transaction): Promise<void> {
  const { id, customerId, discount } = await getLatestWeighedSale(tx);
  const { sale } = await recordSale(tx, { customerId, date: tx.today, discount, lines: await listSaleLines(tx, id) });
  await voidEntry(tx, { entryId: sale.id, reason: 'Entered twice' });
}

async function payWithWaiver(tx: Transaction): Promise<void> {
  const { id: customerId } = await getCustomerByName(tx, 'Chandra Hotel');
  const amounts = { amount: 4950 * RUPEE, waivedAmount: 50 * RUPEE };
  await recordPayment(tx, { customerId, date: tx.today, method: 'cash', place: 'field', ...amounts });
}

async function writeOffAndArchive(tx: Transaction): Promise<void> {
  const { id: customerId, balance } = await getCustomerByName(tx, 'Sunrise Snack Bar');
  await recordAdjustment(tx, {
    kind: 'writeOff',
    customerId,
    date: tx.today,
    amount: balance,
    note: 'Shop has closed',
  });
  await setCustomerArchived(tx, customerId, true);
}

async function mergeDuplicateCustomer(tx: Transaction): Promise<void> {
  const { id: keptId } = await getCustomerByName(tx, 'Lakshmi Mess');
  const mergedId = await createCustomer(tx, { name: 'Kaloor Canteen' });
  await mergeCustomers(tx, { keptId, mergedId, reason: 'Entered twice' });
}

async function hideFishOutOfSeason(tx: Transaction): Promise<void> {
  await setItemHidden(tx, await resolveItemId(tx, 'Hilsa', 'kg'), true);
}

/** The events that the generator does not produce, by the number of days before today. */
export const INCIDENTS_BY_DAYS_AGO: Record<number, (tx: Transaction) => Promise<void>> = {
  30: mergeDuplicateCustomer,
  21: (tx) => disputeLatestSale(tx, 'Says a lower rate was agreed'),
  19: acceptOpenDispute,
  15: writeOffAndArchive,
  11: receiveUnfundedCheque,
  9: bounceUnfundedCheque,
  7: hideFishOutOfSeason,
  6: payWithWaiver,
  5: returnPartOfSale,
  4: addMissingLine,
  3: voidDuplicateSale,
  2: (tx) => disputeLatestSale(tx, 'Says the weight was 2 kg short'),
  1: receivePostDatedCheque,
};
