import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reportAnswerSchema } from '@health-trends/core/contract';
import { afterTest, serve, until } from '../../../testing/helpers';
import { weekOfDays } from '../../../testing/testServer';
import { readConfig } from '../../config/config';
import { reportSource } from './reportSource';

// A busy machine must not decide the outcome.
jest.mock('../../config/limits', () => ({
  ...jest.requireActual('../../config/limits'),
  ANSWER_DEADLINE_MS: 100_000,
  WORDING_DEADLINE_MS: 90_000,
}));

const exported = process.env.REPORT_MODEL_EXPORT;
if (!exported) {
  console.warn(
    'The report model is not tested: set REPORT_MODEL_EXPORT to a folder made by server/testing/exportReportModel.sh.',
  );
}

/** A hub that hangs up on every caller, and counts them. */
async function startDeadHub() {
  const onCall = jest.fn((socket) => socket.destroy());
  const server = createServer(onCall);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, onCall };
}

(exported ? test : test.skip)(
  'the real generator words a report over HTTP from its cache, with the hub unreachable',
  async () => {
    const hub = await startDeadHub();
    const cacheDir = mkdtempSync(join(tmpdir(), 'report-model-'));
    afterTest(() => rmSync(cacheDir, { recursive: true }));
    const config = readConfig({ HF_ENDPOINT: hub.url, MODEL_CACHE_DIR: cacheDir });
    cpSync(exported, join(cacheDir, config.reportModel), { recursive: true });

    const server = await serve({ sources: { reports: reportSource(config) } });
    const verdict = () => server.logged.find((line) => /report model is/.test(line));
    await until(verdict);
    expect(verdict()).toBe('The report model is ready.');

    const days = weekOfDays().map((day, index) => ({ ...day, steps: 6000 + 200 * index }));
    const { sections } = reportAnswerSchema.parse(await (await server.report({ days })).json());
    expect(sections[0].body).toContain('7,000 steps');
    expect(sections.map(({ writtenBy }) => writtenBy)).toContain('model');
    expect(hub.onCall).not.toHaveBeenCalled();
  },
  120_000,
);
