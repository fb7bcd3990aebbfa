// Each value lists a column's headings, the most specific first. DGII's own come from its layouts.

const SHARED_HEADINGS = {
  ncf: `e-NCF, NCF/e-NCF, comprobante fiscal, comprobante fiscal (NCF), NCF factura, e-CF,
    comprobante, factura, invoice`,
  issueDate: `fecha de emisión, fecha de factura, fecha NCF, fecha del documento, fecha de venta,
    fecha de compra, issue date, fecha, fecha y hora, date`,
  taxId: 'RNC, cédula/RNC, RNC/Céd, cédula, identificación, tax id',
  taxIdType: 'tipo de documento de identidad',
  name: 'razón social, nombre o razón social, nombre, empresa, name',
  amount: `subtotal, monto sin ITBIS, valor sin ITBIS, total sin ITBIS, monto sin impuestos,
    amount before tax, net amount, net`,
  taxedAmount: 'monto gravado, total gravado, gravado, base imponible, base, taxable amount',
  exemptAmount: 'monto exento, total exento, exento, monto no gravado, exempt amount, exempt',
  // On many Dominican invoices "neto" is the amount to pay.
  unspecifiedAmount:
    'monto, importe, valor, monto factura, monto bruto, bruto, monto neto, valor neto, neto, amount',
  itbis: 'ITBIS, monto ITBIS, total ITBIS, ITEBIS, IVA, impuesto, impuestos, VAT, sales tax, tax',
  reducedItbis: 'ITBIS 16%',
  isc: 'ISC, impuesto selectivo, selectivo, excise tax',
  otherTaxes: 'otros impuestos, CDT',
  tip: 'propina legal, propina, propina 10%, propina legal 10%, 10% de ley, ley 10%, tip',
  total: `total con ITBIS, monto con ITBIS, total con impuestos, total factura, total general,
    monto total, importe total, valor total, grand total, total amount, total, total a pagar`,
  itbisWithheld: 'retención ITBIS, ret. ITBIS',
  isrWithheld: 'retención renta, retención ISR, ISR retenido, ret. ISR',
  paymentDate: 'fecha de pago, fecha de cobro, payment date',
  paymentMethod: `forma de pago, método de pago, medio de pago, tipo de pago, forma de cobro,
    payment method, condición de pago, condición, pago, payment`,
  modifiedNcf: `comprobante fiscal modificado, comprobante modificado, e-NCF modificado,
    NCF afectado, factura afectada`,
  currency: 'moneda, divisa, currency',
  exchangeRate: 'tasa de cambio, tipo de cambio, exchange rate',
  status: 'estado, estatus, status',
};

const PURCHASE_HEADINGS = {
  taxId: `RNC proveedor, RNC/cédula proveedor, RNC suplidor, RNC emisor, supplier RNC, vendor RNC,
    supplier tax id`,
  name: `nombre del proveedor, nombre del suplidor, razón social emisor, supplier name, vendor name,
    proveedor, suplidor, emisor, supplier, vendor`,
  amountGoods: 'monto en bienes, bienes',
  amountServices: 'monto en servicios, servicios',
  expenseType: 'tipo de bienes y servicios, tipo de gasto, tipo de costos y gastos',
  isrWithholdingType: 'tipo de retención',
  itbisProportional: 'ITBIS sujeto a proporcionalidad',
  itbisCost: 'ITBIS al costo',
};

const SALE_HEADINGS = {
  taxId: `RNC cliente, RNC/cédula cliente, RNC comprador, RNC receptor, customer RNC,
    customer tax id`,
  name: 'nombre del cliente, razón social comprador, customer name, cliente, comprador, customer, client',
  incomeType: 'tipo de ingresos',
  cash: 'monto en efectivo',
  transfer: 'cheque/transferencia, transferencia, cheque, transfer',
  card: 'tarjeta de crédito/débito, tarjeta de crédito, tarjeta, card',
  credit: 'crédito, on credit',
  giftVoucher: 'bonos',
  barter: 'permutas',
  other: 'otras formas de pago, otras formas',
};

export const HEADINGS = { shared: SHARED_HEADINGS, 606: PURCHASE_HEADINGS, 607: SALE_HEADINGS };

/** Numeric columns that hold no amount of the invoice, or one that is derived from the others. */
export const IRRELEVANT_HEADINGS = `no., #, línea, líneas, fila, ítem, id, código, secuencia, factura,
  orden, teléfono, cantidad, año, mes, día, período, line, row, invoice, phone, quantity,
  ITBIS por adelantar, ITBIS claimed`;

export type ColumnId =
  keyof typeof SHARED_HEADINGS | keyof typeof PURCHASE_HEADINGS | keyof typeof SALE_HEADINGS;
