import {
  getNetAmount,
  incomeTypeSchema,
  LIMITS,
  normalizeNcf,
  normalizeTaxId,
  parseDay,
  sanitizeText,
  ZERO,
  type Money,
} from '@cuadre/core';
import { findCountryCode } from '../fields/country-names.ts';
import {
  CONFIDENCE,
  createExactFinding,
  type Finding,
  type Findings,
  type ParsedInvoice,
} from '../fields/finding.ts';
import { isNoteNcf } from '../fields/ncf.ts';
import { describePayments, type Payment } from '../fields/payment-split.ts';
import { foldText } from '../layout/fold-text.ts';
import { getEcfAmounts } from './ecf-amounts.ts';
import type { Ecf } from './ecf-schema.ts';
import { parseEcf } from './parse-ecf.ts';

const MEANS_BY_PAYMENT_FORM: Record<number, Payment['means']> = {
  1: 'cash',
  2: 'transfer',
  3: 'card',
  4: 'credit',
  5: 'giftVoucher',
  6: 'barter',
  7: 'creditNote',
};
const CREDIT_PAYMENT_TYPE = 2;
/** An invoice that is free of charge gives no tax credit. */
const FREE_PAYMENT_TYPE = 3;
/** `CodigoModificacion` of a receipt that replaces a paper receipt or a consumer invoice. */
const REPLACEMENT_CODES = [4, 5];

function listPayments({ Encabezado: { IdDoc, Totales } }: Ecf): Payment[] {
  const payments = (IdDoc.TablaFormasPago?.FormaDePago ?? []).map(
    ({ FormaPago, MontoPago }): Payment => ({
      means: MEANS_BY_PAYMENT_FORM[Number(FormaPago)] ?? 'other',
      amount: MontoPago,
    }),
  );
  if (payments.length === 0 && Number(IdDoc.TipoPago) === CREDIT_PAYMENT_TYPE) {
    return [{ means: 'credit', amount: Totales.MontoTotal }];
  }
  return payments.length > 1 ? payments.filter(({ amount }) => amount !== ZERO) : payments;
}

function createIdentifier(text: string): Finding | undefined {
  return createExactFinding(sanitizeText(text, LIMITS.identifierLength));
}

function createName(text: string): Finding | undefined {
  return createExactFinding(sanitizeText(text, LIMITS.nameLength));
}

function createNonZeroAmount(amount: Money): Finding | undefined {
  return amount === ZERO ? undefined : createExactFinding(amount);
}

function readParties({ Encabezado: { Emisor, Comprador, Transporte } }: Ecf): Findings {
  const countryName = Transporte.PaisDestino || Comprador.PaisComprador;
  return {
    issuerTaxId: createIdentifier(normalizeTaxId(Emisor.RNCEmisor)),
    issuerName: createName(Emisor.RazonSocialEmisor),
    buyerTaxId: createIdentifier(normalizeTaxId(Comprador.RNCComprador)),
    buyerForeignId: createIdentifier(Comprador.IdentificadorExtranjero),
    buyerName: createName(Comprador.RazonSocialComprador),
    country: createExactFinding(findCountryCode(foldText(countryName))),
  };
}

function readAmounts(ecf: Ecf): Findings {
  const amounts = getEcfAmounts(ecf);
  const totals = ecf.Encabezado.Totales;
  return {
    // `OtraMoneda` only restates the amounts, which are always in pesos.
    currency: createExactFinding('DOP'),
    subtotal: createExactFinding(getNetAmount(amounts)),
    amountGoods: createExactFinding(amounts.amountGoods),
    amountServices: createExactFinding(amounts.amountServices),
    itbis: createExactFinding(amounts.itbis),
    isc: createNonZeroAmount(amounts.isc),
    otherTaxes: createNonZeroAmount(amounts.otherTaxes),
    tip: createNonZeroAmount(amounts.tip),
    total: createExactFinding(totals.MontoTotal),
    itbisWithheld: createNonZeroAmount(totals.TotalITBISRetenido),
    isrWithheld: createNonZeroAmount(totals.TotalISRRetencion),
  };
}

export function readEcf(file: Uint8Array): ParsedInvoice {
  const ecf = parseEcf(file);
  const { IdDoc, Emisor } = ecf.Encabezado;
  const reference = ecf.InformacionReferencia;
  const ncf = normalizeNcf(IdDoc.eNCF);
  const findings: Findings = {
    ncf: createIdentifier(ncf),
    issueDate: createExactFinding(parseDay(Emisor.FechaEmision)),
    incomeType: createExactFinding(
      incomeTypeSchema.safeParse(IdDoc.TipoIngresos.padStart(2, '0')).data,
    ),
    ...readParties(ecf),
    ...readAmounts(ecf),
    ...describePayments(listPayments(ecf), CONFIDENCE.exact),
  };
  if (Number(IdDoc.TipoPago) === FREE_PAYMENT_TYPE) findings.itbisUse = createExactFinding('cost');
  if (isNoteNcf(ncf)) {
    findings.modifiedNcf = createIdentifier(normalizeNcf(reference.NCFModificado));
    findings.modifiedIssueDate = createExactFinding(parseDay(reference.FechaNCFModificado));
  }
  const isReplacement = REPLACEMENT_CODES.includes(Number(reference.CodigoModificacion));
  return { findings, notices: isReplacement ? ['replacesReceipt'] : [] };
}
