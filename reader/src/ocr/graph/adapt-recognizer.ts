import { createIntegersAttribute, type GraphNode, type ModelGraph } from './model-graph.ts';

/** Top, left, bottom and right. A 5 x 5 kernel then fits two rows once, centered on the second. */
const SECOND_ROW_PADDING = [1, 2, 2, 2];
/** Without it, the output layer takes faint characters of a 28-pixel strip for blanks. */
const DRAFT_FEATURE_GAIN = 1.2;

function setIntegersAttribute(node: GraphNode, name: string, values: number[]): void {
  const others = node.attribute.filter((attribute) => attribute.name !== name);
  node.attribute = [...others, createIntegersAttribute(name, values)];
}

function selectColumns(graph: ModelGraph, name: string | undefined, columns: number[]): string {
  const { values, dimensions } = graph.getWeights(name);
  const columnCount = dimensions.at(-1) ?? 1;
  const selected: number[] = [];
  for (let offset = 0; offset < values.length; offset += columnCount) {
    selected.push(...columns.map((column) => values[offset + column] ?? 0));
  }
  return graph.addWeights(new Float32Array(selected), dimensions.with(-1, columns.length));
}

/** Cuts the recognizer's output layer down to `classIndexes`, in that order. */
export function pruneClasses(graph: ModelGraph, classIndexes: number[]): void {
  for (const [matMul, add] of graph.findSequences(['MatMul', 'Add', 'Softmax'])) {
    matMul.input[1] = selectColumns(graph, matMul.input[1], classIndexes);
    add.input[1] = selectColumns(graph, add.input[1], classIndexes);
  }
  graph.clearDeclaredShapes();
}

/**
 * The export averages the three feature rows of a 48-pixel strip. A 28-pixel strip has two, centered
 * on its top edge and on its middle. The second alone reads better than their mean, so the last
 * block computes only that one.
 */
export function adaptToDraftHeight(graph: ModelGraph): void {
  const [normalization, pool] = graph.findSequences(['BatchNormalization', 'AveragePool'])[0] ?? [];
  const depthwise = graph.findSequences(['Conv', 'HardSigmoid', 'Mul', 'Transpose']).at(-1)?.[0];
  if (!depthwise || !normalization || !pool)
    throw new Error('`graph` is not the quantized recognizer.');
  setIntegersAttribute(depthwise, 'pads', SECOND_ROW_PADDING);
  for (const name of ['kernel_shape', 'strides']) setIntegersAttribute(pool, name, [1, 2]);
  for (const inputIndex of [1, 2]) {
    graph.mapWeights(normalization, inputIndex, (value) => value * DRAFT_FEATURE_GAIN);
  }
  graph.clearDeclaredShapes();
}
