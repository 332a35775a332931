import { getSlip } from '../../books/ledger/slip';
import { buildSlipMessage } from '../../reports/messages';
import { useTranslator } from '../../ui/use-translator';
import { useBooks, useBusiness, usePorts } from '../common/services';
import { type ActionState, useAction } from '../common/use-action';
import { offerMessage, requireOffered } from '../common/use-share';

export function useSendSlip(): ActionState<number> {
  const t = useTranslator();
  const books = useBooks();
  const business = useBusiness();
  const { sharing } = usePorts();
  return useAction({
    kind: 'share',
    async execute(entryId: number) {
      const slip = await books.read(getSlip, entryId);
      requireOffered(await offerMessage(sharing, slip.customer.phone, buildSlipMessage(t, slip, business)));
    },
  });
}
