import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import accountEn from './parts/account.en.json';
import accountEs from './parts/account.es.json';
import captureEn from './parts/capture.en.json';
import captureEs from './parts/capture.es.json';
import filingsEn from './parts/filings.en.json';
import filingsEs from './parts/filings.es.json';
import shellEn from './parts/shell.en.json';
import shellEs from './parts/shell.es.json';
import spreadsheetsEn from './parts/spreadsheets.en.json';
import spreadsheetsEs from './parts/spreadsheets.es.json';

const es = { ...shellEs, ...captureEs, ...filingsEs, ...accountEs, ...spreadsheetsEs };
const en = { ...shellEn, ...captureEn, ...filingsEn, ...accountEn, ...spreadsheetsEn };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'es',
  fallbackLng: 'es',
  // `satisfies` fails the type check when English lacks a key.
  resources: { es: { translation: es }, en: { translation: en satisfies typeof es } },
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
