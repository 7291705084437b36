import type { Network } from './network.types';

export interface LocalNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createLocalNetwork(send: Network['send']): LocalNetwork {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: async () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (path, request) =>
      isOnline ? send(path, request) : Promise.reject(new TypeError('Network request failed')),
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
