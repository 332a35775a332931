import type { MessageContent } from '../../books/messages/message-content';
import type { Business } from '../../domain/business';
import { getCurrency } from '../../domain/currency';
import type { Translator } from '../../text/translator';
import { describeAccount, describeStatement } from './accounts';
import { joinParagraphs, type MessageContext, type Paragraph } from './paragraphs';
import { describeSlip, describeWaitingSlip } from './slips';

function describeContent(t: Translator, content: MessageContent, context: MessageContext): Paragraph[] {
  switch (content.kind) {
    case 'slip':
      return describeSlip(t, content, context);
    case 'waitingSlip':
      return describeWaitingSlip(t, content, context);
    case 'statement':
      return describeStatement(t, content, context);
    case 'reminder':
    case 'balance':
      return describeAccount(t, content, context);
  }
}

/** Returns the text for the customer's channel. It never contains a note or a typed reason. */
export function buildMessage(t: Translator, content: MessageContent, business: Business): string {
  const isShort = content.customer.channel === 'sms';
  const paragraphs = describeContent(t, content, { business, currency: getCurrency(business.currencyCode), isShort });
  return joinParagraphs(paragraphs, isShort ? '\n' : '\n\n');
}
