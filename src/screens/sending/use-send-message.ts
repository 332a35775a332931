import { getMessageContent } from '../../books/messages/message-content';
import { recordOpenedMessage } from '../../books/messages/opened-messages';
import { isCashAccount } from '../../domain/cash-sale';
import type { MessageSubject } from '../../domain/messages';
import type { Lifecycle } from '../../ports/device';
import type { ShareResult } from '../../ports/files';
import { buildMessage } from '../../reports/messages/build-message';
import { useCustomerTranslator } from '../common/languages';
import { useBooks, useBusiness, usePorts } from '../common/services';
import { offerMessage } from '../common/share-offers';
import { type ActionState, useAction } from '../common/use-action';
import { requireOffered } from '../common/use-share';

/** Resolves as soon as the other app is in front, since the phone may end this process before the owner returns. */
function waitUntilOpened(lifecycle: Lifecycle, offer: () => Promise<ShareResult>): Promise<ShareResult> {
  return new Promise((resolve, reject) => {
    const unsubscribe = lifecycle.subscribe((state) => state === 'background' && resolve('offered'));
    offer().finally(unsubscribe).then(resolve, reject);
  });
}

/** Opens a message in the customer's language and channel, and records that it was opened. */
export function useSendMessage(): ActionState<MessageSubject> {
  const books = useBooks();
  const business = useBusiness();
  const { sharing, lifecycle } = usePorts();
  const getCustomerTranslator = useCustomerTranslator();
  return useAction({
    kind: 'share',
    async execute(subject: MessageSubject) {
      const content = await books.read(getMessageContent, subject);
      const { customer } = content;
      const text = buildMessage(getCustomerTranslator(customer), content, business);
      requireOffered(await waitUntilOpened(lifecycle, () => offerMessage(sharing, customer, text)));
      if (!isCashAccount(customer.id)) await books.write(recordOpenedMessage, customer.id, subject);
    },
  });
}
