import * as z from 'zod';

// The codes of DGII's formats (Norma General 07-2018 and its instructivos).

/** 606, tipo de bienes y servicios comprados. */
export const expenseTypeSchema = z.enum([
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
  '11',
]);
export type ExpenseType = z.infer<typeof expenseTypeSchema>;

/** 606, forma de pago. A sale uses the same codes to choose its payment column. */
export const PAYMENT_METHOD = {
  cash: '01',
  transfer: '02',
  card: '03',
  credit: '04',
  barter: '05',
  creditNote: '06',
  mixed: '07',
} as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHOD);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** 606, tipo de retención en ISR. */
export const isrWithholdingTypeSchema = z.enum([
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
]);
export type IsrWithholdingType = z.infer<typeof isrWithholdingTypeSchema>;

/** 607, tipo de ingreso. */
export const incomeTypeSchema = z.enum(['01', '02', '03', '04', '05', '06']);
export type IncomeType = z.infer<typeof incomeTypeSchema>;

/** 608, tipo de anulación. */
export const voidReasonSchema = z.enum([
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
]);
export type VoidReason = z.infer<typeof voidReasonSchema>;

/** 609, detalle del servicio adquirido. The first digit is the tipo de servicio. */
// prettier-ignore
export const serviceDetailSchema = z.enum([
  '11', '12', '21', '22', '23', '24', '31', '32', '33', '41', '42', '51', '52', '53', '54',
  '61', '62', '63', '64', '65', '71', '81', '82', '83', '84',
]);
export type ServiceDetail = z.infer<typeof serviceDetailSchema>;

/** 609, país destino: ISO 3166-1 numeric. */
export const countryCodeSchema = z.string().regex(/^\d{3}$/, 'Expected three digits: "840"');
