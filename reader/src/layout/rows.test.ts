import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPageText } from '../../../test/fixtures/page-text.ts';
import { buildRows } from './rows.ts';

const TEMPLATE = `
Caja de tornillos                 650.00
Cinta adhesiva                    350.00
Subtotal                        1,000.00`;
const ROW_TEXTS = ['CAJA DE TORNILLOS\t650.00', 'CINTA ADHESIVA\t350.00', 'SUBTOTAL\t1,000.00'];

function getRowTexts(page) {
  return buildRows([page]).map(({ text }) => text);
}

function moveCorners(page, movePoint) {
  const segments = page.segments.map((segment, index) => ({
    ...segment,
    corners: segment.corners.map((point) => movePoint(point, index)),
  }));
  return { ...page, segments };
}

describe('buildRows', () => {
  it('pairs each label with its value at any tilt', () => {
    fc.assert(
      fc.property(fc.integer({ min: -30, max: 30 }), (tilt) => {
        expect(getRowTexts(createPageText(TEMPLATE, { tilt }))).toEqual(ROW_TEXTS);
      }),
    );
  });

  it('follows rows along curved paper', () => {
    const page = moveCorners(createPageText(TEMPLATE), ({ x, y }) => ({ x, y: y + x ** 2 / 4000 }));
    expect(getRowTexts(page)).toEqual(ROW_TEXTS);
  });

  it('does not depend on the order of the segments', () => {
    const page = createPageText(TEMPLATE);
    expect(getRowTexts({ ...page, segments: page.segments.toReversed() })).toEqual(ROW_TEXTS);
  });

  it('joins the overlapping halves of an amount', () => {
    const page = moveCorners(createPageText('418.7  75'), ({ x, y }, index) => ({
      x: x - index * 30,
      y,
    }));
    expect(getRowTexts(page)).toEqual(['418.75']);
  });

  it('keeps the strings and glyphs of a row the same length', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
        const [{ printedText, text, numericText, glyphs }] = buildRows([
          createPageText(`ß 1O${suffix}`),
        ]);
        expect([printedText.length, text.length, numericText.length]).toEqual(
          Array(3).fill(glyphs.length),
        );
      }),
    );
  });
});
