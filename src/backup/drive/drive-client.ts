import { z, type ZodType } from 'zod';
import type { Bytes } from '../../ports/backup';
import { BackupError } from '../backup-error';
import { type DriveFile, DriveHttpError, FILE_FIELDS, FILE_SCHEMA, HTTP_STATUS, parseResponse } from './drive-response';
import { buildDriveUrl, createDriveTransport, type DriveDependencies, type DriveTransport } from './drive-transport';
import { type Upload, uploadMultipart, uploadResumable } from './drive-upload';

const APP_FOLDER = 'appDataFolder';
const FILES_PATH = '/drive/v3/files';
const MAX_MULTIPART_BYTES = 5_000_000;
const DOWNLOAD_RANGE_BYTES = 1_048_576;

const LIST_SCHEMA = z.object({ files: z.array(FILE_SCHEMA), nextPageToken: z.string().optional() });
const IDS_SCHEMA = z.object({ ids: z.tuple([z.string()]) });
const ABOUT_SCHEMA = z.object({ user: z.object({ permissionId: z.string(), emailAddress: z.string().optional() }) });

export type DriveAccount = z.infer<typeof ABOUT_SCHEMA>['user'];

interface FileUpload extends Pick<Upload, 'content' | 'onProgress'> {
  metadata: { name: string; appProperties?: Record<string, string> };
  /** Uses a resumable upload even for content that fits a multipart one. */
  isConnectionSlow?: boolean;
}

/** Google Drive API v3, limited to the app's hidden folder. */
export interface DriveClient {
  getAccount(): Promise<DriveAccount>;
  /** Returns every file, most recently modified first. */
  listFiles(): Promise<DriveFile[]>;
  createFile(upload: FileUpload): Promise<DriveFile>;
  replaceFile(fileId: string, upload: FileUpload): Promise<DriveFile>;
  downloadFile(file: DriveFile, onProgress?: (fraction: number) => void): Promise<Bytes>;
}

function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}

async function getJson<Value>(transport: DriveTransport, schema: ZodType<Value>, url: string): Promise<Value> {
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

async function uploadFile(transport: DriveTransport, upload: FileUpload & Upload): Promise<DriveFile> {
  const isResumable = upload.isConnectionSlow === true || upload.content.length > MAX_MULTIPART_BYTES;
  const response = await (isResumable ? uploadResumable(transport, upload) : uploadMultipart(transport, upload));
  return parseResponse(FILE_SCHEMA, response);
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

/** Downloads in ranges, so that the request timeout does not limit the size of a file. */
async function downloadFile(
  transport: DriveTransport,
  file: DriveFile,
  onProgress?: (fraction: number) => void,
): Promise<Bytes> {
  const url = buildDriveUrl(getFilePath(file.id), { alt: 'media' });
  const content = new Uint8Array(file.size);
  for (let offset = 0; offset < file.size; offset += DOWNLOAD_RANGE_BYTES) {
    const end = Math.min(offset + DOWNLOAD_RANGE_BYTES, file.size);
    const headers = { Range: `bytes=${offset}-${end - 1}` };
    const { status, body } = await transport.withRetries(() => transport.sendRequest({ method: 'GET', url, headers }));
    // HTTP allows a server to ignore Range and send the whole file with 200 instead of 206.
    if (status === HTTP_STATUS.ok) return body;
    if (body.length !== end - offset) throw new BackupError('unexpectedResponse');
    content.set(body, offset);
    onProgress?.(end / file.size);
  }
  return content;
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
  };
}
