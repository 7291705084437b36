import type { Network } from '@/device/network/network.types';
import { ApiError } from './apiError';

export interface Answer {
  status: number;
  headers: Headers;
  text: string;
}

/** Sends a request and reads its whole answer within the time limit, or throws an ApiError. */
export function exchange(
  network: Network,
  path: string,
  request: RequestInit,
  timeoutMs: number,
): Promise<Answer> {
  const { signal } = request;
  if (signal?.aborted) return Promise.reject(new ApiError('cancelled'));
  const controller = new AbortController();

  async function receive(): Promise<Answer> {
    // Cookies would be a second identifier beside the install ID.
    const response = await network.send(path, { ...request, credentials: 'omit', signal: controller.signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  // Settles by itself on an abort: it does not count on a stalled body's read to reject.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => fail('timeout'), timeoutMs);
    const cancel = () => fail('cancelled');
    function release() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
    function fail(kind: 'timeout' | 'cancelled' | 'unreachable') {
      release();
      reject(new ApiError(kind));
      controller.abort();
    }
    signal?.addEventListener('abort', cancel);
    receive().then(
      (answer) => {
        release();
        resolve(answer);
      },
      () => fail('unreachable'),
    );
  });
}
