import { encodeText } from '../../../src/lib/bytes';
import type { Bytes } from '../../../src/ports/backup';
import { ApiError } from './protocol';

const MAX_PROPERTY_COUNT = 30;
const MAX_PROPERTY_BYTES = 124;

export interface FakeDriveFile {
  id: string;
  name: string;
  modifiedTime: string;
  sha256Checksum: string;
  appProperties?: Record<string, string>;
  content: Bytes;
}

/** One account's hidden app folder, with the settings that tests vary. */
export interface FileStore {
  /** Keyed by id. Names are not unique. */
  files: Map<string, FakeDriveFile>;
  user: { permissionId: string; emailAddress?: string };
  quotaBytes: number;
  /** Drive may return fewer files than a request's `pageSize`. */
  maxPageSize: number;
  /** Drive may keep only the start of an uploaded chunk. */
  maxStoredChunkBytes: number;
  reportsChecksums: boolean;
  corruptsUploads: boolean;
  calculateChecksum: (content: Bytes) => Promise<string>;
  onFileSaved?: (file: FakeDriveFile) => Promise<void>;
  onFileDeleted?: (file: FakeDriveFile) => Promise<unknown>;
}

export interface UploadTarget {
  /** Set for a PATCH. */
  replacedId?: string;
  metadata: { id?: string; name?: string; parents?: string[]; appProperties?: Record<string, string> };
}

export function getFile(store: FileStore, fileId: string): FakeDriveFile {
  const file = store.files.get(fileId);
  if (!file) throw new ApiError(404, 'notFound');
  return file;
}

export function describeFile(store: FileStore, { content, ...file }: FakeDriveFile): object {
  const sha256Checksum = store.reportsChecksums ? file.sha256Checksum : undefined;
  return { ...file, appProperties: file.appProperties, sha256Checksum, size: String(content.length) };
}

export function validateUpload(store: FileStore, { replacedId, metadata }: UploadTarget, byteCount: number): void {
  if (replacedId === undefined) {
    if (metadata.parents?.join() !== 'appDataFolder') throw new ApiError(403, 'insufficientPermissions');
    if (store.files.has(metadata.id ?? '')) throw new ApiError(409, 'fileIdInUse');
  } else {
    getFile(store, replacedId);
    if ('parents' in metadata || 'id' in metadata) throw new ApiError(403, 'fieldNotWritable');
  }

  const properties = Object.entries(metadata.appProperties ?? {});
  const isTooLong = properties.some((property) => encodeText(property.join('')).length > MAX_PROPERTY_BYTES);
  if (isTooLong || properties.length > MAX_PROPERTY_COUNT) throw new ApiError(403, 'propertyLengthLimitExceeded');

  const keptFiles = [...store.files.values()].filter(({ id }) => id !== replacedId);
  const usedBytes = keptFiles.reduce((total, { content }) => total + content.length, byteCount);
  if (usedBytes > store.quotaBytes) throw new ApiError(403, 'storageQuotaExceeded');
}

function getNextModifiedTime(store: FileStore): string {
  const times = [...store.files.values()].map(({ modifiedTime }) => Date.parse(modifiedTime) + 1);
  return new Date(Math.max(Date.now(), ...times)).toISOString();
}

export async function saveFile(store: FileStore, target: UploadTarget, content: Bytes): Promise<FakeDriveFile> {
  if (store.corruptsUploads) content.reverse();
  const sha256Checksum = await store.calculateChecksum(content);
  validateUpload(store, target, content.length);

  const { metadata } = target;
  const id = target.replacedId ?? metadata.id ?? crypto.randomUUID();
  const previous = store.files.get(id);
  const file = {
    id,
    name: metadata.name ?? previous?.name ?? 'Untitled',
    modifiedTime: getNextModifiedTime(store),
    appProperties: metadata.appProperties
      ? { ...previous?.appProperties, ...metadata.appProperties }
      : previous?.appProperties,
    sha256Checksum,
    content,
  };
  store.files.set(id, file);
  await store.onFileSaved?.(file);
  return file;
}

export async function deleteFile(store: FileStore, fileId: string): Promise<void> {
  const file = getFile(store, fileId);
  store.files.delete(fileId);
  await store.onFileDeleted?.(file);
}
