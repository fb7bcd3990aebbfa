import { expect, test } from 'vitest';
import { selectLatinClasses } from './alphabet.ts';
import { recognizeLines } from './recognize-lines.ts';

const classes = selectLatinClasses('1\n2\n3\nA\nB\nC\n,\n.');
const RASTER = { width: 1, height: 1, pixels: new Uint8Array(3) };
const BOX = { center: { x: 0, y: 0 }, width: 60, height: 20, angle: 0 };

/** The heights of the strips given to a recognizer that always answers `text` with `confidence`. */
async function getStripHeights(text, confidence) {
  const stripHeights = [];
  async function recognizer({ height }) {
    stripHeights.push(height);
    const getStep = (expected) =>
      classes.map(({ character }) => (character === expected ? confidence : 0));
    return new Float32Array([...text].flatMap(getStep));
  }
  await recognizeLines({ recognizer, draftRecognizer: recognizer, classes }, RASTER, [BOX]);
  return stripHeights;
}

test('keeps the draft of a confident figure', async () => {
  expect(await getStripHeights('123', 0.99)).toEqual([28]);
});

test('keeps the draft of slightly uncertain words', async () => {
  expect(await getStripHeights('ABC', 0.85)).toEqual([28]);
});

test('reads an uncertain figure again at the full height', async () => {
  expect(await getStripHeights('123', 0.85)).toEqual([28, 48]);
});

test('reads a figure with a doubled separator again', async () => {
  expect(await getStripHeights('1,.23', 0.99)).toEqual([28, 48]);
});

test('reads garbled words again', async () => {
  expect(await getStripHeights('ABC', 0.6)).toEqual([28, 48]);
});

test('keeps the draft of a long line with an uncertain figure', async () => {
  expect(await getStripHeights(`${'ABC'.repeat(16)}123`, 0.85)).toEqual([28]);
});
