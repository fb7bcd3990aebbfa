import { createIntegersAttribute, getOutputName, type ModelGraph } from './model-graph.ts';

const HEIGHT_AXIS = 2;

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

/** The export fixes the input at 48 rows by pooling exactly three. This averages any number. */
export function allowAnyHeight(graph: ModelGraph): void {
  for (const [pool] of graph.findSequences(['AveragePool'])) {
    const rowMean = [`${getOutputName(pool)}_row_mean`];
    const window = ['kernel_shape', 'strides'].map((name) => createIntegersAttribute(name, [1, 2]));
    const axes = createIntegersAttribute('axes', [HEIGHT_AXIS]);
    graph.replaceNodes(
      [pool],
      [
        { opType: 'ReduceMean', input: pool.input, output: rowMean, attribute: [axes] },
        { opType: 'AveragePool', input: rowMean, output: pool.output, attribute: window },
      ],
    );
  }
  graph.clearDeclaredShapes();
}
