import { randomBytes } from 'node:crypto';
import { createDriveClient } from '../../src/backup/drive/drive-client';
import { createFakeGoogleAuth } from '../fakes/backup-ports';
import { createFakeClock, createFakeNetwork } from '../fakes/device';
import { createFakeDrive } from '../fakes/drive/fake-drive';
import { expectFailure } from './backup-phone';

const LARGE_CONTENT = new Uint8Array(randomBytes(9 * 262_144 + 1));

async function createClient() {
  const drive = createFakeDrive();
  const googleAuth = createFakeGoogleAuth(drive);
  googleAuth.session = drive;
  const clock = createFakeClock(0);
  const controller = new AbortController();
  const network = createFakeNetwork();
  const sleep = jest.fn(async () => {});
  const client = createDriveClient({
    fetch: drive.fetch,
    sleep,
    startTimer: clock.startTimer,
    googleAuth,
    network,
    signal: controller.signal,
  });
  const createFile = (content = new Uint8Array([1, 2, 3])) =>
    client.createFile({ metadata: { name: 'file.bin' }, content });
  const hasLargeContent = (file) => Buffer.compare(drive.files.get(file.id).content, LARGE_CONTENT) === 0;

  /** Applies `fault` to the matching request with this 1-based ordinal. */
  function failRequest(pattern, ordinal, fault) {
    let matchCount = 0;
    drive.getFault = (requestLine) => (pattern.test(requestLine) && ++matchCount === ordinal ? fault : undefined);
  }
  return { clock, controller, drive, googleAuth, network, sleep, client, createFile, hasLargeContent, failRequest };
}

