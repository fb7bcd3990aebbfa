import {
  addDays,
  buildReceipt,
  expenseTypeSchema,
  getTotalAmount,
  itbisUseSchema,
  multiplyMoney,
  paymentMethodSchema,
  salesActivitySchema,
  serviceDetailSchema,
  subtractMoney,
  validateReceipts,
  ZERO_PAYMENT_SPLIT,
} from '@cuadre/core';
import fc from 'fast-check';
import {
  BUSINESS,
  CEDULA,
  COMPANY_RNC,
  createNcf,
  createRecordFields,
  OTHER_COMPANY_RNC,
} from './records.ts';

export const PERIODS = ['202611', '202612', '202701'];
const TODAY = '2027-02-01';
const NCF_TYPES =
  'B01 B01 B01 B02 B03 B04 B04 B11 B12 B13 B14 B15 B16 B17 B99 E31 E31 E32 E33 E34 E41 E43 E44 E45 E46 E47'.split(
    ' ',
  );

/** Generates `usual` three times in four. */
const preferValue = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, { arbitrary: other, weight: 1 });

const formatCents = (cents) => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&');
const amountArbitrary = fc.oneof(
  { arbitrary: fc.constant('0.00'), weight: 8 },
  { arbitrary: fc.integer({ min: 1, max: 40_000_000 }).map(formatCents), weight: 20 },
  { arbitrary: fc.constantFrom('999999999.99', '1000000000.00'), weight: 1 },
);
const dayArbitrary = fc.integer({ min: 0, max: 85 }).map((offset) => addDays('2026-10-20', offset));
const ncfArbitrary = fc
  .tuple(fc.constantFrom(...NCF_TYPES), fc.integer({ min: 1, max: 4 }))
  .map(([type, sequence]) => createNcf(type, sequence));
const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aB7ñÉ |｜\n\r\t-&東'),
  minLength: 1,
  maxLength: 60,
  size: 'medium',
});

const receiptArbitrary = fc
  .record({
    form: fc.constantFrom('606', '606', '607', '609'),
    period: fc.constantFrom(...PERIODS),
    counterpartyTaxId: fc.constantFrom(
      COMPANY_RNC,
      COMPANY_RNC,
      OTHER_COMPANY_RNC,
      CEDULA,
      CEDULA,
      BUSINESS.taxId,
      'p|1',
      null,
    ),
    counterpartyName: textArbitrary,
    isPassport: preferValue(false, fc.boolean()),
    ncf: ncfArbitrary,
    ncfAbroad: fc.constantFrom(null, null, 'B1700000001', 'E470000000002'),
    modifiedNcf: ncfArbitrary,
    modifiedIssueDate: preferValue(null, dayArbitrary),
    issueDate: dayArbitrary,
    paymentDelayDays: fc.option(fc.integer({ min: -1, max: 40 })),
    paymentMethod: fc.constantFrom(...paymentMethodSchema.options),
    expenseType: fc.constantFrom(...expenseTypeSchema.options),
    itbisUse: preferValue(null, fc.constantFrom(...itbisUseSchema.options)),
    amountGoods: amountArbitrary,
    amountServices: amountArbitrary,
    itbis: amountArbitrary,
    isc: preferValue('0.00', amountArbitrary),
    tip: preferValue('0.00', amountArbitrary),
    itbisWithheldRate: fc.constantFrom('0', '0', '0', '0.3', '1', '1.01'),
    isrWithheldRate: preferValue('0', fc.constant('0.15')),
    amountForeign: amountArbitrary,
    exchangeRate: fc.constantFrom('59.10', '0.3912'),
    country: fc.constantFrom('840', '076', '724', '214'),
    serviceDetail: fc.constantFrom(...serviceDetailSchema.options),
    documentNumber: fc.uuid().map((id) => `Nº ${id.slice(-20)}`),
  })
  .map(({ ncfAbroad, paymentDelayDays, itbisWithheldRate, isrWithheldRate, ...fields }) => {
    const ncf = fields.form === '609' ? ncfAbroad : fields.ncf;
    const receipt = buildReceipt({ ...createRecordFields(), ...fields, ncf });
    const isrWithheld = multiplyMoney(receipt.amountServices, isrWithheldRate);
    const card = subtractMoney(getTotalAmount(receipt), receipt.itbis);
    return {
      ...receipt,
      paymentDate: paymentDelayDays === null ? null : addDays(fields.issueDate, paymentDelayDays),
      paymentSplit: { ...ZERO_PAYMENT_SPLIT, cash: receipt.itbis, card },
      itbisWithheld: multiplyMoney(receipt.itbis, itbisWithheldRate),
      isrWithheld,
      isrWithholdingType: isrWithheld === '0.00' ? null : '02',
    };
  });

/** Removing an invoice can give its note an error, so this repeats until none is left. */
function removeReceiptsWithErrors(ledger) {
  const receipts = validateReceipts(ledger).filter(({ status }) => status !== 'error');
  return receipts.length === ledger.receipts.length
    ? { ...ledger, receipts }
    : removeReceiptsWithErrors({ ...ledger, receipts });
}

/** Many of the generated receipts are wrong. Only the product's own rules remove them. */
export const errorFreeLedgerArbitrary = fc
  .record({
    business: fc
      .constantFrom(...salesActivitySchema.options)
      .map((sells) => ({ ...BUSINESS, sells })),
    receipts: fc.array(receiptArbitrary, { maxLength: 60, size: 'max' }),
    today: fc.constant(TODAY),
  })
  .map(removeReceiptsWithErrors);
