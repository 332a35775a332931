import { Zip, ZipDeflate } from 'fflate';
import { concatBytes } from '../bytes';

/** Without `mem`, fflate allocates a 2 MB hash table for each file, which compresses this XML no better. */
const DEFLATE_OPTIONS = { level: 1, mem: 3 } as const;

/** Lengths and field offsets in bytes, from the zip specification. All integers are little-endian. */
const END_RECORD = { length: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_ENTRY = { length: 46, flags: 8, nameLength: 28 };
const DATA_DESCRIPTOR_FLAG = 0b1000;

/**
 * fflate sets this flag in each streamed file's local header but not in its central directory entry, and strict
 * readers reject an archive in which the two differ. `archive` must have no comments and no extra fields.
 */
function setDataDescriptorFlags(archive: Uint8Array): void {
  const view = new DataView(archive.buffer, archive.byteOffset);
  const endOffset = archive.length - END_RECORD.length;
  const entryCount = view.getUint16(endOffset + END_RECORD.entryCount, true);
  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  for (let index = 0; index < entryCount; index++) {
    const flagsOffset = offset + DIRECTORY_ENTRY.flags;
    view.setUint16(flagsOffset, view.getUint16(flagsOffset, true) | DATA_DESCRIPTOR_FLAG, true);
    offset += DIRECTORY_ENTRY.length + view.getUint16(offset + DIRECTORY_ENTRY.nameLength, true);
  }
}

interface ZipWriter {
  /** The file must receive its final chunk before the next one is added. */
  addFile(path: string): Pick<ZipDeflate, 'push'>;
  finishArchive(): Uint8Array;
}

export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  // ZipDeflate is synchronous, so an error thrown here reaches the caller of `push`.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  return {
    addFile(path) {
      const file = new ZipDeflate(path, DEFLATE_OPTIONS);
      // Without it, fflate reads the clock once for the local header and again for the central directory.
      file.mtime = Date.now();
      zip.add(file);
      return file;
    },
    finishArchive() {
      zip.end();
      const archive = concatBytes(chunks);
      setDataDescriptorFlags(archive);
      return archive;
    },
  };
}
