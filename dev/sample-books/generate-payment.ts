import { addDays, type IsoDate } from '../../src/domain/date';
import type { Money } from '../../src/domain/money';
import type { PaymentInput } from '../../src/domain/payment';
import { BANKS, PAYMENT_CHANNELS } from './market';
import type { Random } from './random';

function generateDigits(random: Random, digitCount: number): string {
  return String(random.nextInteger(1, 10 ** digitCount - 1)).padStart(digitCount, '0');
}

export function generatePayment(random: Random, date: IsoDate, amount: Money): PaymentInput {
  const { method, place } = random.pickWeighted(PAYMENT_CHANNELS);
  const payment = { date, amount, method, place };
  switch (method) {
    case 'cash':
      return payment;
    case 'transfer':
      return { ...payment, transferReference: `UTR${generateDigits(random, 9)}` };
    case 'cheque':
      return {
        ...payment,
        chequeNumber: generateDigits(random, 6),
        bank: random.pickItem(BANKS),
        chequeDate: addDays(date, -random.nextInteger(0, 2)),
      };
  }
}
