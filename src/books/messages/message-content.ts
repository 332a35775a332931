import type { DateRange, IsoDate } from '../../domain/date';
import type { MessageSubject } from '../../domain/messages';
import type { ReadContext } from '../context';
import { getCustomer } from '../customers/customer-store';
import { getSlip, getWaitingSlip, type Slip, type WaitingSlip } from '../ledger/slip';
import { listOpenDebits, type OpenDebit } from '../payments/payment-queries';
import { getStatementRecords, type StatementRecords } from '../reporting/statement-records';
import { listWaitingBills, type WaitingBill } from '../sales/waiting-bills';
import type { Customer } from '../tables';

export interface AccountContent {
  kind: 'reminder' | 'balance';
  customer: Customer;
  today: IsoDate;
  debits: OpenDebit[];
  waitingBills: WaitingBill[];
}

export interface StatementContent extends Pick<StatementRecords, 'broughtForward' | 'entries'> {
  kind: 'statement';
  customer: Customer;
  today: IsoDate;
  range: DateRange;
}

/** The figures of a message, before they are put into the customer's language. */
export type MessageContent =
  ({ kind: 'slip' } & Slip) | ({ kind: 'waitingSlip' } & WaitingSlip) | AccountContent | StatementContent;

export async function getMessageContent(context: ReadContext, subject: MessageSubject): Promise<MessageContent> {
  if ('entryId' in subject) return { kind: 'slip', ...(await getSlip(context, subject.entryId)) };
  if ('waitingBillId' in subject)
    return { kind: 'waitingSlip', ...(await getWaitingSlip(context, subject.waitingBillId)) };

  const { customerId } = subject;
  const common = { customer: await getCustomer(context, customerId), today: context.today };
  if (subject.kind === 'statement') {
    const { broughtForward, entries } = await getStatementRecords(context, customerId, subject.range);
    return { ...common, kind: subject.kind, range: subject.range, broughtForward, entries };
  }
  return {
    ...common,
    kind: subject.kind,
    debits: await listOpenDebits(context, customerId),
    waitingBills: await listWaitingBills(context, customerId),
  };
}
