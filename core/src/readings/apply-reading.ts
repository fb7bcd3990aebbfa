import { INVOICE_AMOUNT_FIELDS } from '../receipts/amounts.ts';
import { buildReceipt } from '../receipts/build-receipt.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { IssueCode } from '../receipts/messages/es.ts';
import type { Receipt, ReceiptPatch } from '../receipts/receipt.ts';
import { validateReceipt } from '../receipts/validate-receipt.ts';
import { createValidationContext } from '../receipts/validation-context.ts';
import type { Filer } from '../records/business.ts';
import { getFirstDay } from '../values/period.ts';
import { recallCounterparty } from './counterparty-memory.ts';
import { mapReadFields, type ReadReceiptFields } from './read-fields.ts';
import { listActiveNotices, listFlaggedFields } from './reading-flags.ts';
import type { FieldEvidence, Reading } from './reading.ts';

interface ReadingInput {
  receipt: Receipt;
  reading: Reading;
  business: Filer;
  previousReceipts: readonly Receipt[];
  /** The fields that the user typed before the reading arrived. */
  typedFields: readonly string[];
}

const NOT_FOUND: FieldEvidence = { confidence: 0, needsReview: true };

export const MISSING_VALUE_CODES: ReadonlySet<string> = new Set<IssueCode>([
  'taxIdMissing',
  'buyerRequired',
  'ncfMissing',
  'modifiedNcfMissing',
  'issueDateMissing',
  'amountMissing',
  'payeeNameMissing',
  'payeeIdMissing',
  'countryMissing',
  'documentNumberMissing',
]);

/** Typing any field of a group protects the whole group, whose values depend on each other. */
function getProtectedFields({ reading, typedFields }: ReadingInput): Set<string> {
  const isForeign = (reading.fields.currency?.value ?? 'DOP') !== 'DOP';
  const groups: string[][] = [
    ['amountGoods', 'amountServices'],
    ['counterpartyTaxId', 'isPassport'],
    ['paymentMethod', 'paymentSplit'],
  ];
  const isTyped = (field: string): boolean => typedFields.includes(field);
  const areAmountsTyped =
    isTyped('foreignAmounts') ||
    isTyped('amountForeign') ||
    (isForeign && INVOICE_AMOUNT_FIELDS.some(isTyped));
  return new Set([
    ...typedFields,
    ...groups.filter((group) => group.some(isTyped)).flat(),
    ...(areAmountsTyped
      ? [...INVOICE_AMOUNT_FIELDS, 'foreignAmounts', 'currency', 'printedTotal']
      : []),
  ]);
}

function writeFields(
  receipt: Receipt,
  fields: ReadReceiptFields,
  protectedFields: ReadonlySet<string>,
): Receipt {
  const values: Record<string, unknown> = {};
  const fieldEvidence: Record<string, FieldEvidence> = { ...receipt.fieldEvidence };
  for (const [name, field] of Object.entries(fields)) {
    if (field === undefined || protectedFields.has(name)) continue;
    const { value, ...evidence } = field;
    values[name] = value;
    fieldEvidence[name] = evidence;
  }
  return buildReceipt({ ...receipt, ...values, fieldEvidence });
}

function applyMemory(receipt: Receipt, input: ReadingInput): Receipt {
  const { amountGoods, amountServices } = input.reading.fields;
  const isSplitCertain = [amountGoods, amountServices].some(
    (field) => field?.needsReview === false,
  );
  const typedFields = [...input.typedFields, ...(isSplitCertain ? ['amountGoods'] : [])];
  const patch = recallCounterparty({ ...input, receipt, typedFields });

  const evidence = receipt.fieldEvidence;
  const retainedEntries = Object.entries(evidence).filter(([name]) => !(name in patch));
  // An amount that moves between goods and services takes its evidence with it.
  const movedEntries = Object.entries(
    'amountGoods' in patch
      ? { amountGoods: evidence.amountServices, amountServices: evidence.amountGoods }
      : {},
  ).filter(([, fieldEvidence]) => fieldEvidence !== undefined);
  return buildReceipt({
    ...receipt,
    ...patch,
    fieldEvidence: Object.fromEntries([...retainedEntries, ...movedEntries]),
  });
}

function flagMissingFields(receipt: Receipt, business: Filer): Receipt['fieldEvidence'] {
  // No rule about a missing value depends on today's date.
  const context = createValidationContext({
    business,
    receipts: [],
    today: getFirstDay(receipt.period),
  });
  const missingEntries = validateReceipt(receipt, context)
    .issues.filter(({ code }) => MISSING_VALUE_CODES.has(code))
    .map(({ field }) => [field, NOT_FOUND] as const);
  return { ...receipt.fieldEvidence, ...Object.fromEntries(missingEntries) };
}

function getChangedFields(before: Receipt, after: Receipt): ReceiptPatch {
  const { ncfType, isConsumer, ...fields } = after;
  const previousValues: Record<string, unknown> = before;
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== previousValues[name]),
  );
}

/** Returns the patch that prefills `receipt` from `reading` and from the counterparty's last receipt. */
export function applyReading(input: ReadingInput): ReceiptPatch {
  const { receipt, reading, business } = input;
  const protectedFields = getProtectedFields(input);
  const { ncf, modifiedNcf, currency } = reading.fields;
  const identified = writeFields(receipt, { ncf, modifiedNcf, currency }, protectedFields);
  const readFields = mapReadFields(reading.fields, identified, business);
  const prefilled = applyMemory(writeFields(identified, readFields, protectedFields), input);
  return getChangedFields(receipt, {
    ...prefilled,
    awaiting: receipt.awaiting && 'review',
    extractionConfidence: reading.confidence,
    fieldEvidence: flagMissingFields(prefilled, business),
    readingNotices: [...new Set(reading.notices)],
  });
}

/** Whether a draft was read with no flag, notice or issue, so that it needs no review of its own. */
export function canAcceptWithoutReview(receipt: ValidatedReceipt): boolean {
  return (
    receipt.awaiting === 'review' &&
    receipt.extractionConfidence !== null &&
    receipt.issues.length === 0 &&
    listActiveNotices(receipt).length === 0 &&
    listFlaggedFields(receipt).length === 0
  );
}
