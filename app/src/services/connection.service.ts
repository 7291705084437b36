import type { Context } from './context';

export const canReachBackend = async ({ api, devices }: Context): Promise<boolean> =>
  (await devices.network.isOnline()) && api.probe();
