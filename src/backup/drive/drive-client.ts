import * as v from 'valibot';
import type { Bytes } from '../../ports/backup';
import { BackupError, hasFailure } from '../backup-error';
import { type DriveFile, DriveHttpError, FILE_FIELDS, FILE_SCHEMA, HTTP_STATUS, parseResponse } from './drive-response';
import { buildDriveUrl, createDriveTransport, type DriveDependencies, type DriveTransport } from './drive-transport';
import { CHUNK_BYTES, type Upload, uploadFile } from './drive-upload';

const APP_FOLDER = 'appDataFolder';
const FILES_PATH = '/drive/v3/files';

const LIST_SCHEMA = v.object({ files: v.array(FILE_SCHEMA), nextPageToken: v.optional(v.string()) });
const IDS_SCHEMA = v.object({ ids: v.tuple([v.string()]) });
const ABOUT_SCHEMA = v.object({ user: v.object({ permissionId: v.string(), emailAddress: v.optional(v.string()) }) });

export type DriveAccount = v.InferOutput<typeof ABOUT_SCHEMA>['user'];

interface FileUpload extends Pick<Upload, 'content' | 'onProgress'> {
  metadata: { name: string; appProperties?: Record<string, string> };
}

/** Google Drive API v3, limited to the app's hidden folder. */
export interface DriveClient {
  getAccount(): Promise<DriveAccount>;
  /** Returns every file, most recently modified first. */
  listFiles(): Promise<DriveFile[]>;
  createFile(upload: FileUpload): Promise<DriveFile>;
  replaceFile(fileId: string, upload: FileUpload): Promise<DriveFile>;
  downloadFile(file: DriveFile, onProgress?: (fraction: number) => void): Promise<Bytes>;
  /** Final: the app's folder has no trash. Does nothing if the file is missing. */
  deleteFile(fileId: string): Promise<void>;
}

function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}

async function getJson<Value>(
  transport: DriveTransport,
  schema: v.GenericSchema<unknown, Value>,
  url: string,
): Promise<Value> {
  return parseResponse(schema, await transport.withRetries(() => transport.sendRequest({ method: 'GET', url })));
}

async function listFiles(transport: DriveTransport): Promise<DriveFile[]> {
  const query = { spaces: APP_FOLDER, pageSize: '1000', fields: `nextPageToken,files(${FILE_FIELDS})` };
  const files: DriveFile[] = [];
  let pageToken: string | undefined;
  do {
    const url = buildDriveUrl(FILES_PATH, pageToken === undefined ? query : { ...query, pageToken });
    const page = await getJson(transport, LIST_SCHEMA, url);
    files.push(...page.files);
    pageToken = page.nextPageToken;
  } while (pageToken !== undefined);
  return files.sort((first, second) => Date.parse(second.modifiedTime) - Date.parse(first.modifiedTime));
}

/** With a pre-generated id, a retry after a lost response gets 409 instead of creating a second file. */
async function createFile(transport: DriveTransport, upload: FileUpload): Promise<DriveFile> {
  const idsUrl = buildDriveUrl(`${FILES_PATH}/generateIds`, { count: '1', space: APP_FOLDER });
  const [id] = (await getJson(transport, IDS_SCHEMA, idsUrl)).ids;
  const metadata = { ...upload.metadata, id, parents: [APP_FOLDER] };
  try {
    return await uploadFile(transport, { ...upload, metadata, method: 'POST', path: `/upload${FILES_PATH}` });
  } catch (error) {
    if (!(error instanceof DriveHttpError && error.status === HTTP_STATUS.conflict)) throw error;
    return getJson(transport, FILE_SCHEMA, buildDriveUrl(getFilePath(id), { fields: FILE_FIELDS }));
  }
}

/** Returns at least one byte of `file` from `offset` on. A dropped connection can leave fewer than were asked for. */
async function downloadRange(transport: DriveTransport, file: DriveFile, offset: number): Promise<Bytes> {
  const { status, body } = await transport.sendRequest({
    method: 'GET',
    url: buildDriveUrl(getFilePath(file.id), { alt: 'media' }),
    headers: { Range: `bytes=${offset}-${Math.min(offset + CHUNK_BYTES, file.size) - 1}` },
  });
  // HTTP allows a server to ignore Range and send the file from its start, with 200 instead of 206.
  const bytes = status === HTTP_STATUS.ok ? body.subarray(offset) : body;
  if (bytes.length === 0) throw new BackupError('unreachable');
  if (offset + bytes.length > file.size) throw new BackupError('unexpectedResponse');
  return bytes;
}

/** Downloads in ranges, so that the request timeout does not limit the size of a file. */
async function downloadFile(
  transport: DriveTransport,
  file: DriveFile,
  onProgress?: (fraction: number) => void,
): Promise<Bytes> {
  const content = new Uint8Array(file.size);
  let offset = 0;
  while (offset < file.size) {
    const bytes = await transport.withRetries(() => downloadRange(transport, file, offset));
    content.set(bytes, offset);
    offset += bytes.length;
    onProgress?.(offset / file.size);
  }
  return content;
}

async function deleteFile(transport: DriveTransport, fileId: string): Promise<void> {
  const url = buildDriveUrl(getFilePath(fileId));
  try {
    await transport.withRetries(() => transport.sendRequest({ method: 'DELETE', url }));
  } catch (error) {
    if (!hasFailure(error, 'notFound')) throw error;
  }
}

/** A client caches its access token, so it must not outlive a change of account. */
export function createDriveClient(dependencies: DriveDependencies): DriveClient {
  const transport = createDriveTransport(dependencies);
  return {
    getAccount: async () =>
      (await getJson(transport, ABOUT_SCHEMA, buildDriveUrl('/drive/v3/about', { fields: 'user' }))).user,
    listFiles: () => listFiles(transport),
    createFile: (upload) => createFile(transport, upload),
    replaceFile: (fileId, upload) =>
      uploadFile(transport, { ...upload, method: 'PATCH', path: `/upload${getFilePath(fileId)}` }),
    downloadFile: (file, onProgress) => downloadFile(transport, file, onProgress),
    deleteFile: (fileId) => deleteFile(transport, fileId),
  };
}
