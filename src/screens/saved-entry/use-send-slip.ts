import { getSlip, getWaitingSlip } from '../../books/ledger/slip';
import { buildSlipMessage, buildWaitingSlipMessage } from '../../reports/messages';
import { useTranslator } from '../../ui/use-translator';
import { useBooks, useBusiness, usePorts } from '../common/services';
import { type ActionState, useAction } from '../common/use-action';
import { offerMessage, requireOffered } from '../common/use-share';

/** The id of a sale or payment, or a waiting bill. */
export type SlipSource = number | { waitingBillId: number };

export function useSendSlip(): ActionState<SlipSource> {
  const t = useTranslator();
  const books = useBooks();
  const business = useBusiness();
  const { sharing } = usePorts();

  async function buildMessage(source: SlipSource): Promise<{ phone: string | null; text: string }> {
    if (typeof source === 'number') {
      const slip = await books.read(getSlip, source);
      return { phone: slip.customer.phone, text: buildSlipMessage(t, slip, business) };
    }
    const slip = await books.read(getWaitingSlip, source.waitingBillId);
    return { phone: slip.customer.phone, text: buildWaitingSlipMessage(t, slip, business) };
  }

  return useAction({
    kind: 'share',
    async execute(source: SlipSource) {
      const { phone, text } = await buildMessage(source);
      requireOffered(await offerMessage(sharing, phone, text));
    },
  });
}
