import { File, Paths } from 'expo-file-system';
import { MAX_LOGO_PIXELS } from '../../src/domain/business';
import { createPickers } from '../../src/phone/pickers';
import { createFile, fileSystem, listFileNames } from './file-system';

const CANCELLED = { canceled: true, assets: null };
const CONTENT = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

describe('picking a file', () => {
  function pickFile(file: File, { maxBytes = 3, ...overrides } = {}) {
    const getDocumentAsync = async () => ({ canceled: false, assets: [{ uri: file.uri, name: 'Sales.csv' }] });
    return createPickers({ fileSystem, getDocumentAsync, ...overrides }).pickFile({ maxBytes });
  }

  test('returns its content under the name that the owner saw', async () => {
    const result = await pickFile(createFile(Paths.cache, 'DocumentPicker/random.csv', CONTENT));
    expect(result).toEqual({ status: 'picked', value: { fileName: 'Sales.csv', bytes: CONTENT } });
  });

  test.each([
    ["deletes iOS's copy in the cache", Paths.cache, false],
    ["leaves the owner's own document", Paths.document, true],
  ])('%s', async (_, directory, exists) => {
    const file = createFile(directory, 'Sales.csv', CONTENT);
    await pickFile(file);
    expect(file.exists).toBe(exists);
  });

  test('above the limit does not read it', async () => {
    const file = createFile(Paths.document, 'Sales.csv', CONTENT);
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    expect(await pickFile(file, { maxBytes: 2 })).toEqual({ status: 'tooLarge', fileName: 'Sales.csv', byteCount: 3 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('above the limit is refused even if its provider reports no size', async () => {
    class FileOfUnknownSize extends File {
      get size() {
        return 0;
      }
    }
    const file = createFile(Paths.document, 'Sales.csv', CONTENT);
    const result = await pickFile(file, { maxBytes: 2, fileSystem: { ...fileSystem, File: FileOfUnknownSize } });
    expect(result).toMatchObject({ status: 'tooLarge' });
  });

  test('can be cancelled', async () => {
    const pickers = createPickers({ getDocumentAsync: async () => CANCELLED });
    expect(await pickers.pickFile({ maxBytes: 3 })).toEqual({ status: 'cancelled' });
  });

  test('that cannot be read fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    expect(await pickFile(new File(Paths.document, 'Missing.csv'))).toEqual({ status: 'failed' });
  });
});

describe('picking a logo', () => {
  /** Given one side, expo-image-manipulator keeps the proportions. It saves into the cache. */
  function createImageManipulator(photo: { width: number; height: number }) {
    let scale = 1;
    const saveAsync = async () => ({
      uri: createFile(Paths.cache, 'ImageManipulator/random.png').uri,
      base64: 'cG5n',
      width: photo.width * scale,
      height: photo.height * scale,
    });
    const context = {
      resize({ width, height }) {
        scale = width === undefined ? height / photo.height : width / photo.width;
        return context;
      },
      renderAsync: jest.fn(async () => ({ saveAsync, release() {} })),
      release() {},
    };
    return { context, ImageManipulator: { manipulate: () => context }, SaveFormat: { PNG: 'png' } };
  }

  function pickLogo(photo, imageManipulator = createImageManipulator(photo)) {
    const { uri } = createFile(Paths.cache, 'ImagePicker/random.jpeg');
    const launchImageLibraryAsync = async () => ({ canceled: false, assets: [{ uri, ...photo }] });
    return createPickers({ fileSystem, launchImageLibraryAsync, imageManipulator }).pickLogo();
  }

  test.each([
    [
      { width: 4096, height: 2048 },
      { width: MAX_LOGO_PIXELS, height: MAX_LOGO_PIXELS / 2 },
    ],
    [
      { width: 2048, height: 4096 },
      { width: MAX_LOGO_PIXELS / 2, height: MAX_LOGO_PIXELS },
    ],
  ])('scales a photo of %j to %j', async (photo, expectedSize) => {
    expect(await pickLogo(photo)).toEqual({ status: 'picked', value: { pngBase64: 'cG5n', ...expectedSize } });
  });

  test('leaves no picture in the cache', async () => {
    await pickLogo({ width: 4096, height: 2048 });
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('fails for a picture that does not decode', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const photo = { width: 0, height: 0 };
    const imageManipulator = createImageManipulator(photo);
    imageManipulator.context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
    expect(await pickLogo(photo, imageManipulator)).toEqual({ status: 'failed' });
  });

  test('can be cancelled', async () => {
    const pickers = createPickers({ launchImageLibraryAsync: async () => CANCELLED });
    expect(await pickers.pickLogo()).toEqual({ status: 'cancelled' });
  });
});
