import { expect, test } from 'vitest';
import { selectLatinClasses } from './alphabet.ts';
import { decodeText } from './decode-text.ts';

const classes = selectLatinClasses('A\n中\n０\nB\n,\n.\n');

/** Each step maps characters to probabilities, with "" for the blank. */
function decodeSteps(...steps) {
  const rows = steps.flatMap((step) => classes.map(({ character }) => step[character] ?? 0));
  return decodeText(new Float32Array(rows), classes);
}

test('the alphabet keeps the blank, Latin characters in their narrow form, and the space', () => {
  expect(classes.map(({ classIndex, character }) => `${classIndex}:${character}`)).toEqual([
    '0:',
    '1:A',
    '3:0',
    '4:B',
    '5:,',
    '6:.',
    '7: ',
  ]);
});

test('merges repeated steps unless a blank separates them', () => {
  expect(decodeSteps({ 0: 1 }, { 0: 1 }, { '': 1 }, { 0: 1 }).text).toBe('00');
});

test('keeps one of two separators between digits', () => {
  expect(decodeSteps({ 0: 1 }, { ',': 1 }, { '.': 1 }, { 0: 1 }).text).toBe('0,0');
});

test('gives each character the highest probability of its steps', () => {
  const { characterConfidences } = decodeSteps({ A: 0.5 }, { A: 0.75 }, { B: 0.5 });
  expect(characterConfidences).toEqual([0.75, 0.5]);
});

test('trims spaces together with their confidences', () => {
  expect(decodeSteps({ ' ': 1 }, { A: 0.5 }, { ' ': 1 })).toEqual({
    text: 'A',
    characterConfidences: [0.5],
  });
});

test('gives no text for a lone space', () => {
  expect(decodeSteps({ ' ': 1 }).text).toBe('');
});

test('restores a probable space between letters', () => {
  expect(decodeSteps({ A: 1 }, { '': 0.8, ' ': 0.2 }, { B: 1 }).text).toBe('A B');
});

test('never splits a number at a probable space', () => {
  expect(decodeSteps({ 0: 1 }, { '': 0.6, ' ': 0.4 }, { 0: 1 }).text).toBe('00');
});
