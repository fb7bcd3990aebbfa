import { CHANNEL_COUNT } from '../../raster.ts';
import { type PlanarImage, runNetworkOnce } from '../network.ts';
import { isPointwiseConvolution } from './fold-graph.ts';
import {
  createIntegerAttribute,
  createIntegersAttribute,
  getOutputName,
  type GraphNode,
  type ModelGraph,
} from './model-graph.ts';
import { quantizeLayer } from './quantize-layer.ts';

/** In a narrower layer, the layout conversions cost more than the integer product saves. */
const MIN_INPUT_COUNT = 128;
const TO_CHANNELS_LAST = [0, 2, 3, 1];
const TO_CHANNELS_FIRST = [0, 3, 1, 2];
const PAPER_LEVEL = 0.6;
const BLANK_STRIP: PlanarImage = {
  width: 256,
  height: 32,
  values: new Float32Array(CHANNEL_COUNT * 256 * 32).fill(PAPER_LEVEL),
};

function createTranspose(input: string, output: string, permutation: number[]): GraphNode {
  const attribute = [createIntegersAttribute('perm', permutation)];
  return { opType: 'Transpose', input: [input], output: [output], attribute };
}

function convertToIntegerProduct(
  graph: ModelGraph,
  convolution: GraphNode,
  inputMeans: Float32Array,
): GraphNode[] {
  const [input = '', weightsName, biasesName] = convolution.input;
  const output = getOutputName(convolution);
  const { matrix, scales, biases } = quantizeLayer(
    graph.getWeights(weightsName).values,
    graph.getWeights(biasesName).values,
    inputMeans,
  );
  const outputCount = biases.length;
  const ones = graph.addWeights(new Float32Array(outputCount).fill(1), [outputCount, 1, 1, 1]);
  const absentZeroPoint = '';
  return [
    createTranspose(input, `${output}_pixels`, TO_CHANNELS_LAST),
    {
      opType: 'DynamicQuantizeMatMul',
      domain: 'com.microsoft',
      input: [
        `${output}_pixels`,
        graph.addWeights(matrix, [inputMeans.length, outputCount]),
        graph.addWeights(scales),
        absentZeroPoint,
        graph.addWeights(biases),
      ],
      output: [`${output}_product`],
      attribute: [],
    },
    createTranspose(`${output}_product`, `${output}_planes`, TO_CHANNELS_FIRST),
    // An identity: ONNX Runtime fuses the transpose and the hard-swish only with a convolution.
    {
      opType: 'Conv',
      input: [`${output}_planes`, ones],
      output: [output],
      attribute: [createIntegerAttribute('group', outputCount)],
    },
  ];
}

function getInputCount(graph: ModelGraph, convolution: GraphNode): number {
  return graph.getWeights(convolution.input[1]).dimensions[1] ?? 0;
}

/** The mean of every input channel of every convolution, concatenated. */
async function measureInputMeans(
  graph: ModelGraph,
  convolutions: GraphNode[],
): Promise<Float32Array> {
  const pools = convolutions.map(({ input: [input = ''] }) => ({
    opType: 'GlobalAveragePool',
    input: [input],
    output: [`${input}_mean`],
    attribute: [],
  }));
  const concat = {
    opType: 'Concat',
    input: pools.map(getOutputName),
    output: ['input_means'],
    attribute: [createIntegerAttribute('axis', 1)],
  };
  return runNetworkOnce(graph.encode([...pools, concat]), BLANK_STRIP);
}

/**
 * Runs the wide 1 x 1 convolutions of the folded recognizer on 8-bit integers. Their inputs are scaled
 * by their own range on every run. A blank strip is all the calibration that it needs.
 */
export async function quantizeGraph(graph: ModelGraph): Promise<void> {
  const convolutions = graph
    .findSequences(['Conv', 'HardSigmoid', 'Mul'])
    .map(([convolution]) => convolution)
    .filter((convolution) => isPointwiseConvolution(graph, convolution))
    .filter((convolution) => getInputCount(graph, convolution) >= MIN_INPUT_COUNT);
  const means = await measureInputMeans(graph, convolutions);
  let offset = 0;
  for (const convolution of convolutions) {
    const inputMeans = means.subarray(offset, offset + getInputCount(graph, convolution));
    graph.replaceNodes([convolution], convertToIntegerProduct(graph, convolution, inputMeans));
    offset += inputMeans.length;
  }
}
