import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { MS_PER_DAY } from '../domain/date';
import { A4_PAGE } from '../lib/paper';
import type { ShareResult, Sharing } from '../ports/files';

/** In the cache. Each shared file has its own subdirectory, named by its creation time, so none is overwritten. */
const SHARED_DIRECTORY_NAME = 'shared';

/** In the cache. expo-print writes here, and an interrupted export leaves its file behind. */
const PRINT_DIRECTORY_NAME = 'Print';

/** A receiving app can read a file after the share sheet has closed, and even after this app has restarted. */
const RETENTION_MS = MS_PER_DAY;

const PRINT_OPTIONS: FilePrintOptions = {
  width: A4_PAGE.width,
  height: A4_PAGE.height,
  // iOS only. Android takes the margins from the document's @page rule.
  margins: { top: A4_PAGE.margin, right: A4_PAGE.margin, bottom: A4_PAGE.margin, left: A4_PAGE.margin },
  // Android only. Without it the WebView keeps its own zoom, which follows the phone's text size.
  textZoom: 100,
};

function deleteExpiredFiles(): void {
  try {
    const printDirectory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME);
    if (printDirectory.exists) printDirectory.delete();
    const sharedDirectory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    for (const directory of sharedDirectory.exists ? sharedDirectory.list() : []) {
      // The absolute age also expires a file that was written while the clock was set ahead.
      if (Math.abs(Date.now() - Number(directory.name)) > RETENTION_MS) directory.delete();
    }
  } catch (error) {
    // Cleanup must not stop a launch or an export, and the next one retries it.
    console.warn(error);
  }
}

function createOutputFile(fileName: string): File {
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

/** Deletes expired temporary files now, and before each file that it shares. */
export function createSharing(): Sharing {
  // Overlapping print calls can hang on Android, and cleanup must not run during one.
  const writeMutex = new Mutex();

  async function writeAndShare(
    fileName: string,
    mimeType: string,
    writeFile: (file: File) => Promise<void>,
  ): Promise<ShareResult> {
    let uri: string;
    try {
      uri = await writeMutex.runExclusive(async () => {
        deleteExpiredFiles();
        const file = createOutputFile(fileName);
        await writeFile(file);
        return file.uri;
      });
    } catch {
      return 'storageFailed';
    }
    return getShareResult(shareAsync(uri, { mimeType }));
  }

  deleteExpiredFiles();
  return {
    shareFile: ({ fileName, mimeType, bytes }) => writeAndShare(fileName, mimeType, async (file) => file.write(bytes)),
    sharePdf: ({ fileName, html }) =>
      writeAndShare(fileName, 'application/pdf', async (file) => {
        const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
        await new File(uri).move(file);
      }),
    shareText: (message) => getShareResult(Share.share({ message })),
    openUrl: (url) => getShareResult(Linking.openURL(url)),
  };
}
