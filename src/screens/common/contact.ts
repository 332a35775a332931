import type { ShareResult, Sharing } from '../../ports/files';

/** Opens WhatsApp with `text` ready for the owner to send or, without a phone number, the share sheet. */
export function offerMessage(sharing: Sharing, e164Phone: string | null, text: string): Promise<ShareResult> {
  if (e164Phone === null) return sharing.shareText(text);
  return sharing.openUrl(`https://wa.me/${e164Phone.replace('+', '')}?text=${encodeURIComponent(text)}`);
}

export function offerCall(sharing: Sharing, e164Phone: string): Promise<ShareResult> {
  return sharing.openUrl(`tel:${e164Phone}`);
}
