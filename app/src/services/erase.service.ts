import { deleteEraseOrder, emptyAllButPlan, readEraseOrder, writeEraseOrder } from '@/data/erase.repo';
import type { Context } from './context';

/** What an erase could not remove. */
export type Leftover = 'photos' | 'healthSamples';

/** Empties the database and, in the same transaction, orders the rest. If this rejects, nothing is deleted. */
export function beginErase(context: Context, removesHealthSamples: boolean): Promise<void> {
  return context.db.write(async (sql) => {
    await emptyAllButPlan(sql);
    await writeEraseOrder(sql, { installId: context.settings().installId, removesHealthSamples });
  });
}

/**
 * Carries out the stored order, if there is one. Every launch calls this, in case a kill cut an erase
 * short. The new install ID comes last and voids the order, so it can never touch what is stored later.
 */
export async function finishErase(
  context: Context,
  forgetSettings: () => Promise<void>,
): Promise<Leftover[]> {
  const { db, devices } = context;
  const order = await db.read(readEraseOrder);
  if (!order) return [];

  const leftovers: Leftover[] = [];
  if (order.installId === context.settings().installId) {
    await devices.files.removeAll().catch(() => leftovers.push('photos'));
    if (order.removesHealthSamples)
      await devices.health.deleteOwnSamples().catch(() => leftovers.push('healthSamples'));
    await forgetSettings();
  }
  // A void order does no harm, and the next launch tries to drop it again.
  await db.write(deleteEraseOrder).catch(() => undefined);
  return leftovers;
}
