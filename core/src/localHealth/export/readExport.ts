import type { Instant } from '../../time';
import { SampleSetBuilder, type SampleSet } from '../sampleSet';
import { writesDecimalComma } from './decimal';
import { elementParser } from './element';
import { ExportError, MAX_XML_BYTES } from './errors';
import { plainXml, type ExportFile, type XmlSource } from './exportFile';
import { plainRecordOf } from './plainRecord';
import { isAfterExport, sampleOf, type ExportHead } from './sample';
import { Sieve } from './sieve';
import { parseStamp } from './stamp';
import { WholeTags } from './wholeTags';
import { isZip, xmlInZip } from './zip';

export interface HealthExport {
  samples: SampleSet;
  exportedAt: Instant | null;
  /** Records of the types that we read whose XML, dates, value or unit were unreadable or impossible. */
  skippedRecords: number;
  /** Says how many those are and what is wrong with the first. Null without any. */
  skippedNote: string | null;
}

interface ReadOptions {
  /** Called with the share that has been read, at most once for each per cent. */
  onProgress?: (share: number) => void;
}

async function readXml(xml: XmlSource, { onProgress }: ReadOptions): Promise<HealthExport> {
  if (xml.size > MAX_XML_BYTES) throw new ExportError('tooLarge');
  const builder = new SampleSetBuilder();
  const parseElement = elementParser();
  let keptRecords = 0;
  let skippedRecords = 0;
  let firstFault: string | undefined;
  const head: ExportHead = { isCommaLocale: false, exportedAt: null };

  const sieve = new Sieve({
    onLocale(locale) {
      head.isCommaLocale = writesDecimalComma(locale);
    },
    onExportDate(stamp) {
      head.exportedAt = parseStamp(stamp);
    },
    onElement(text) {
      const sample = sampleOf(plainRecordOf(text) ?? parseElement(text), head);
      if ('fault' in sample) {
        firstFault ??= sample.fault;
        return void skippedRecords++;
      }
      builder.add(sample);
      keptRecords++;
    },
    onHeartRate(endStamp) {
      const end = parseStamp(endStamp);
      if (end !== null && !isAfterExport(end, head)) builder.noteHeartRate(end);
    },
  });
  const tags = new WholeTags((text) => sieve.write(text));

  let bytesRead = 0;
  let percent = 0;
  await xml.stream((bytes) => {
    bytesRead += bytes.length;
    if (bytesRead > xml.size) throw new ExportError('damagedZip');
    if (!tags.write(bytes)) throw new ExportError(sieve.hasSeenRoot ? 'damaged' : 'foreign');
    const reached = Math.floor((100 * bytesRead) / xml.size);
    if (reached > percent) onProgress?.((percent = reached) / 100);
  });
  tags.flush();
  sieve.end();

  const skipped = skippedRecords === 1 ? 'record:' : 'records. The first:';
  const skippedNote = firstFault ? `Skipped ${skippedRecords} unreadable ${skipped} ${firstFault}.` : null;
  if (keptRecords === 0) throw new ExportError('noData', skippedNote);
  return { samples: builder.finish(), exportedAt: head.exportedAt, skippedRecords, skippedNote };
}

/** Streams an Apple Health export, zipped or not. It gives the whole export, or throws an `ExportError`. */
export async function readExport(file: ExportFile, options: ReadOptions = {}): Promise<HealthExport> {
  if (file.size === 0) throw new ExportError('empty');
  if (!(await isZip(file))) return readXml(plainXml(file), options);

  for (const xml of await xmlInZip(file)) {
    try {
      return await readXml(xml, options);
    } catch (error) {
      const isOtherXml = error instanceof ExportError && ['foreign', 'clinical'].includes(error.reason);
      if (!isOtherXml) throw error;
    }
  }
  throw new ExportError('foreign');
}
