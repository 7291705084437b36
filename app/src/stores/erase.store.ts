import { beginErase, finishErase, type Leftover } from '@/services/erase.service';
import { cancelArchiveJob } from './archive.store';
import { resetStores } from './createStore';
import { launch } from './lifecycle.store';
import { stopRefresh } from './refresh.store';
import { retireContext } from './runtime';
import { forgetSettings } from './settings.store';

export type { Leftover };

/** Resolves to what could not be removed, and rejects where nothing was. Either way the app starts afresh. */
export async function eraseAll(removesHealthSamples: boolean): Promise<Leftover[]> {
  stopRefresh();
  cancelArchiveJob();
  const context = await retireContext();
  try {
    await beginErase(context, removesHealthSamples);
    return await finishErase(context, forgetSettings);
  } finally {
    resetStores();
    void launch(context.devices);
  }
}
