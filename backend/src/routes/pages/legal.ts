import {
  getLegalPageUrl,
  languageSchema,
  LEGAL_PAGE_PATHS,
  PLANS,
  type Language,
  type LegalPage,
  type LocalizedText,
} from '@cuadre/core';
import * as z from 'zod';
import { renderTemplate } from '../../lib/templates.ts';
import type { RoutePlugin } from '../route-plugin.ts';
import { sendPage } from './send-page.ts';

const DOCUMENTS: { page: LegalPage; templateName: string; title: LocalizedText }[] = [
  {
    page: 'privacy',
    templateName: 'privacy',
    title: { es: 'Política de privacidad', en: 'Privacy policy' },
  },
  { page: 'terms', templateName: 'terms', title: { es: 'Términos de uso', en: 'Terms of use' } },
  {
    page: 'accountDeletion',
    templateName: 'account-deletion',
    title: { es: 'Eliminar tu cuenta', en: 'Delete your account' },
  },
];

const querySchema = z.object({ language: languageSchema.catch('es') });

/** Links to the other documents, and to this one in the other language. */
function getLinks(currentPage: LegalPage, language: Language): { url: string; label: string }[] {
  const documentLinks = DOCUMENTS.filter(({ page }) => page !== currentPage).map(
    ({ page, title }) => ({ url: getLegalPageUrl(page, language), label: title[language] }),
  );
  const languageLink =
    language === 'es'
      ? { url: getLegalPageUrl(currentPage, 'en'), label: 'English' }
      : { url: getLegalPageUrl(currentPage, 'es'), label: 'Español' };
  return [...documentLinks, languageLink];
}

export const registerLegalPageRoutes: RoutePlugin = async (app, { context }) => {
  const templateData = { operator: context.config.operator, plans: PLANS };
  for (const { page, templateName, title } of DOCUMENTS) {
    app.get(
      LEGAL_PAGE_PATHS[page],
      { schema: { hide: true, querystring: querySchema } },
      ({ query: { language } }, reply) =>
        sendPage(reply, 'legal/document', {
          language,
          title: title[language],
          isDocument: true,
          documentHtml: renderTemplate(`legal/${language}/${templateName}`, templateData),
          links: getLinks(page, language),
        }),
    );
  }
};
