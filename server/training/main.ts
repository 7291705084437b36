// npm run train:meals [-- PHOTOS_FOLDER [DIARY_FOLDER]]: rebuilds the embedded meal estimator's trained files.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { messageOf } from '../src/apiError';
import { readConfig } from '../src/config/config';
import { catalogueFood, textsOf, toLexicon } from '../src/models/meals/embedded/lexicon';
import { MODEL_NAME } from '../src/models/meals/embedded/siglip/towers';
import { pack, unpack } from '../src/models/meals/embedded/vectors';
import { principalAxes } from './algebra';
import { calibrate } from './calibrate';
import { readDiary } from './diary';
import { fitRegression, portionDirection, type Plate } from './fitRegression';
import { habitsOf } from './habits';
import { DEFAULT_PHOTOS_FOLDER, readLabelled } from './labelledPhotos';
import { printResults, weighedResults } from './measures';
import { loadPhotoEncoder } from './photoEncoder';
import photoFoods from './photoFoods.json';
import { loadTextEncoder } from './textEncoder';
import { buildTextVectors, heavinessOf } from './textVectors';

const TRAINED = join(__dirname, '../src/models/meals/embedded/trained');
const DEFAULT_DIARY_FOLDER = '../shared/data/foods/diary';
const SECONDS_A_DAY = 86_400;
const NAME_AXES = { count: 128, rounds: 20 };
const MIN_VISIBLE_GRAMS = 15;
/** Labels that mean another food than the catalogue takes them for. */
const RELABELLED: Record<string, string> = { eggs: 'scrambled eggs', chicken: 'grilled chicken' };

const dayOf = (file: string) => Math.floor(Number(/\d+/.exec(file)?.[0]) / SECONDS_A_DAY);

const visibleFoods = (ingredients: readonly { name: string; grams: number }[]) =>
  ingredients
    .filter(({ grams }) => grams >= MIN_VISIBLE_GRAMS)
    .flatMap(
      ({ name }) =>
        diskCatalogue()
          .search(RELABELLED[name] ?? name)
          .find(({ id }) => photoFoods.includes(id))?.id ?? [],
    );

const save = (path: string, value: unknown) => writeFile(path, `${JSON.stringify(value)}\n`);

/** New axes are a new model, which matches none of the meals that phones remember. So old ones are kept. */
async function saveFirstFingerprint(axes: readonly Float32Array[]): Promise<void> {
  const path = join(TRAINED, 'fingerprint.json');
  if (existsSync(path)) return;
  const packed = axes.map(pack);
  const digest = createHash('sha256').update(packed.join()).digest('hex').slice(0, 8);
  await save(path, { model: `${MODEL_NAME}#${digest}`, axes: packed });
}

async function main(photosFolder = DEFAULT_PHOTOS_FOLDER, diaryFolder = DEFAULT_DIARY_FOLDER): Promise<void> {
  // The text tower runs on this thread, and the runtime otherwise reports its use to Microsoft.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { hub } = readConfig(process.env);
  const photos = await readLabelled(photosFolder, 'weighed');
  const foods = photoFoods.map(catalogueFood);

  console.log(`Embedding ${foods.length} foods and the diary`);
  const embed = await loadTextEncoder(hub);
  const textVectors = await buildTextVectors(foods, embed);
  const vectors = new Map(foods.map((food) => [food, unpack(textVectors.foods[food.id] ?? '')]));
  const habits = habitsOf(vectors, await readDiary(diaryFolder, foods, embed));
  const lexicon = toLexicon(textVectors, habits);
  const hints = {
    directions: [portionDirection(lexicon), await heavinessOf(embed)],
    axes: principalAxes([...vectors.values()], NAME_AXES.count, NAME_AXES.rounds),
  };

  console.log(`Embedding ${photos.length} photos`);
  const see = await loadPhotoEncoder(hub, textsOf(lexicon));
  const plates: Plate[] = [];
  for (const { path, file, ingredients, ...truth } of photos) {
    plates.push({ sight: await see(path), truth, foods: visibleFoods(ingredients), day: dayOf(file) });
  }

  console.log('Fitting. Each plate is then measured by a fit that saw nothing from its day');
  const { calibration, answers } = calibrate(plates, lexicon, hints);
  await save(join(TRAINED, 'portionModel.json'), { calibration, regression: fitRegression(plates, hints) });
  await save(join(TRAINED, 'textVectors.json'), textVectors);
  await save(join(TRAINED, 'habits.json'), habits);
  await saveFirstFingerprint(hints.axes);
  await save(
    join(__dirname, 'trainedOn.json'),
    photos.map(({ file }) => file),
  );
  printResults(weighedResults(answers));
}

main(process.argv[2], process.argv[3]).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
