import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

export interface GraphNode {
  opType: string;
  /** Absent for the standard operators. */
  domain?: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

export interface Weights {
  values: Float32Array;
  dimensions: number[];
}

/** An editable ONNX model whose weights are Constant nodes, as Paddle2ONNX exports them. */
export class ModelGraph {
  /** In topological order, without the constants. */
  nodes: GraphNode[] = [];
  private readonly model: onnx.ModelProto;
  private readonly constants = new Map<string, onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    this.model = ModelProto.decode(bytes);
    for (const { opType, input, output, attribute } of this.model.graph?.node ?? []) {
      const node = {
        opType: opType ?? '',
        input: input ?? [],
        output: output ?? [],
        attribute: attribute ?? [],
      };
      const tensor = opType === 'Constant' && node.attribute[0]?.t;
      if (tensor) this.constants.set(getOutputName(node), tensor);
      else this.nodes.push(node);
    }
  }

  findScalar(name: string | undefined): number | undefined {
    if (!this.constants.has(name ?? '')) return undefined;
    const { values } = this.getWeights(name);
    return values.length === 1 ? values[0] : undefined;
  }

  getWeights(name: string | undefined): Weights {
    const tensor = this.constants.get(name ?? '');
    if (!tensor) throw new Error(`The model has no constant named "${name}".`);
    const values = tensor.rawData?.length
      ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
      : new Float32Array(tensor.floatData ?? []);
    return { values, dimensions: (tensor.dims ?? []).map(Number) };
  }

  /** Returns the name of the new constant. */
  addWeights(values: Float32Array | Int8Array, dimensions = [values.length]): string {
    const name = `weights_${this.constants.size}`;
    this.constants.set(name, {
      dataType: TensorProto.DataType[values instanceof Int8Array ? 'INT8' : 'FLOAT'],
      dims: dimensions,
      rawData: new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
    });
    return name;
  }

  /** Gives `node` a transformed copy of its constant at `inputIndex`. */
  mapWeights(
    node: GraphNode,
    inputIndex: number,
    transform: (value: number, index: number) => number,
  ): void {
    const { values, dimensions } = this.getWeights(node.input[inputIndex]);
    node.input[inputIndex] = this.addWeights(values.map(transform), dimensions);
  }

  /** Keeps the rank of the inputs and outputs, and leaves every dimension open. */
  clearDeclaredShapes(): void {
    const { input, output } = this.model.graph ?? {};
    for (const { type } of [...(input ?? []), ...(output ?? [])]) {
      const shape = type?.tensorType?.shape;
      if (shape) shape.dim = shape.dim?.map(() => ({}));
    }
  }

  /** Every run of consecutive nodes that has these operator types. */
  findSequences<const OpTypes extends string[]>(
    opTypes: OpTypes,
  ): { [Index in keyof OpTypes]: GraphNode }[] {
    const sequences = this.nodes
      .map((_, index) => this.nodes.slice(index, index + opTypes.length))
      .filter((nodes) => opTypes.every((opType, index) => nodes[index]?.opType === opType));
    return sequences as { [Index in keyof OpTypes]: GraphNode }[];
  }

  /** Puts `replacements` where the last of `originals` was. */
  replaceNodes(originals: GraphNode[], replacements: GraphNode[]): void {
    this.nodes = this.nodes.flatMap((node) => {
      if (node === originals.at(-1)) return replacements;
      return originals.includes(node) ? [] : [node];
    });
  }

  /** With `probeNodes`, the model outputs the result of the last of them instead of its own. */
  encode(probeNodes: GraphNode[] = []): Uint8Array {
    const nodes = [...this.nodes, ...probeNodes];
    const usedNames = new Set(nodes.flatMap(({ input }) => input));
    const initializer = [...this.constants]
      .filter(([name]) => usedNames.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }));
    const output = probeNodes.at(-1)?.output.map((name) => ({ name })) ?? this.model.graph?.output;
    const graph = { ...this.model.graph, node: nodes, initializer, output };
    return ModelProto.encode({ ...this.model, graph }).finish();
  }
}

export function getOutputName(node: GraphNode): string {
  return node.output[0] ?? '';
}

export function createFloatAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value };
}

export function createIntegerAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.INT, i: value };
}

export function createIntegersAttribute(name: string, values: number[]): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.INTS, ints: values };
}
