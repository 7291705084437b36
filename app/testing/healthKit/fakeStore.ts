import type { FilterForSamples } from '@kingstinct/react-native-healthkit/types';
import { testOf } from './filters';
import { OWN_SOURCE, type HealthRecord } from './records';

const healthKitError = (code: number) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "The operation could not be completed."`);

export const isOwn = (record: HealthRecord) => record.sourceRevision.source === OWN_SOURCE;

interface QueryOptions {
  limit?: number;
  ascending?: boolean;
  filter?: FilterForSamples;
}

/** The phone's side of HealthKit, which tests set and inspect. */
export class FakeStore {
  records: HealthRecord[] = [];
  isAvailable = true;
  askedToRead = new Set<string>();
  askedToShare = new Set<string>();
  deniedReads = new Set<string>();
  deniedWrites = new Set<string>();
  /** By type, where the user shares only recent history. */
  earliest: Record<string, Date> = {};
  isLocked = false;
  /** This many queries fail as if locked, as they can just after unlocking. */
  queriesWhileReopening = 0;
  failingWrites = 0;
  queries = 0;
  undisposedWorkouts = 0;

  /** A denied type gives no error, only the app's own samples. */
  query(type: string, { limit = 0, ascending = false, filter }: QueryOptions = {}): HealthRecord[] {
    this.queries++;
    if (!this.askedToRead.has(type)) throw healthKitError(5);
    if (this.isLocked || this.queriesWhileReopening-- > 0) throw healthKitError(6);
    const from = this.earliest[type]?.getTime() ?? -Infinity;
    const found = this.records
      .filter((record) => record.sampleType.identifier === type)
      .filter(
        (record) => isOwn(record) || (!this.deniedReads.has(type) && record.startDate.getTime() >= from),
      )
      .filter(testOf(filter) ?? (() => true))
      .sort((a, b) => (a.startDate.getTime() - b.startDate.getTime()) * (ascending ? 1 : -1));
    return limit > 0 ? found.slice(0, limit) : found;
  }

  assertShared(type: string): void {
    if (!this.askedToShare.has(type)) throw healthKitError(5);
    if (this.deniedWrites.has(type)) throw healthKitError(4);
  }

  /** Only the long key names make one sample replace another, and only with a higher version. */
  save(record: HealthRecord): void {
    const { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version } = record.metadata;
    const isValid =
      Number.isFinite(record.value) &&
      record.startDate <= record.endDate &&
      (id === undefined ? version === undefined : typeof id === 'string' && typeof version === 'number') &&
      Object.values(record.metadata).every((value) => ['string', 'number', 'boolean'].includes(typeof value));
    if (!isValid) throw new Error('The app would abort: the sample is invalid.');
    const earlier = this.records.find((other) => id && other.metadata.HKMetadataKeySyncIdentifier === id);
    if (earlier && Number(earlier.metadata.HKMetadataKeySyncVersion) >= Number(version)) return;
    this.records = [...this.records.filter((other) => other !== earlier), record];
  }

  delete(type: string, filter: FilterForSamples): number {
    const test = testOf(filter);
    if (!test) throw new Error('Unable to create predicate for deleting objects');
    this.assertShared(type);
    if (this.isLocked) throw healthKitError(6);
    if (this.failingWrites-- > 0) throw healthKitError(100);
    const before = this.records.length;
    this.records = this.records.filter((it) => !(it.sampleType.identifier === type && isOwn(it) && test(it)));
    return before - this.records.length;
  }
}
