import { create } from 'zustand';

const resets = new Set<() => void>();

/** A store holds state only. Its actions are plain functions beside it. */
export function createStore<State extends object>(initial: State) {
  const useStore = create<State>(() => initial);
  resets.add(() => useStore.setState(initial, true));
  return useStore;
}

/** Forgets everything held in memory, as a restart of the app would. */
export const resetStores = (): void => resets.forEach((reset) => reset());
