import { execFileSync } from 'node:child_process';
import { readConfig } from '../../../../config/config';
import { dot } from '../vectors';
import { embedding } from './referenceEmbedding.json';
import { TOWERS } from './towers';
import { loadVisionEncoder, toSight } from './visionEncoder';
import { SIDE_PX } from './visionTower';
import { findWeights } from './weights';

const { hub } = readConfig(process.env);
const REFERENCE = Float32Array.from(embedding);
const DISCS = [
  [112, 112, 96, [240, 238, 230]],
  [84, 96, 40, [200, 60, 40]],
  [144, 104, 30, [70, 150, 60]],
  [116, 156, 28, [230, 190, 90]],
];

/** A plate with three foods. It is of the model's own size, so no resizer comes between. */
function colourAt(x, y) {
  const disc = DISCS.findLast(([left, top, radius]) => (x - left) ** 2 + (y - top) ** 2 < radius ** 2);
  return disc
    ? disc[3].map((value) => value - ((x * 7 + y * 13) % 11))
    : [90 + (x >> 2), 60 + (y >> 2), 40 + ((x * y) % 23)];
}
const pixels = Uint8Array.from(
  Array.from({ length: SIDE_PX ** 2 }, (_, at) => colourAt(at % SIDE_PX, Math.floor(at / SIDE_PX))).flat(),
);

jest.setTimeout(600_000);

test("with exact weights, the graph gives the reference implementation's embedding", async () => {
  // The runtime refuses arrays from Jest's sandbox, so it gets a process of its own.
  const script = `require('./session')
    .startSession(process.argv[1], (graph) => require('./visionTower').describeVisionTower(graph, require('./transformer').exactLinear))
    .then((run) => run(require('fs').readFileSync(0), require('./visionTower').INPUT_SIZES))
    .then((output) => console.log(JSON.stringify([...output])))`;
  const args = ['--require', 'tsx/cjs', '--eval', script, await findWeights(TOWERS.vision, { hub })];
  const output = JSON.parse(
    execFileSync(process.execPath, args, { cwd: __dirname, input: pixels, encoding: 'utf8' }),
  );
  expect(Math.max(...embedding.map((value, at) => Math.abs(value - output[at])))).toBeLessThan(1e-4);
});

test('as the server runs it, in 8 bits, it stays close to that embedding', async () => {
  const encode = await loadVisionEncoder({ hub });
  const { whole } = toSight(await encode({ pixels, width: SIDE_PX, height: SIDE_PX }));
  expect(dot(whole, REFERENCE)).toBeGreaterThan(0.99);
});
