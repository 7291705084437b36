import type { FakeServer } from '@health-trends/server/fake';
import type { Network } from '@/device/network/network.types';

interface RequestUtils {
  normalizeBodyInitAsync(
    body: RequestInit['body'],
  ): Promise<{ body: Uint8Array<ArrayBuffer> | null; overriddenHeaders?: [string, string][] }>;
}

const { installFormDataPatch } = jest.requireActual<{
  installFormDataPatch(formData: unknown): typeof FormData;
}>('expo/src/winter/FormData');
const { normalizeBodyInitAsync } = jest.requireActual<RequestUtils>('expo/src/winter/fetch/RequestUtils');

// The preset leaves Node's FormData in place, which takes parts that the iPhone refuses and the other way round.
globalThis.FormData = installFormDataPatch(
  jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/FormData').default,
);

/** Sends to the fake server the very bytes that expo/fetch would hand to iOS. */
export const sendAsIphone =
  (server: FakeServer): Network['send'] =>
  async (path, request) => {
    const { body, overriddenHeaders = [] } = await normalizeBodyInitAsync(request.body);
    const headers = { ...request.headers, ...Object.fromEntries(overriddenHeaders) };
    return server.fetch(`http://backend.test${path}`, { ...request, headers, body });
  };
