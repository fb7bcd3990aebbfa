import type { ModelGraph } from './model-graph.ts';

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
}
