import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as z from 'zod';
import type { Network } from './network.types';

const extraSchema = z.object({ backendUrl: z.string() });

export const iphoneNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
  send: (path, request) => fetch(extraSchema.parse(Constants.expoConfig?.extra).backendUrl + path, request),
};
