import { describe, expect, it, vi } from 'vitest';
import { createPageText } from '../../../test/fixtures/page-text.ts';
import { createReading } from './create-reading.ts';
import { createPass } from './pass.ts';
import { runSecondPass } from './second-pass.ts';

const LINES = {
  rnc: 'RNC: 130999015',
  ncf: 'NCF: B0200007315',
  date: 'Fecha: 15/12/2026',
  total: 'Total: 590.00',
};

/** A page whose first pass misreads some of `LINES`. Each re-read gives the next of `rereadTexts`. */
function createPage(misreadLines, rereadTexts = []) {
  const createText = (lines) => createPageText(Object.values(lines).join('\n'));
  const remainingTexts = [...rereadTexts];
  return {
    readTextLayer: () => undefined,
    readQrCodes: async () => [],
    recognizeText: vi.fn(async (detail) =>
      createText(detail === 'close' ? LINES : { ...LINES, ...misreadLines }),
    ),
    rereadSegment: vi.fn(async ({ corners }) => {
      const text = remainingTexts.shift() ?? rereadTexts.at(-1);
      return { ...createPageText(text).segments[0], corners };
    }),
  };
}

async function readFields(page) {
  const firstPass = createPass([await page.recognizeText()], undefined, {});
  const pass = await runSecondPass([page], firstPass, {});
  return createReading(pass, [], {}).fields;
}

describe('runSecondPass', () => {
  it('reads nothing again when every field is confident', async () => {
    const page = createPage({});
    await readFields(page);
    expect(page.rereadSegment).not.toHaveBeenCalled();
    expect(page.recognizeText).toHaveBeenCalledOnce();
  });

  it('trusts an uncertain value that a second reading confirms', async () => {
    const { ncf } = await readFields(createPage({ ncf: 'NCF: B020000731{5}' }, [LINES.ncf]));
    expect(ncf).toMatchObject({ value: 'B0200007315', needsReview: false });
  });

  it('takes the majority and flags it when the readings disagree', async () => {
    const { ncf } = await readFields(createPage({ ncf: 'NCF: B020000731{6}' }, [LINES.ncf]));
    expect(ncf).toMatchObject({ value: 'B0200007315', needsReview: true });
  });

  it('lets a check digit settle a disagreement', async () => {
    const page = createPage({ rnc: 'RNC: 130999016' }, ['RNC: 130999018', LINES.rnc]);
    expect((await readFields(page)).issuerTaxId).toMatchObject({
      value: '130999015',
      needsReview: false,
    });
  });

  it('reads again a line that was too damaged to parse', async () => {
    const page = createPage({ date: 'Fecha: 15/1#/2026' }, [LINES.date]);
    expect((await readFields(page)).issueDate.value).toBe('2026-12-15');
    expect(page.recognizeText).toHaveBeenCalledOnce();
  });

  it('looks closer for a line that was not detected', async () => {
    expect((await readFields(createPage({ date: '' }))).issueDate.value).toBe('2026-12-15');
  });
});
