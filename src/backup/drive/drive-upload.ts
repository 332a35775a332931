import { concatBytes, encodeText } from '../../lib/bytes';
import type { Bytes } from '../../ports/backup';
import { BackupError, hasFailure } from '../backup-error';
import {
  type DriveFile,
  type DriveResponse,
  FILE_FIELDS,
  FILE_SCHEMA,
  HTTP_STATUS,
  parseResponse,
} from './drive-response';
import { buildDriveUrl, type DriveRequest, type DriveTransport } from './drive-transport';

/** The least that Drive accepts. It takes 17 s at 128 kbit/s, which fits the request timeout. */
export const CHUNK_BYTES = 262_144;
const MAX_STALL_COUNT = 7;
const JSON_TYPE = 'application/json; charset=UTF-8';
const BINARY_TYPE = 'application/octet-stream';
/** It can be constant because the content is ciphertext or a random key, which nobody can steer to contain it. */
const BOUNDARY = 'fish-ledger-5c1f0b7e9a3d4c68b2e7f41d';

export interface Upload {
  method: 'POST' | 'PATCH';
  path: string;
  metadata: object;
  content: Bytes;
  onProgress?: (fraction: number) => void;
}

function uploadMultipart(transport: DriveTransport, upload: Upload): Promise<DriveResponse> {
  const request: DriveRequest = {
    method: upload.method,
    url: buildDriveUrl(upload.path, { uploadType: 'multipart', fields: FILE_FIELDS }),
    headers: { 'Content-Type': `multipart/related; boundary=${BOUNDARY}` },
    body: concatBytes([
      encodeText(`--${BOUNDARY}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${JSON.stringify(upload.metadata)}\r\n`),
      encodeText(`--${BOUNDARY}\r\nContent-Type: ${BINARY_TYPE}\r\n\r\n`),
      upload.content,
      encodeText(`\r\n--${BOUNDARY}--`),
    ]),
  };
  return transport.withRetries(() => transport.sendRequest(request));
}

async function startSession(transport: DriveTransport, upload: Upload): Promise<string> {
  const request: DriveRequest = {
    method: upload.method,
    url: buildDriveUrl(upload.path, { uploadType: 'resumable', fields: FILE_FIELDS }),
    headers: {
      'Content-Type': JSON_TYPE,
      'X-Upload-Content-Type': BINARY_TYPE,
      'X-Upload-Content-Length': String(upload.content.length),
    },
    body: encodeText(JSON.stringify(upload.metadata)),
  };
  const sessionUrl = (await transport.withRetries(() => transport.sendRequest(request))).headers.get('Location');
  if (sessionUrl === null) throw new BackupError('unexpectedResponse');
  return sessionUrl;
}

function buildChunkRequest(url: string, content: Bytes, offset: number): DriveRequest {
  const body = content.subarray(offset, offset + CHUNK_BYTES);
  const range = `bytes ${offset}-${offset + body.length - 1}/${content.length}`;
  return { method: 'PUT', url, headers: { 'Content-Type': BINARY_TYPE, 'Content-Range': range }, body };
}

function buildStatusRequest(url: string, content: Bytes): DriveRequest {
  return { method: 'PUT', url, headers: { 'Content-Range': `bytes */${content.length}` }, body: new Uint8Array() };
}

function getStoredByteCount({ headers }: DriveResponse): number {
  const lastByteIndex = /^bytes=0-(\d+)$/.exec(headers.get('Range') ?? '')?.[1];
  return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

async function runSession(transport: DriveTransport, upload: Upload): Promise<DriveResponse> {
  const { content, onProgress } = upload;
  const url = await startSession(transport, upload);
  let offset = 0;
  let stallCount = 0;
  while (stallCount < MAX_STALL_COUNT) {
    // After a failure Drive may hold any part of the chunk, so a retry asks for the offset instead of resending.
    const response = await transport.withRetries((retryCount) =>
      transport.sendRequest(
        retryCount === 0 ? buildChunkRequest(url, content, offset) : buildStatusRequest(url, content),
      ),
    );
    if (response.status !== HTTP_STATUS.resumeIncomplete) return response;

    const storedByteCount = getStoredByteCount(response);
    stallCount = storedByteCount > offset ? 0 : stallCount + 1;
    offset = storedByteCount;
    onProgress?.(offset / content.length);
  }
  throw new BackupError('unreachable');
}

/** Starts a second session if Drive expires or rejects the first. */
async function uploadResumable(transport: DriveTransport, upload: Upload): Promise<DriveResponse> {
  try {
    return await runSession(transport, upload);
  } catch (error) {
    if (!hasFailure(error, 'notFound', 'unexpectedResponse')) throw error;
    return runSession(transport, upload);
  }
}

export async function uploadFile(transport: DriveTransport, upload: Upload): Promise<DriveFile> {
  const sendContent = upload.content.length > CHUNK_BYTES ? uploadResumable : uploadMultipart;
  return parseResponse(FILE_SCHEMA, await sendContent(transport, upload));
}
