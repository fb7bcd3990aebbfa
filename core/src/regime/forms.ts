import * as z from 'zod';

/** The forms that hold receipts: purchases, sales and payments abroad. */
export const receiptFormSchema = z.enum(['606', '607', '609']);
export type ReceiptForm = z.infer<typeof receiptFormSchema>;

/** The forms that have a file. The 608 lists voided NCFs. */
export const filingFormSchema = z.enum(['606', '607', '608', '609']);
export type FilingForm = z.infer<typeof filingFormSchema>;
