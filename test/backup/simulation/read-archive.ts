// Follows docs/backup-format.md, and shares no code with src/backup.
import { listRecordKeys, type RecordKey, type TableRows } from './records';
import { createDecipheriv, createHash } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';

const PREAMBLE_BYTES = 12;

function splitFrames(archive: Buffer) {
  const frames: Buffer[] = [];
  for (let offset = PREAMBLE_BYTES; offset < archive.length; offset += 4 + archive.readUInt32BE(offset)) {
    frames.push(archive.subarray(offset + 4, offset + 4 + archive.readUInt32BE(offset)));
  }
  return frames;
}

/** Returns the keys of the records in an archive. Throws unless one of `keys` opens every part. */
export function readArchivedRecords(content: Uint8Array, keys: Uint8Array[]): RecordKey[] {
  const archive = Buffer.from(content);
  const [header = Buffer.alloc(0), ...parts] = splitFrames(archive);
  const { keyId } = JSON.parse(header.toString());
  const key = keys.find((candidate) => createHash('sha256').update(candidate).digest('hex').startsWith(keyId));

  const texts = parts.map((part, partIndex) => {
    const indexBytes = Buffer.alloc(4);
    indexBytes.writeUInt32BE(partIndex);
    const decipher = createDecipheriv('aes-256-gcm', key!, part.subarray(0, 12));
    decipher.setAAD(Buffer.concat([archive.subarray(0, PREAMBLE_BYTES), header, indexBytes]));
    decipher.setAuthTag(part.subarray(-16));
    return inflateRawSync(Buffer.concat([decipher.update(part.subarray(12, -16)), decipher.final()])).toString();
  });
  const tables: TableRows = {};
  for (const text of texts.slice(1)) {
    const [{ table, columns }, rows] = text.split('\n').map((line) => JSON.parse(line));
    const buildRow = (values: unknown[]) => Object.fromEntries(values.map((value, index) => [columns[index], value]));
    tables[table] = [...(tables[table] ?? []), ...rows.map(buildRow)];
  }
  return listRecordKeys(tables);
}
