import type { ReactNode } from 'react';
import { getSlip, type SavedEntryIds } from '../../books/ledger/slip';
import { buildSlipMessage } from '../../text/messages';
import { offerMessage } from '../shared/contact';
import { useBooks, useBusiness } from '../shared/services';
import { useShare } from '../shared/use-share';

export function useSendSlip(): { sendSlip: (entryIds: SavedEntryIds) => void; failureBanner: ReactNode } {
  const books = useBooks();
  const business = useBusiness();
  const { share, failureBanner } = useShare();
  return {
    failureBanner,
    sendSlip: (entryIds) =>
      share(async (sharing) => {
        const slip = await books.read(getSlip, entryIds);
        return offerMessage(sharing, slip.customer.phone, buildSlipMessage(slip, business));
      }),
  };
}
