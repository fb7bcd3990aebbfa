import { PAYMENT_METHOD, type PaymentMethod } from '../../regime/codes.ts';
import { CURRENCY_LABELS } from '../../regime/currencies.ts';
import {
  EXPENSE_TYPE_LABELS,
  INCOME_TYPE_LABELS,
  ISR_WITHHOLDING_TYPE_LABELS,
  PAYMENT_METHOD_LABELS,
} from '../../regime/labels.ts';
import type { LocalizedText } from '../../values/text.ts';
import { normalizeWords } from './cell.ts';

/** Returns null when `text` names no code. */
export type CodeParser<Code> = (text: string) => Code | null;

/**
 * Accepts a code ("2", "02 - GASTOS POR TRABAJOS"), a label in either language, or text that
 * matches one of `keywords`, which are tried in order.
 */
function createCodeParser<Code extends string>(
  labels: Record<Code, LocalizedText>,
  keywords: readonly [RegExp, NoInfer<Code>][],
): CodeParser<Code> {
  const codes = Object.keys(labels) as Code[];
  const codeByLabel = new Map(
    codes.flatMap((code) =>
      Object.values(labels[code]).map((label) => [normalizeWords(label), code]),
    ),
  );
  return (text) => {
    const words = normalizeWords(text);
    // "30 días" is a credit term, not code 30.
    const digits = /^\d+\b(?! (dias|days))/.exec(words)?.[0];
    if (digits !== undefined) return codes.find((code) => Number(code) === Number(digits)) ?? null;
    return codeByLabel.get(words) ?? keywords.find(([pattern]) => pattern.test(words))?.[1] ?? null;
  };
}

export const parseExpenseType = createCodeParser(EXPENSE_TYPE_LABELS, [
  [/costo de venta/, '09'],
  [/^adquisicion/, '10'],
  [/^personal$/, '01'],
  [/trabajos|suministros/, '02'],
  [/arrendamiento|alquiler/, '03'],
  [/representacion/, '05'],
  [/otras deducciones/, '06'],
  [/financiero/, '07'],
  [/extraordinario/, '08'],
  [/\bseguros?\b/, '11'],
]);

export const parseIncomeType = createCodeParser(INCOME_TYPE_LABELS, [
  [/operacion/, '01'],
  [/financiero/, '02'],
  [/extraordinario/, '03'],
  [/arrendamiento|alquiler/, '04'],
  [/depreciable/, '05'],
]);

export const parseIsrWithholdingType = createCodeParser(ISR_WITHHOLDING_TYPE_LABELS, [
  [/alquiler/, '01'],
  [/honorario/, '02'],
  [/presunta/, '04'],
  [/intereses.*juridica/, '05'],
  [/intereses.*fisica/, '06'],
  [/del estado/, '07'],
  [/ganaderia/, '09'],
]);

export const parsePaymentMethod = createCodeParser<PaymentMethod>(PAYMENT_METHOD_LABELS, [
  [
    /mixt[oa]|efectivo.*(tarjeta|transf|cheque)|(tarjeta|transf|cheque).*efectivo/,
    PAYMENT_METHOD.mixed,
  ],
  [/notas? (de )?credito/, PAYMENT_METHOD.creditNote],
  [/tarjeta|card\b|visa|^debito$|^t ?[cd]$/, PAYMENT_METHOD.card],
  [/cheque|check|transf|deposit/, PAYMENT_METHOD.transfer],
  [/credit|\d (dias|days)/, PAYMENT_METHOD.credit],
  [/efectivo|contado/, PAYMENT_METHOD.cash],
]);

export const ID_TYPE = { rnc: '1', cedula: '2', passport: '3' } as const;

export const parseIdType = createCodeParser(
  {
    [ID_TYPE.rnc]: { es: 'RNC', en: 'RNC' },
    [ID_TYPE.cedula]: { es: 'Cédula', en: 'Cédula' },
    [ID_TYPE.passport]: { es: 'Pasaporte', en: 'Passport' },
  },
  [],
);

const CURRENCY_PATTERNS: readonly [RegExp, string][] = [
  [/^(RD\s?\$?|pesos?( dominicanos?)?)$/i, 'DOP'],
  [/^(US\s?\$?|d[oó]ll?ar(es|s)?)$/i, 'USD'],
  [/^(€|euros?)$/i, 'EUR'],
  [/^£$/, 'GBP'],
];

export const parseCurrency: CodeParser<string> = (text) => {
  const name = text.replace(/\./g, '').toUpperCase();
  if (name in CURRENCY_LABELS) return name;
  return CURRENCY_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? null;
};
