import { beginErase, finishErase, type Leftover } from '@/services/erase.service';
import { resetStores } from './createStore';
import { stopRefresh } from './health.store';
import { launch } from './lifecycle.store';
import { retireContext } from './runtime';
import { forgetSettings } from './settings.store';

export type { Leftover };

/** Resolves to what could not be removed, and rejects where nothing was. Either way the app starts afresh. */
export async function eraseAll(removesHealthSamples: boolean): Promise<Leftover[]> {
  stopRefresh();
  const context = await retireContext();
  try {
    await beginErase(context, removesHealthSamples);
    return await finishErase(context, forgetSettings);
  } finally {
    resetStores();
    void launch(context.devices);
  }
}
