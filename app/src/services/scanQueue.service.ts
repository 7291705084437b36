import { searchStart, type ScanCandidate, type ScanProgress } from '@health-trends/core/scan';
import type { Instant } from '@health-trends/core/time';
import * as repo from '@/data/scan.repo';
import { canSeePhotos, type Library, type LibraryPhoto } from '@/device/library/library.types';
import type { Context } from './context';

export interface InboxPhoto extends LibraryPhoto {
  uri: string;
}

const startingAt = (instant: Instant): ScanProgress => ({ switchedOnAt: instant, searchedAt: instant });

export const startQueue = ({ db, devices }: Context) =>
  db.write(async (sql) => {
    await repo.clearQueue(sql);
    await repo.writeProgress(sql, startingAt(devices.clock.now()));
  });

export const clearQueue = ({ db }: Context) => db.write(repo.clearQueue);

/** While auto-scan may not run, moves its search on, so that its return does not send months of photos. */
export const passOverNewPhotos = ({ db, devices }: Context) =>
  db.write(async (sql) => {
    const progress = await repo.readProgress(sql);
    if (progress) await repo.writeProgress(sql, { ...progress, searchedAt: devices.clock.now() });
  });

/** Adds the library's new photos to the queue. A screenshot is stored as settled, and never sent. */
export async function queueNewPhotos({ db, devices: { clock, library }, settings }: Context): Promise<void> {
  const now = clock.now();
  const stored = await db.read(repo.readProgress);
  const progress = stored ?? startingAt(settings().lastScanAt ?? now);
  const start = searchStart(progress, now);
  const known = await db.read((sql) => repo.knownSince(sql, start));

  const found: ScanCandidate[] = [];
  for (const photo of await library.photosSince(start)) {
    if (known.has(photo.assetId)) continue;
    const isScreenshot = (await library.kindOf(photo.assetId)) === 'screenshot';
    found.push({ ...photo, verdict: isScreenshot ? 'not_food' : 'pending', dismissed: isScreenshot });
  }

  await db.write(async (sql) => {
    const wasSwitched = (await repo.readProgress(sql))?.switchedOnAt !== stored?.switchedOnAt;
    if (wasSwitched || !settings().autoScan) return;
    await repo.addCandidates(sql, found);
    await repo.writeProgress(sql, { ...progress, searchedAt: now });
  });
}

/** Photos get deleted, and a new phone gives them other IDs. Their rows stay, in case they come back. */
async function stillInLibrary(library: Library, photos: LibraryPhoto[]): Promise<LibraryPhoto[]> {
  // Without access every photo looks missing, and looking for one makes iOS ask.
  if (photos.length === 0 || !canSeePhotos(await library.access())) return photos;
  const kinds = await Promise.all(photos.map(({ assetId }) => library.kindOf(assetId).catch(() => null)));
  return photos.filter((_, index) => kinds[index] !== 'missing');
}

export async function readInbox({
  db,
  devices,
}: Context): Promise<{ inbox: InboxPhoto[]; queuedCount: number }> {
  const [photos, queued] = await Promise.all([db.read(repo.inboxPhotos), db.read(repo.queuedPhotos)]);
  return {
    inbox: (await stillInLibrary(devices.library, photos)).map((photo) => ({
      ...photo,
      uri: devices.library.uriOf(photo.assetId),
    })),
    queuedCount: queued.length,
  };
}

export const removeFromInbox = ({ db }: Context, assetId: string) =>
  db.write((sql) => repo.dismissCandidate(sql, assetId));
