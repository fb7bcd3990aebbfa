import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createInvoice, createInvoicePhoto } from '../../../../test/fixtures/index.ts';
import { decodeImage } from '../../documents/decode-image.ts';
import { MODEL_PATHS } from '../../package-files.ts';
import { loadNetwork } from '../network.ts';
import { sampleStrip } from '../sample-strip.ts';
import { foldGraph } from './fold-graph.ts';
import { ModelGraph } from './model-graph.ts';

const photo = await decodeImage(await createInvoicePhoto(createInvoice({})));

function sampleTitle(height) {
  const size = { width: 320, height };
  return sampleStrip(photo, { ...size, center: { x: photo.width / 2, y: 102 }, angle: 0 }, size);
}

test.each([
  { name: 'detector', height: 96 },
  { name: 'recognizer', height: 48 },
])('foldGraph keeps the output of the $name', async ({ name, height }) => {
  const model = readFileSync(MODEL_PATHS[name]);
  const graph = new ModelGraph(model);
  foldGraph(graph);
  const runOriginal = await loadNetwork(model);
  const runEdited = await loadNetwork(graph.encode());

  const expected = await runOriginal(sampleTitle(height));
  const actual = await runEdited(sampleTitle(height));

  expect(actual).toHaveLength(expected.length);
  expect(actual.filter((value, index) => Math.abs(value - expected[index]) > 1e-3)).toHaveLength(0);
});

test('foldGraph removes the elementwise hard-swish nodes', () => {
  const graph = new ModelGraph(readFileSync(MODEL_PATHS.detector));
  foldGraph(graph);
  expect(graph.nodes.map(({ opType }) => opType)).not.toContain('Clip');
});
