import type { Logo } from '../domain/business';

/** `offered` means only that the share sheet or app opened: the platform does not report what the user did there. */
export type ShareResult = 'offered' | 'storageFailed' | 'printFailed' | 'sharingFailed';

export interface OutgoingFile {
  /** With its extension, and already safe as a file name. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  shareFile(file: OutgoingFile): Promise<ShareResult>;
  /** Renders `html` to an A4 PDF and shares it. */
  sharePdf(pdf: { fileName: string; html: string }): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Hands a tel: or https: URL to the app that handles it. */
  openUrl(url: string): Promise<ShareResult>;
  hasWhatsApp(): Promise<boolean>;
  /** Opens the SMS app with `text` ready to send, and resolves when the user comes back. */
  composeSms(e164Phone: string, text: string): Promise<ShareResult>;
}

export type PickResult<Value> = { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'failed' };

export interface IncomingFile {
  fileName: string;
  bytes: Uint8Array;
}

export type PickFileResult = PickResult<IncomingFile> | { status: 'tooLarge'; fileName: string; byteCount: number };

export interface Pickers {
  /** A file above `maxBytes` is reported without being read. */
  pickFile(options: { maxBytes: number }): Promise<PickFileResult>;
  /** The image is scaled down to `MAX_LOGO_PIXELS`. */
  pickLogo(): Promise<PickResult<Logo>>;
}
