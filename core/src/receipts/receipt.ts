import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { fieldEvidenceSchema, fractionSchema, readingNoticeSchema } from '../readings/reading.ts';
import {
  countryCodeSchema,
  expenseTypeSchema,
  incomeTypeSchema,
  isrWithholdingTypeSchema,
  paymentMethodSchema,
  serviceDetailSchema,
} from '../regime/codes.ts';
import { receiptFormSchema } from '../regime/forms.ts';
import { daySchema, timestampSchema } from '../values/day.ts';
import { moneySchema } from '../values/money.ts';
import { periodSchema } from '../values/period.ts';
import { currencySchema, rateSchema } from '../values/rate.ts';
import { createTextSchema, idSchema } from '../values/text.ts';
import { invoiceAmountsSchema, paymentSplitSchema } from './amounts.ts';

// A malformed identifier is stored as typed: errors block export, never saving.
const identifierSchema = createTextSchema(LIMITS.identifierLength).nullable();
const nameSchema = createTextSchema(LIMITS.nameLength).nullable();

/** What a purchase was used for, which selects its Annex A box. */
export const itbisUseSchema = z.enum([
  'taxedGoods',
  'taxedServices',
  'exports',
  'proportional',
  'cost',
]);
export type ItbisUse = z.infer<typeof itbisUseSchema>;

/** The facts of the invoice. The amounts are in pesos unless their name says "foreign". */
const invoiceFieldsSchema = z.object({
  counterpartyTaxId: identifierSchema,
  counterpartyName: nameSchema,
  /** The party that the invoice prints on the filer's side: the buyer of a purchase, the issuer of a sale. */
  printedFilerTaxId: identifierSchema,
  printedFilerName: nameSchema,
  ncf: identifierSchema,
  modifiedNcf: identifierSchema,
  modifiedIssueDate: daySchema.nullable(),
  issueDate: daySchema.nullable(),
  /** Also the date of any withholding. */
  paymentDate: daySchema.nullable(),
  paymentMethod: paymentMethodSchema,

  ...invoiceAmountsSchema.shape,
  itbisWithheld: moneySchema,
  isrWithheld: moneySchema,
  /** In `currency`. */
  printedTotal: moneySchema.nullable(),

  currency: currencySchema,
  /** 609: the amount billed in `currency`, from which `amountServices` is derived. */
  amountForeign: moneySchema.nullable(),
  /**
   * The parts in `currency`. The 606 and 607 derive the parts in pesos from them. The 609 only
   * retains them, so that a move to another form loses no tax.
   */
  foreignAmounts: invoiceAmountsSchema.nullable(),
  exchangeRate: rateSchema.nullable(),
  /** The day for which the Banco Central published `exchangeRate`. */
  exchangeRateDate: daySchema.nullable(),
  isExchangeRateManual: z.boolean(),

  // 606
  expenseType: expenseTypeSchema,
  isrWithholdingType: isrWithholdingTypeSchema.nullable(),
  /** Null follows what the business sells. */
  itbisUse: itbisUseSchema.nullable(),

  // 607
  incomeType: incomeTypeSchema,
  /** Whether `counterpartyTaxId` is a passport or another foreign id. */
  isPassport: z.boolean(),
  /** Applies when `paymentMethod` is mixed. */
  paymentSplit: paymentSplitSchema.nullable(),

  // 609
  country: countryCodeSchema.nullable(),
  payeeKind: z.enum(['person', 'company']),
  serviceDetail: serviceDetailSchema.nullable(),
  relatedParty: z.boolean(),
  documentNumber: identifierSchema,
  /** Renta presunta. Null means the amount billed. */
  presumedIncome: moneySchema.nullable(),
});
export type InvoiceField = keyof z.infer<typeof invoiceFieldsSchema>;

/** Everything that is stored about a receipt. */
export const receiptFieldsSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  form: receiptFormSchema,
  period: periodSchema,
  ...invoiceFieldsSchema.shape,

  /** Null once the user has reviewed the receipt. */
  awaiting: z.enum(['extraction', 'review']).nullable(),
  sourceType: z.enum(['photo', 'pdf', 'xml', 'manual', 'import']),
  /** Relative to the archive of the device that captured the file. */
  filePath: createTextSchema(300).nullable(),
  /** SHA-256 of the captured file, in hexadecimal. */
  fileHash: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable(),
  extractionConfidence: fractionSchema.nullable(),
  /** Has an entry for each field that still holds the value that was read. */
  fieldEvidence: z.partialRecord(invoiceFieldsSchema.keyof(), fieldEvidenceSchema),
  readingNotices: z.array(readingNoticeSchema).max(readingNoticeSchema.options.length),
  /** Never changes: it decides which of two duplicates is the later one. */
  createdAt: timestampSchema,
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

export const receiptSchema = receiptFieldsSchema.extend({
  ncfType: z.string().nullable(),
  isConsumer: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A receipt whose absent fields take their defaults. */
export const receiptInputSchema = receiptFieldsSchema
  .partial()
  .required({ id: true, businessId: true, form: true, period: true });
export type ReceiptInput = z.infer<typeof receiptInputSchema>;

export const receiptPatchSchema = receiptFieldsSchema.omit({ id: true, createdAt: true }).partial();
export type ReceiptPatch = z.infer<typeof receiptPatchSchema>;
