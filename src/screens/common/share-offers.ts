import type { Customer } from '../../books/tables';
import type { ShareResult, Sharing } from '../../ports/files';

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
