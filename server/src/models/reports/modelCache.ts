import { open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { messageOf } from '../../apiError';
import type { Hub } from '../../config/config';
import { ensureFile, hasChecksum, sha256Of } from '../download';

const PINNED_REVISIONS: Partial<Record<string, string>> = {
  'HuggingFaceTB/SmolLM2-360M-Instruct': 'a10cc1512eabd3dde888204e902eca88bddb4951',
};

const HUB_NAME = /^(?<name>\w[\w.-]*\/\w[\w.-]*)(?:@(?<revision>[\w.-]+))?$/;
const SETTINGS_FILES = ['config.json', 'generation_config.json', 'tokenizer_config.json', 'tokenizer.json'];
const WEIGHTS_FILE = 'model_q4.onnx';
/** The tag of an ONNX file's first field, its format version. */
const ONNX_FIRST_BYTE = 0x08;

/** The checksums of the files as they were when the model first ran from them. */
const PROOF_FILE = 'proven.json';
const proofSchema = z.object({ revision: z.string(), checksums: z.record(z.string(), z.string()) });

const chunksSchema = z.union([z.boolean(), z.int()]).transform(Number);
const configSchema = z.object({
  'transformers.js_config': z.object({
    use_external_data_format: z.union([
      chunksSchema,
      z.record(z.string(), chunksSchema).transform((byFile) => byFile[WEIGHTS_FILE] ?? byFile.model ?? 0),
    ]),
  }),
});

const readJson = (path: string): Promise<unknown> =>
  readFile(path, 'utf8')
    .then<unknown>(JSON.parse)
    .catch(() => undefined);

/** Tells a file from a maintenance page in its place, before any checksum is known. */
async function looksLike(name: string, path: string): Promise<boolean> {
  if (name.endsWith('.json')) return (await readJson(path)) !== undefined;
  const file = await open(path).catch(() => null);
  if (!file) return false;
  const { buffer, bytesRead } = await file.read(Buffer.alloc(1), 0, 1, 0).finally(() => file.close());
  return bytesRead > 0 && (!name.endsWith('.onnx') || buffer[0] === ONNX_FIRST_BYTE);
}

/** Larger models keep their weights in numbered files beside the graph. */
async function weightsFilesIn(folder: string): Promise<string[]> {
  const config = configSchema.safeParse(await readJson(join(folder, 'config.json'))).data;
  const length = config?.['transformers.js_config'].use_external_data_format ?? 0;
  const endings = Array.from({ length }, (_, index) => (index === 0 ? '_data' : `_data_${index}`));
  return ['', ...endings].map((ending) => `onnx/${WEIGHTS_FILE}${ending}`);
}

/** A hub model's files on disk. Null where `model` is not a name on the hub, and so is a folder. */
export function modelCacheOf(model: string, hub: Hub) {
  const { name, revision: chosen } = HUB_NAME.exec(model)?.groups ?? {};
  if (!name) return null;
  const revision = chosen ?? PINNED_REVISIONS[name] ?? 'main';
  const folder = resolve(hub.cacheDir, name);
  const proofPath = join(folder, PROOF_FILE);

  async function fetchFile(
    file: string,
    path: string,
    sha256?: string,
    onProgress?: (share: number) => void,
  ) {
    const isSound = sha256 ? hasChecksum(sha256) : (fetched: string) => looksLike(file, fetched);
    try {
      await ensureFile({ url: `${hub.url}/${name}/resolve/${revision}/${file}`, path, isSound, onProgress });
    } catch (cause) {
      throw new Error(`${name}/${file} could not be downloaded: ${messageOf(cause)}`, { cause });
    }
  }

  async function forEachFile(visit: (file: string, isWeights: boolean) => Promise<void>): Promise<void> {
    for (const file of SETTINGS_FILES) await visit(file, false);
    for (const file of await weightsFilesIn(folder)) await visit(file, true);
  }

  return {
    folder,

    /** Fetches what is missing or damaged, and nothing otherwise. Resolves to whether the files are proven. */
    async fill(onProgress: (share: number) => void): Promise<boolean> {
      const proof = proofSchema.safeParse(await readJson(proofPath)).data;
      const checksums = proof?.revision === revision ? proof.checksums : null;
      if (proof && !checksums) await rm(folder, { recursive: true });
      await forEachFile((file, isWeights) =>
        fetchFile(file, join(folder, file), checksums?.[file], isWeights ? onProgress : undefined),
      );
      return checksums !== null;
    },

    /** Each file stays until its replacement is whole, so an unreachable hub costs none. */
    refetch: (onProgress: (share: number) => void) =>
      forEachFile(async (file, isWeights) => {
        const path = join(folder, file);
        await fetchFile(file, `${path}.new`, undefined, isWeights ? onProgress : undefined);
        await rename(`${path}.new`, path);
      }),

    async markProven(): Promise<void> {
      const checksums: Record<string, string> = {};
      await forEachFile(async (file) => void (checksums[file] = await sha256Of(join(folder, file))));
      // A read-only cache still serves.
      await writeFile(proofPath, JSON.stringify({ revision, checksums })).catch(() => undefined);
    },
  };
}
