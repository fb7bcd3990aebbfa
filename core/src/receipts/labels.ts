import type { LocalizedText } from '../values/text.ts';
import type { PaymentSplit } from './amounts.ts';
import type { ItbisUse, Receipt } from './receipt.ts';

export const PAYMENT_COLUMN_LABELS: Record<keyof PaymentSplit, LocalizedText> = {
  cash: { es: 'Efectivo', en: 'Cash' },
  transfer: { es: 'Cheque, transferencia o depósito', en: 'Check, transfer or deposit' },
  card: { es: 'Tarjeta de débito o crédito', en: 'Debit or credit card' },
  credit: { es: 'Venta a crédito', en: 'Sale on credit' },
  giftVoucher: { es: 'Bonos o certificados de regalo', en: 'Gift vouchers' },
  barter: { es: 'Permuta', en: 'Barter' },
  other: { es: 'Otras formas de ventas', en: 'Other forms of sale' },
};

export const ITBIS_USE_LABELS: Record<ItbisUse, LocalizedText> = {
  taxedGoods: { es: 'Para vender bienes gravados', en: 'To sell taxed goods' },
  taxedServices: { es: 'Para prestar servicios gravados', en: 'To provide taxed services' },
  exports: { es: 'Para exportar bienes', en: 'To export goods' },
  proportional: { es: 'Sujeto a proporcionalidad', en: 'Subject to proportionality' },
  cost: { es: 'Llevado al costo (no deducible)', en: 'Taken to cost (not deductible)' },
};

export const PAYEE_KIND_LABELS: Record<Receipt['payeeKind'], LocalizedText> = {
  company: { es: 'Empresa', en: 'Company' },
  person: { es: 'Persona física', en: 'Individual' },
};
