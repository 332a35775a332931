import type { Customer } from '../../books/tables';
import type { ShareResult, Sharing } from '../../ports/files';
import { ExpectedError } from './failures';
import { usePorts } from './services';
import { type ActionState, useAction } from './use-action';
import { useKeepAwake } from './use-keep-awake';

type ShareAction = (sharing: Sharing) => Promise<ShareResult>;

/** An action that hands something to another app. Android rejects overlapping print and share calls. */
export function useShare(): ActionState<ShareAction> {
  const { sharing } = usePorts();
  const action = useAction({
    kind: 'share',
    execute: async (offer: ShareAction) => requireOffered(await offer(sharing)),
  });
  useKeepAwake(action.isRunning);
  return action;
}

export function requireOffered(result: ShareResult): void {
  if (result === 'printFailed') throw new ExpectedError(result, (t) => t('exporting.printFailed'));
  if (result !== 'offered') throw new ExpectedError(result, (t) => t(`feedback.shareFailures.${result}`));
}

/** Opens the recipient's channel with `text` ready to send or, without that app or a phone number, the share sheet. */
export async function offerMessage(
  sharing: Sharing,
  { phone, channel }: Pick<Customer, 'phone' | 'channel'>,
  text: string,
): Promise<ShareResult> {
  if (phone !== null && channel === 'sms') return sharing.composeSms(phone, text);
  // A wa.me link would open in the browser, which cannot send it.
  if (phone === null || !(await sharing.hasWhatsApp())) return sharing.shareText(text);
  return sharing.openUrl(`https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text)}`);
}

export function offerCall(sharing: Sharing, e164Phone: string): Promise<ShareResult> {
  return sharing.openUrl(`tel:${e164Phone}`);
}
