import { formatNumericPeriod, type Period } from '../../values/period.ts';
import { createError, createWarning } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import {
  findEarlierReceipt,
  createDocumentQuery,
  createNcfQuery,
  createOppositeFormQuery,
} from '../validation-context.ts';
import type { Rule } from './rule.ts';

/** The message parameters that say where another record is. */
export function getLocationParams(record: { form: string; period: Period }): Issue['params'] {
  return { form: record.form, period: formatNumericPeriod(record.period) };
}

export const checkDuplicateNcf: Rule = (receipt, context) => {
  const original = findEarlierReceipt(receipt, createNcfQuery, context);
  return original && createError('duplicate', 'ncf', getLocationParams(original));
};

export const checkDuplicateDocument: Rule = (receipt, context) => {
  const original = findEarlierReceipt(receipt, createDocumentQuery, context);
  return (
    original && createError('duplicateDocument', 'documentNumber', getLocationParams(original))
  );
};

/** A purchase and a sale have different issuers, so their NCFs can coincide. */
export const checkDuplicateAcrossForms: Rule = (receipt, context) => {
  const original = findEarlierReceipt(receipt, createOppositeFormQuery, context);
  return original && createWarning('duplicateAcrossForms', 'ncf', getLocationParams(original));
};
