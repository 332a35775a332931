import type { getDocumentAsync } from 'expo-document-picker';
import type * as ExpoImageManipulator from 'expo-image-manipulator';
import type { ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { type Logo, MAX_LOGO_PIXELS } from '../domain/business';
import type { Pickers, PickFileResult, PickResult } from '../ports/files';
import type { FileSystem } from './file-system';

interface PickerLibraries {
  isIos: boolean;
  fileSystem: FileSystem;
  getDocumentAsync: typeof getDocumentAsync;
  launchImageLibraryAsync: typeof launchImageLibraryAsync;
  imageManipulator: Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>;
}

/** The guard keeps the user's own document safe: `File.delete` also accepts a content: URI. */
function deleteCachedCopy({ File, Paths }: FileSystem, uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

async function pickFile(libraries: PickerLibraries, maxBytes: number): Promise<PickFileResult> {
  const { assets } = await libraries.getDocumentAsync({
    // Android reports inconsistent MIME types for CSV and custom extensions, so the content decides, not a filter.
    type: '*/*',
    // Android would copy a file of any size on the main thread, and can read its content: URI directly.
    copyToCacheDirectory: libraries.isIos,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const fileName = asset.name;
  try {
    const file = new libraries.fileSystem.File(asset.uri);
    if (file.size > maxBytes) return { status: 'tooLarge', fileName, byteCount: file.size };
    const bytes = await file.bytes();
    // An Android provider need not know the size of its document, which then reads as 0.
    if (bytes.length > maxBytes) return { status: 'tooLarge', fileName, byteCount: bytes.length };
    return { status: 'picked', value: { fileName, bytes } };
  } finally {
    deleteCachedCopy(libraries.fileSystem, asset.uri);
  }
}

async function scaleToLogo({ imageManipulator, fileSystem }: PickerLibraries, asset: ImagePickerAsset): Promise<Logo> {
  const { ImageManipulator, SaveFormat } = imageManipulator;
  const size = asset.width >= asset.height ? { width: MAX_LOGO_PIXELS } : { height: MAX_LOGO_PIXELS };
  const context = ImageManipulator.manipulate(asset.uri);
  const image = await context.resize(size).renderAsync();
  const { uri, base64, width, height } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  // Both hold native bitmaps, which would otherwise wait for garbage collection.
  context.release();
  image.release();
  deleteCachedCopy(fileSystem, uri);
  if (base64 === undefined) throw new Error('saveAsync returned no base64 although the option was set');
  return { pngBase64: base64, width, height };
}

async function pickLogo(libraries: PickerLibraries): Promise<PickResult<Logo>> {
  const asset = (await libraries.launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  try {
    return { status: 'picked', value: await scaleToLogo(libraries, asset) };
  } finally {
    deleteCachedCopy(libraries.fileSystem, asset.uri);
  }
}

function reportFailure(error: unknown): { status: 'failed' } {
  console.error(error);
  return { status: 'failed' };
}

export function createPickers(libraries: PickerLibraries): Pickers {
  return {
    pickFile: ({ maxBytes }) => pickFile(libraries, maxBytes).catch(reportFailure),
    pickLogo: () => pickLogo(libraries).catch(reportFailure),
  };
}
