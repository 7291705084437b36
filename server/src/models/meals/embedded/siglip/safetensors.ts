import { open } from 'node:fs/promises';
import * as z from 'zod';

const LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 1_000_000;

const tensorSchema = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});
export type TensorEntry = z.infer<typeof tensorSchema>;

/** A safetensors file's table of contents. Each tensor's offsets count from `dataStart`. */
export interface Header {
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

export async function readFileHeader(path: string): Promise<Header> {
  const file = await open(path);
  try {
    return await readHeader(
      async (start, length) => (await file.read(Buffer.alloc(length), 0, length, start)).buffer,
    );
  } finally {
    await file.close();
  }
}

export function encodeHeader(tensors: Header['tensors']): Buffer {
  const json = JSON.stringify(tensors);
  // The padding keeps the floats that follow aligned.
  const padded = Buffer.from(json.padEnd(Math.ceil(json.length / LENGTH_BYTES) * LENGTH_BYTES));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeBigUInt64LE(BigInt(padded.length));
  return Buffer.concat([length, padded]);
}
