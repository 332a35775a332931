import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { ShareResult, Sharing } from '../ports/files';

const A4_POINTS = { width: 595, height: 842 };

function getShareResult(attempt: Promise<unknown>): Promise<ShareResult> {
  return attempt.then(
    () => 'offered',
    () => 'sharingFailed',
  );
}

async function writeAndShare(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void>,
): Promise<ShareResult> {
  let file: File;
  try {
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    file = new File(directory, fileName);
    await writeFile(file);
  } catch {
    return 'storageFailed';
  }
  return getShareResult(shareAsync(file.uri, { mimeType }));
}

export function createSharing(): Sharing {
  return {
    shareFile: ({ fileName, mimeType, bytes }) => writeAndShare(fileName, mimeType, async (file) => file.write(bytes)),
    sharePdf: ({ fileName, html }) =>
      writeAndShare(fileName, 'application/pdf', async (file) => {
        const { uri } = await printToFileAsync({ html, ...A4_POINTS });
        await new File(uri).move(file);
      }),
    shareText: (message) => getShareResult(Share.share({ message })),
    openUrl: (url) => getShareResult(Linking.openURL(url)),
  };
}
