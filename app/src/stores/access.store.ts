import { HEALTH_TYPES, type HealthType } from '@health-trends/core/model';
import { createStore } from './createStore';
import { rereadHealth } from './refresh.store';
import { context } from './runtime';
import { updateSettings, useSettings } from './settings.store';

interface AccessState {
  /** Health has never shown its sheet for these, so the Health app has no switch for them either. */
  unasked: readonly HealthType[];
  /** Those of them that an update has added, and that the user has not declined. */
  newTypes: readonly HealthType[];
}

export const useHealthAccess = createStore<AccessState>({ unasked: [], newTypes: [] });

export const selectHasNewTypes = ({ newTypes }: AccessState): boolean => newTypes.length > 0;

export async function checkHealthAccess(): Promise<void> {
  const unasked = await context().devices.health.unaskedTypes();
  const { declinedHealthTypes } = useSettings.getState();
  const hasEverAsked = unasked.length < HEALTH_TYPES.length;
  const newTypes = unasked.filter((type) => hasEverAsked && !declinedHealthTypes.includes(type));
  useHealthAccess.setState({ unasked, newTypes });
}

/** Asks for every type that is unasked, and resolves once the user has answered. The read goes on behind. */
export async function requestHealthAccess(): Promise<void> {
  await context().devices.health.requestAccess();
  void rereadHealth();
  // The next foreground checks again.
  await checkHealthAccess().catch(() => undefined);
}

/** Ends the offer. Settings still has it. */
export function declineNewTypes(): void {
  const { declinedHealthTypes } = useSettings.getState();
  updateSettings({ declinedHealthTypes: [...declinedHealthTypes, ...useHealthAccess.getState().newTypes] });
  useHealthAccess.setState({ newTypes: [] });
}

export const openHealthApp = (): Promise<void> => context().devices.openHealthApp();
