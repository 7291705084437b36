import { buf as crc32 } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';
import { ArchiveError } from '../archiveError';
import { ARCHIVE_LIMITS } from '../limits';
import { DEFLATED, DIRECTORY_ENTRY, END, LOCAL_HEADER, STORED, ZIP64_LOCATOR, type Bytes } from './zipFormat';

export interface ZipFile {
  size: number;
  /** Gives fewer bytes only at the file's end. */
  read(start: number, length: number): Promise<Bytes>;
}

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

const ZIP64_END_LENGTH = 56;
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;
const LONGEST_COMMENT = 0xffff;

/** Reading past the end throws a RangeError. */
function fieldsOf(bytes: Bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = (at: number) => view.getUint32(at, true);
  return {
    u16: (at: number) => view.getUint16(at, true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

async function findDirectory(file: ZipFile) {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR.length + END.length + LONGEST_COMMENT);
  const tail = fieldsOf(await file.read(file.size - tailLength, tailLength));
  let end = tailLength - END.length;
  while (end >= 0 && tail.u32(end) !== END.signature) end--;
  if (end < 0) {
    const isCutShort = file.size >= 4 && fieldsOf(await file.read(0, 4)).u32(0) === LOCAL_HEADER.signature;
    throw new ArchiveError(isCutShort ? 'damaged' : 'foreign');
  }
  const locator = end - ZIP64_LOCATOR.length;
  if (locator < 0 || tail.u32(locator) !== ZIP64_LOCATOR.signature)
    return { count: tail.u16(end + 10), length: tail.u32(end + 12), start: tail.u32(end + 16) };
  const zip64 = fieldsOf(await readWithin(file, tail.u64(locator + 8), ZIP64_END_LENGTH));
  return { count: zip64.u64(32), length: zip64.u64(40), start: zip64.u64(48) };
}

function readWithin(file: ZipFile, start: number, length: number): Promise<Bytes> {
  if (start + length > file.size) throw new ArchiveError('damaged');
  if (length > ARCHIVE_LIMITS.entryBytes) throw new ArchiveError('overfull');
  return file.read(start, length);
}

/** Some tools put even small figures into the zip64 field, in this order. */
function withZip64(entry: ZipEntry, extra: Bytes): ZipEntry {
  const wide = (['size', 'packedSize', 'offset'] as const).filter((name) => entry[name] === IN_ZIP64_FIELD);
  if (wide.length === 0) return entry;
  const { u16, u64 } = fieldsOf(extra);
  let at = 0;
  while (u16(at) !== ZIP64_FIELD) at += 4 + u16(at + 2);
  return { ...entry, ...Object.fromEntries(wide.map((name, index) => [name, u64(at + 4 + 8 * index)])) };
}

function parseDirectory(directory: Bytes, count: number): ZipEntry[] {
  const { u16, u32 } = fieldsOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    if (u32(at) !== DIRECTORY_ENTRY.signature) throw new ArchiveError('damaged');
    const nameStart = at + DIRECTORY_ENTRY.length;
    const extraStart = nameStart + u16(at + 28);
    const commentStart = extraStart + u16(at + 30);
    const entry = {
      // Byte for byte, since the app's own names are ASCII. Some Windows tools write backslashes.
      name: strFromU8(directory.subarray(nameStart, extraStart), true).replace(/\\/g, '/'),
      isEncrypted: (u16(at + 8) & 1) === 1,
      method: u16(at + 10),
      crc: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      offset: u32(at + 42),
    };
    entries.push(withZip64(entry, directory.subarray(extraStart, commentStart)));
    at = commentStart + u16(at + 32);
  }
  return entries;
}

export function orDamaged<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch {
    throw new ArchiveError('damaged');
  }
}

export async function listZipEntries(file: ZipFile): Promise<ZipEntry[]> {
  const { count, start, length } = await findDirectory(file);
  if (count > ARCHIVE_LIMITS.entries) throw new ArchiveError('overfull');
  const directory = await readWithin(file, start, length);
  return orDamaged(() => parseDirectory(directory, count));
}

/** Never unpacks more than the entry declares. */
export async function readZipEntry(file: ZipFile, entry: ZipEntry): Promise<Bytes> {
  if (entry.isEncrypted) throw new ArchiveError('encrypted');
  if (entry.method !== STORED && entry.method !== DEFLATED) throw new ArchiveError('unsupported');
  if (entry.size > ARCHIVE_LIMITS.entryBytes) throw new ArchiveError('overfull');
  const { u16 } = fieldsOf(await readWithin(file, entry.offset, LOCAL_HEADER.length));
  const packed = await readWithin(
    file,
    entry.offset + LOCAL_HEADER.length + u16(26) + u16(28),
    entry.packedSize,
  );
  const bytes =
    entry.method === STORED
      ? packed
      : (orDamaged(() => inflateSync(packed, { out: new Uint8Array(entry.size) })) as Bytes);
  if (bytes.length !== entry.size || crc32(bytes) >>> 0 !== entry.crc) throw new ArchiveError('damaged');
  return bytes;
}
