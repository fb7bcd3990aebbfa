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

const US_STATES =
  `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND
  NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY`.split(/\s+/);
const US_ADDRESS = new RegExp(`[A-Z](, ?| )(${US_STATES.join('|')}),? ?\\d{5}(-\\d{4})?$`);

function removeNonLetters(foldedText: string): string {
  return foldedText.replace(/^\s*THE |[^A-Z]/g, '');
}

const CODES_BY_NAME = new Map(
  COUNTRIES.flatMap(({ code, alpha2, name }) =>
    [name.es, name.en, ...(ALIASES[alpha2] ?? [])].map((text) => [
      removeNonLetters(foldText(text)),
      code,
    ]),
  ),
);

/** Returns the numeric code of the country that is the last part of an address line. */
export function findCountryCode(foldedText: string): string | undefined {
  if (US_ADDRESS.test(foldedText)) return UNITED_STATES_CODE;
  const names = [foldedText, foldedText.split(/[,:(\d·|-]/).at(-1) ?? ''];
  return names.map((name) => CODES_BY_NAME.get(removeNonLetters(name))).find(Boolean);
}
