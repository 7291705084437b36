import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@health-trends/core/contract';
import sharp from 'sharp';
import { CANNED_MEAL } from '../../fake';
import { afterTest, countStatuses, gate, refusalOf, serve, times, until } from '../../testing/helpers';
import { plainImage } from '../../testing/testServer';
import { MAX_WAITING_PHOTOS } from '../config/limits';

const noisyJpeg = () =>
  sharp(randomBytes(200 * 200 * 3), { raw: { width: 200, height: 200, channels: 3 } })
    .jpeg()
    .toBuffer();

/** A small JPEG whose header claims another size. */
async function jpegClaiming(side) {
  const bytes = await plainImage().jpeg().toBuffer();
  const frame = bytes.indexOf(Buffer.of(0xff, 0xc0));
  bytes.writeUInt16BE(side, frame + 5);
  bytes.writeUInt16BE(side, frame + 7);
  return bytes;
}

test('the estimate, the verdict and the note pass through', async () => {
  const analyse = jest.fn(async () => CANNED_MEAL);
  const server = await serve({ meals: { analyse, isFood: async () => false } });
  const note = `${'x'.repeat(198)}\nü`;
  expect(await (await server.analyse({ note })).json()).toEqual(CANNED_MEAL);
  expect(analyse.mock.calls[0][1]).toBe(note);
  expect(await (await server.classify()).json()).toEqual({ verdict: 'not_food' });
});

test.each([
  ['no install ID', async () => ({ installId: '' }), '400 invalid_install_id'],
  ['a malformed install ID', async () => ({ installId: 'me' }), '400 invalid_install_id'],
  ['no photo', async () => ({ photo: null, note: 'soup' }), '400 missing_photo'],
  ['an empty file', async () => ({ photo: '' }), '400 invalid_photo'],
  ['text named .jpg', async () => ({ photo: 'Dear diary' }), '400 invalid_photo'],
  [
    'an SVG',
    async () => ({ photo: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>' }),
    '400 invalid_photo',
  ],
  ['half a JPEG', async () => ({ photo: (await noisyJpeg()).subarray(0, 12_000) }), '400 invalid_photo'],
  ['a huge-pixel image', async () => ({ photo: await jpegClaiming(30_000) }), '413 too_large'],
  ['a body over 5 MB', async () => ({ photo: Buffer.alloc(MAX_UPLOAD_BYTES) }), '413 too_large'],
  ['JSON', async () => ({ headers: { 'Content-Type': 'application/json' } }), '415 unsupported_media_type'],
  [
    'a wrong boundary',
    async () => ({ headers: { 'Content-Type': 'multipart/form-data; boundary=x' } }),
    '400 invalid_request',
  ],
])('%s is refused on both routes, with or without a model', async (_name, upload, expected) => {
  const loading = await serve({ sources: { meals: { load: () => new Promise(() => {}), retrySeconds: 1 } } });
  expect(await refusalOf((await serve()).analyse(await upload()))).toBe(expected);
  expect(await refusalOf(loading.classify(await upload()))).toBe(expected);
});

test('a note over 200 characters is refused', async () => {
  expect(await refusalOf((await serve()).analyse({ note: 'x'.repeat(201) }))).toBe('400 invalid_request');
});

test('an oversized body of undeclared length is refused', async () => {
  const response = fetch(`${(await serve()).url}/meal-analysis`, {
    method: 'POST',
    headers: { 'X-Install-Id': randomUUID(), 'Content-Type': 'multipart/form-data; boundary=x' },
    body: new Blob([Buffer.alloc(MAX_UPLOAD_BYTES + 1)]).stream(),
    duplex: 'half',
  });
  expect(await refusalOf(response)).toBe('413 too_large');
});

test.each([
  ['PNG', () => plainImage().png(), [64, 48], [200, 100, 50]],
  ['16-bit PNG', () => plainImage().toColourspace('rgb16').png(), [64, 48], [200, 100, 50]],
  ['transparent PNG', () => plainImage().ensureAlpha(0).png(), [64, 48], [255, 255, 255]],
  ['WebP', () => plainImage().webp(), [64, 48], [200, 100, 50]],
  ['greyscale', () => plainImage().toColourspace('b-w').jpeg(), [64, 48], [128, 128, 128]],
  ['CMYK', () => plainImage().withIccProfile('cmyk').jpeg(), [64, 48], [200, 100, 50]],
  ['EXIF-rotated', () => plainImage().withMetadata({ orientation: 6 }).jpeg(), [48, 64], [200, 100, 50]],
  ['large', () => plainImage(3000, 1500).jpeg(), [1024, 512], [200, 100, 50]],
  ['one-pixel-high', () => plainImage(9000, 1).png(), [1024, 1], [200, 100, 50]],
])('a %s photo reaches the model as upright sRGB', async (_name, image, size, colour) => {
  const isFood = jest.fn(async () => true);
  await (await serve({ meals: { isFood } })).classify({ photo: await image().toBuffer() });
  const [{ pixels, width, height }] = isFood.mock.calls[0];
  expect([width, height]).toEqual(size);
  expect(pixels).toHaveLength(width * height * 3);
  // The trip through printing inks shifts a colour by up to 14 levels.
  colour.forEach((level, channel) => expect(Math.abs(pixels[channel] - level)).toBeLessThan(20));
});

test('of 50 uploads at once, the queue takes its share and the rest are told when to return', async () => {
  const model = gate();
  const server = await serve({ meals: { analyse: () => model.passed.then(() => CANNED_MEAL) } });
  afterTest(model.open);
  const early = [];
  const all = times(50, () => server.analyse());
  all.forEach((pending) => pending.then((response) => early.push(response)));

  const admitted = 1 + MAX_WAITING_PHOTOS;
  await until(() => early.length === 50 - admitted);
  expect(early[0].headers.get('Retry-After')).toBe('5');
  expect(await refusalOf(early[0])).toBe('503 busy');
  expect((await server.health()).status).toBe(200);
  expect(await refusalOf(server.analyse({ photo: (await noisyJpeg()).subarray(0, 12_000) }))).toBe(
    '400 invalid_photo',
  );
  model.open();
  expect(await countStatuses(all)).toEqual({ 200: admitted, 503: 50 - admitted });
});

test('the model is told when its caller hangs up', async () => {
  const analyse = jest.fn((_photo, _note, signal) => new Promise((_, reject) => (signal.onabort = reject)));
  const server = await serve({ meals: { analyse } });
  const phone = new AbortController();
  const pending = server.analyse({ signal: phone.signal });
  await until(() => analyse.mock.calls.length > 0);
  phone.abort();
  await expect(pending).rejects.toThrow();
  await until(() => analyse.mock.calls[0][2].aborted);
  expect((await server.classify()).status).toBe(200);
});

test("an estimate outside the contract is the model's failure", async () => {
  const server = await serve({ meals: { analyse: async () => ({ ...CANNED_MEAL, confidence: NaN }) } });
  expect(await refusalOf(server.analyse())).toBe('502 model_failed');
});

test('neither the log nor the answer repeats what an error said of the input', async () => {
  const server = await serve({
    meals: { analyse: (_photo, note) => Promise.reject(new Error(`Bad: ${note}`)) },
  });
  const installId = randomUUID();
  const response = await server.analyse({ note: 'secret pudding', installId });
  expect(response.status).toBe(500);
  expect(server.logged.join()).toContain('Unexpected Error');
  expect(server.logged.join() + (await response.text())).not.toMatch(new RegExp(`pudding|${installId}`));
});
