import * as v from 'valibot';
import { deflateSync, inflateSync } from 'fflate';
import type { BooksDump, TablePage } from '../../books/dump/books-dump';
import { SCHEMA_VERSION } from '../../books/migrations/migrate';
import { DATE_SCHEMA } from '../../domain/date-schema';
import { concatBytes, decodeText, encodeText } from '../../lib/bytes';
import { parseJson } from '../../lib/parse-json';
import type { Bytes } from '../../ports/backup';
import type { WebCrypto } from '../../ports/device';
import { BackupError } from '../backup-error';
import { createRandomId } from '../bytes';
import { encodePreamble, encodeUint32, joinFrames, splitFrames } from './frames';
import type { ArchiveKey } from './keys';

// docs/backup-format.md specifies this format.

/**
 * Compression runs on the JavaScript thread, where a higher `level` costs much time and saves few bytes.
 * Without `mem`, fflate allocates a hash table several times the size of each page.
 */
const DEFLATE_OPTIONS = { level: 3, mem: 3 } as const;

const INTEGER_SCHEMA = v.pipe(v.number(), v.safeInteger());
const HEADER_SCHEMA = v.object({ archiveId: v.string(), keyId: v.string(), passwordSalt: v.optional(v.string()) });
const MANIFEST_SCHEMA = v.object({
  createdAt: v.number(),
  schemaVersion: v.pipe(INTEGER_SCHEMA, v.minValue(1)),
  pageCount: v.pipe(INTEGER_SCHEMA, v.minValue(1)),
  summary: v.object({
    businessName: v.optional(v.string()),
    customerCount: INTEGER_SCHEMA,
    saleCount: INTEGER_SCHEMA,
    paymentCount: INTEGER_SCHEMA,
    lastEntryDate: v.nullable(DATE_SCHEMA),
  }),
});
const PAGE_HEADER_SCHEMA = v.object({ table: v.string(), columns: v.array(v.string()) });

type ArchiveHeader = v.InferOutput<typeof HEADER_SCHEMA>;

/** Binds a part to its archive and its index, so that it cannot be reordered or moved to another archive. */
function getAdditionalData(headerFrame: Bytes, partIndex: number): Bytes {
  return concatBytes([encodePreamble(), headerFrame, encodeUint32(partIndex)]);
}

function requireIntact<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new BackupError('damaged');
  return value;
}

function parseSection<Value>(schema: v.GenericSchema<unknown, Value>, text: string): Value {
  return requireIntact(parseJson(schema, text));
}

function serializePage({ table, columns, rowsJson }: TablePage): string {
  return `${JSON.stringify({ table, columns })}\n${rowsJson}`;
}

function parsePage(text: string): TablePage {
  const lineEnd = text.indexOf('\n');
  return { ...parseSection(PAGE_HEADER_SCHEMA, text.slice(0, lineEnd)), rowsJson: text.slice(lineEnd + 1) };
}

/** Holds one uncompressed page at a time. */
export async function writeArchive(
  crypto: WebCrypto,
  dump: BooksDump,
  key: ArchiveKey,
  onProgress?: (fraction: number) => void,
): Promise<Bytes> {
  const header: ArchiveHeader = { archiveId: createRandomId(crypto), keyId: key.keyId, passwordSalt: key.passwordSalt };
  const headerFrame = encodeText(JSON.stringify(header));
  const parts: Bytes[] = [];

  async function appendPart(text: string): Promise<void> {
    const compressed = deflateSync(encodeText(text), DEFLATE_OPTIONS);
    parts.push(await key.encrypt(compressed, getAdditionalData(headerFrame, parts.length)));
  }

  const { createdAt, schemaVersion, pageCount, summary } = dump;
  await appendPart(JSON.stringify({ createdAt, schemaVersion, pageCount, summary }));
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await appendPart(serializePage(await dump.readPage(pageIndex)));
    onProgress?.((pageIndex + 1) / pageCount);
  }
  return joinFrames([headerFrame, ...parts]);
}

/** The header names the key. It is not authenticated until `openArchive` succeeds. */
export function readArchiveHeader(archive: Bytes): ArchiveHeader {
  return parseSection(HEADER_SCHEMA, decodeText(requireIntact(splitFrames(archive)[0])));
}

/** Verifies the header, the manifest and the number of parts. Each page is verified when it is read. */
export async function openArchive(archive: Bytes, keys: readonly ArchiveKey[]): Promise<BooksDump> {
  const { keyId } = readArchiveHeader(archive);
  const key = keys.find((candidate) => candidate.keyId === keyId);
  if (!key) throw new BackupError('keyMissing');

  const [headerFrame, ...parts] = splitFrames(archive);
  const readPart = async (partIndex: number): Promise<string> => {
    const additionalData = getAdditionalData(requireIntact(headerFrame), partIndex);
    return decodeText(inflateSync(await key.decrypt(requireIntact(parts[partIndex]), additionalData)));
  };

  const manifest = parseSection(MANIFEST_SCHEMA, await readPart(0));
  if (manifest.schemaVersion > SCHEMA_VERSION) throw new BackupError('newerFormat');
  if (parts.length !== manifest.pageCount + 1) throw new BackupError('damaged');
  return { ...manifest, readPage: async (pageIndex) => parsePage(await readPart(pageIndex + 1)) };
}
