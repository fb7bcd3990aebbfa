import { describe, expect, it } from 'vitest';
import { createClassifier } from './keywords.ts';

const classifyLabel = createClassifier({
  tax: 'ITBIS, ISC',
  count: 'ITEMS',
  total: 'TOTAL',
  subtotal: 'SUBTOTAL',
});

describe('createClassifier', () => {
  it.each([
    ['ignores punctuation', 'I.T.B.I.S.', 'tax'],
    ['reads digits as the letters they resemble', 'T0TA1', 'total'],
    ['allows one error in five letters', 'ITBS', 'tax'],
    ['finds a keyword joined to other words', 'TOTALAPAGAR', 'total'],
    ['prefers the longer of two overlapping keywords', 'SUS-TOTAL', 'subtotal'],
    ['prefers the kind that is listed first', 'TOTAL ITBIS', 'tax'],
    ['keeps similar keywords apart', 'TOTAL ITEMS', 'count'],
    ['needs a short keyword to be a whole word', 'FISCAL', undefined],
    ['needs an inexact short keyword to be a whole word', 'METALICO', undefined],
  ])('%s', (_, text, expected) => {
    expect(classifyLabel(text)).toBe(expected);
  });
});
