import type { WaitingBill } from '../../books/sales/waiting-bills';
import type { Customer } from '../../books/tables';
import type { Business } from '../../domain/business';
import { CRATE_FIELDS, type CrateCounts, hasCrates, NO_CRATES } from '../../domain/crates';
import type { Currency } from '../../domain/currency';
import { getActiveUpiId } from '../../domain/upi';
import { describeLine } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import type { Translator } from '../../text/translator';

/** Lines of a message. A false line is omitted. */
export type Paragraph = (string | false)[];

export interface MessageContext {
  business: Business;
  currency: Currency;
  /** For an SMS, which leaves out the lists of fish and bills. */
  isShort: boolean;
}

export function joinParagraphs(paragraphs: Paragraph[], separator = '\n\n'): string {
  return paragraphs
    .map((lines) => lines.filter((line) => line !== false).join('\n'))
    .filter((paragraph) => paragraph !== '')
    .join(separator);
}

export function describeUpi(t: Translator, { business }: MessageContext): Paragraph {
  const upiId = getActiveUpiId(business);
  return [upiId !== null && t('slip.payByUpi', { upiId })];
}

export function describeCrates(
  t: Translator,
  { crateCount }: Customer,
  { business }: MessageContext,
  record: CrateCounts = NO_CRATES,
): Paragraph {
  if (!business.tracksCrates || (crateCount === 0 && !hasCrates(record))) return [];
  return [
    ...CRATE_FIELDS.map((field) => record[field] !== null && t(`slip.${field}`, { number: String(record[field]) })),
    t('slip.cratesHeld', { number: String(crateCount) }),
  ];
}

export function describeWaitingBills(t: Translator, bills: WaitingBill[], { currency }: MessageContext): Paragraph[] {
  return bills.map(({ date, lines }) => [
    t('slip.waitingBill', { date: formatDate(t, date) }),
    ...lines.map((line) => describeLine(t, line, currency)),
  ]);
}
