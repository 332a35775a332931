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

/** Opens WhatsApp with `text` ready for the owner to send or, without it or a phone number, the share sheet. */
export async function offerMessage(sharing: Sharing, e164Phone: string | null, text: string): Promise<ShareResult> {
  // A wa.me link would open in the browser, which cannot send it.
  if (e164Phone === null || !(await sharing.hasWhatsApp())) return sharing.shareText(text);
  return sharing.openUrl(`https://wa.me/${e164Phone.replace('+', '')}?text=${encodeURIComponent(text)}`);
}

export function offerCall(sharing: Sharing, e164Phone: string): Promise<ShareResult> {
  return sharing.openUrl(`tel:${e164Phone}`);
}
