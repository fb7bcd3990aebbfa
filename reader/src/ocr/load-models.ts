import { readFile } from 'node:fs/promises';
import { MODEL_PATHS } from '../package-files.ts';
import { type CharacterClass, selectLatinClasses } from './alphabet.ts';
import { allowAnyHeight, pruneClasses } from './graph/adapt-recognizer.ts';
import { foldGraph } from './graph/fold-graph.ts';
import { ModelGraph } from './graph/model-graph.ts';
import { loadNetwork, type Network } from './network.ts';

export interface OcrModels {
  detector: Network;
  recognizer: Network;
  /** The columns of the recognizer's output. */
  classes: CharacterClass[];
}

export async function loadOcrModels(): Promise<OcrModels> {
  const classes = selectLatinClasses(await readFile(MODEL_PATHS.dictionary, 'utf8'));
  const detectorGraph = new ModelGraph(await readFile(MODEL_PATHS.detector));
  const recognizerGraph = new ModelGraph(await readFile(MODEL_PATHS.recognizer));
  foldGraph(detectorGraph);
  foldGraph(recognizerGraph);
  allowAnyHeight(recognizerGraph);
  pruneClasses(
    recognizerGraph,
    classes.map(({ classIndex }) => classIndex),
  );
  return {
    detector: await loadNetwork(detectorGraph.encode()),
    recognizer: await loadNetwork(recognizerGraph.encode()),
    classes,
  };
}
