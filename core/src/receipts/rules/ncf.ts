import type { ReceiptForm } from '../../regime/forms.ts';
import { findNcfTypeDefinition } from '../../regime/ncf-types.ts';
import { getNcfType } from '../../values/ncf.ts';
import { isNote } from '../classification.ts';
import { createError } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import type { Rule } from './rule.ts';

type NcfField = 'ncf' | 'modifiedNcf';

export function checkNcfFormat(ncf: string, field: NcfField): Issue | null {
  const type = getNcfType(ncf);
  if (type === null) return createError('ncfMalformed', field);
  return findNcfTypeDefinition(ncf) ? null : createError('ncfTypeUnknown', field, { type });
}

function checkNcfOnForm(ncf: string, field: NcfField, form: ReceiptForm): Issue | null {
  const definition = findNcfTypeDefinition(ncf);
  if (definition === null) return checkNcfFormat(ncf, field);
  if (definition.forms.includes(form)) return null;
  if (form === '609') return createError('ncfNotForPaymentAbroad', field);
  const expectedForm = form === '606' ? '607' : '606';
  return createError('ncfTypeWrongForm', field, { type: ncf.slice(0, 3), form, expectedForm });
}

export const checkNcf: Rule = ({ ncf, form }) => {
  if (ncf !== null) return checkNcfOnForm(ncf, 'ncf', form);
  return form === '609' ? null : createError('ncfMissing', 'ncf');
};

export const checkModifiedNcf: Rule = (receipt) => {
  const { ncf, modifiedNcf, form } = receipt;
  if (!isNote(receipt)) return null;
  if (modifiedNcf === null) return createError('modifiedNcfMissing', 'modifiedNcf');
  if (modifiedNcf === ncf) return createError('modifiedNcfIsOwn', 'modifiedNcf');
  return checkNcfOnForm(modifiedNcf, 'modifiedNcf', form);
};
