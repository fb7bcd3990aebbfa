import { readFile } from 'node:fs/promises';
import { MODEL_PATHS } from '../package-files.ts';
import { type CharacterClass, selectLatinClasses } from './alphabet.ts';
import { adaptToDraftHeight, pruneClasses } from './graph/adapt-recognizer.ts';
import { foldGraph } from './graph/fold-graph.ts';
import { ModelGraph } from './graph/model-graph.ts';
import { quantizeGraph } from './graph/quantize-graph.ts';
import { loadNetwork, type Network } from './network.ts';

export interface OcrModels {
  detector: Network;
  /** For strips 48 pixels high. */
  recognizer: Network;
  /** A copy of the recognizer, for strips 28 pixels high. */
  draftRecognizer: Network;
  /** The columns of both recognizers' output. */
  classes: CharacterClass[];
}

export async function loadOcrModels(): Promise<OcrModels> {
  const classes = selectLatinClasses(await readFile(MODEL_PATHS.dictionary, 'utf8'));
  const detectorGraph = new ModelGraph(await readFile(MODEL_PATHS.detector));
  const recognizerGraph = new ModelGraph(await readFile(MODEL_PATHS.recognizer));
  foldGraph(detectorGraph);
  foldGraph(recognizerGraph);
  pruneClasses(
    recognizerGraph,
    classes.map(({ classIndex }) => classIndex),
  );
  await quantizeGraph(recognizerGraph);
  const detector = await loadNetwork(detectorGraph.encode());
  const recognizer = await loadNetwork(recognizerGraph.encode());
  adaptToDraftHeight(recognizerGraph);
  const draftRecognizer = await loadNetwork(recognizerGraph.encode());
  return { detector, recognizer, draftRecognizer, classes };
}
