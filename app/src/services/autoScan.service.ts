import { SCAN } from '@health-trends/core/scan';
import { ApiError, COST_NOTHING } from '@/api/apiError';
import * as repo from '@/data/scan.repo';
import type { LibraryPhoto } from '@/device/library/library.types';
import { BlockedError, withAllowance } from './allowance.service';
import type { Context } from './context';
import { queueNewPhotos } from './scanQueue.service';

export interface ScanFailure {
  message: string;
  /** How many photos the run may still classify, which is all that a retry may. */
  photosLeft: number;
}

const BAD_PHOTO = `A photo could not be checked, and is left out after ${SCAN.triesPerPhoto} tries. ${COST_NOTHING}`;
const DEVICE_FAILED = `Your photos could not be read, or the result could not be saved. ${COST_NOTHING}`;

/** The statuses with which the server turns down one photo, and would take another. */
const PHOTO_REFUSALS = new Set<number | undefined>([400, 413, 415, 422]);

async function classify(
  context: Context,
  photo: LibraryPhoto,
): Promise<'classified' | 'skipped' | 'badPhoto'> {
  const { api, db, devices } = context;
  const isQueued = () => db.read((sql) => repo.isQueued(sql, photo.assetId));
  // The user may have logged it since the run began.
  if (!(await isQueued())) return 'skipped';
  if ((await devices.library.kindOf(photo.assetId)) === 'missing') {
    await db.write((sql) => repo.forgetCandidate(sql, photo.assetId));
    return 'skipped';
  }
  const jpeg = await devices.photos.toUpload(devices.library.uriOf(photo.assetId)).catch(() => null);
  if (!jpeg) return 'badPhoto';

  const request = async () => {
    // Checked at the last moment, since the switch can go off while a photo is being resized.
    if (!(await isQueued()) || !context.settings().autoScan) throw new BlockedError('needsConsent');
    return api.classifyPhoto(jpeg);
  };
  try {
    await withAllowance(context, 'autoScan', request, (sql, { verdict }) =>
      repo.saveVerdict(sql, photo, verdict),
    );
    return 'classified';
  } catch (error) {
    if (error instanceof ApiError && PHOTO_REFUSALS.has(error.refusal?.status)) return 'badPhoto';
    throw error;
  }
}

/** Queues the new photos and classifies the oldest. What a failure or a limit stops stays in the queue. */
export async function scanLibrary(
  context: Context,
  limit: number,
  onClassified: () => Promise<void>,
): Promise<ScanFailure | null> {
  let photosLeft = limit;
  let badPhotos = 0;
  try {
    await queueNewPhotos(context);
    for (const photo of await context.db.read(repo.queuedPhotos)) {
      if (photosLeft <= badPhotos) break;
      const outcome = await classify(context, photo);
      if (outcome === 'badPhoto') {
        badPhotos += 1;
        await context.db.write((sql) => repo.countFailure(sql, photo.assetId));
      } else if (outcome === 'classified') {
        photosLeft -= 1;
        await onClassified();
      }
    }
  } catch (error) {
    if (!(error instanceof BlockedError))
      return { message: error instanceof ApiError ? error.message : DEVICE_FAILED, photosLeft };
  }
  return badPhotos > 0 ? { message: BAD_PHOTO, photosLeft } : null;
}
