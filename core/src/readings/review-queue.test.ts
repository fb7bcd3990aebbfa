import { describe, expect, test } from 'vitest';
import {
  BUSINESS,
  createBlankReceipt,
  createPaymentAbroad,
  createPurchase,
  TODAY,
} from '../../../test/filings/records.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import {
  canSaveDraft,
  groupDrafts,
  listUncertainFields,
  suggestReviewPeriod,
} from './review-queue.ts';

const FLAGGED_ITBIS = { fieldEvidence: { itbis: { confidence: 0.5, needsReview: true } } };

const validateAll = (...receipts) =>
  validateReceipts({ business: BUSINESS, receipts, today: TODAY });
const createDraft = (overrides = {}) =>
  validateAll(createPurchase({ awaiting: 'review', extractionConfidence: 1, ...overrides }))[0];

describe('groupDrafts', () => {
  test('separates uncertain, clean and unread drafts, and omits saved receipts', () => {
    const [clean, flagged, saved] = [
      createDraft(),
      createDraft(FLAGGED_ITBIS),
      createDraft({ awaiting: null }),
    ];
    const [unread] = validateAll(createBlankReceipt({ awaiting: 'extraction' }));
    expect(groupDrafts([clean, flagged, saved, unread])).toEqual({
      uncertain: [flagged],
      clean: [clean],
      unread: [unread],
    });
  });

  test('counts a purchase whose only flagged field is the name as clean', () => {
    const draft = createDraft({
      counterpartyName: 'Ferreteria',
      fieldEvidence: { counterpartyName: { confidence: 0.5, needsReview: true } },
    });
    expect(groupDrafts([draft]).clean).toEqual([draft]);
  });

  test('counts a foreign invoice as clean once it is moved from the 606 to the 609', () => {
    const drafts = validateAll(
      createPaymentAbroad({
        awaiting: 'review',
        extractionConfidence: 1,
        fieldEvidence: { ncf: { confidence: 0, needsReview: true } },
        readingNotices: ['notFiscalDocument'],
      }),
    );
    expect(groupDrafts(drafts).clean).toEqual(drafts);
  });

  test('puts a draft with an error before an earlier flagged one', () => {
    const [flagged, invalid] = [createDraft(FLAGGED_ITBIS), createDraft({ ncf: 'B01' })];
    expect(groupDrafts([flagged, invalid]).uncertain).toEqual([invalid, flagged]);
  });
});

test.each([
  ['a read draft with an error', { ncf: null }, true],
  ['an unread draft with an error', { awaiting: 'extraction', ncf: null }, false],
  ['an unread draft completed by hand', { awaiting: 'extraction' }, true],
  ['a saved receipt', { awaiting: null }, false],
])('canSaveDraft for %s', (_description, overrides, expected) => {
  expect(canSaveDraft(createDraft(overrides))).toBe(expected);
});

describe('listUncertainFields', () => {
  test('lists the issues and the flags of a draft', () => {
    expect(listUncertainFields(createDraft({ ...FLAGGED_ITBIS, ncf: 'B01' }))).toEqual([
      'ncf',
      'itbis',
    ]);
  });

  test('ignores the flags of a saved receipt', () => {
    expect(listUncertainFields(createDraft({ ...FLAGGED_ITBIS, awaiting: null }))).toEqual([]);
  });
});

describe('suggestReviewPeriod', () => {
  test.each([
    ['after its period', { period: '202611' }, '202612'],
    ['in the previous month', { period: '202701' }, '202612'],
    ['in its period', {}, null],
    ['several months earlier', { issueDate: '2026-08-10' }, null],
  ])('for a draft dated %s', (_description, overrides, expectedPeriod) => {
    expect(suggestReviewPeriod(createDraft(overrides), [])).toBe(expectedPeriod);
  });

  test('does not suggest a previous month that is exported', () => {
    const exportJob = { businessId: BUSINESS.id, form: '606', period: '202612' };
    expect(suggestReviewPeriod(createDraft({ period: '202701' }), [exportJob])).toBeNull();
  });
});
