import protobuf from 'protobufjs';
import type { ReadTensor } from './safetensors';

/** The fields of the ONNX format that a graph here uses, under their standard numbers. */
const ONNX_SCHEMA = `syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
  message Opset { optional string domain = 1; optional int64 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
    repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional string s = 4;
    repeated int64 ints = 8; optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes bytes = 9;
  }
  message Port { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; optional Shape shape = 2; }
  message Shape { repeated Dim dims = 1; }
  message Dim { optional int64 size = 1; }`;

export const ELEMENT = { float32: 1, uint8: 2, int8: 3, int32: 6, int64: 7 } as const;
const RUNTIME_DOMAIN = 'com.microsoft';
/** Operators that ONNX Runtime adds to the standard's. */
const RUNTIME_OPS = ['DynamicQuantizeMatMul', 'MultiHeadAttention'];

type Attribute = number | string | number[];

function encodeAttribute([name, value]: [string, Attribute]): object {
  if (typeof value === 'string') return { name, type: 3, s: value };
  if (Array.isArray(value)) return { name, type: 7, ints: value };
  return Number.isInteger(value) ? { name, type: 2, i: value } : { name, type: 1, f: value };
}

/** Builds an ONNX graph of one input and one output. It holds its weights, so their file is not needed again. */
export class OnnxGraph {
  private readonly nodes: object[] = [];
  private readonly constants: object[] = [];
  private readonly inputs: object[] = [];
  private readonly outputs: object[] = [];

  constructor(readonly readTensor: ReadTensor) {}

  input(element: keyof typeof ELEMENT, sizes: number[]): string {
    const shape = { dims: sizes.map((size) => ({ size })) };
    this.inputs.push({ name: 'input', type: { tensor: { element: ELEMENT[element], shape } } });
    return 'input';
  }

  output(value: string): void {
    this.nodes.push({ op: 'Identity', inputs: [value], outputs: ['output'] });
    this.outputs.push({ name: 'output', type: { tensor: { element: ELEMENT.float32 } } });
  }

  op(op: string, inputs: string[], attributes: Record<string, Attribute> = {}): string {
    const result = `${op}${this.nodes.length}`;
    this.nodes.push({
      op,
      domain: RUNTIME_OPS.includes(op) ? RUNTIME_DOMAIN : '',
      inputs,
      outputs: [result],
      attributes: Object.entries(attributes).map(encodeAttribute),
    });
    return result;
  }

  ints(...ints: number[]): string {
    return this.constant('int64', BigInt64Array.from(ints, BigInt), [ints.length]);
  }

  floats(floats: ArrayLike<number>, dims: number[] = []): string {
    return this.constant('float32', Float32Array.from(floats), dims);
  }

  /** A stored tensor, or one of the `parts` equal blocks that it splits into along its first axis. */
  weight(name: string, part = 0, parts = 1): string {
    const { shape, values } = this.readTensor(name);
    const length = values.length / parts;
    return this.constant(
      'float32',
      values.subarray(part * length, (part + 1) * length),
      shape.map((size, axis) => (axis === 0 ? size / parts : size)),
    );
  }

  constant(element: keyof typeof ELEMENT, values: ArrayBufferView, dims: number[]): string {
    const name = `constant${this.constants.length}`;
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.constants.push({ name, type: ELEMENT[element], dims, bytes });
    return name;
  }

  encode(): Uint8Array {
    const { nodes, inputs, outputs, constants } = this;
    const graph = { name: 'graph', nodes, inputs, outputs, constants };
    const opsets = [{ version: 20 }, { domain: RUNTIME_DOMAIN, version: 1 }];
    const model = protobuf.parse(ONNX_SCHEMA).root.lookupType('Model');
    return model.encode({ irVersion: 9, opsets, graph }).finish();
  }
}
