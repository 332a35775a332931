import { addDays, type DateRange, type IsoDate } from './date';

export const CHANNELS = ['whatsapp', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export const QUEUE_KINDS = ['slip', 'reminder', 'statement'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

/** What a message to a customer is about. */
export type MessageSubject =
  | { kind: 'slip'; entryId: number }
  | { kind: 'slip'; waitingBillId: number }
  | { kind: 'reminder' | 'balance'; customerId: number }
  | { kind: 'statement'; customerId: number; range: DateRange };

/** Returns the month that ends on `date` or, on any other day, the month before. */
export function getStatementMonth(date: IsoDate): DateRange {
  const to = addDays(`${addDays(date, 1).slice(0, 7)}-01`, -1);
  return { from: `${to.slice(0, 7)}-01`, to };
}
