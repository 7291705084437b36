import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as z from 'zod';
import type { Network } from './network.types';

/** app.config.ts has checked the address while the app was built. */
const backendUrl = () => z.object({ backendUrl: z.string() }).parse(Constants.expoConfig?.extra).backendUrl;

export const iphoneNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
  send: async (path, request) => fetch(backendUrl() + path, request),
};
