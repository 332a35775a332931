// Offsets and sizes from [MS-CFB] sections 2.2 (header) and 2.6.1 (directory entry).
const HEADER = { byteCount: 512, sectorShift: 30, directoryStart: 48, difatStart: 68, difat: 76, difatLength: 109 };
const ENTRY = { byteCount: 128, type: 66, links: [68, 72, 76], streamSize: 120 };
const ID_BYTE_COUNT = 4;

/**
 * Throws if the directory of an .xls container has a cycle or a stream larger than the file. SheetJS loops without
 * end on both. An offset outside the file throws too, as a RangeError.
 */
export function checkCompoundFile(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sectorSize = 2 ** view.getUint16(HEADER.sectorShift, true);
  const idsPerSector = sectorSize / ID_BYTE_COUNT;
  const getOffset = (sector: number): number => (sector + 1) * sectorSize;
  const readId = (offset: number, index = 0): number => view.getInt32(offset + index * ID_BYTE_COUNT, true);
  if (sectorSize < HEADER.byteCount) throw new Error(`Sector size ${sectorSize} is below the minimum`);

  function getNextSector(sector: number): number {
    let index = Math.floor(sector / idsPerSector);
    let difatOffset = HEADER.difat;
    if (index >= HEADER.difatLength) {
      difatOffset = getOffset(readId(HEADER.difatStart));
      for (index -= HEADER.difatLength; index >= idsPerSector - 1; index -= idsPerSector - 1) {
        difatOffset = getOffset(readId(difatOffset, idsPerSector - 1));
      }
    }
    return readId(getOffset(readId(difatOffset, index)), sector % idsPerSector);
  }

  // In a tree, nothing links to the root (entry 0) and no entry is linked twice.
  const linkedIds = new Set([0]);
  function checkEntry(offset: number): void {
    if (readId(offset + ENTRY.streamSize) > bytes.length) throw new Error(`Entry at ${offset} is larger than the file`);
    const ids = ENTRY.links.map((link) => readId(offset + link));
    // Some writers fill unused entries with zeros.
    if (view.getUint8(offset + ENTRY.type) === 0 && ids.every((id) => id <= 0)) return;
    for (const id of ids.filter((linkedId) => linkedId !== -1)) {
      if (linkedIds.has(id)) throw new Error(`Directory entry ${id} is linked twice`);
      linkedIds.add(id);
    }
  }

  const visitedSectors = new Set<number>();
  for (let sector = readId(HEADER.directoryStart); sector >= 0; sector = getNextSector(sector)) {
    if (visitedSectors.has(sector)) throw new Error(`The directory chain returns to sector ${sector}`);
    visitedSectors.add(sector);
    for (let offset = getOffset(sector); offset < getOffset(sector + 1); offset += ENTRY.byteCount) checkEntry(offset);
  }
}
