import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

const PARTIAL_CONTENT = 206;
const PAST_THE_END = 416;
const STALL_MS = 20_000;
const UNFINISHED = '.unfinished';

export interface ByteRange {
  start: number;
  length: number;
}

export interface RemoteFile {
  url: string;
  path: string;
  /** Asked of the cached file, and of a download before it takes that place. False for a missing file. */
  isSound: (path: string) => Promise<boolean>;
  /** Saves `head` and then one range of the remote file, in place of all of it. */
  findPart?: () => Promise<ByteRange & { head: Uint8Array }>;
  onProgress?: ((share: number) => void) | undefined;
  stallMs?: number | undefined;
}

/** A piece of a remote file, its place in that file, and where the answer will end. */
interface Chunk {
  bytes: Uint8Array;
  position: number;
  end: number;
}

/** Reads from `start` on. Without a `length`, a server that knows no ranges may begin again at 0. */
export async function* fetchChunks(
  url: string,
  { start, length }: { start: number; length?: number },
  stallMs = STALL_MS,
): AsyncGenerator<Chunk> {
  const { host } = new URL(url);
  const request = new AbortController();
  const stall = setTimeout(() => request.abort(new Error(`${host} has stopped sending`)), stallMs);
  try {
    const headers = { Range: `bytes=${start}-${length === undefined ? '' : start + length - 1}` };
    const response = await fetch(url, { headers, signal: request.signal }).catch((cause: unknown) => {
      request.signal.throwIfAborted();
      throw new Error(`${host} cannot be reached`, { cause });
    });
    const { status, ok, body } = response;
    if (status === PAST_THE_END && start > 0) return;
    if (!body || !(length === undefined ? ok : status === PARTIAL_CONTENT)) {
      throw new Error(`${host} answered a request for a byte range with ${status}`);
    }
    let position = status === PARTIAL_CONTENT ? start : 0;
    const end = position + (length ?? Number(response.headers.get('content-length') ?? Infinity));
    for await (const bytes of body) {
      stall.refresh();
      if (position + bytes.length > end) throw new Error(`${host} sent more than was asked for`);
      yield { bytes, position, end };
      position += bytes.length;
    }
  } finally {
    clearTimeout(stall);
    request.abort();
  }
}

export async function sha256Of(path: string, part?: ByteRange & { head: Uint8Array }): Promise<string> {
  const hash = createHash('sha256').update(part?.head ?? '');
  const range = part && { start: part.start, end: part.start + part.length - 1 };
  const chunks: AsyncIterable<Buffer> = createReadStream(path, { ...range, highWaterMark: 2 ** 20 });
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

export const hasChecksum = (sha256: string) => async (path: string) =>
  (await sha256Of(path).catch(() => null)) === sha256;

const sizeOf = async (path: string) => (await stat(path).catch(() => null))?.size ?? 0;

/** Each byte is written at its own place, so processes that share a cache can fill one file together. */
async function fetchRest({ url, findPart, onProgress, stallMs }: RemoteFile, unfinished: string) {
  const part = await findPart?.();
  const head = part?.head ?? new Uint8Array();
  const fetched = Math.max(0, (await sizeOf(unfinished)) - head.length);
  const first = part?.start ?? 0;
  const range = { start: first + fetched, ...(part && { length: part.length - fetched }) };

  const file = await open(unfinished, constants.O_WRONLY | constants.O_CREAT);
  try {
    await file.write(head, 0, head.length, 0);
    if (part && fetched >= part.length) return;
    for await (const { bytes, position, end } of fetchChunks(url, range, stallMs)) {
      await file.write(bytes, 0, bytes.length, head.length + position - first);
      onProgress?.((position + bytes.length - first) / (end - first));
    }
  } catch (error) {
    if ((await sizeOf(unfinished)) <= head.length) await rm(unfinished, { force: true });
    throw error;
  } finally {
    await file.close();
  }
}

/** Goes on after a broken connection for as long as each try gains something. */
async function fetchAll(file: RemoteFile, unfinished: string): Promise<void> {
  for (;;) {
    const before = await sizeOf(unfinished);
    try {
      return await fetchRest(file, unfinished);
    } catch (error) {
      if ((await sizeOf(unfinished)) <= before) throw error;
    }
  }
}

async function removeUnfinished(path: string): Promise<void> {
  const isLeftover = (name: string) => name.startsWith(`${basename(path)}.`) && name.endsWith(UNFINISHED);
  const leftovers = (await readdir(dirname(path))).filter(isLeftover);
  // A sound file in a read-only cache must still load.
  await Promise.allSettled(leftovers.map((name) => rm(join(dirname(path), name))));
}

async function download(file: RemoteFile): Promise<void> {
  const { path, isSound } = file;
  const unfinished = path + UNFINISHED;
  const isResumed = (await sizeOf(unfinished)) > 0;
  await fetchAll(file, unfinished);
  const isFetched = await isSound(unfinished);
  // Another process may have finished first, and moved the file.
  const isMoved =
    isFetched &&
    (await rename(unfinished, path).then(
      () => true,
      () => false,
    ));
  if (isMoved || (await isSound(path))) return;
  await rm(unfinished, { force: true });
  if (isFetched) throw new Error(`${path} cannot be written`);
  if (isResumed) return download(file);
  throw new Error('the downloaded file is damaged');
}

/** Leaves a sound file at `path`. A missing or damaged one is fetched, from where the last try ended. */
export async function ensureFile(file: RemoteFile): Promise<void> {
  if (!(await file.isSound(file.path))) {
    await mkdir(dirname(file.path), { recursive: true });
    await rm(file.path, { force: true });
    await download(file);
  }
  await removeUnfinished(file.path);
}
