import { calculateChecksum } from '../../../src/backup/bytes';
import type { BackupPorts, Bytes } from '../../../src/ports/backup';
import { deleteFile } from './file-store';
import { ApiError, createErrorResponse, type FakeRequest } from './protocol';
import { handleRead } from './read-handlers';
import { handleUpload, type UploadStore } from './upload-handlers';

/**
 * Drive executes the request for `responseLost`, which the client sees as a network error, and for `bodyCut`, where it
 * gets half of the body and no error, as from Android's `fetch`. `hang` never responds.
 */
export type DriveFault =
  { status: number; reason: string } | 'requestLost' | 'responseLost' | 'bodyCut' | 'hang' | 'captivePortal';

interface SlowConnection {
  bitsPerSecond: number;
  /** Lets the time of a transfer pass, on a real or a fake clock. */
  wait: (durationMs: number) => Promise<void>;
}

/** Google Drive v3 in memory, behind `fetch`. It opens no connection. */
export interface FakeDrive extends UploadStore, Pick<BackupPorts, 'fetch'> {
  validTokens: Set<string>;
  issueToken(): string;
  /** Null makes every transfer instant. */
  connection: SlowConnection | null;
  /** The method and URL of every request, such as "GET /drive/v3/about?fields=user". */
  requestLog: string[];
  getFault: (requestLine: string) => DriveFault | undefined;
}

async function handleRequest(drive: FakeDrive, request: FakeRequest): Promise<Response> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  if (!drive.validTokens.has(token)) return createErrorResponse(401, 'authError');
  try {
    if (request.method === 'GET') return handleRead(drive, request);
    if (request.method !== 'DELETE') return await handleUpload(drive, request);
    await deleteFile(drive, request.url.pathname.replace('/drive/v3/files/', ''));
    return new Response(null, { status: 204 });
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error.status, error.message);
    throw error;
  }
}

/** Rejects if the client gives up before `byteCount` bytes have crossed the connection. */
async function transferBytes({ connection }: FakeDrive, byteCount: number, { signal }: RequestInit): Promise<void> {
  await connection?.wait(Math.ceil((byteCount * 8 * 1000) / connection.bitsPerSecond));
  if (signal?.aborted) throw new TypeError('fetch failed');
}

async function hangUntilAborted({ connection }: FakeDrive, { signal }: RequestInit): Promise<never> {
  if (!connection) await new Promise((resolve) => signal?.addEventListener('abort', resolve));
  while (connection && !signal?.aborted) await connection.wait(1000);
  throw new TypeError('fetch failed');
}

async function fetchWithFaults(drive: FakeDrive, url: URL, init: RequestInit): Promise<Response> {
  if (url.origin !== 'https://www.googleapis.com') throw new Error(`Unexpected origin ${url.origin}`);
  const { method = 'GET' } = init;
  const request = { method, url, headers: new Headers(init.headers), body: (init.body ?? new Uint8Array()) as Bytes };
  const requestLine = `${method} ${url.pathname}${url.search}`;
  drive.requestLog.push(requestLine);

  const fault = drive.getFault(requestLine);
  if (fault === 'requestLost') throw new TypeError('fetch failed');
  if (fault === 'hang') return hangUntilAborted(drive, init);
  if (fault === 'captivePortal') return new Response('<html>Sign in to this Wi-Fi</html>');
  if (typeof fault === 'object') return createErrorResponse(fault.status, fault.reason);

  await transferBytes(drive, request.body.length, init);
  const response = await handleRequest(drive, request);
  if (fault === 'responseLost') throw new TypeError('fetch failed');
  const wholeBody = new Uint8Array(await response.arrayBuffer());
  const body = fault === 'bodyCut' ? wholeBody.slice(0, wholeBody.length / 2) : wholeBody;
  await transferBytes(drive, body.length, init);
  return new Response(body.length === 0 ? null : body, { status: response.status, headers: response.headers });
}

export function createFakeDrive(): FakeDrive {
  const drive: FakeDrive = {
    files: new Map(),
    sessions: new Map(),
    user: { permissionId: '1001', emailAddress: 'owner@example.com' },
    quotaBytes: Infinity,
    maxPageSize: 3,
    maxStoredChunkBytes: Infinity,
    reportsChecksums: true,
    corruptsUploads: false,
    calculateChecksum: (content) => calculateChecksum(crypto, content),
    validTokens: new Set(),
    issueToken() {
      const token = crypto.randomUUID();
      drive.validTokens.add(token);
      return token;
    },
    connection: null,
    requestLog: [],
    getFault: () => undefined,
    fetch: (url, init) => fetchWithFaults(drive, new URL(url), init),
  };
  return drive;
}
