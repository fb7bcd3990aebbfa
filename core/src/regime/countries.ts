import isoCodes from 'i18n-iso-countries/codes.json' with { type: 'json' };
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import spanish from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import type { LocalizedText } from '../values/text.ts';

export interface Country {
  /** ISO 3166-1 numeric, as the 609 carries it. */
  code: string;
  alpha2: string;
  name: LocalizedText;
}

// DGII's list for the 609 is an older edition of ISO 3166, without the Dominican Republic (214).
const UNLISTED_CODES = new Set(['214', '531', '535', '663', '728', '729', '983']);
const WITHDRAWN_COUNTRIES: readonly Country[] = [
  { code: '530', alpha2: 'AN', name: { es: 'Antillas Neerlandesas', en: 'Netherlands Antilles' } },
  { code: '736', alpha2: 'SD', name: { es: 'Sudán', en: 'Sudan' } },
];

function getCountryName(names: Record<string, string | string[]>, alpha2: string): string {
  return [names[alpha2]].flat()[0] ?? alpha2;
}

export const COUNTRIES: readonly Country[] = isoCodes
  .map(([alpha2 = '', , code = '']) => ({
    code,
    alpha2,
    name: {
      es: getCountryName(spanish.countries, alpha2),
      en: getCountryName(english.countries, alpha2),
    },
  }))
  .filter(({ code }) => !UNLISTED_CODES.has(code))
  .concat(WITHDRAWN_COUNTRIES);

const COUNTRY_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

/** Returns null when DGII's list lacks the numeric `code`. */
export function findCountry(code: string): Country | null {
  return COUNTRY_BY_CODE.get(code) ?? null;
}
