import {
  compareMoney,
  prorateMoney,
  subtractMoney,
  sumMoney,
  ZERO,
  type InvoiceAmounts,
  type Money,
} from '@cuadre/core';
import type { Ecf } from './ecf-schema.ts';

type AdditionalTaxField = 'tip' | 'otherTaxes' | 'isc';

const SERVICE_INDICATOR = '2';
/** By `TipoImpuesto`: the legal tip, CDT and first vehicle registration. The rest are ISC. */
const FIELDS_BY_TAX_CODE: Record<number, AdditionalTaxField> = {
  1: 'tip',
  2: 'otherTaxes',
  5: 'otherTaxes',
};

function sumAdditionalTaxes(ecf: Ecf, field: AdditionalTaxField): Money {
  const taxes = ecf.Encabezado.Totales.ImpuestosAdicionales?.ImpuestoAdicional ?? [];
  // Programs differ in which of the three elements they use for a code.
  const amounts = taxes
    .filter((tax) => (FIELDS_BY_TAX_CODE[Number(tax.TipoImpuesto)] ?? 'isc') === field)
    .flatMap((tax) => [
      tax.MontoImpuestoSelectivoConsumoEspecifico,
      tax.MontoImpuestoSelectivoConsumoAdvalorem,
      tax.OtrosImpuestosAdicionales,
    ]);
  return sumMoney(amounts);
}

/** Lines may include ITBIS and omit global discounts, so they give only the proportion. */
function getServicesShare(ecf: Ecf, billingIndicator: string, base: Money): Money {
  const items = (ecf.DetallesItems?.Item ?? []).filter(
    (item) => item.IndicadorFacturacion === billingIndicator,
  );
  const services = items.filter((item) => item.IndicadorBienoServicio === SERVICE_INDICATOR);
  const itemSum = sumMoney(items.map((item) => item.MontoItem));
  const serviceSum = sumMoney(services.map((item) => item.MontoItem));
  return itemSum === ZERO ? ZERO : prorateMoney(base, serviceSum, itemSum);
}

export function getEcfAmounts(ecf: Ecf): InvoiceAmounts {
  const totals = ecf.Encabezado.Totales;
  const taxedBases = [totals.MontoGravadoI1, totals.MontoGravadoI2, totals.MontoGravadoI3];
  const taxedAmount =
    totals.MontoGravadoTotal === ZERO ? sumMoney(taxedBases) : totals.MontoGravadoTotal;
  const netAmount = sumMoney([taxedAmount, totals.MontoExento]);
  // `IndicadorFacturacion` numbers the bases from 1, in this order.
  const servicesShare = sumMoney(
    [...taxedBases, totals.MontoExento].map((base, index) =>
      getServicesShare(ecf, String(index + 1), base),
    ),
  );
  const amountServices = compareMoney(servicesShare, netAmount) > 0 ? netAmount : servicesShare;
  return {
    amountGoods: subtractMoney(netAmount, amountServices),
    amountServices,
    itbis: totals.TotalITBIS,
    isc: sumAdditionalTaxes(ecf, 'isc'),
    otherTaxes: sumAdditionalTaxes(ecf, 'otherTaxes'),
    tip: sumAdditionalTaxes(ecf, 'tip'),
  };
}
