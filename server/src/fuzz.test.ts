import { randomUUID } from 'node:crypto';
import {
  errorBodySchema,
  mealAnalysisSchema,
  reportAnswerSchema,
  reportNumbersSchema,
  scanVerdictSchema,
} from '@health-trends/core/contract';
import fc from 'fast-check';
import { serve } from '../testing/helpers';
import { plainImage, weekOfDays } from '../testing/testServer';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 200) };
const ANSWERS = {
  '/meal-analysis': mealAnalysisSchema,
  '/scan-classify': scanVerdictSchema,
  '/reports': reportAnswerSchema,
};
const env = { ADDRESS_PHOTO_CEILING: '1000000', ADDRESS_REPORT_CEILING: '1000000' };

/** An answer in the contract, or a 4xx in the error shape: never a 5xx. */
async function expectSound(path, response) {
  expect(response.status).toBeLessThan(500);
  const body = await response.json();
  (response.ok ? ANSWERS[path] : errorBodySchema).parse(body);
  expect(JSON.stringify(body.sections ?? '')).not.toMatch(/NaN|undefined|null|Infinity|Invalid/);
}

/** Overwrites a few bytes, and sometimes cuts the end off. */
const damaged = (original) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 4 }),
      fc.option(fc.nat(original.length), { freq: 2 }),
    )
    .map(([changes, cut]) => {
      const bytes = Buffer.from(original);
      for (const [index, value] of changes) bytes[index] = value;
      return bytes.subarray(0, cut ?? bytes.length);
    });

test('damaged photos and any note', async () => {
  const server = await serve({ env });
  const images = [
    plainImage().jpeg(),
    plainImage().jpeg({ progressive: true }),
    plainImage().png(),
    plainImage().webp(),
  ];
  const photos = fc.oneof(...(await Promise.all(images.map((image) => image.toBuffer()))).map(damaged));
  await fc.assert(
    fc.asyncProperty(
      photos,
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
      async (photo, note) => {
        await expectSound('/meal-analysis', await server.analyse({ photo, note }));
        await expectSound('/scan-classify', await server.classify({ photo }));
      },
    ),
    RUNS,
  );
});

test('damaged bodies under any content type', async () => {
  const server = await serve({ env });
  const installId = randomUUID();
  const part = (name, rest) => `--x\r\nContent-Disposition: form-data; name="${name}"${rest}\r\n`;
  const names = fc.constantFrom('photo', 'note', 'photo[]', 'note.a', '__proto__', 'constructor', '');
  const forms = fc
    .array(fc.tuple(names, fc.constantFrom('\r\n\r\nhalf', '; filename="a.jpg"\r\n\r\nabc')), {
      maxLength: 4,
    })
    .map((parts) => `${parts.map((one) => part(...one)).join('')}--x--\r\n`);
  const report = JSON.stringify({ installId, windowDays: 7, days: weekOfDays(3) });
  const bodies = fc.oneof(
    forms,
    forms.chain((form) => damaged(Buffer.from(form))),
    damaged(Buffer.from(report)),
    fc.json(),
    fc.uint8Array(),
  );
  const types = fc.constantFrom(
    'multipart/form-data; boundary=x',
    'multipart/form-data',
    'application/json',
    'application/x-www-form-urlencoded',
    'text/plain',
    '',
  );
  await fc.assert(
    fc.asyncProperty(bodies, types, async (body, type) => {
      for (const path of Object.keys(ANSWERS)) {
        const headers = { 'X-Install-Id': installId, 'Content-Type': type };
        await expectSound(path, await fetch(server.url + path, { method: 'POST', headers, body }));
      }
    }),
    RUNS,
  );
});

test('reports with odd days', async () => {
  const server = await serve({ env });
  const numbers = reportNumbersSchema.shape;
  const valid = Object.entries(numbers).map(([field, schema]) => {
    const { minValue: min, maxValue: max } = schema.unwrap().unwrap();
    return [field, fc.option(fc.double({ min, max, noNaN: true }))];
  });
  const validDay = fc.record(Object.fromEntries(valid), { requiredKeys: [] });
  const oddDay = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(fc.constantFrom('date', ...Object.keys(numbers)), fc.jsonValue()),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(validDay, { maxLength: 30, size: 'max' }),
      fc.array(oddDay, { maxLength: 1 }),
      async (values, odd) => {
        const days = [
          ...weekOfDays(values.length).map(({ date }, index) => ({ date, ...values[index] })),
          ...odd,
        ];
        await expectSound('/reports', await server.report({ windowDays: 30, days }));
      },
    ),
    RUNS,
  );
});
