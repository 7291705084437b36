// npm run train:meals [-- PHOTOS_FOLDER]: rebuilds the embedded meal estimator's trained files.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf } from '../src/apiError';
import { readConfig } from '../src/config/config';
import { toLexicon } from '../src/models/meals/embedded/lexicon';
import { visibleFoods, type Plate } from './fitRegression';
import { DEFAULT_PHOTOS_FOLDER, readLabelled } from './labelledPhotos';
import { loadPhotoEncoder } from './photoEncoder';
import { loadTextEncoder } from './textEncoder';
import { buildTextVectors } from './textVectors';
import { trainPortions } from './trainPortions';

const TRAINED = '../src/models/meals/embedded/trained';
const SECONDS_A_DAY = 86_400;
/** One day in this many is kept for measuring. A plate was photographed as it grew, so days stay whole. */
const HELD_OUT_EVERY = 5;

const dayOf = (file: string) => Math.floor(Number(/\d+/.exec(file)?.[0]) / SECONDS_A_DAY);

const save = (path: string, json: string) => writeFile(join(__dirname, path), `${json}\n`);

async function main(folder = DEFAULT_PHOTOS_FOLDER): Promise<void> {
  const { hub } = readConfig(process.env);
  const photos = (await readLabelled(folder, 'weighed')).filter(
    ({ file }) => dayOf(file) % HELD_OUT_EVERY !== 0,
  );

  console.log('Embedding the catalogue');
  const textVectors = await buildTextVectors(await loadTextEncoder(hub));
  await save(`${TRAINED}/textVectors.json`, JSON.stringify(textVectors, null, 2));

  console.log(`Embedding ${photos.length} photos`);
  const see = await loadPhotoEncoder(hub);
  const plates: Plate[] = [];
  for (const { path, file, ingredients, ...truth } of photos) {
    plates.push({ sight: await see(path), truth, foods: visibleFoods(ingredients), day: dayOf(file) });
  }

  console.log('Fitting');
  const portions = trainPortions(plates, toLexicon(textVectors));
  await save(`${TRAINED}/portionModel.json`, JSON.stringify(portions));
  await save('./trainedOn.json', JSON.stringify(photos.map(({ file }) => file)));
  console.log(JSON.stringify(portions.calibration));
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
