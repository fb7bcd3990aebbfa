import { getLegalPageUrl, type LegalPage } from '@cuadre/core';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { useLanguage } from '../i18n/hooks.ts';
import { useServices } from '../services/index.ts';
import { useAction } from './use-action.ts';

/** Opens the page in the phone's in-app browser, or in a new tab. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { serverUrl } = useServices();
  const language = useLanguage();
  const openPage = useAction((page: LegalPage) => {
    const url = serverUrl + getLegalPageUrl(page, language);
    return Platform.OS === 'web' ? Linking.openURL(url) : openBrowserAsync(url);
  });
  return openPage.run;
}
