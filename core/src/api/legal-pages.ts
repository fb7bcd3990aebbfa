import type { Language } from '../values/text.ts';

export const LEGAL_PAGE_PATHS = {
  privacy: '/privacidad',
  terms: '/terminos',
  accountDeletion: '/eliminar-cuenta',
};
export type LegalPage = keyof typeof LEGAL_PAGE_PATHS;

/** Returns a URL relative to the server's origin. */
export function getLegalPageUrl(page: LegalPage, language: Language): string {
  return `${LEGAL_PAGE_PATHS[page]}?language=${language}`;
}
