import { prorateMoney, subtractMoney, type Money } from '@cuadre/core';
import { convertToMoney, sumCents } from '../amounts/cents.ts';
import type { ItemTable } from '../amounts/item-table.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import type { Findings } from './finding.ts';

const classifyItem = createClassifier({
  service: `SERVICIO, HONORARIOS, ASESORIA, CONSULTORIA, IGUALA, ALQUILER, ARRENDAMIENTO, MANTENIMIENTO,
    REPARACION, INSTALACION, MANO DE OBRA, PUBLICIDAD, COMISION, SUSCRIPCION, INTERNET, TRANSPORTE,
    FLETE, HOSPEDAJE, ALOJAMIENTO, FUMIGACION, CAPACITACION`,
});
/** Words that only the bills of utilities, insurers, tolls and car parks print. */
const SERVICE_BILL = /\b(KWH|CDT|POLIZA|PEAJE|ESTACIONAMIENTO)\b/;

function getServicesAmount(rows: Row[], items: ItemTable, netAmount: Money): Money | undefined {
  if (rows.some(({ text }) => SERVICE_BILL.test(text))) return netAmount;
  const services = items.lineTotals.filter(({ span }) => classifyItem(span.row.text));
  const serviceCents = sumCents(services.map(({ cents }) => cents));
  if (serviceCents === 0) return undefined;
  return prorateMoney(netAmount, convertToMoney(serviceCents), convertToMoney(items.lineSum));
}

/** Splits the net amount when the invoice names a service. Otherwise both fields stay absent. */
export function splitGoodsAndServices(
  rows: Row[],
  items: ItemTable,
  { subtotal, tip }: Findings,
): Pick<Findings, 'amountGoods' | 'amountServices'> {
  if (!subtotal) return {};
  // Only restaurants and hotels charge the legal tip.
  const amountServices = tip ? subtotal.value : getServicesAmount(rows, items, subtotal.value);
  if (amountServices === undefined) return {};
  return {
    amountGoods: { ...subtotal, value: subtractMoney(subtotal.value, amountServices) },
    amountServices: { ...subtotal, value: amountServices },
  };
}
