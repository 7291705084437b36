import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { createServer, get, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { servePreview } from './previewServer';

const folder = mkdtempSync(join(tmpdir(), 'preview-'));
const exportPath = join(mkdtempSync(join(tmpdir(), 'export-')), 'mein Export #2.xml');
writeFileSync(join(folder, 'index.html'), 'the app');
writeFileSync(exportPath, '<HealthData/>');

const backend = createServer(async (incoming, response) =>
  response.end(`${incoming.url} ${await text(incoming)}`),
);
let preview;

beforeAll(async () => {
  await once(backend.listen(0, '127.0.0.1'), 'listening');
  preview = await servePreview({
    folder,
    exportPath,
    port: 0,
    backendUrl: `http://127.0.0.1:${backend.address().port}`,
  });
});

afterAll(() => {
  preview.close();
  backend.close();
});

test('the first visit opens on the export, and later ones do not load it again', async () => {
  const first = await fetch(preview.url);
  expect(await first.text()).toBe('the app');
  const exported = await fetch(preview.url + new URL(first.url).searchParams.get('export'));
  expect(await exported.text()).toBe('<HealthData/>');
  expect((await fetch(preview.url)).redirected).toBe(false);
});

test('/api reaches the backend', async () => {
  const answer = await fetch(`${preview.url}/api/reports`, { method: 'POST', body: 'days' });
  expect(await answer.text()).toBe('/reports days');
});

test('so does an upload that first asks whether it may continue', async () => {
  const upload = request(`${preview.url}/api/scan-classify`, {
    method: 'POST',
    headers: { Expect: '100-continue' },
  });
  const [response] = await once(
    upload.on('continue', () => upload.end('photo')),
    'response',
  );
  expect(await text(response)).toBe('/scan-classify photo');
});

test('a request under another site’s name gets nothing', async () => {
  const [response] = await once(
    get(`${preview.url}/export/any`, { headers: { host: 'other.example' } }),
    'response',
  );
  expect([response.statusCode, await text(response)]).toEqual([403, 'Unknown host.']);
});
