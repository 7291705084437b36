import { tierOf } from '@health-trends/core/plan';
import { PAUSED, followPause, progressFrom, searchStart, type ScanCandidate } from '@health-trends/core/scan';
import type { Instant } from '@health-trends/core/time';
import type { Sql } from '@/data/database';
import { readEntitlement } from '@/data/plan.repo';
import * as repo from '@/data/scan.repo';
import { canSeePhotos, type Library, type LibraryPhoto } from '@/device/library/library.types';
import type { Context } from './context';

export interface InboxPhoto extends LibraryPhoto {
  uri: string;
}

async function readProEnd(sql: Sql, now: Instant): Promise<Instant> {
  const entitlement = await readEntitlement(sql);
  return tierOf(entitlement, now) === 'pro' ? (entitlement.expiresAt ?? Number.MAX_SAFE_INTEGER) : PAUSED;
}

export const startQueue = ({ db, devices }: Context) =>
  db.write(async (sql) => {
    const now = devices.clock.now();
    await repo.clearQueue(sql);
    await repo.writeProgress(sql, progressFrom(now, await readProEnd(sql, now)));
  });

export const clearQueue = ({ db }: Context) => db.write(repo.clearQueue);

/** Notes whether auto-scan may run, so that photos from a time when it may not are never queued. */
export async function notePause(context: Context): Promise<void> {
  const { db, devices, settings } = context;
  const now = devices.clock.now();
  const isAllowed = settings().consents.autoScan && canSeePhotos(await devices.library.access());
  const { allowedUntil = PAUSED } = (await db.read(repo.readProgress)) ?? {};
  // The search is about to start afresh, and would miss the subscription's last photos.
  if (isAllowed && allowedUntil !== PAUSED && allowedUntil <= now) await queueNewPhotos(context);
  await db.write(async (sql) => {
    const progress = (await repo.readProgress(sql)) ?? progressFrom(now, PAUSED);
    const proEnd = isAllowed ? await readProEnd(sql, now) : PAUSED;
    if (settings().autoScan) await repo.writeProgress(sql, followPause(progress, proEnd, now));
  });
}

/** Adds the library's new photos to the queue. A screenshot is stored as settled, and never sent. */
export async function queueNewPhotos({ db, devices: { clock, library }, settings }: Context): Promise<void> {
  const now = clock.now();
  const progress = await db.read(repo.readProgress);
  if (!progress) return;
  const start = searchStart(progress, now);
  const known = await db.read((sql) => repo.knownSince(sql, start));

  const found: ScanCandidate[] = [];
  for (const photo of await library.photosSince(start)) {
    if (known.has(photo.assetId) || photo.takenAt >= progress.allowedUntil) continue;
    const isScreenshot = (await library.kindOf(photo.assetId)) === 'screenshot';
    found.push({ ...photo, verdict: isScreenshot ? 'not_food' : 'pending', dismissed: isScreenshot });
  }

  await db.write(async (sql) => {
    const current = await repo.readProgress(sql);
    if (current?.switchedOnAt !== progress.switchedOnAt || !settings().autoScan) return;
    await repo.addCandidates(sql, found);
    await repo.dismissLoggedPhotos(sql);
    await repo.writeProgress(sql, { ...current, searchedAt: now });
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

export const setDismissed = ({ db }: Context, assetId: string, isDismissed: boolean) =>
  db.write((sql) => repo.setDismissed(sql, assetId, isDismissed));
