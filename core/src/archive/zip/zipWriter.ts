import { buf as crc32 } from 'crc-32';
import { strToU8 } from 'fflate';
import type { Instant } from '../../time';
import { DIRECTORY_ENTRY, END, LOCAL_HEADER, STORED, type Bytes } from './zipFormat';

export interface ZipWriter {
  /** The name is ASCII. */
  add(name: string, bytes: Bytes): void;
  end(): void;
}

const ZIP_VERSION = 20;

function startRecord({ signature, length }: typeof END, name = '') {
  const bytes = new Uint8Array(length + name.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, signature, true);
  bytes.set(strToU8(name, true), length);
  return {
    bytes,
    u16: (at: number, value: number) => view.setUint16(at, value, true),
    u32: (at: number, value: number) => view.setUint32(at, value, true),
  };
}

function dosTimeOf(time: Date): number {
  const day = ((time.getFullYear() - 1980) << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  return (day << 16) | (time.getHours() << 11) | (time.getMinutes() << 5);
}

/**
 * Hands each entry to `write` as it is added, for up to 4 GB and 65,535 entries. Nothing is compressed: photos
 * would not shrink, and deflating takes the phone's JavaScript longer than all the rest.
 */
export function createZipWriter(write: (bytes: Bytes) => void, modifiedAt: Instant): ZipWriter {
  const dosTime = dosTimeOf(new Date(modifiedAt));
  const directory: Bytes[] = [];
  let offset = 0;
  function append(bytes: Bytes) {
    write(bytes);
    offset += bytes.length;
  }

  return {
    add(name, bytes) {
      const header = startRecord(LOCAL_HEADER, name);
      header.u16(4, ZIP_VERSION);
      header.u16(8, STORED);
      header.u32(10, dosTime);
      header.u32(14, crc32(bytes));
      header.u32(18, bytes.length);
      header.u32(22, bytes.length);
      header.u16(26, name.length);
      // The directory repeats the header's fields, two bytes further on.
      const entry = startRecord(DIRECTORY_ENTRY, name);
      entry.u16(4, ZIP_VERSION);
      entry.bytes.set(header.bytes.subarray(4, LOCAL_HEADER.length), 6);
      entry.u32(42, offset);
      directory.push(entry.bytes);
      append(header.bytes);
      append(bytes);
    },
    end() {
      const start = offset;
      directory.forEach(append);
      const end = startRecord(END);
      end.u16(8, directory.length);
      end.u16(10, directory.length);
      end.u32(12, offset - start);
      end.u32(16, start);
      append(end.bytes);
    },
  };
}