describe('requests', () => {
  test('the account has its address', async () => {
    const { client } = await createClient();
    expect(await client.getAccount()).toEqual({ permissionId: '1001', emailAddress: 'owner@example.com' });
  });

  test('a listing follows every page and is sorted newest first', async () => {
    const { client, createFile } = await createClient();
    const expectedIds = [];
    for (let index = 0; index < 8; index++) expectedIds.unshift((await createFile()).id);
    expect((await client.listFiles()).map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each([
    [262_144, 'multipart'],
    [262_145, 'resumable'],
  ])('%i bytes survive a %s upload and a download', async (byteCount, uploadType) => {
    const { client, drive, createFile } = await createClient();
    const content = LARGE_CONTENT.slice(0, byteCount);
    const file = await createFile(content);

    expect(drive.requestLog[1]).toContain(`POST /upload/drive/v3/files?uploadType=${uploadType}`);
    expect(Buffer.compare(await client.downloadFile(file), content)).toBe(0);
  });

  test.each([10, 262_145])('replacing a file with %i bytes keeps its id', async (byteCount) => {
    const { client, createFile } = await createClient();
    const { id } = await createFile();
    await client.replaceFile(id, { metadata: { name: 'file.bin' }, content: LARGE_CONTENT.slice(0, byteCount) });
    expect(await client.listFiles()).toMatchObject([{ id, size: byteCount }]);
  });

  test('a listing that was cut short is requested again', async () => {
    const { client, createFile, failRequest } = await createClient();
    await createFile();
    failRequest(/^GET/, 1, 'bodyCut');
    expect(await client.listFiles()).toHaveLength(1);
  });

  test('a delete whose response was lost succeeds', async () => {
    const { client, drive, createFile, failRequest } = await createClient();
    const { id } = await createFile();
    failRequest(/^DELETE/, 1, 'responseLost');
    await client.deleteFile(id);
    expect(drive.files.size).toBe(0);
  });

  test('retrying a create whose response was lost makes no second file', async () => {
    const { drive, createFile, failRequest } = await createClient();
    failRequest(/^POST/, 1, 'responseLost');
    const file = await createFile();
    expect([...drive.files.keys()]).toEqual([file.id]);
  });
});

describe('a resumable upload', () => {
  test.each([
    [1, 'requestLost'],
    [3, 'responseLost'],
    [3, { status: 503, reason: 'backendError' }],
    [10, 'responseLost'],
    [10, 'bodyCut'],
  ])('continues in the same session when chunk %i fails with %j', async (chunkNumber, fault) => {
    const { drive, createFile, hasLargeContent, failRequest } = await createClient();
    failRequest(/^PUT/, chunkNumber, fault);

    expect(hasLargeContent(await createFile(LARGE_CONTENT))).toBe(true);
    expect(drive.sessions.size).toBe(1);
  });

  test('continues from the offset that Drive reports', async () => {
    const { drive, createFile, hasLargeContent } = await createClient();
    drive.maxStoredChunkBytes = 262_144;
    expect(hasLargeContent(await createFile(LARGE_CONTENT))).toBe(true);
  });

  test('starts again when its session has expired', async () => {
    const { drive, createFile, hasLargeContent, failRequest } = await createClient();
    failRequest(/^PUT/, 4, { status: 404, reason: 'notFound' });

    expect(hasLargeContent(await createFile(LARGE_CONTENT))).toBe(true);
    expect(drive.sessions.size).toBe(2);
  });

  test('fails when Drive stores nothing', async () => {
    const { drive, createFile } = await createClient();
    drive.maxStoredChunkBytes = 0;
    await expectFailure(createFile(LARGE_CONTENT), 'unreachable');
  });
});

describe('a download', () => {
  test('continues after the bytes of a body that was cut short', async () => {
    const { client, createFile, failRequest } = await createClient();
    const file = await createFile(LARGE_CONTENT);
    failRequest(/alt=media/, 3, 'bodyCut');
    expect(Buffer.compare(await client.downloadFile(file), LARGE_CONTENT)).toBe(0);
  });

  test('fails when no byte arrives', async () => {
    const { client, drive, createFile } = await createClient();
    const file = await createFile(new Uint8Array([1]));
    drive.getFault = () => 'bodyCut';
    await expectFailure(client.downloadFile(file), 'unreachable');
  });

  test('outlasts a short time offline', async () => {
    const { client, network, sleep, createFile, failRequest } = await createClient();
    const file = await createFile(LARGE_CONTENT);
    failRequest(/alt=media/, 3, 'requestLost');
    network.setOnline(false);
    sleep.mockImplementation(async () => network.setOnline(true));
    expect(await client.downloadFile(file)).toHaveLength(LARGE_CONTENT.length);
  });
});

describe('tokens', () => {
  test('an expired token is refreshed', async () => {
    const { client, drive } = await createClient();
    await client.listFiles();
    drive.validTokens.clear();
    expect(await client.listFiles()).toEqual([]);
  });

  test('a revoked grant requires sign-in', async () => {
    const { client, googleAuth } = await createClient();
    googleAuth.session = null;
    await expectFailure(client.listFiles(), 'signInRequired');
  });

  test('a refresh that fails on the network does not require sign-in', async () => {
    const { client, googleAuth } = await createClient();
    googleAuth.getAccessToken = () => Promise.reject(new TypeError('fetch failed'));
    await expectFailure(client.listFiles(), 'tokenUnavailable');
  });
});

describe('failures', () => {
  test.each([
    [401, 'authError', 'signInRequired', 2],
    [403, 'storageQuotaExceeded', 'driveFull', 1],
    [403, 'insufficientPermissions', 'scopeNotGranted', 1],
    [403, 'accessNotConfigured', 'driveDisabled', 1],
    [403, 'domainPolicy', 'blockedByAdmin', 1],
    [403, 'userRateLimitExceeded', 'driveBusy', 4],
    [403, 'rateLimitExceeded', 'driveBusy', 4],
    [403, 'forbidden', 'unexpectedResponse', 1],
    [404, 'notFound', 'notFound', 1],
    [429, 'tooManyRequests', 'driveBusy', 4],
    [500, 'internalError', 'driveBusy', 4],
    [503, 'backendError', 'driveBusy', 4],
  ])('%i %s is %s after %i requests', async (status, reason, failure, requestCount) => {
    const { client, drive } = await createClient();
    drive.getFault = () => ({ status, reason });

    await expectFailure(client.listFiles(), failure);
    expect(drive.requestLog).toHaveLength(requestCount);
  });

  test('retries back off exponentially', async () => {
    const { client, drive, sleep } = await createClient();
    drive.getFault = () => 'requestLost';

    await expectFailure(client.listFiles(), 'unreachable');
    expect(sleep.mock.calls.map(([durationMs]) => Math.floor(durationMs / 1000))).toEqual([1, 2, 4]);
  });

  test('an offline phone does not retry', async () => {
    const { client, drive, network } = await createClient();
    network.setOnline(false);
    drive.getFault = () => 'requestLost';

    await expectFailure(client.listFiles(), 'offline');
    expect(drive.requestLog).toHaveLength(1);
  });

  test("a captive portal's page is not an empty listing", async () => {
    const { client, drive } = await createClient();
    drive.getFault = () => 'captivePortal';
    await expectFailure(client.listFiles(), 'unexpectedResponse');
  });

  test('a Drive that never answers times out after 30 seconds', async () => {
    const { client, drive, clock } = await createClient();
    drive.getFault = () => 'hang';
    drive.connection = { bitsPerSecond: Infinity, wait: async (durationMs) => clock.advanceTime(durationMs) };

    await expectFailure(client.listFiles(), 'timeout');
    expect(clock.getMonotonicTime()).toBe(30_000);
  });

  test('cancelling ends a request that hangs', async () => {
    const { client, drive, controller } = await createClient();
    drive.getFault = () => 'hang';
    setTimeout(() => controller.abort());
    await expectFailure(client.listFiles(), 'cancelled');
  });
});
