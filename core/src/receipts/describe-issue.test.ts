import { describe, expect, it } from 'vitest';
import { createError, createWarning, describeIssue } from './describe-issue.ts';
import { ENGLISH_MESSAGES } from './messages/en.ts';
import { SPANISH_MESSAGES } from './messages/es.ts';

describe('describeIssue', () => {
  it('words the consumer warning in both languages', () => {
    const issue = createWarning('consumerPurchase', 'ncf');
    expect(issue.message).toMatch(/^Factura de consumo: no da crédito fiscal\./);
    expect(describeIssue(issue, 'en')).toMatch(/^Consumer invoice: no tax credit\./);
  });

  it('inserts a parameter literally', () => {
    const issue = createWarning('otherBuyer', 'printedFilerTaxId', { taxId: '$& {taxId}' });
    expect(describeIssue(issue, 'en')).toContain('($& {taxId})');
  });

  it('falls back to the message for an unknown code', () => {
    const issue = { ...createError('ncfMissing', 'ncf'), code: 'addedByNewerServer' };
    expect(describeIssue(issue, 'en')).toBe(issue.message);
  });

  it('uses the same parameters in both languages', () => {
    const listParams = (messages) =>
      Object.entries(messages).map(([code, text]) => [code, text.match(/\{\w+\}/g)?.sort()]);
    expect(listParams(ENGLISH_MESSAGES)).toEqual(listParams(SPANISH_MESSAGES));
  });
});
