import type { Network } from '@/device/network/network.types';

export const createApi = (_network: Network, _installId: () => string) => ({});
export type Api = ReturnType<typeof createApi>;
