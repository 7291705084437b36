import {
  INSTALL_ID_HEADER,
  REQUEST_TIMEOUT_MS,
  errorBodySchema,
  mealAnalysisSchema,
  reportAnswerSchema,
  scanVerdictSchema,
  type MealAnalysis,
  type ReportAnswer,
  type ReportRequest,
  type ScanVerdict,
} from '@health-trends/core/contract';
import type * as z from 'zod';
import type { Network } from '@/device/network/network.types';
import { ApiError } from './apiError';
import { exchange, type Answer } from './exchange';
import { photoForm } from './photoForm';

const PROBE_TIMEOUT_MS = 10_000;
const TOO_MANY_REQUESTS = 429;

function parseBody<Body>(schema: z.ZodType<Body>, text: string): Body | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function refusalOf({ status, headers, text }: Answer): ApiError {
  return new ApiError(status === TOO_MANY_REQUESTS ? 'rateLimited' : 'refused', {
    status,
    reason: parseBody(errorBodySchema, text)?.error.message,
    retryAfterSeconds: Math.max(0, Number(headers.get('Retry-After'))) || undefined,
  });
}

export function createApi(network: Network, installId: () => string) {
  const listeners = new Set<(isReachable: boolean) => void>();
  const announce = (isReachable: boolean) => listeners.forEach((listener) => listener(isReachable));

  function send(path: string, request: RequestInit, timeoutMs: number): Promise<Answer> {
    const headers = { ...request.headers, [INSTALL_ID_HEADER]: installId() };
    return exchange(network, path, { ...request, headers }, timeoutMs);
  }

  async function post<Body>(path: string, request: RequestInit, schema: z.ZodType<Body>): Promise<Body> {
    const answer = await send(path, { ...request, method: 'POST' }, REQUEST_TIMEOUT_MS).catch((error) => {
      if (error instanceof ApiError && error.kind === 'unreachable') announce(false);
      throw error;
    });
    announce(true);
    if (answer.status >= 300) throw refusalOf(answer);
    const body = parseBody(schema, answer.text);
    if (body === undefined) throw new ApiError('malformed');
    return body;
  }

  return {
    analyseMeal(jpeg: Uint8Array, note: string, signal?: AbortSignal): Promise<MealAnalysis> {
      const body = photoForm(jpeg);
      if (note) body.append('note', note);
      return post('/meal-analysis', { body, signal }, mealAnalysisSchema);
    },

    classifyPhoto: (jpeg: Uint8Array, signal?: AbortSignal): Promise<ScanVerdict> =>
      post('/scan-classify', { body: photoForm(jpeg), signal }, scanVerdictSchema),

    writeReport(request: Omit<ReportRequest, 'installId'>, signal?: AbortSignal): Promise<ReportAnswer> {
      const body = JSON.stringify({ installId: installId(), ...request } satisfies ReportRequest);
      const headers = { 'Content-Type': 'application/json' };
      return post('/reports', { body, headers, signal }, reportAnswerSchema);
    },

    /** Any answer counts: a server that is still loading its photo model can write reports. */
    probe: (): Promise<boolean> =>
      send('/health', {}, PROBE_TIMEOUT_MS).then(
        () => true,
        () => false,
      ),

    /** The listener hears whether each of the three calls got through. Adding it again changes nothing. */
    onOutcome(listener: (isReachable: boolean) => void): void {
      listeners.add(listener);
    },
  };
}

export type Api = ReturnType<typeof createApi>;
