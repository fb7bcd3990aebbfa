import { LOCALES } from '@cuadre/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: LOCALES.es,
  fallbackLng: 'es',
  // `satisfies` fails the type check when English lacks a key.
  resources: { es: { translation: es }, en: { translation: en satisfies typeof es } },
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** Each language is named in itself, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { es: 'Español', en: 'English' };
