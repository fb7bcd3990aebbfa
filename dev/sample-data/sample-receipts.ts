import { randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  buildReceipt,
  countDaysBetween,
  getFirstDay,
  getPeriod,
  ITBIS_RATE,
  multiplyMoney,
  PAYMENT_METHOD,
  roundMoney,
  type Day,
  type Period,
  type Receipt,
  type ReceiptInput,
} from '@cuadre/core';
import { CUSTOMERS, SUPPLIERS, type SampleBusiness } from './companies.ts';

const DAYS_IN_SHORTEST_MONTH = 28;

type InvoiceFields = Omit<ReceiptInput, 'id' | 'businessId' | 'period'>;

/** The period is part of the sequence, so no two months share an NCF. */
function buildNcf(ncfType: string, period: Period, index: number): string {
  const sequenceLength = ncfType.startsWith('E') ? 10 : 8;
  return ncfType + `${period.slice(2)}${index}`.padStart(sequenceLength, '0');
}

function buildAmounts(usualPesos: number, isService: boolean): Partial<InvoiceFields> {
  const netAmount = roundMoney(randomInt(70 * usualPesos, 130 * usualPesos) / 100);
  const itbis = multiplyMoney(netAmount, ITBIS_RATE);
  return isService ? { amountServices: netAmount, itbis } : { amountGoods: netAmount, itbis };
}

function buildPurchases(period: Period, hasError: boolean): InvoiceFields[] {
  return SUPPLIERS.map((supplier, index) => ({
    form: '606',
    counterpartyName: supplier.name,
    counterpartyTaxId: supplier.taxId,
    ncf: hasError && index === 0 ? 'B0100012' : buildNcf(supplier.ncfType, period, index),
    expenseType: supplier.expenseType,
    ...buildAmounts(supplier.usualPesos, supplier.isService),
  }));
}

function buildSales(period: Period, isService: boolean): InvoiceFields[] {
  return CUSTOMERS.map((customer, index) => ({
    form: '607',
    counterpartyName: customer.name,
    counterpartyTaxId: customer.taxId,
    ncf: buildNcf('B01', period, index),
    ...buildAmounts(customer.usualPesos, isService),
  }));
}

function buildForeignPayment(period: Period): InvoiceFields {
  const day = getFirstDay(period);
  return {
    form: '609',
    counterpartyName: 'Quiet Harbor Software LLC',
    counterpartyTaxId: '00-0000001',
    country: '840',
    serviceDetail: '61',
    documentNumber: `INV-${period}`,
    amountForeign: '49.00',
    exchangeRate: '59.10',
    exchangeRateDate: day,
    issueDate: day,
    paymentDate: day,
    paymentMethod: PAYMENT_METHOD.card,
  };
}

/** Returns one month of receipts, none of them dated after `today`. */
export function buildSampleReceipts(
  business: SampleBusiness & { id: string },
  period: Period,
  today: Day,
): Receipt[] {
  const firstDay = getFirstDay(period);
  const dayCount = Math.min(DAYS_IN_SHORTEST_MONTH, countDaysBetween(firstDay, today) + 1);
  const invoices = [
    ...buildPurchases(period, Boolean(business.hasError) && period === getPeriod(today)),
    ...buildSales(period, business.sells === 'services'),
    ...(business.isClient ? [] : [buildForeignPayment(period)]),
  ];
  return invoices.map((invoice) => {
    const issueDate = addDays(firstDay, randomInt(dayCount));
    return buildReceipt({
      id: randomUUID(),
      businessId: business.id,
      period,
      issueDate,
      paymentDate: invoice.form === '607' ? null : issueDate,
      paymentMethod: PAYMENT_METHOD.transfer,
      createdAt: `${issueDate}T04:00:00.000Z`,
      ...invoice,
    });
  });
}
