import type { Books } from '../../src/books/books';
import { getBusiness } from '../../src/books/business/business';
import { getMessageContent } from '../../src/books/messages/message-content';
import type { MessageSubject } from '../../src/domain/messages';
import { buildMessage } from '../../src/reports/messages/build-message';
import { t } from '../support/translator';

export async function readMessage(books: Books, subject: MessageSubject, translator = t) {
  return buildMessage(translator, await books.read(getMessageContent, subject), await books.read(getBusiness));
}
