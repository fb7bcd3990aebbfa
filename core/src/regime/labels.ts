import type { LocalizedText } from '../values/text.ts';
import type {
  ExpenseType,
  IncomeType,
  IsrWithholdingType,
  PaymentMethod,
  ServiceDetail,
  VoidReason,
} from './codes.ts';
import type { FilingForm } from './forms.ts';

// List a table by its schema's `options`: JavaScript orders the key '10' before '01'.

export const FORM_LABELS: Record<FilingForm, LocalizedText> = {
  '606': { es: 'Compras', en: 'Purchases' },
  '607': { es: 'Ventas', en: 'Sales' },
  '608': { es: 'Anulados', en: 'Voided' },
  '609': { es: 'Pagos al exterior', en: 'Payments abroad' },
};

export const EXPENSE_TYPE_LABELS: Record<ExpenseType, LocalizedText> = {
  '01': { es: 'Gastos de personal', en: 'Personnel expenses' },
  '02': { es: 'Trabajos, suministros y servicios', en: 'Work, supplies and services' },
  '03': { es: 'Arrendamientos', en: 'Leases' },
  '04': { es: 'Gastos de activos fijos', en: 'Fixed asset expenses' },
  '05': { es: 'Gastos de representación', en: 'Representation expenses' },
  '06': { es: 'Otras deducciones admitidas', en: 'Other allowed deductions' },
  '07': { es: 'Gastos financieros', en: 'Financial expenses' },
  '08': { es: 'Gastos extraordinarios', en: 'Extraordinary expenses' },
  '09': {
    es: 'Compras y gastos del costo de venta',
    en: 'Purchases and expenses in cost of sales',
  },
  '10': { es: 'Adquisiciones de activos', en: 'Asset acquisitions' },
  '11': { es: 'Gastos de seguros', en: 'Insurance expenses' },
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, LocalizedText> = {
  '01': { es: 'Efectivo', en: 'Cash' },
  '02': { es: 'Cheque, transferencia o depósito', en: 'Check, transfer or deposit' },
  '03': { es: 'Tarjeta de crédito o débito', en: 'Credit or debit card' },
  '04': { es: 'A crédito', en: 'On credit' },
  '05': { es: 'Permuta', en: 'Barter' },
  '06': { es: 'Nota de crédito', en: 'Credit note' },
  '07': { es: 'Mixto', en: 'Mixed' },
};

export const ISR_WITHHOLDING_TYPE_LABELS: Record<IsrWithholdingType, LocalizedText> = {
  '01': { es: 'Alquileres', en: 'Rent' },
  '02': { es: 'Honorarios por servicios', en: 'Fees for services' },
  '03': { es: 'Otras rentas', en: 'Other income' },
  '04': { es: 'Otras rentas (rentas presuntas)', en: 'Other income (presumed income)' },
  '05': { es: 'Intereses a personas jurídicas residentes', en: 'Interest to resident companies' },
  '06': { es: 'Intereses a personas físicas residentes', en: 'Interest to resident individuals' },
  '07': { es: 'Proveedores del Estado', en: 'Suppliers to the State' },
  '08': { es: 'Juegos telefónicos', en: 'Telephone games' },
  '09': { es: 'Ganadería de carne bovina', en: 'Beef cattle farming' },
};

export const INCOME_TYPE_LABELS: Record<IncomeType, LocalizedText> = {
  '01': { es: 'Operaciones (no financieros)', en: 'Operations (non-financial)' },
  '02': { es: 'Ingresos financieros', en: 'Financial income' },
  '03': { es: 'Ingresos extraordinarios', en: 'Extraordinary income' },
  '04': { es: 'Arrendamientos', en: 'Leases' },
  '05': { es: 'Venta de activo depreciable', en: 'Sale of a depreciable asset' },
  '06': { es: 'Otros ingresos', en: 'Other income' },
};

export const VOID_REASON_LABELS: Record<VoidReason, LocalizedText> = {
  '01': { es: 'Deterioro de factura preimpresa', en: 'Damaged preprinted invoice' },
  '02': {
    es: 'Errores de impresión (factura preimpresa)',
    en: 'Printing errors (preprinted invoice)',
  },
  '03': { es: 'Impresión defectuosa', en: 'Defective printing' },
  '04': { es: 'Corrección de la información', en: 'Correction of information' },
  '05': { es: 'Cambio de productos', en: 'Exchange of products' },
  '06': { es: 'Devolución de productos', en: 'Return of products' },
  '07': { es: 'Omisión de productos', en: 'Omission of products' },
  '08': { es: 'Errores en secuencia de NCF', en: 'Errors in the NCF sequence' },
  '09': { es: 'Cese de operaciones', en: 'End of operations' },
  '10': { es: 'Pérdida o hurto de talonarios', en: 'Loss or theft of invoice books' },
};

/** Keyed by the first digit of a `ServiceDetail`. */
export const SERVICE_TYPE_LABELS: Record<string, LocalizedText> = {
  '1': { es: 'Gastos de personal', en: 'Personnel expenses' },
  '2': { es: 'Trabajos, suministros y servicios', en: 'Work, supplies and services' },
  '3': { es: 'Arrendamientos', en: 'Leases' },
  '4': { es: 'Gastos de activos fijos', en: 'Fixed asset expenses' },
  '5': { es: 'Gastos de representación', en: 'Representation expenses' },
  '6': { es: 'Gastos financieros', en: 'Financial expenses' },
  '7': { es: 'Gastos de seguros', en: 'Insurance expenses' },
  '8': { es: 'Regalías y otros intangibles', en: 'Royalties and other intangibles' },
};

export const SERVICE_DETAIL_LABELS: Record<ServiceDetail, LocalizedText> = {
  '11': { es: 'Sueldos y salarios', en: 'Wages and salaries' },
  '12': { es: 'Otros gastos de personal', en: 'Other personnel expenses' },
  '21': { es: 'Honorarios profesionales (empresas)', en: 'Professional fees (companies)' },
  '22': {
    es: 'Honorarios profesionales (personas físicas)',
    en: 'Professional fees (individuals)',
  },
  '23': {
    es: 'Seguridad, mensajería, transporte y otros servicios (personas físicas)',
    en: 'Security, courier, transport and other services (individuals)',
  },
  '24': {
    es: 'Seguridad, mensajería, transporte y otros servicios (empresas)',
    en: 'Security, courier, transport and other services (companies)',
  },
  '31': { es: 'Alquiler de inmuebles (personas físicas)', en: 'Property leases (individuals)' },
  '32': { es: 'Alquiler de inmuebles (empresas)', en: 'Property leases (companies)' },
  '33': { es: 'Otros arrendamientos', en: 'Other leases' },
  '41': { es: 'Reparación', en: 'Repairs' },
  '42': { es: 'Mantenimiento', en: 'Maintenance' },
  '51': { es: 'Relaciones públicas', en: 'Public relations' },
  '52': { es: 'Publicidad', en: 'Advertising' },
  '53': { es: 'Promociones', en: 'Promotions' },
  '54': { es: 'Otros gastos de representación', en: 'Other representation expenses' },
  '61': { es: 'Préstamos con bancos', en: 'Loans from banks' },
  '62': { es: 'Préstamos con financieras', en: 'Loans from finance companies' },
  '63': { es: 'Préstamos con personas físicas', en: 'Loans from individuals' },
  '64': { es: 'Préstamos con organismos internacionales', en: 'Loans from international bodies' },
  '65': { es: 'Otros gastos financieros', en: 'Other financial expenses' },
  '71': { es: 'Gastos de seguros', en: 'Insurance expenses' },
  '81': { es: 'Cesión o uso de marcas', en: 'Assignment or use of trademarks' },
  '82': { es: 'Transferencia de know-how', en: 'Transfer of know-how' },
  '83': { es: 'Cesión o uso de patentes', en: 'Assignment or use of patents' },
  '84': { es: 'Otras regalías', en: 'Other royalties' },
};
