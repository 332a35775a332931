import { concatBytes, decodeText, encodeText } from '../../lib/bytes';
import type { Bytes } from '../../ports/backup';
import { BackupError } from '../backup-error';

const MAGIC = 'FISHBOOK';
const FORMAT_VERSION = 1;
const UINT32_BYTES = 4;

export function encodeUint32(value: number): Bytes {
  const bytes = new Uint8Array(UINT32_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function readBytes(bytes: Bytes, offset: number, byteCount: number): Bytes {
  if (offset + byteCount > bytes.length) throw new BackupError('damaged');
  return bytes.subarray(offset, offset + byteCount);
}

function readUint32(bytes: Bytes, offset: number): number {
  const { buffer, byteOffset } = readBytes(bytes, offset, UINT32_BYTES);
  return new DataView(buffer, byteOffset).getUint32(0);
}

/** Returns the bytes that every archive starts with. */
export function encodePreamble(): Bytes {
  return concatBytes([encodeText(MAGIC), encodeUint32(FORMAT_VERSION)]);
}

export function joinFrames(frames: readonly Bytes[]): Bytes {
  return concatBytes([encodePreamble(), ...frames.flatMap((frame) => [encodeUint32(frame.length), frame])]);
}

/** Returns views into `archive`, not copies. */
export function splitFrames(archive: Bytes): Bytes[] {
  if (decodeText(archive.subarray(0, MAGIC.length)) !== MAGIC) throw new BackupError('notAnArchive');
  const formatVersion = readUint32(archive, MAGIC.length);
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
  if (formatVersion < FORMAT_VERSION) throw new BackupError('damaged');

  const frames: Bytes[] = [];
  let offset = MAGIC.length + UINT32_BYTES;
  while (offset < archive.length) {
    const byteCount = readUint32(archive, offset);
    // Without this check, a zero-filled file would allocate a frame for every four bytes.
    if (byteCount === 0) throw new BackupError('damaged');
    frames.push(readBytes(archive, offset + UINT32_BYTES, byteCount));
    offset += UINT32_BYTES + byteCount;
  }
  return frames;
}
