import './share-dialog.css';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { ShareResult, Sharing } from '../../src/ports/files';
import type { FakeLifecycle } from '../../test/fakes/device';
import { FilePreview, PdfPreview } from './file-previews';

/** Stands in for the share sheet. Like the real one, it resolves when it is closed. */
function showShareDialog(title: string, content: ReactNode): Promise<void> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.id = 'share-dialog';
  dialog.ariaLabel = 'Share';
  const root = createRoot(dialog);
  root.render(
    <>
      <h2>{title}</h2>
      {content}
      <button onClick={() => dialog.close()}>Close</button>
    </>,
  );
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve();
    });
  });
}

export function createDevSharing(lifecycle: FakeLifecycle): { port: Sharing; controls: ReactNode } {
  let result: ShareResult = 'offered';
  let hasWhatsApp = true;

  async function offerContent(title: string, content: ReactNode): Promise<ShareResult> {
    if (result === 'offered') await showShareDialog(title, content);
    return result;
  }

  /** As on a phone, this app is in the background while the other one is open. */
  async function openOtherApp(title: string, text: string | null): Promise<ShareResult> {
    if (result !== 'offered') return result;
    lifecycle.emitState('background');
    return offerContent(title, <pre>{text}</pre>).finally(() => lifecycle.emitState('active'));
  }

  const port: Sharing = {
    async shareFile(file) {
      const url = URL.createObjectURL(new Blob([file.bytes.slice()], { type: file.mimeType }));
      const content = (
        <>
          <FilePreview file={file} />
          <a download={file.fileName} href={url}>
            Save
          </a>
        </>
      );
      return offerContent(file.fileName, content).finally(() => URL.revokeObjectURL(url));
    },
    sharePdf: ({ fileName, html }) => offerContent(fileName, <PdfPreview html={html} />),
    shareText: (text) => offerContent('Share text', <pre>{text}</pre>),
    // The URL is displayed, never opened: the sample books' phone numbers are invented.
    openUrl: (url) => openOtherApp(url.replace(/\?.*/, ''), new URL(url).searchParams.get('text')),
    composeSms: (e164Phone, text) => openOtherApp(`SMS to ${e164Phone}`, text),
    hasWhatsApp: async () => hasWhatsApp,
  };

  const controls = (
    <fieldset>
      <legend>Sharing</legend>
      <select aria-label="Sharing result" onChange={(event) => (result = event.target.value as ShareResult)}>
        <option value="offered">Works</option>
        <option value="storageFailed">Storage is refused</option>
        <option value="sharingFailed">Sharing is refused</option>
      </select>
      <label>
        <input type="checkbox" onChange={(event) => (hasWhatsApp = !event.target.checked)} /> No WhatsApp
      </label>
    </fieldset>
  );
  return { port, controls };
}
