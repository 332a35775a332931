import { Mutex } from 'async-mutex';
import type { File } from 'expo-file-system';
import type { FilePrintOptions, printToFileAsync } from 'expo-print';
import type { shareAsync } from 'expo-sharing';
import type { sendSMSAsync } from 'expo-sms';
import type { Linking, Share } from 'react-native';
import { MS_PER_DAY } from '../domain/date';
import { A4_PAGE } from '../lib/paper';
import type { ShareResult, Sharing } from '../ports/files';
import { type FileSystem, writeWholeFile } from './file-system';

/** In the cache. Each shared file has its own subdirectory, named by its creation time, so none is overwritten. */
const SHARED_DIRECTORY_NAME = 'shared';

/** In the cache. expo-print writes here, and an interrupted export leaves its file behind. */
const PRINT_DIRECTORY_NAME = 'Print';

/** A receiving app can read a file after the share sheet has closed, and even after this app has restarted. */
const RETENTION_MS = MS_PER_DAY;

/** expo-print never settles if its web view is killed, as it can be for lack of memory. */
const PRINT_TIMEOUT_MS = 120_000;

const PRINT_OPTIONS: FilePrintOptions = {
  width: A4_PAGE.width,
  height: A4_PAGE.height,
  // iOS only. Android takes the margins from the document's @page rule.
  margins: { top: A4_PAGE.margin, right: A4_PAGE.margin, bottom: A4_PAGE.margin, left: A4_PAGE.margin },
  // Android only. Without it the WebView keeps its own zoom, which follows the phone's text size.
  textZoom: 100,
};

interface SharingLibraries {
  isIos: boolean;
  fileSystem: FileSystem;
  printToFileAsync: typeof printToFileAsync;
  shareAsync: typeof shareAsync;
  sendSMSAsync: typeof sendSMSAsync;
  linking: Pick<typeof Linking, 'canOpenURL' | 'openURL'>;
  share: Pick<typeof Share, 'share'>;
}

/** Cleanup must not stop a launch or an export, and the next one retries it. */
function deleteCachedFiles(
  { Directory, Paths }: FileSystem,
  directoryName: string,
  isExpired: (name: string) => boolean,
): void {
  try {
    const directory = new Directory(Paths.cache, directoryName);
    for (const child of directory.exists ? directory.list() : []) {
      if (isExpired(child.name)) child.delete();
    }
  } catch (error) {
    console.warn(error);
  }
}

function deleteExpiredShares(fileSystem: FileSystem): void {
  // The absolute age also expires a file that was written while the clock was set ahead.
  deleteCachedFiles(fileSystem, SHARED_DIRECTORY_NAME, (name) => Math.abs(Date.now() - Number(name)) > RETENTION_MS);
}

function createOutputFile({ Directory, File, Paths }: FileSystem, fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function getShareResult(attempt: Promise<unknown>): Promise<ShareResult> {
  return attempt.then(
    () => 'offered',
    () => 'sharingFailed',
  );
}

async function writeAndShare(
  libraries: SharingLibraries,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  writeFile: (file: File) => Promise<void>,
): Promise<ShareResult> {
  deleteExpiredShares(libraries.fileSystem);
  let file: File;
  try {
    file = createOutputFile(libraries.fileSystem, fileName);
    await writeFile(file);
  } catch {
    return 'storageFailed';
  }
  return getShareResult(libraries.shareAsync(file.uri, { mimeType }));
}

/** Returns the URI of the PDF, or null after a failure or the timeout. */
function printPdf(libraries: SharingLibraries, html: string): Promise<string | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), PRINT_TIMEOUT_MS);
    libraries
      .printToFileAsync({ html, ...PRINT_OPTIONS })
      .finally(() => clearTimeout(timeout))
      .then(
        ({ uri }) => resolve(uri),
        () => resolve(null),
      );
  });
}

/** Deletes expired temporary files now, and before each file that it shares. */
export function createSharing(libraries: SharingLibraries): Sharing {
  const { isIos, fileSystem, linking, share } = libraries;
  // Overlapping print calls can hang on Android.
  const printMutex = new Mutex();
  deleteCachedFiles(fileSystem, PRINT_DIRECTORY_NAME, () => true);
  deleteExpiredShares(fileSystem);

  return {
    shareFile: ({ bytes, ...details }) =>
      writeAndShare(libraries, details, async (file) => writeWholeFile(file, bytes)),
    async sharePdf({ fileName, html }) {
      const uri = await printMutex.runExclusive(() => printPdf(libraries, html));
      if (uri === null) return 'printFailed';
      return writeAndShare(libraries, { fileName, mimeType: 'application/pdf' }, (file) =>
        new fileSystem.File(uri).move(file),
      );
    },
    shareText: (message) => getShareResult(share.share({ message })),
    async openUrl(url) {
      const result = await getShareResult(linking.openURL(url));
      // iOS asks before it calls, and reports Cancel as a failure to open the URL.
      return isIos && url.startsWith('tel:') ? 'offered' : result;
    },
    // An sms: link has no body that both platforms document.
    composeSms: (e164Phone, text) => getShareResult(libraries.sendSMSAsync(e164Phone, text)),
    // Both platforms answer only for a scheme that app.config.ts declares.
    hasWhatsApp: () => linking.canOpenURL('whatsapp://send'),
  };
}
