import { LOCALES } from '@cuadre/core';
import { useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '../i18n/index.ts';
import { selectPreferences, useAppSelector } from '../store/index.ts';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { language } = useAppSelector(selectPreferences);

  useLayoutEffect(() => {
    void i18n.changeLanguage(LOCALES[language]);
    // Screen readers choose their voice by the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
