import { getNcfType } from '../values/ncf.ts';
import type { LocalizedText } from '../values/text.ts';
import type { ReceiptForm } from './forms.ts';

export type NcfKind =
  | 'taxCredit'
  | 'consumer'
  | 'debitNote'
  | 'creditNote'
  | 'informalPurchase'
  | 'dailyIncome'
  | 'minorExpense'
  | 'specialRegime'
  | 'government'
  | 'export'
  | 'paymentAbroad';

export interface NcfTypeDefinition {
  kind: NcfKind;
  /** The paper type, then its electronic equivalent. */
  types: readonly string[];
  /** The forms on which a receipt of this kind may be recorded. */
  forms: readonly ReceiptForm[];
  label: LocalizedText;
}

/** Source: DGII's Norma General 06-2018 (series B) and Formato e-CF 1.0 (series E). */
const NCF_TYPE_DEFINITIONS: readonly NcfTypeDefinition[] = [
  {
    kind: 'taxCredit',
    types: ['B01', 'E31'],
    forms: ['606', '607'],
    label: { es: 'Crédito fiscal', en: 'Tax credit' },
  },
  {
    kind: 'consumer',
    types: ['B02', 'E32'],
    forms: ['606', '607'],
    label: { es: 'Consumo', en: 'Consumer' },
  },
  {
    kind: 'debitNote',
    types: ['B03', 'E33'],
    forms: ['606', '607'],
    label: { es: 'Nota de débito', en: 'Debit note' },
  },
  {
    kind: 'creditNote',
    types: ['B04', 'E34'],
    forms: ['606', '607'],
    label: { es: 'Nota de crédito', en: 'Credit note' },
  },
  {
    kind: 'informalPurchase',
    types: ['B11', 'E41'],
    forms: ['606'],
    label: { es: 'Compras', en: 'Purchase from an unregistered person' },
  },
  {
    kind: 'dailyIncome',
    types: ['B12'],
    forms: ['607'],
    label: { es: 'Registro único de ingresos', en: 'Daily income record' },
  },
  {
    kind: 'minorExpense',
    types: ['B13', 'E43'],
    forms: ['606'],
    label: { es: 'Gastos menores', en: 'Minor expenses' },
  },
  {
    kind: 'specialRegime',
    types: ['B14', 'E44'],
    forms: ['606', '607'],
    label: { es: 'Regímenes especiales', en: 'Special regimes' },
  },
  {
    kind: 'government',
    types: ['B15', 'E45'],
    forms: ['606', '607'],
    label: { es: 'Gubernamental', en: 'Government' },
  },
  {
    kind: 'export',
    types: ['B16', 'E46'],
    forms: ['607'],
    label: { es: 'Exportaciones', en: 'Exports' },
  },
  {
    kind: 'paymentAbroad',
    types: ['B17', 'E47'],
    forms: ['606', '609'],
    label: { es: 'Pagos al exterior', en: 'Payments abroad' },
  },
];

const DEFINITION_BY_TYPE = new Map(
  NCF_TYPE_DEFINITIONS.flatMap((definition) => definition.types.map((type) => [type, definition])),
);

/** Returns null when `ncf` is malformed or its type does not exist. */
export function findNcfTypeDefinition(ncf: string | null): NcfTypeDefinition | null {
  return DEFINITION_BY_TYPE.get(getNcfType(ncf) ?? '') ?? null;
}

export function getNcfKind(ncf: string | null): NcfKind | null {
  return findNcfTypeDefinition(ncf)?.kind ?? null;
}
