import { QUARTER_HOUR_MS, type Instant, type Stay } from '../time';

/**
 * Up to the time of saving, the history that remembers the earlier journey holds, since a new phone takes
 * all its past to have been spent where it first ran. From then on, this phone's does.
 */
export function mergeStays(own: readonly Stay[], saved: readonly Stay[], savedAt: Instant): readonly Stay[] {
  const handover = (Math.floor(savedAt / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;
  const before = (stays: readonly Stay[]) =>
    stays.filter(({ since }, index) => index === 0 || since < handover);
  const [ownPast, savedPast] = [before(own), before(saved)];
  const ownJourney = ownPast[1]?.since;
  if (saved.length === 0 || (ownJourney !== undefined && ownJourney <= (savedPast[1]?.since ?? Infinity)))
    return own;

  const future = own.slice(ownPast.length);
  const zone = ownPast[ownPast.length - 1]?.zone;
  const hasMoved = zone && zone !== savedPast[savedPast.length - 1]?.zone && future[0]?.since !== handover;
  return [...savedPast, ...(hasMoved ? [{ since: handover, zone }] : []), ...future];
}
