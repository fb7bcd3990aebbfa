import { describe, expect, it, vi } from 'vitest';
import { createPageText, getValues } from '../../../test/fixtures/page-text.ts';
import { correctDrafts } from './correct-drafts.ts';
import { createPass } from './pass.ts';

const LINES = {
  phone: 'Tel. 809-555-0142',
  rnc: 'RNC: 130999015',
  ncf: 'NCF: B0100007315',
  date: 'Fecha: 15/12/2026',
  buyer: 'RNC: 130999996',
  total: 'Total: 590.00',
};
const UNCERTAIN_PHONE = 'Tel. 809-555-014{2}';

const createText = (lines) => createPageText(Object.values(lines).join('\n'));

/** Corrects a draft that misreads some of `LINES`. Each re-read gives the printed line. */
async function correctLines(misreadLines) {
  const rereadSegment = vi.fn(async (draft) =>
    createText(LINES).segments.find(({ corners }) => corners[0].y === draft.corners[0].y),
  );
  const draftPass = createPass([createText({ ...LINES, ...misreadLines })], undefined, {});
  const { findings } = await correctDrafts([{ rereadSegment }], draftPass, {});
  return { ...getValues(findings), rereadCount: rereadSegment.mock.calls.length };
}

describe('correctDrafts', () => {
  it('keeps an uncertain draft that no field needs', async () => {
    expect(await correctLines({ phone: UNCERTAIN_PHONE })).toMatchObject({ rereadCount: 0 });
  });

  it('corrects only the uncertain draft of a field', async () => {
    const result = await correctLines({ phone: UNCERTAIN_PHONE, ncf: 'NCF: B010000731{6}' });
    expect(result).toMatchObject({ ncf: 'B0100007315', rereadCount: 1 });
  });

  it('finds a missing field in a garbled draft', async () => {
    expect(await correctLines({ date: '{x}{q}{v}' })).toMatchObject({ issueDate: '2026-12-15' });
  });

  it("corrects the buyer's damaged tax id", async () => {
    const result = await correctLines({ buyer: 'RNC: 13{0}9996' });
    expect(result.buyerTaxId).toBe('130999996');
  });
});
