import type { ItbisUse } from '../receipts/receipt.ts';
import type { SalesActivity } from '../records/business.ts';
import type { LocalizedText } from '../values/text.ts';

/** The boxes that a receipt's ITBIS can go to. The others are computed from these. */
export type AnnexASourceBox = '45' | '46' | '47' | '49' | '50' | '51' | '53';
export type AnnexABox = AnnexASourceBox | '48' | '52' | '54' | '55' | '56';

/** The box for the goods share of a purchase's ITBIS, and the box for its services share. */
export interface BoxRoute {
  goods: AnnexASourceBox;
  services: AnnexASourceBox;
}

interface AnnexAMap {
  version: string;
  source: string;
  routeByActivity: Record<SalesActivity, BoxRoute>;
  routeByUse: Record<ItbisUse, BoxRoute>;
  /** They add up to box 48, and to the 606's "ITBIS llevado al costo". */
  costBoxes: readonly AnnexASourceBox[];
  /** They add up to box 52. */
  deductibleBoxes: readonly AnnexASourceBox[];
  proportionalBox: AnnexASourceBox;
}

function createRoute(box: AnnexASourceBox): BoxRoute {
  return { goods: box, services: box };
}

export const ANNEX_A_MAP: AnnexAMap = {
  version: 'IT-1-2020.1',
  source: 'DGII, form IT-1 (2020), Anexo A, section IX',
  routeByActivity: {
    both: { goods: '50', services: '51' },
    goods: createRoute('50'),
    services: createRoute('51'),
    partlyExempt: createRoute('53'),
    exempt: createRoute('45'),
  },
  routeByUse: {
    exports: createRoute('49'),
    taxedGoods: createRoute('50'),
    taxedServices: createRoute('51'),
    proportional: createRoute('53'),
    cost: createRoute('47'),
  },
  costBoxes: ['45', '46', '47'],
  deductibleBoxes: ['49', '50', '51'],
  proportionalBox: '53',
};

export const ANNEX_A_LABELS: Record<AnnexABox, LocalizedText> = {
  45: { es: 'En bienes o servicios exentos', en: 'For exempt goods or services' },
  46: { es: 'A incluir en activos (categoría I)', en: 'To include in category I assets' },
  47: { es: 'Otros ITBIS no deducibles', en: 'Other non-deductible ITBIS' },
  48: { es: 'Total ITBIS no deducible', en: 'Total non-deductible ITBIS' },
  49: {
    es: 'En la producción o venta de bienes exportados',
    en: 'To produce or sell exported goods',
  },
  50: { es: 'En la producción o venta de bienes gravados', en: 'To produce or sell taxed goods' },
  51: { es: 'En la prestación de servicios gravados', en: 'To provide taxed services' },
  52: {
    es: 'Total deducible no sujeto a proporcionalidad',
    en: 'Total deductible without proportionality',
  },
  53: { es: 'ITBIS sujeto a proporcionalidad', en: 'ITBIS subject to proportionality' },
  54: { es: 'Coeficiente de proporcionalidad', en: 'Proportionality coefficient' },
  55: { es: 'ITBIS admitido por proporcionalidad', en: 'ITBIS allowed by proportionality' },
  56: { es: 'Total ITBIS deducible', en: 'Total deductible ITBIS' },
};
