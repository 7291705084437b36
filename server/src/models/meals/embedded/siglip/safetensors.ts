import { closeSync, openSync, readSync } from 'node:fs';
import * as z from 'zod';

const LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 1_000_000;

const tensorSchema = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});
type TensorEntry = z.infer<typeof tensorSchema>;

/** A safetensors file's table of contents. Each tensor's offsets count from `dataStart`. */
interface Header {
  tensors: Record<string, TensorEntry>;
  dataStart: number;
}

export async function readHeader(read: (start: number, length: number) => Promise<Buffer>): Promise<Header> {
  const length = Number((await read(0, LENGTH_BYTES)).readBigUInt64LE());
  if (length > MAX_HEADER_BYTES) throw new Error('The weights are not a safetensors file');
  const json: unknown = JSON.parse((await read(LENGTH_BYTES, length)).toString());
  const { __metadata__, ...tensors } = z.record(z.string(), z.unknown()).parse(json);
  return { tensors: z.record(z.string(), tensorSchema).parse(tensors), dataStart: LENGTH_BYTES + length };
}

function readRange(path: string, start: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  const file = openSync(path, 'r');
  try {
    if (readSync(file, bytes, 0, length, start) < length) throw new Error(`${path} is cut short`);
    return bytes;
  } finally {
    closeSync(file);
  }
}

export const readFileHeader = (path: string): Promise<Header> =>
  readHeader(async (start, length) => readRange(path, start, length));

export interface Tensor {
  shape: number[];
  values: Float32Array;
}

export type ReadTensor = (name: string) => Tensor;

export async function openTensors(path: string): Promise<ReadTensor> {
  const { tensors, dataStart } = await readFileHeader(path);
  return (name) => {
    const tensor = tensors[name];
    if (!tensor) throw new Error(`${path} has no tensor ${name}`);
    const [start, end] = tensor.data_offsets;
    return {
      shape: tensor.shape,
      values: new Float32Array(readRange(path, dataStart + start, end - start).buffer),
    };
  };
}

export function encodeHeader(tensors: Header['tensors']): Buffer {
  const json = JSON.stringify(tensors);
  // The padding keeps the floats that follow aligned.
  const padded = Buffer.from(json.padEnd(Math.ceil(json.length / LENGTH_BYTES) * LENGTH_BYTES));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeBigUInt64LE(BigInt(padded.length));
  return Buffer.concat([length, padded]);
}

/** Where the tensors whose names start with `prefix` lie, and the header that makes them a file of their own. */
export function partOf({ tensors, dataStart }: Header, prefix: string) {
  const wanted = Object.entries(tensors).filter(([name]) => name.startsWith(prefix));
  if (wanted.length === 0) throw new Error(`The weights have no ${prefix}`);
  const offsets = wanted.flatMap(([, tensor]) => tensor.data_offsets);
  const first = Math.min(...offsets);
  const moved = wanted.map(([name, { data_offsets, ...tensor }]): [string, TensorEntry] => [
    name,
    { ...tensor, data_offsets: [data_offsets[0] - first, data_offsets[1] - first] },
  ]);
  return {
    head: encodeHeader(Object.fromEntries(moved)),
    start: dataStart + first,
    length: Math.max(...offsets) - first,
  };
}
