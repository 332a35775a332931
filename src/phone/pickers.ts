import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type Logo, MAX_LOGO_PIXELS } from '../domain/business';
import type { Pickers, PickFileResult, PickResult } from '../ports/files';

async function pickFile(maxBytes: number): Promise<PickFileResult> {
  // Android reports inconsistent MIME types for CSV and custom extensions, so the content decides, not a filter.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxBytes) return { status: 'tooLarge', fileName: asset.name, byteCount: cachedCopy.size };
    return { status: 'picked', value: { fileName: asset.name, bytes: await cachedCopy.bytes() } };
  } finally {
    cachedCopy.delete();
  }
}

async function pickLogo(): Promise<PickResult<Logo>> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const size = asset.width >= asset.height ? { width: MAX_LOGO_PIXELS } : { height: MAX_LOGO_PIXELS };
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  const { uri, base64, width, height } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  new File(uri).delete();
  return base64 === undefined
    ? { status: 'failed' }
    : { status: 'picked', value: { pngBase64: base64, width, height } };
}

function reportFailure(error: unknown): { status: 'failed' } {
  console.error(error);
  return { status: 'failed' };
}

export const pickers: Pickers = {
  pickFile: ({ maxBytes }) => pickFile(maxBytes).catch(reportFailure),
  pickLogo: () => pickLogo().catch(reportFailure),
};
