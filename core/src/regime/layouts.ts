import type { LocalizedText } from '../values/text.ts';
import type { FilingForm } from './forms.ts';

export interface LayoutColumn<Id extends string = string> {
  id: Id;
  type: 'text' | 'date' | 'amount';
  label: LocalizedText;
}

interface Layout {
  /** Stored with each export. Change it with any change to the columns. */
  version: string;
  source: string;
  maxRowCount: number;
  /** In the order of the file's fields. */
  columns: readonly LayoutColumn[];
}

function defineColumn<Id extends string>(
  id: Id,
  type: LayoutColumn['type'],
  es: string,
  en: string,
): LayoutColumn<Id> {
  return { id, type, label: { es, en } };
}

export const LAYOUTS = {
  '606': {
    version: '606-2018.1',
    source: 'DGII, Norma General 07-2018 and the instructivo of format 606',
    maxRowCount: 10_000,
    columns: [
      defineColumn('taxId', 'text', 'RNC o Cédula', 'RNC or cédula'),
      defineColumn('taxIdType', 'text', 'Tipo Id', 'Id type'),
      defineColumn('expenseType', 'text', 'Tipo Bienes y Servicios Comprados', 'Expense type'),
      defineColumn('ncf', 'text', 'NCF', 'NCF'),
      defineColumn('modifiedNcf', 'text', 'NCF o Documento Modificado', 'Modified NCF'),
      defineColumn('issueDate', 'date', 'Fecha Comprobante', 'Invoice date'),
      defineColumn('paymentDate', 'date', 'Fecha Pago', 'Payment date'),
      defineColumn('amountServices', 'amount', 'Monto Facturado en Servicios', 'Services'),
      defineColumn('amountGoods', 'amount', 'Monto Facturado en Bienes', 'Goods'),
      defineColumn('amount', 'amount', 'Total Monto Facturado', 'Amount billed'),
      defineColumn('itbis', 'amount', 'ITBIS Facturado', 'ITBIS billed'),
      defineColumn('itbisWithheld', 'amount', 'ITBIS Retenido', 'ITBIS withheld'),
      defineColumn(
        'itbisProportional',
        'amount',
        'ITBIS sujeto a Proporcionalidad (Art. 349)',
        'Proportional ITBIS',
      ),
      defineColumn('itbisCost', 'amount', 'ITBIS llevado al Costo', 'ITBIS taken to cost'),
      defineColumn('itbisClaimed', 'amount', 'ITBIS por Adelantar', 'ITBIS claimed'),
      defineColumn('itbisCollected', 'amount', 'ITBIS percibido en compras', 'ITBIS collected'),
      defineColumn('isrWithholdingType', 'text', 'Tipo de Retención en ISR', 'ISR type'),
      defineColumn('isrWithheld', 'amount', 'Monto Retención Renta', 'ISR withheld'),
      defineColumn('isrCollected', 'amount', 'ISR Percibido en compras', 'ISR collected'),
      defineColumn('isc', 'amount', 'Impuesto Selectivo al Consumo', 'Excise tax (ISC)'),
      defineColumn('otherTaxes', 'amount', 'Otros Impuestos/Tasas', 'Other taxes'),
      defineColumn('tip', 'amount', 'Monto Propina Legal', 'Legal tip'),
      defineColumn('paymentMethod', 'text', 'Forma de Pago', 'Payment method'),
    ],
  },
  '607': {
    version: '607-2018.1',
    source: 'DGII, Normas Generales 07-2018 and 10-2018, and the instructivo of format 607',
    maxRowCount: 65_000,
    columns: [
      defineColumn('taxId', 'text', 'RNC, Cédula o Pasaporte', 'RNC, cédula or passport'),
      defineColumn('taxIdType', 'text', 'Tipo Identificación', 'Id type'),
      defineColumn('ncf', 'text', 'NCF', 'NCF'),
      defineColumn('modifiedNcf', 'text', 'NCF Modificado', 'Modified NCF'),
      defineColumn('incomeType', 'text', 'Tipo de Ingreso', 'Income type'),
      defineColumn('issueDate', 'date', 'Fecha Comprobante', 'Invoice date'),
      defineColumn('withholdingDate', 'date', 'Fecha de Retención', 'Withholding date'),
      defineColumn('amount', 'amount', 'Monto Facturado', 'Amount billed'),
      defineColumn('itbis', 'amount', 'ITBIS Facturado', 'ITBIS billed'),
      defineColumn('itbisWithheld', 'amount', 'ITBIS Retenido por Terceros', 'ITBIS withheld'),
      defineColumn('itbisCollected', 'amount', 'ITBIS Percibido', 'ITBIS collected'),
      defineColumn('isrWithheld', 'amount', 'Retención Renta por Terceros', 'ISR withheld'),
      defineColumn('isrCollected', 'amount', 'ISR Percibido', 'ISR collected'),
      defineColumn('isc', 'amount', 'Impuesto Selectivo al Consumo', 'Excise tax (ISC)'),
      defineColumn('otherTaxes', 'amount', 'Otros Impuestos/Tasas', 'Other taxes'),
      defineColumn('tip', 'amount', 'Monto Propina Legal', 'Legal tip'),
      defineColumn('cash', 'amount', 'Efectivo', 'Cash'),
      defineColumn('transfer', 'amount', 'Cheque/Transferencia/Depósito', 'Check/transfer/deposit'),
      defineColumn('card', 'amount', 'Tarjeta Débito/Crédito', 'Debit/credit card'),
      defineColumn('credit', 'amount', 'Venta a Crédito', 'Sale on credit'),
      defineColumn('giftVoucher', 'amount', 'Bonos o Certificados de Regalo', 'Gift vouchers'),
      defineColumn('barter', 'amount', 'Permuta', 'Barter'),
      defineColumn('other', 'amount', 'Otras Formas de Ventas', 'Other forms of sale'),
    ],
  },
  '608': {
    version: '608-2018.1',
    source: 'DGII, Norma General 07-2018 and the instructivo of format 608',
    maxRowCount: 4_999,
    columns: [
      defineColumn('ncf', 'text', 'NCF', 'NCF'),
      defineColumn('issueDate', 'date', 'Fecha de Comprobante', 'Invoice date'),
      defineColumn('reason', 'text', 'Tipo de Anulación', 'Reason'),
    ],
  },
  '609': {
    version: '609-2018.1',
    source: 'DGII, Norma General 07-2018 and help article CA3841',
    maxRowCount: 4_999,
    columns: [
      defineColumn('payeeName', 'text', 'Razón Social', 'Name'),
      defineColumn('payeeKind', 'text', 'Tipo ID Tributaria', 'Id type'),
      defineColumn('payeeId', 'text', 'ID Tributaria', 'Tax id'),
      defineColumn('country', 'text', 'País Destino', 'Country'),
      defineColumn('serviceType', 'text', 'Tipo de Servicio Adquirido', 'Service type'),
      defineColumn('serviceDetail', 'text', 'Detalle del Servicio Adquirido', 'Service detail'),
      defineColumn('relatedParty', 'text', 'Parte Relacionada', 'Related party'),
      defineColumn('documentNumber', 'text', 'Número de Documento', 'Document number'),
      defineColumn('issueDate', 'date', 'Fecha Documento', 'Document date'),
      defineColumn('amount', 'amount', 'Monto Facturado', 'Amount billed'),
      defineColumn('withholdingDate', 'date', 'Fecha de Retención ISR', 'Withholding date'),
      defineColumn('presumedIncome', 'amount', 'Renta Presunta', 'Presumed income'),
      defineColumn('isrWithheld', 'amount', 'ISR Retenido', 'ISR withheld'),
    ],
  },
} satisfies Record<FilingForm, Layout>;

/** The values of one row by column id: a Day, a Money or text. Null is an empty field. */
export type LayoutRow<Form extends FilingForm> = Record<
  (typeof LAYOUTS)[Form]['columns'][number]['id'],
  string | null
>;
