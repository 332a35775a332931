import { File, Paths } from 'expo-file-system';
import { MS_PER_DAY } from '../../src/domain/date';
import { createSharing } from '../../src/phone/sharing';
import { offerCall, offerMessage } from '../../src/screens/common/share-offers';
import { createFile, fileSystem, fullFileSystem, listFileNames } from './file-system';

const OUTGOING_FILE = { fileName: 'Sales.xlsx', mimeType: 'application/octet-stream', bytes: new Uint8Array([1, 2]) };
const PDF = { fileName: 'Bill 7.pdf', html: '<p>Bill</p>' };
const PHONE_NUMBER = '+919000012345';

function launchSharing(overrides = {}) {
  const libraries = {
    isIos: false,
    fileSystem,
    printToFileAsync: jest.fn(async () => ({
      uri: createFile(Paths.cache, 'Print/random.pdf', '%PDF').uri,
      numberOfPages: 1,
    })),
    shareAsync: jest.fn(async () => {}),
    linking: { canOpenURL: jest.fn(async () => true), openURL: jest.fn(async () => true) },
    share: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
    ...overrides,
  };
  return { ...libraries, sharing: createSharing(libraries) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a file', () => {
  test('reaches the share sheet with its content and type', async () => {
    const { sharing, shareAsync } = launchSharing();
    await sharing.shareFile(OUTGOING_FILE);

    const [uri, options] = shareAsync.mock.lastCall;
    expect([[...(await new File(uri).bytes())], options]).toEqual([[1, 2], { mimeType: OUTGOING_FILE.mimeType }]);
  });

  test('that a full disk cut short is neither shared nor kept', async () => {
    const { sharing, shareAsync } = launchSharing({ fileSystem: fullFileSystem });

    expect(await sharing.shareFile(OUTGOING_FILE)).toBe('storageFailed');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('fails to share while Android has another share sheet open', async () => {
    const { sharing, shareAsync } = launchSharing();
    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
    expect(await sharing.shareFile(OUTGOING_FILE)).toBe('sharingFailed');
  });

  test('outlives a restart and the next file of the same name', async () => {
    await launchSharing().sharing.shareFile(OUTGOING_FILE);
    jest.advanceTimersByTime(60_000);
    await launchSharing().sharing.shareFile(OUTGOING_FILE);
    expect(listFileNames(Paths.cache)).toEqual(['Sales.xlsx', 'Sales.xlsx']);
  });

  test('is deleted by a launch more than a day later', async () => {
    await launchSharing().sharing.shareFile(OUTGOING_FILE);
    jest.advanceTimersByTime(MS_PER_DAY + 1);
    launchSharing();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});

describe('a PDF', () => {
  test('is printed on A4 and shared under its own name', async () => {
    const { sharing, printToFileAsync, shareAsync } = launchSharing();
    await sharing.sharePdf(PDF);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: PDF.html, width: 595, height: 842 }));
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Bill%207\.pdf$/), { mimeType: 'application/pdf' });
  });

  test('that cannot be rendered has a result of its own', async () => {
    const { sharing, printToFileAsync } = launchSharing();
    printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
    expect(await sharing.sharePdf(PDF)).toBe('printFailed');
  });

  test('of an interrupted export is deleted by the next launch', () => {
    const file = createFile(Paths.cache, 'Print/interrupted.pdf');
    launchSharing();
    expect(file.exists).toBe(false);
  });
});

describe('a print that hangs', () => {
  function startHangingPrint() {
    const libraries = launchSharing();
    libraries.printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    return { ...libraries, hangingResult: libraries.sharing.sharePdf(PDF) };
  }

  test('does not hold up a file', async () => {
    expect(await startHangingPrint().sharing.shareFile(OUTGOING_FILE)).toBe('offered');
  });

  test('keeps its output while a file is shared', async () => {
    const { sharing } = startHangingPrint();
    const output = createFile(Paths.cache, 'Print/unfinished.pdf');
    await sharing.shareFile(OUTGOING_FILE);
    expect(output.exists).toBe(true);
  });

  test('does not overlap with the next print', async () => {
    const { sharing, printToFileAsync } = startHangingPrint();
    void sharing.sharePdf(PDF);
    await jest.advanceTimersByTimeAsync(119_999);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  test('fails after two minutes, and lets the next print run', async () => {
    const { sharing, hangingResult } = startHangingPrint();
    const results = Promise.all([hangingResult, sharing.sharePdf(PDF)]);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await results).toEqual(['printFailed', 'offered']);
  });
});

describe('a message', () => {
  test('opens the chat where WhatsApp is installed', async () => {
    const { sharing, linking } = launchSharing();
    await offerMessage(sharing, { phone: PHONE_NUMBER, channel: null }, 'Owes 500');
    expect(linking.openURL).toHaveBeenCalledWith('https://wa.me/919000012345?text=Owes%20500');
  });

  test('opens the share sheet where it is not', async () => {
    const { sharing, linking, share } = launchSharing();
    linking.canOpenURL.mockResolvedValue(false);
    await offerMessage(sharing, { phone: PHONE_NUMBER, channel: null }, 'Owes 500');

    expect(share.share).toHaveBeenCalledWith({ message: 'Owes 500' });
    expect(linking.openURL).not.toHaveBeenCalled();
  });
});

test.each([
  ["cancelling iOS's prompt", true, 'offered'],
  ['an Android device without a dialler', false, 'sharingFailed'],
])('a call that does not open because of %s (isIos %s) is %s', async (_, isIos, expectedResult) => {
  const { sharing, linking } = launchSharing({ isIos });
  linking.openURL.mockRejectedValue(new Error(`Unable to open URL: tel:${PHONE_NUMBER}`));
  expect(await offerCall(sharing, PHONE_NUMBER)).toBe(expectedResult);
});

describe('an SMS', () => {
  test.each(['unknown', 'sent', 'cancelled'])('that ends as %s was offered with its text unescaped', async (result) => {
    const sendSMSAsync = jest.fn(async () => ({ result }));
    expect(await launchSharing({ sendSMSAsync }).sharing.composeSms(PHONE_NUMBER, 'A & Sons #4 கடை')).toBe('offered');
    expect(sendSMSAsync).toHaveBeenCalledWith(PHONE_NUMBER, 'A & Sons #4 கடை');
  });

  test('fails on a phone with no SMS app', async () => {
    const sendSMSAsync = () => Promise.reject(new Error('No messaging application available'));
    expect(await launchSharing({ sendSMSAsync }).sharing.composeSms(PHONE_NUMBER, 'Hello')).toBe('sharingFailed');
  });
});
