import {
  allowEmpty,
  getMonth,
  isAmount,
  isCodeUpTo,
  isConsumerNcf,
  isCreditNoteNcf,
  isDate,
  isNcf,
  isNoteNcf,
  isOptionalAmount,
  isTaxId,
  matchesPattern,
  sumCents,
  type Format,
} from './fields.ts';

const ID_PATTERN_BY_TYPE = { '': /^$/, 1: /^\d{9}$/, 2: /^\d{11}$/, 3: /^[A-Z0-9]+$/ };
const CONSUMER_THRESHOLD_CENTS = 25_000_000;

const repeatOptionalAmount = (count: number) => Array(count).fill(isOptionalAmount);

const purchases: Format = {
  maxRowCount: 10_000,
  fields: [
    isTaxId,
    matchesPattern(/^[12]$/),
    isCodeUpTo(11),
    isNcf,
    allowEmpty(isNcf),
    isDate,
    allowEmpty(isDate),
    ...repeatOptionalAmount(2),
    isAmount,
    isAmount,
    ...repeatOptionalAmount(3),
    isAmount,
    isOptionalAmount,
    allowEmpty(isCodeUpTo(9)),
    ...repeatOptionalAmount(5),
    isCodeUpTo(7),
  ],
  getRowKey: (row) => `${row(1)} ${row(4)}`,
  checkRow(row, { taxId, period }) {
    const isPaid = row(7) !== '';
    const isType11 = /^(B11|E41)/.test(row(4));
    const isOwnReceipt = /^(B1|E4)[37]/.test(row(4));
    const hasServices = sumCents(row, 8) > 0;
    const mustWithhold =
      isType11 || (hasServices && (row(2) === '2' || getMonth(row(6)) !== period));
    return [
      [!ID_PATTERN_BY_TYPE[row(2)].test(row(1)), 'id type does not fit the id'],
      [isType11 && row(2) !== '2', 'type 11 without a cédula'],
      [isOwnReceipt && row(1) !== taxId, "type 13 or 17 without the filer's id"],
      [isOwnReceipt && sumCents(row, 11) > 0, 'type 13 or 17 with ITBIS'],
      [isConsumerNcf(row(4)) || isConsumerNcf(row(5)), 'consumer invoice'],
      [isNoteNcf(row(4)) !== (row(5) !== ''), 'modified NCF does not fit the type'],
      [getMonth(row(6)) > period, 'invoice date after the period'],
      [isPaid && getMonth(row(7)) !== period, 'payment date outside the period'],
      [isPaid && row(7) < row(6), 'payment date before the invoice date'],
      [sumCents(row, 10) === 0, 'no amount billed'],
      [sumCents(row, 10) !== sumCents(row, 8, 9), 'total is not services plus goods'],
      [sumCents(row, 12) > sumCents(row, 11), 'ITBIS withheld above ITBIS billed'],
      [sumCents(row, 12) > 0 && !isPaid, 'ITBIS withheld without a payment date'],
      [
        isPaid && mustWithhold && sumCents(row, 11) > 0 && sumCents(row, 12) === 0,
        'ITBIS must be withheld',
      ],
      [sumCents(row, 14, 15) !== sumCents(row, 11), 'ITBIS claimed is not billed less cost'],
      [sumCents(row, 13) > sumCents(row, 15), 'proportional ITBIS above ITBIS claimed'],
      [(row(17) !== '') !== sumCents(row, 18) > 0, 'ISR type and amount do not go together'],
      [(row(17) !== '' || sumCents(row, 18) > 0) && !isPaid, 'ISR without a payment date'],
    ];
  },
};

const sales: Format = {
  maxRowCount: 65_000,
  fields: [
    matchesPattern(/^[A-Z0-9]*$/),
    matchesPattern(/^[123]?$/),
    isNcf,
    allowEmpty(isNcf),
    isCodeUpTo(6),
    isDate,
    allowEmpty(isDate),
    isAmount,
    isAmount,
    isOptionalAmount,
    matchesPattern(/^$/),
    isOptionalAmount,
    matchesPattern(/^$/),
    ...repeatOptionalAmount(10),
  ],
  getRowKey: (row) => row(3),
  checkRow(row, { period }) {
    const paymentCents = sumCents(row, 17, 18, 19, 20, 21, 22, 23);
    const expectedPaymentCents = isCreditNoteNcf(row(3)) ? 0 : sumCents(row, 8, 9, 14, 15, 16);
    return [
      [!ID_PATTERN_BY_TYPE[row(2)].test(row(1)), 'id type does not fit the id'],
      [row(1) === '' && !isConsumerNcf(row(4)), 'no buyer'],
      [/^(B1|E4)[137]/.test(row(3)), 'a type that only a buyer issues'],
      [
        isConsumerNcf(row(3)) && sumCents(row, 8) < CONSUMER_THRESHOLD_CENTS,
        'small consumer invoice',
      ],
      [isNoteNcf(row(3)) !== (row(4) !== ''), 'modified NCF does not fit the type'],
      [getMonth(row(6)) > period, 'invoice date after the period'],
      [
        sumCents(row, 10, 12) > 0 !== (row(7) !== ''),
        'withholding and its date do not go together',
      ],
      [
        row(7) !== '' && (getMonth(row(7)) !== period || row(7) < row(6)),
        'withholding date out of range',
      ],
      [sumCents(row, 10) > sumCents(row, 9), 'ITBIS withheld above ITBIS billed'],
      [paymentCents !== expectedPaymentCents, 'payments do not add up to the total'],
    ];
  },
};

const voidedNcfs: Format = {
  maxRowCount: 4_999,
  fields: [isNcf, isDate, isCodeUpTo(10)],
  getRowKey: (row) => row(1),
  checkRow: (row, { period }) => [[getMonth(row(2)) > period, 'invoice date after the period']],
};

const paymentsAbroad: Format = {
  maxRowCount: 4_999,
  fields: [
    matchesPattern(/^\S(.{0,48}\S)?$/),
    matchesPattern(/^[12]$/),
    matchesPattern(/^\S(.{0,48}\S)?$/),
    matchesPattern(/^(?!214)\d{3}$/),
    matchesPattern(/^[1-8]$/),
    matchesPattern(/^[1-8][1-5]$/),
    matchesPattern(/^[01]$/),
    matchesPattern(/^[A-Za-z0-9]{1,30}$/),
    isDate,
    isAmount,
    allowEmpty(isDate),
    ...repeatOptionalAmount(2),
  ],
  getRowKey: (row) => `${row(3)} ${row(8)}`,
  checkRow: (row, { period }) => [
    [!row(6).startsWith(row(5)), 'service detail does not belong to the service type'],
    [getMonth(row(9)) > period, 'document date after the period'],
    [sumCents(row, 10) === 0, 'no amount billed'],
    [sumCents(row, 13) > 0 && getMonth(row(11)) !== period, 'ISR without a date in the period'],
  ],
};

export const FORMATS: Record<string, Format> = {
  606: purchases,
  607: sales,
  608: voidedNcfs,
  609: paymentsAbroad,
};
