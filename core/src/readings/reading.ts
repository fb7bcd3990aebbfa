import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { paymentSplitSchema } from '../receipts/amounts.ts';
import { countryCodeSchema, incomeTypeSchema, paymentMethodSchema } from '../regime/codes.ts';
import { daySchema } from '../values/day.ts';
import { moneySchema } from '../values/money.ts';
import { currencySchema } from '../values/rate.ts';
import { createTextSchema } from '../values/text.ts';

export const fractionSchema = z.number().min(0).max(1);

/** A rectangle on an upright page, in fractions of the page's size. `page` starts at 0. */
const boxSchema = z.object({
  page: z.int().min(0).max(LIMITS.pdfPages),
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type Box = z.infer<typeof boxSchema>;

export const fieldEvidenceSchema = z.object({
  confidence: fractionSchema,
  needsReview: z.boolean(),
  box: boxSchema.optional(),
});
export type FieldEvidence = z.infer<typeof fieldEvidenceSchema>;
export type ReadField<Value> = FieldEvidence & { value: Value };

function createFieldSchema<Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodObject<{ value: Value } & typeof fieldEvidenceSchema.shape>> {
  return z.object({ value, ...fieldEvidenceSchema.shape }).optional();
}

const identifierField = createFieldSchema(createTextSchema(LIMITS.identifierLength));
const nameField = createFieldSchema(createTextSchema(LIMITS.nameLength));
const dayField = createFieldSchema(daySchema);
const moneyField = createFieldSchema(moneySchema);

/** A field that was not found is absent. Amounts are in `currency`. */
const readingFieldsSchema = z.object({
  issuerTaxId: identifierField,
  issuerName: nameField,
  buyerTaxId: identifierField,
  /** A passport or a foreign tax number, in place of `buyerTaxId`. */
  buyerForeignId: identifierField,
  buyerName: nameField,
  ncf: identifierField,
  modifiedNcf: identifierField,
  modifiedIssueDate: dayField,
  issueDate: dayField,
  currency: createFieldSchema(currencySchema),
  /** The amount before taxes and tip. */
  subtotal: moneyField,
  /** The split of `subtotal`, where the invoice shows it. */
  amountGoods: moneyField,
  amountServices: moneyField,
  itbis: moneyField,
  isc: moneyField,
  otherTaxes: moneyField,
  tip: moneyField,
  total: moneyField,
  itbisWithheld: moneyField,
  isrWithheld: moneyField,
  paymentMethod: createFieldSchema(paymentMethodSchema),
  paymentSplit: createFieldSchema(paymentSplitSchema),
  incomeType: createFieldSchema(incomeTypeSchema),
  /** Present when the invoice states that it gives no tax credit. */
  itbisUse: createFieldSchema(z.literal('cost')),
  /** A foreign supplier's invoice number and country. */
  documentNumber: identifierField,
  country: createFieldSchema(countryCodeSchema),
});
export type ReadingFields = z.infer<typeof readingFieldsSchema>;

export const readingNoticeSchema = z.enum([
  /** A delivery note, a proforma or a card slip: it has no NCF. */
  'notFiscalDocument',
  /** Its QR code points to one of DGII's test environments. */
  'testDocument',
  /** An e-CF that replaces another receipt, which may be recorded already. */
  'replacesReceipt',
  /** The file holds more than one invoice, and only the first was read. */
  'multipleInvoices',
]);
export type ReadingNotice = z.infer<typeof readingNoticeSchema>;

const readingPageSchema = z.object({
  /** Degrees clockwise that turn the photo, or `image`, upright. */
  rotation: z.literal([0, 90, 180, 270]),
  /** A PDF page as a base64 JPEG, so that the app needs no PDF renderer. */
  image: z.string().optional(),
});
export type ReadingPage = z.infer<typeof readingPageSchema>;

export const readingSchema = z.object({
  fields: readingFieldsSchema,
  confidence: fractionSchema,
  notices: z.array(readingNoticeSchema),
  pages: z.array(readingPageSchema),
});
export type Reading = z.infer<typeof readingSchema>;
