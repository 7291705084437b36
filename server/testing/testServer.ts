import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER, type ReportRequest } from '@health-trends/core/contract';
import { addDays } from '@health-trends/core/time';
import sharp from 'sharp';
import { CANNED_MEAL } from '../fake';
import { readConfig, type Environment } from '../src/config/config';
import type { MealModel } from '../src/models/meals/mealModel.types';
import type { ModelSources } from '../src/models/models';
import type { ReportModel } from '../src/models/reports/reportModel.types';
import { serveModels } from '../src/server';

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#c86432' } });

export const weekOfDays = (length = 7): ReportRequest['days'] =>
  Array.from({ length }, (_, index) => ({ date: addDays('2026-03-02', index), steps: 8000, restingHr: 60 }));

interface Upload {
  photo?: Uint8Array | string | null;
  note?: string;
  installId?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Calls a server as the app does. Each call has a new install ID unless it names one. */
export function clientOf(url: string) {
  async function upload(
    path: string,
    { photo, note, installId = randomUUID(), headers, signal }: Upload = {},
  ) {
    const body = new FormData();
    const content = photo === undefined ? await plainImage().jpeg().toBuffer() : photo;
    if (content !== null)
      body.set('photo', new Blob([Buffer.from(content)], { type: 'image/jpeg' }), 'meal.jpg');
    if (note !== undefined) body.set('note', note);
    return fetch(url + path, {
      method: 'POST',
      body,
      signal,
      headers: { [INSTALL_ID_HEADER]: installId, ...headers },
    });
  }

  return {
    analyse: (options?: Upload) => upload('/meal-analysis', options),
    classify: (options?: Upload) => upload('/scan-classify', options),
    report: (body: Partial<ReportRequest> = {}, installId: string = body.installId ?? randomUUID()) =>
      fetch(`${url}/reports`, {
        method: 'POST',
        headers: { [INSTALL_ID_HEADER]: installId, 'Content-Type': 'application/json' },
        body: JSON.stringify({ installId, windowDays: 7, days: weekOfDays(), ...body }),
      }),
    health: () => fetch(`${url}/health`),
  };
}

interface Setup {
  env?: Environment;
  meals?: Partial<MealModel>;
  reports?: ReportModel;
  sources?: Partial<ModelSources>;
}

/** The real server on a free loopback port, with models that the test supplies. */
export async function startTestServer({ env, meals, reports, sources }: Setup = {}) {
  const model: MealModel = { analyse: async () => CANNED_MEAL, isFood: async () => true, ...meals };
  const ready = <Model>(loaded: Model) => ({ load: async () => loaded, retrySeconds: 1 });
  const logged: string[] = [];
  const server = await serveModels(
    readConfig({ PORT: '0', ...env }),
    { meals: ready(model), reports: reports ? ready(reports) : null, concurrency: 1, ...sources },
    (line) => logged.push(line),
  );
  return { ...server, ...clientOf(server.url), logged };
}
