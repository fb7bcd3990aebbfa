import type { Day } from '../values/day.ts';
import type { LocalizedText } from '../values/text.ts';
import type { IsrWithholdingType } from './codes.ts';

/** Rates in order of their first day. The payment date selects one. */
type DatedRates = readonly { since: Day; rate: string }[];

export interface WithholdingDefinition {
  label: LocalizedText;
  /** A fraction of the ITBIS billed. */
  itbis?: DatedRates;
  /** A fraction of the amount billed. */
  isr?: DatedRates;
  isrType?: IsrWithholdingType;
}

const ALWAYS: Day = '1900-01-01';
const LAW_30_26_START: Day = '2026-07-01';

/** From this day, Norma General 02-2026 exempts companies that bill by e-CF from Norma 02-05. */
export const ELECTRONIC_ISSUER_EXEMPTION_START: Day = '2026-09-16';

const FULL_ITBIS: DatedRates = [{ since: ALWAYS, rate: '1' }];
const INDIVIDUAL_ISR: DatedRates = [
  { since: ALWAYS, rate: '0.10' },
  { since: LAW_30_26_START, rate: '0.15' },
];

/** Sources: Código Tributario, arts. 305, 306 and 309; Ley 30-26; Norma General 02-05. */
export const WITHHOLDINGS = {
  individualFees: {
    label: { es: 'Honorarios de persona física', en: "An individual's fees" },
    itbis: FULL_ITBIS,
    isr: INDIVIDUAL_ISR,
    isrType: '02',
  },
  individualRent: {
    label: { es: 'Alquiler de persona física', en: 'Rent paid to an individual' },
    itbis: FULL_ITBIS,
    isr: INDIVIDUAL_ISR,
    isrType: '01',
  },
  individualTechnical: {
    label: { es: 'Servicio técnico de persona física', en: "An individual's technical service" },
    itbis: FULL_ITBIS,
    isr: [
      { since: ALWAYS, rate: '0.02' },
      { since: LAW_30_26_START, rate: '0.03' },
    ],
    isrType: '04',
  },
  informalGoods: {
    label: { es: 'Compra a persona no registrada', en: 'Purchase from an unregistered person' },
    itbis: FULL_ITBIS,
  },
  companyServices: {
    label: {
      es: 'Servicios profesionales entre empresas',
      en: 'Professional services between companies',
    },
    itbis: [{ since: ALWAYS, rate: '0.30' }],
  },
  securityServices: {
    label: { es: 'Servicios de seguridad', en: 'Security services' },
    itbis: FULL_ITBIS,
  },
  statePayment: {
    label: { es: 'Pago del Estado', en: 'Payment by the State' },
    isr: [{ since: ALWAYS, rate: '0.05' }],
  },
  abroadGeneral: {
    label: { es: 'Pago al exterior, tasa general', en: 'Payment abroad, general rate' },
    isr: [{ since: ALWAYS, rate: '0.27' }],
  },
  abroadRoyalties: {
    label: {
      es: 'Regalías, software, publicidad en línea o almacenamiento',
      en: 'Royalties, software, online advertising or storage',
    },
    isr: [
      { since: ALWAYS, rate: '0.27' },
      { since: LAW_30_26_START, rate: '0.15' },
    ],
  },
  abroadInterest: {
    label: { es: 'Intereses al exterior', en: 'Interest paid abroad' },
    isr: [{ since: ALWAYS, rate: '0.10' }],
  },
} satisfies Record<string, WithholdingDefinition>;
export type WithholdingKind = keyof typeof WITHHOLDINGS;

export function getRateOnDay(rates: DatedRates | undefined, day: Day): string {
  return rates?.filter(({ since }) => since <= day).pop()?.rate ?? '0';
}
