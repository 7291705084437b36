import type {
  DateFilter,
  FilterForSamples,
  FilterForSamplesBase,
  Source,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthRecord } from './records';

type Test = (record: HealthRecord) => boolean;
type SourceProxy = NonNullable<FilterForSamples['sources']>[number];

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const proxies = new WeakSet<Source>();

export function proxyOf(source: Source): SourceProxy {
  const proxy: SourceProxy = {
    ...source,
    toJSON: () => source,
    equals: (other) => other === proxy,
    dispose: () => undefined,
  };
  proxies.add(proxy);
  return proxy;
}

function dateTest({ startDate, endDate, strictStartDate, strictEndDate }: DateFilter): Test {
  const from = startDate?.getTime() ?? -Infinity;
  const to = endDate?.getTime() ?? Infinity;
  return (record) => {
    const [start, end] = [record.startDate.getTime(), record.endDate.getTime()];
    return end >= from && start < to && !(strictStartDate && start < from) && !(strictEndDate && end >= to);
  };
}

/** No condition at all is undefined. */
function allOf(tests: (Test | false | undefined)[]): Test | undefined {
  const present = tests.filter((test) => typeof test === 'function');
  return present.length === 0 ? undefined : (record) => present.every((test) => test(record));
}

/** As in the library, a condition that it cannot use is dropped without a word. */
function baseTest({ date, uuid, uuids, metadata, sources = [] }: FilterForSamplesBase): Test | undefined {
  const sourceIds = sources.filter((source) => proxies.has(source)).map((source) => source.bundleIdentifier);
  return allOf([
    date && dateTest(date),
    UUID.test(uuid ?? '') && ((record) => record.uuid === uuid),
    uuids && ((record) => uuids.includes(record.uuid)),
    metadata &&
      ((record) => {
        const stored = record.metadata[metadata.withMetadataKey];
        return stored !== undefined && (metadata.value === undefined || stored === metadata.value);
      }),
    sourceIds.length > 0 && ((record) => sourceIds.includes(record.sourceRevision.source.bundleIdentifier)),
  ]);
}

export function testOf(filter: FilterForSamples = {}): Test | undefined {
  const { AND = [], OR = [], NOT = [] } = filter;
  const alternatives = OR.map(baseTest).filter((test) => test !== undefined);
  // The library excludes only what matches every element of NOT.
  const excluded = allOf(NOT.map(baseTest));
  return allOf([
    baseTest(filter),
    ...AND.map(baseTest),
    alternatives.length > 0 && ((record) => alternatives.some((test) => test(record))),
    excluded && ((record) => !excluded(record)),
  ]);
}
