import { calculateChecksum } from '../../../src/backup/bytes';
import type { BackupPorts, Bytes } from '../../../src/ports/backup';
import { ApiError, createErrorResponse, type FakeRequest } from './protocol';
import { handleRead } from './read-handlers';
import { handleUpload, type UploadStore } from './upload-handlers';

/** With `responseLost`, Drive executes the request but the client sees a network error. `hang` never responds. */
export type DriveFault = { status: number; reason: string } | 'requestLost' | 'responseLost' | 'hang' | 'captivePortal';

/** Google Drive v3 in memory, behind `fetch`. It opens no connection. */
export interface FakeDrive extends UploadStore, Pick<BackupPorts, 'fetch'> {
  validTokens: Set<string>;
  /** The method and URL of every request, such as "GET /drive/v3/about?fields=user". */
  requestLog: string[];
  getFault: (requestLine: string) => DriveFault | undefined;
}

async function handleRequest(drive: FakeDrive, request: FakeRequest): Promise<Response> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  if (!drive.validTokens.has(token)) return createErrorResponse(401, 'authError');
  try {
    return request.method === 'GET' ? handleRead(drive, request) : await handleUpload(drive, request);
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error.status, error.message);
    throw error;
  }
}

async function fetchWithFaults(drive: FakeDrive, url: URL, init: RequestInit): Promise<Response> {
  if (url.origin !== 'https://www.googleapis.com') throw new Error(`Unexpected origin ${url.origin}`);
  const { method = 'GET', signal } = init;
  const request = { method, url, headers: new Headers(init.headers), body: (init.body ?? new Uint8Array()) as Bytes };
  const requestLine = `${method} ${url.pathname}${url.search}`;
  drive.requestLog.push(requestLine);

  const fault = drive.getFault(requestLine);
  if (fault === undefined) return handleRequest(drive, request);
  if (typeof fault === 'object') return createErrorResponse(fault.status, fault.reason);
  if (fault === 'captivePortal') return new Response('<html>Sign in to this Wi-Fi</html>');
  if (fault === 'responseLost') await handleRequest(drive, request);
  if (fault === 'hang') await new Promise((resolve) => signal?.addEventListener('abort', resolve));
  throw new TypeError('fetch failed');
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
    requestLog: [],
    getFault: () => undefined,
    fetch: (url, init) => fetchWithFaults(drive, new URL(url), init),
  };
  return drive;
}
