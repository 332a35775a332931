import type { ReactNode } from 'react';
import { getSlip } from '../../books/ledger/slip';
import { buildSlipMessage } from '../../text/messages';
import { offerMessage } from '../common/contact';
import { useBooks, useBusiness } from '../common/services';
import { useShare } from '../common/use-share';

export function useSendSlip(): { sendSlip: (entryId: number) => void; failureBanner: ReactNode } {
  const books = useBooks();
  const business = useBusiness();
  const { share, failureBanner } = useShare();
  return {
    failureBanner,
    sendSlip: (entryId) =>
      share(async (sharing) => {
        const slip = await books.read(getSlip, entryId);
        return offerMessage(sharing, slip.customer.phone, buildSlipMessage(slip, business));
      }),
  };
}
