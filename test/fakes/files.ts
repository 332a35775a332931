import type { Logo } from '../../src/domain/business';
import type { IncomingFile, OutgoingFile, Pickers, ShareResult, Sharing } from '../../src/ports/files';

export interface FakeSharing extends Sharing {
  result: ShareResult;
  files: OutgoingFile[];
  pdfs: { fileName: string; html: string }[];
  texts: string[];
  urls: string[];
  smsMessages: { phone: string; text: string }[];
}

/** Records everything that is shared, and answers with `result`. */
export function createFakeSharing(): FakeSharing {
  async function recordItem<Item>(items: Item[], item: Item): Promise<ShareResult> {
    items.push(item);
    return sharing.result;
  }
  const sharing: FakeSharing = {
    result: 'offered',
    files: [],
    pdfs: [],
    texts: [],
    urls: [],
    smsMessages: [],
    shareFile: (file) => recordItem(sharing.files, file),
    sharePdf: (pdf) => recordItem(sharing.pdfs, pdf),
    shareText: (text) => recordItem(sharing.texts, text),
    openUrl: (url) => recordItem(sharing.urls, url),
    composeSms: (phone, text) => recordItem(sharing.smsMessages, { phone, text }),
    hasWhatsApp: async () => true,
  };
  return sharing;
}

export interface FakePickers extends Pickers {
  /** Null cancels the picker. */
  nextFile: IncomingFile | null;
  nextLogo: Logo | null;
}

export function createFakePickers(): FakePickers {
  const pickers: FakePickers = {
    nextFile: null,
    nextLogo: null,
    async pickFile({ maxBytes }) {
      const file = pickers.nextFile;
      if (!file) return { status: 'cancelled' };
      if (file.bytes.length > maxBytes)
        return { status: 'tooLarge', fileName: file.fileName, byteCount: file.bytes.length };
      return { status: 'picked', value: file };
    },
    pickLogo: async () => (pickers.nextLogo ? { status: 'picked', value: pickers.nextLogo } : { status: 'cancelled' }),
  };
  return pickers;
}
