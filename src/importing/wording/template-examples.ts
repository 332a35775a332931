import type { ImportType } from '../../books/import-tables';
import type { Translator } from '../../text/translator';
import type { Field } from '../headers/headers';

const EXAMPLE_CUSTOMER = 'Neela Fish Stall';
const EXAMPLE_BILL = { date: '5 Mar 2026', billNumber: '101', customer: EXAMPLE_CUSTOMER };
const EXAMPLE_PAYMENT = { date: '9 Mar 2026', customer: EXAMPLE_CUSTOMER };

/** A template has one column for each field that its examples use. */
export function getTemplateExamples(t: Translator): Record<ImportType, Partial<Record<Field, string | number>>[]> {
  return {
    customers: [
      {
        customer: EXAMPLE_CUSTOMER,
        phone: '+91 90000 12345',
        area: 'Market Road',
        creditDays: 7,
        creditLimit: 50000,
        balance: 4200,
        date: '1 Mar 2026',
        dueDate: '15 Feb 2026',
      },
      {
        customer: 'Tara Hotel',
        creditDays: 15,
        balance: '600 Cr',
        date: '1 Mar 2026',
        note: t('importFiles.advanceExample'),
      },
    ],
    sales: [
      { ...EXAMPLE_BILL, item: 'Sardine', quantity: 12.5, unit: 'kg', rate: 140, amount: 1750, discount: 50 },
      { ...EXAMPLE_BILL, item: 'Ice', amount: 100 },
      {
        ...EXAMPLE_BILL,
        billNumber: '102',
        amount: 4200,
        dueDate: '20 Mar 2026',
        note: t('importFiles.amountExample'),
      },
    ],
    payments: [
      { ...EXAMPLE_PAYMENT, paid: 500, method: 'Cash', place: 'Field' },
      {
        ...EXAMPLE_PAYMENT,
        paid: 3000,
        method: 'Cheque',
        chequeNumber: '004417',
        bank: 'SBI',
        chequeDate: '12 Mar 2026',
      },
      { ...EXAMPLE_PAYMENT, paid: 740, method: 'UPI', reference: '607011110002' },
    ],
    expenses: [
      { date: '5 Mar 2026', category: 'Ice', amount: 800, method: 'Cash', note: t('importFiles.noteExample') },
    ],
  };
}
