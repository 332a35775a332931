import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { type Logo, MAX_LOGO_PIXELS } from '../domain/business';
import type { Pickers, PickFileResult, PickResult } from '../ports/files';

/** The guard keeps the user's own document safe: `File.delete` also accepts a content: URI. */
function deleteCachedCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

async function pickFile(maxBytes: number): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({
    // Android reports inconsistent MIME types for CSV and custom extensions, so the content decides, not a filter.
    type: '*/*',
    // Android would copy a file of any size on the main thread, and can read its content: URI directly.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  try {
    const file = new File(asset.uri);
    if (file.size > maxBytes) return { status: 'tooLarge', fileName: asset.name, byteCount: file.size };
    return { status: 'picked', value: { fileName: asset.name, bytes: await file.bytes() } };
  } finally {
    deleteCachedCopy(asset.uri);
  }
}

async function scaleToLogo(asset: ImagePickerAsset): Promise<Logo> {
  const size = asset.width >= asset.height ? { width: MAX_LOGO_PIXELS } : { height: MAX_LOGO_PIXELS };
  const context = ImageManipulator.manipulate(asset.uri);
  const image = await context.resize(size).renderAsync();
  const { uri, base64, width, height } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  // Both hold native bitmaps, which would otherwise wait for garbage collection.
  context.release();
  image.release();
  deleteCachedCopy(uri);
  if (base64 === undefined) throw new Error('saveAsync returned no base64 although the option was set');
  return { pngBase64: base64, width, height };
}

async function pickLogo(): Promise<PickResult<Logo>> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  try {
    return { status: 'picked', value: await scaleToLogo(asset) };
  } finally {
    deleteCachedCopy(asset.uri);
  }
}

function reportFailure(error: unknown): { status: 'failed' } {
  console.error(error);
  return { status: 'failed' };
}

export const pickers: Pickers = {
  pickFile: ({ maxBytes }) => pickFile(maxBytes).catch(reportFailure),
  pickLogo: () => pickLogo().catch(reportFailure),
};
