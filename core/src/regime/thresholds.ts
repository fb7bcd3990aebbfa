import type { Money } from '../values/money.ts';
import type { Period } from '../values/period.ts';

/** DGII's current file layouts apply from May 2018. Source: Norma General 07-2018. */
export const FIRST_PERIOD: Period = '201805';

/** The general ITBIS rate. Source: Código Tributario, art. 345. */
export const ITBIS_RATE = '0.18';

/** Issuers round each line, so a printed figure may differ from the computed one by this much. */
export const ROUNDING_TOLERANCE: Money = '1.00';

/** A consumer sale gets a 607 row from this amount billed. Source: Norma General 10-2018. */
export const CONSUMER_ROW_THRESHOLD: Money = '250000.00';

/** A credit note issued more calendar days than this after its invoice returns no ITBIS. */
export const CREDIT_NOTE_ITBIS_DAYS = 30;

/** An amount in a file has at most 12 characters. */
export const MAX_FILE_AMOUNT: Money = '999999999.99';

export const MAX_FIELD_LENGTH = { payeeName: 50, payeeId: 50, documentNumber: 30, passport: 20 };

/** DGII's limit for reporting an invoice late is unconfirmed. This age only raises a warning. */
export const LATE_INVOICE_MONTHS = 3;

/** The formats are due on this day of the month after their period. Source: Norma General 07-2018. */
export const FILING_DUE_DAY = 15;
