import protobuf from 'protobufjs';
import type { Header } from './safetensors';

/** The fields of the ONNX format that a graph here uses, under their standard numbers. */
const ONNX_SCHEMA = `syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
  message Opset { optional int64 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
    repeated Attribute attributes = 5;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional string s = 4;
    repeated int64 ints = 8; optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 type = 2; repeated float floats = 4; repeated int64 ints = 7;
    optional string name = 8; repeated Entry external = 13; optional int32 location = 14;
  }
  message Entry { optional string key = 1; optional string value = 2; }
  message Port { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; optional Shape shape = 2; }
  message Shape { repeated Dim dims = 1; }
  message Dim { optional int64 size = 1; }`;

export const ELEMENT = { float32: 1, uint8: 2, int32: 6, int64: 7 } as const;
const STORED_EXTERNALLY = 1;

type Attribute = number | string | number[];

function encodeAttribute([name, value]: [string, Attribute]): object {
  if (typeof value === 'string') return { name, type: 3, s: value };
  if (Array.isArray(value)) return { name, type: 7, ints: value };
  return Number.isInteger(value) ? { name, type: 2, i: value } : { name, type: 1, f: value };
}

/** Builds an ONNX graph of one input and one output. It holds no weights, only their places in a file. */
export class OnnxGraph {
  private readonly nodes: object[] = [];
  private readonly constants = new Map<string, object>();
  private readonly inputs: object[] = [];
  private readonly outputs: object[] = [];

  constructor(
    private readonly weightsFile: string,
    private readonly header: Header,
  ) {}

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
      inputs,
      outputs: [result],
      attributes: Object.entries(attributes).map(encodeAttribute),
    });
    return result;
  }

  ints(...ints: number[]): string {
    return this.constant(`ints ${ints.join()}`, { type: ELEMENT.int64, dims: [ints.length], ints });
  }

  floats(floats: number[], dims: number[] = []): string {
    return this.constant(`floats ${this.constants.size}`, { type: ELEMENT.float32, dims, floats });
  }

  /** A stored tensor, or one of the `parts` equal blocks that it splits into along its first axis. */
  weight(name: string, part = 0, parts = 1): string {
    const tensor = this.header.tensors[name];
    if (!tensor) throw new Error(`${this.weightsFile} has no tensor ${name}`);
    const [start, end] = tensor.data_offsets;
    const length = (end - start) / parts;
    const place = {
      location: this.weightsFile,
      offset: this.header.dataStart + start + part * length,
      length,
    };
    return this.constant(`${name} ${part}`, {
      type: ELEMENT.float32,
      dims: tensor.shape.map((size, axis) => (axis === 0 ? size / parts : size)),
      location: STORED_EXTERNALLY,
      external: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    });
  }

  encode(): Uint8Array {
    const { nodes, inputs, outputs } = this;
    const graph = { name: 'graph', nodes, inputs, outputs, constants: [...this.constants.values()] };
    const model = protobuf.parse(ONNX_SCHEMA).root.lookupType('Model');
    return model.encode({ irVersion: 9, opsets: [{ version: 20 }], graph }).finish();
  }

  private constant(name: string, tensor: object): string {
    this.constants.set(name, { name, ...tensor });
    return name;
  }
}
