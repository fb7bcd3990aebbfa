import { expect, test } from 'vitest';
import { isUncertainDraft } from './uncertain-draft.ts';

test.each([
  ['a confident figure', false, '123', 0.99],
  ['slightly uncertain words', false, 'ABC', 0.85],
  ['a long line with an uncertain figure', false, `${'ABC'.repeat(16)}123`, 0.85],
  ['an uncertain figure', true, '123', 0.85],
  ['an amount that lost its last zero', true, '250.0', 0.99],
  ['garbled words', true, 'ABC', 0.6],
])('isUncertainDraft of %s is %s', (_, expected, text, confidence) => {
  const characterConfidences = [...text].map(() => confidence);
  expect(isUncertainDraft({ text, characterConfidences })).toBe(expected);
});
