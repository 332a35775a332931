import { decodeText } from '../../../src/lib/bytes';
import type { Bytes } from '../../../src/ports/backup';
import { type FakeDriveFile, type FileStore, saveFile, type UploadTarget, validateUpload } from './file-store';
import { ApiError, type FakeRequest, parseMultipart } from './protocol';
import { createFileResponse } from './read-handlers';

const MAX_MULTIPART_BYTES = 5_000_000;
const CHUNK_UNIT_BYTES = 262_144;

interface UploadSession {
  target: UploadTarget;
  content: Bytes;
  storedByteCount: number;
  savedFile?: FakeDriveFile;
}

export interface UploadStore extends FileStore {
  /** Resumable uploads, keyed by their URL. */
  sessions: Map<string, UploadSession>;
}

function parseTarget({ method, url }: FakeRequest, metadataJson: string): UploadTarget {
  const match = /^\/upload\/drive\/v3\/files(?:\/([\w-]+))?$/.exec(url.pathname);
  if (!match || method !== (match[1] === undefined ? 'POST' : 'PATCH')) throw new ApiError(404, 'notFound');
  return { replacedId: match[1], metadata: JSON.parse(metadataJson) };
}

function startSession(store: UploadStore, request: FakeRequest): Response {
  const target = parseTarget(request, decodeText(request.body));
  const byteCount = Number(request.headers.get('X-Upload-Content-Length'));
  validateUpload(store, target, byteCount);
  const sessionUrl = `${request.url.href}&upload_id=${crypto.randomUUID()}`;
  store.sessions.set(sessionUrl, { target, content: new Uint8Array(byteCount), storedByteCount: 0 });
  return new Response(null, { headers: { Location: sessionUrl } });
}

function storeChunk(store: FileStore, session: UploadSession, { headers, body }: FakeRequest): void {
  const { content, storedByteCount } = session;
  const end = storedByteCount + body.length;
  const expectedRange = body.length === 0 ? '*' : `${storedByteCount}-${end - 1}`;
  const isAligned = body.length % CHUNK_UNIT_BYTES === 0 || end === content.length;
  if (headers.get('Content-Range') !== `bytes ${expectedRange}/${content.length}` || !isAligned) {
    throw new ApiError(400, 'badContent');
  }
  const storedBytes = body.subarray(0, store.maxStoredChunkBytes);
  content.set(storedBytes, storedByteCount);
  session.storedByteCount += storedBytes.length;
}

async function continueSession(store: UploadStore, request: FakeRequest): Promise<Response> {
  const session = store.sessions.get(request.url.href);
  if (!session) throw new ApiError(404, 'notFound');
  storeChunk(store, session, request);
  if (session.storedByteCount < session.content.length) {
    const headers = session.storedByteCount > 0 ? { Range: `bytes=0-${session.storedByteCount - 1}` } : undefined;
    return new Response(null, { status: 308, headers });
  }
  session.savedFile ??= await saveFile(store, session.target, session.content);
  return createFileResponse(store, session.savedFile, request.url);
}

export async function handleUpload(store: UploadStore, request: FakeRequest): Promise<Response> {
  if (request.method === 'PUT') return continueSession(store, request);
  const uploadType = request.url.searchParams.get('uploadType');
  if (uploadType === 'resumable') return startSession(store, request);
  if (uploadType !== 'multipart') throw new ApiError(400, 'invalid');

  const { metadataJson, content } = parseMultipart(request);
  if (content.length > MAX_MULTIPART_BYTES) throw new ApiError(413, 'uploadTooLarge');
  return createFileResponse(store, await saveFile(store, parseTarget(request, metadataJson), content), request.url);
}
