import type { Sample, SourceKind } from '@health-trends/core/model';
import type { BaseSample, Source } from '@kingstinct/react-native-healthkit/types';
import { KIT_QUANTITIES, type HealthKit, type Quantity } from './library';

const HEALTH_APP = 'com.apple.Health';
/** An iPhone or a watch records under this, followed by an ID of its own. */
const APPLE_DEVICE = 'com.apple.health.';

type Origin = Pick<BaseSample, 'device' | 'sourceRevision'> & { metadata: { HKWasUserEntered?: unknown } };

function deviceKindOf({ device, sourceRevision: { source, productType } }: Origin): SourceKind {
  // Other makers' wearables sync through a phone app, so their product type names the phone.
  const model = device?.model ?? (source.bundleIdentifier.startsWith(APPLE_DEVICE) ? productType : undefined);
  if (model?.startsWith('Watch')) return 'watch';
  return model?.startsWith('iPhone') ? 'phone' : 'other';
}

export const sampleOf = (sample: Origin & Pick<BaseSample, 'startDate' | 'endDate'>): Sample => ({
  start: sample.startDate.getTime(),
  end: sample.endDate.getTime(),
  source: sample.metadata.HKWasUserEntered ? 'manual' : deviceKindOf(sample),
  sourceName: sample.sourceRevision.source.name,
});

/**
 * Statistics name a source but not its device, and a watch can be given any name.
 * So one sample of each of Apple's devices is looked at, once in the app's run.
 */
export function createSourceKinds(kit: HealthKit) {
  const kinds = new Map<string, SourceKind>([[HEALTH_APP, 'manual']]);
  const isUnknownDevice = (id: string) => id.startsWith(APPLE_DEVICE) && !kinds.has(id);

  async function learn(quantity: Quantity, sources: readonly Source[]): Promise<void> {
    const unknown = new Set(sources.map((source) => source.bundleIdentifier).filter(isUnknownDevice));
    if (unknown.size === 0) return;
    const { healthId, unit } = KIT_QUANTITIES[quantity];
    // A filter takes only the library's own source objects.
    const proxies = (await kit.querySources(healthId)).filter((proxy) => unknown.has(proxy.bundleIdentifier));
    for (const proxy of proxies) {
      const [sample] = await kit.queryQuantitySamples(healthId, {
        limit: 1,
        unit,
        filter: { sources: [proxy] },
      });
      if (sample) kinds.set(proxy.bundleIdentifier, deviceKindOf(sample));
    }
  }

  return { learn, kindOf: (source: Source): SourceKind => kinds.get(source.bundleIdentifier) ?? 'other' };
}

export type SourceKinds = ReturnType<typeof createSourceKinds>;
