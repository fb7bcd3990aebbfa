import { PAYMENT_METHOD } from '../regime/codes.ts';
import { getNcfKind } from '../regime/ncf-types.ts';
import { multiplyMoney, ZERO, type Money } from '../values/money.ts';
import { getNcfType, normalizeNcf } from '../values/ncf.ts';
import { normalizeTaxId } from '../values/tax-id.ts';
import { INVOICE_AMOUNT_FIELDS, ZERO_INVOICE_AMOUNTS, type InvoiceAmounts } from './amounts.ts';
import type { Receipt, ReceiptFields, ReceiptInput } from './receipt.ts';

type DefaultedFields = Omit<ReceiptFields, 'id' | 'businessId' | 'form' | 'period' | 'currency'>;

export const RECEIPT_DEFAULTS: Readonly<DefaultedFields> = {
  counterpartyTaxId: null,
  counterpartyName: null,
  printedFilerTaxId: null,
  printedFilerName: null,
  ncf: null,
  modifiedNcf: null,
  modifiedIssueDate: null,
  issueDate: null,
  paymentDate: null,
  paymentMethod: PAYMENT_METHOD.cash,
  ...ZERO_INVOICE_AMOUNTS,
  itbisWithheld: ZERO,
  isrWithheld: ZERO,
  printedTotal: null,
  amountForeign: null,
  foreignAmounts: null,
  exchangeRate: null,
  exchangeRateDate: null,
  isExchangeRateManual: false,
  expenseType: '02',
  isrWithholdingType: null,
  itbisUse: null,
  incomeType: '01',
  isPassport: false,
  paymentSplit: null,
  country: null,
  payeeKind: 'company',
  serviceDetail: null,
  relatedParty: false,
  documentNumber: null,
  presumedIncome: null,
  awaiting: null,
  sourceType: 'manual',
  filePath: null,
  fileHash: null,
  extractionConfidence: null,
  fieldEvidence: {},
  readingNotices: [],
  // `core` has no clock: whoever creates a receipt supplies the real instant.
  createdAt: '1970-01-01T00:00:00.000Z',
};

const DEFAULTED_FIELD_NAMES = Object.keys(RECEIPT_DEFAULTS) as (keyof DefaultedFields)[];

// Copies of one complete template share a hidden class. Adding properties to a spread copy instead
// gives each receipt its own in V8, which makes every later property access several times slower.
export const RECEIPT_TEMPLATE: Readonly<Receipt> = {
  id: '',
  businessId: '',
  form: '606',
  period: '',
  currency: 'DOP',
  ncfType: null,
  isConsumer: false,
  ...RECEIPT_DEFAULTS,
};

function applyDefaults(input: ReceiptInput): Receipt {
  const { id, businessId, form, period } = input;
  const currency = input.currency ?? (form === '609' ? 'USD' : 'DOP');
  const receipt: Receipt = { ...RECEIPT_TEMPLATE, id, businessId, form, period, currency };
  const copyField = <Name extends keyof DefaultedFields>(name: Name): void => {
    const value = (input as Partial<Receipt>)[name];
    if (value !== undefined && value !== null) receipt[name] = value;
  };
  DEFAULTED_FIELD_NAMES.forEach(copyField);
  return receipt;
}

function convertToPesos(amount: Money, { currency, exchangeRate }: ReceiptFields): Money {
  if (currency === 'DOP') return amount;
  return exchangeRate === null ? ZERO : multiplyMoney(amount, exchangeRate);
}

function derivePesoAmounts(fields: ReceiptFields): Partial<InvoiceAmounts> {
  if (fields.form === '609') {
    const amountServices = convertToPesos(fields.amountForeign ?? ZERO, fields);
    return { ...ZERO_INVOICE_AMOUNTS, amountServices };
  }
  const { currency, foreignAmounts } = fields;
  if (currency === 'DOP' || foreignAmounts === null) return {};
  return Object.fromEntries(
    INVOICE_AMOUNT_FIELDS.map((name) => [name, convertToPesos(foreignAmounts[name], fields)]),
  );
}

function normalizeOptionalText(
  text: string | null,
  normalize: (text: string) => string,
): string | null {
  return text === null ? null : normalize(text) || null;
}

function trimText(text: string): string {
  return text.trim();
}

/**
 * Applies defaults, normalizes identifiers and derives the computed fields. It is idempotent and
 * drops unknown properties, so a patch is applied with `buildReceipt({ ...receipt, ...patch })`.
 */
export function buildReceipt(input: ReceiptInput): Receipt {
  const fields = applyDefaults(input);
  const ncf = normalizeOptionalText(fields.ncf, normalizeNcf);
  const hasForeignId = fields.form === '609' || (fields.form === '607' && fields.isPassport);
  return {
    ...fields,
    ...derivePesoAmounts(fields),
    counterpartyTaxId: normalizeOptionalText(
      fields.counterpartyTaxId,
      hasForeignId ? trimText : normalizeTaxId,
    ),
    counterpartyName: normalizeOptionalText(fields.counterpartyName, trimText),
    printedFilerTaxId: normalizeOptionalText(fields.printedFilerTaxId, normalizeTaxId),
    documentNumber: normalizeOptionalText(fields.documentNumber, trimText),
    modifiedNcf: normalizeOptionalText(fields.modifiedNcf, normalizeNcf),
    ncf,
    ncfType: getNcfType(ncf),
    isConsumer: getNcfKind(ncf) === 'consumer',
  };
}
