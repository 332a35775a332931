import { expect } from '@playwright/test';
import { expectText, openMenuItem, pressButton, startBusiness } from './support/app';
import { test } from './support/fixtures';
import { addCustomer, addPayment, getRelativeDate, getRow, openLedger } from './support/trading';

test('a bank statement confirms a transfer, bounces a returned cheque, and a leftover credit becomes a payment', async ({
  page,
}) => {
  const rows = [
    'UPI/607011110002/NEELA,740,',
    'CLG CHQ DEP 0004417,3000,',
    'NEFT N0520260104 NEELA,1260,',
    'ICE PLANT,,740',
    'CHQ DEP RET 0004417 FUNDS INSUFFICIENT,,3000',
  ];
  const statement = ['Date,Narration,Deposit,Withdrawal', ...rows.map((row) => `${getRelativeDate(0)},${row}`)];
  await startBusiness(page);
  await addCustomer(page, 'Neela Fish Stall', { owes: { amount: 9000, daysOverdue: 1 } });
  await addPayment(page, { amount: 740, method: 'UPI / transfer', reference: '607011110002' });
  await addPayment(page, { amount: 3000, method: 'Cheque', reference: '004417' });

  await openMenuItem(page, 'Transfers');
  await pressButton(page, /bank statement/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(statement.join('\n')) });
  await expectText(page, /3 credits in this statement\s+₹5,000/);
  await pressButton(page, 'Confirm 2 matches');
  await expectText(page, 'Already recorded');
  await getRow(page, 'From Neela Fish Stall?').click();
  await pressButton(page, 'Add as a new payment');
  await pressButton(page, 'Save payment');
  await expectText(page, '₹1,260 from Neela Fish Stall is recorded.');
  await expect(getRow(page, 'From Neela Fish Stall?')).toBeHidden();

  await openLedger(page, 'Neela Fish Stall');
  await expectText(page, /Owes\s+₹7,000/);
});
