import type { LocalizedText } from '../values/text.ts';

/** The peso, then the currencies that the Banco Central quotes, by ISO 4217 code. */
export const CURRENCY_LABELS: Record<string, LocalizedText> = {
  DOP: { es: 'Peso dominicano', en: 'Dominican peso' },
  USD: { es: 'Dólar estadounidense', en: 'US dollar' },
  EUR: { es: 'Euro', en: 'Euro' },
  CAD: { es: 'Dólar canadiense', en: 'Canadian dollar' },
  GBP: { es: 'Libra esterlina', en: 'Pound sterling' },
  CHF: { es: 'Franco suizo', en: 'Swiss franc' },
  CNY: { es: 'Yuan chino', en: 'Chinese yuan' },
  JPY: { es: 'Yen japonés', en: 'Japanese yen' },
  BRL: { es: 'Real brasileño', en: 'Brazilian real' },
  DKK: { es: 'Corona danesa', en: 'Danish krone' },
  NOK: { es: 'Corona noruega', en: 'Norwegian krone' },
  SEK: { es: 'Corona sueca', en: 'Swedish krona' },
  MXN: { es: 'Peso mexicano', en: 'Mexican peso' },
  COP: { es: 'Peso colombiano', en: 'Colombian peso' },
};
