import {
  createFloatAttribute,
  getOutputName,
  type GraphNode,
  type ModelGraph,
} from './model-graph.ts';

/** `scale * input + shift`, with scalar constants. */
interface Affine {
  input: string;
  output: string;
  scale: number;
  shift: number;
}

/** x * clip(x + 3, 0, 6) / 6 becomes x * HardSigmoid(x). */
function foldHardSwishes(graph: ModelGraph): void {
  for (const nodes of graph.findSequences(['Add', 'Clip', 'Mul', 'Div'])) {
    const [add, clip, , divide] = nodes;
    const input = add.input.slice(0, 1);
    const attribute = [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 0.5)];
    graph.replaceNodes(nodes, [
      { opType: 'HardSigmoid', input, output: clip.output, attribute },
      { opType: 'Mul', input: [...input, ...clip.output], output: divide.output, attribute: [] },
    ]);
  }
}

function parseAffine(graph: ModelGraph, multiply: GraphNode, add: GraphNode): Affine | undefined {
  const [scaleName, input] = multiply.input;
  const scale = graph.findScalar(scaleName);
  const shift = graph.findScalar(add.input[1]);
  if (input === undefined || scale === undefined || shift === undefined) return undefined;
  return { input, output: getOutputName(add), scale, shift };
}

function foldIntoProducer(graph: ModelGraph, convolution: GraphNode, affine: Affine): void {
  graph.mapWeights(convolution, 1, (weight) => weight * affine.scale);
  graph.mapWeights(convolution, 2, (bias) => bias * affine.scale + affine.shift);
  convolution.output = [affine.output];
}

/** Exact only for a 1 x 1 convolution: in a larger one, the zero padding would be shifted too. */
function foldIntoConsumer(graph: ModelGraph, convolution: GraphNode, affine: Affine): void {
  const { values, dimensions } = graph.getWeights(convolution.input[1]);
  const [, inputCount = 0] = dimensions;
  graph.mapWeights(convolution, 2, (bias, channel) => {
    const kernel = values.subarray(channel * inputCount, (channel + 1) * inputCount);
    return bias + affine.shift * kernel.reduce((sum, weight) => sum + weight);
  });
  graph.mapWeights(convolution, 1, (weight) => weight * affine.scale);
  convolution.input[0] = affine.input;
}

/** Unlike Mul and Add, BatchNormalization runs in the blocked memory layout of the convolutions. */
function convertToBatchNormalization(
  graph: ModelGraph,
  convolution: GraphNode,
  affine: Affine,
): GraphNode {
  const [channelCount = 0] = graph.getWeights(convolution.input[1]).dimensions;
  const [mean, variance] = [0, 1];
  const parameters = [affine.scale, affine.shift, mean, variance].map((value) =>
    graph.addWeights(new Float32Array(channelCount).fill(value)),
  );
  return {
    opType: 'BatchNormalization',
    input: [affine.input, ...parameters],
    output: [affine.output],
    attribute: [createFloatAttribute('epsilon', 0)],
  };
}

export function isPointwiseConvolution(graph: ModelGraph, node: GraphNode): boolean {
  if (node.opType !== 'Conv') return false;
  const [, , kernelHeight, kernelWidth] = graph.getWeights(node.input[1]).dimensions;
  return kernelHeight === 1 && kernelWidth === 1;
}

/** `convolution` is the last one before the affine. Returns the nodes that replace the affine. */
function foldAffine(graph: ModelGraph, convolution: GraphNode, affine: Affine): GraphNode[] {
  if (getOutputName(convolution) === affine.input) {
    foldIntoProducer(graph, convolution, affine);
    return [];
  }
  const consumers = graph.nodes.filter(({ input }) => input.includes(affine.output));
  if (consumers.every((consumer) => isPointwiseConvolution(graph, consumer))) {
    for (const consumer of consumers) foldIntoConsumer(graph, consumer, affine);
    return [];
  }
  return [convertToBatchNormalization(graph, convolution, affine)];
}

function foldAffines(graph: ModelGraph): void {
  for (const [multiply, add] of graph.findSequences(['Mul', 'Add'])) {
    const affine = parseAffine(graph, multiply, add);
    const convolution = graph.nodes
      .slice(0, graph.nodes.indexOf(multiply))
      .findLast(({ opType }) => opType === 'Conv');
    if (affine && convolution) {
      graph.replaceNodes([multiply, add], foldAffine(graph, convolution, affine));
    }
  }
}

/**
 * PP-OCRv4's backbone follows each convolution with eight elementwise nodes: an affine, a
 * hard-swish and another affine. This merges them into the weights without changing the result.
 */
export function foldGraph(graph: ModelGraph): void {
  foldHardSwishes(graph);
  foldAffines(graph);
}
