import type { Language } from '@cuadre/core';

/** The region selects the number format: Dominicans write 10,000 where Spain writes 10.000. */
export const LOCALES: Record<Language, string> = { es: 'es-DO', en: 'en' };
