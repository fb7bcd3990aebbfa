import { COUNTRIES } from '@cuadre/core';
import { foldText } from '../layout/fold-text.ts';

export const UNITED_STATES_CODE = '840';

/** The everyday names that differ from the ISO ones, by alpha-2 code. */
const ALIASES: Record<string, string[]> = {
  US: ['United States', 'USA', 'U.S.A.', 'US', 'EE.UU.', 'EEUU', 'Estados Unidos de América'],
  GB: ['UK', 'England', 'Scotland', 'Great Britain', 'Inglaterra'],
  CN: ['China', 'P.R.C.'],
  NL: ['Holanda', 'Holland'],
  KR: ['Korea', 'Corea del Sur'],
  TW: ['Taiwan'],
  RU: ['Russia'],
  TR: ['Turkey'],
  DE: ['Deutschland'],
  AE: ['UAE'],
};

/** A state's abbreviation and a ZIP code. */
const US_ADDRESS = /, ?[A-Z]{2},? \d{5}(-\d{4})?$/;

function joinWords(foldedText: string): string {
  return (foldedText.match(/[A-Z]+/g) ?? []).map((word) => ` ${word}`).join('');
}

const COUNTRY_NAMES = COUNTRIES.flatMap(({ code, alpha2, name }) =>
  [name.es, name.en, ...(ALIASES[alpha2] ?? [])].map((text) => ({
    code,
    words: joinWords(foldText(text)),
  })),
).sort((a, b) => b.words.length - a.words.length);

/** Returns the numeric code of the country with which an address line ends. */
export function findCountryCode(foldedText: string): string | undefined {
  const words = joinWords(foldedText);
  const country = COUNTRY_NAMES.find((name) => words.endsWith(name.words));
  return country?.code ?? (US_ADDRESS.test(foldedText) ? UNITED_STATES_CODE : undefined);
}
