import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are at the same depth, so each path resolves from both.
function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePath('../migrations');
export const VIEWS_DIRECTORY = resolvePath('../views');
export const WEB_APP_DIRECTORY = resolvePath('../../mobile/dist/web');

/** The files that the server's own pages load, by URL. */
export const PAGE_ASSET_PATHS = {
  '/pages/page.css': resolvePath('../views/page.css'),
  '/pages/mark.svg': resolvePath('../../mobile/assets/mark.svg'),
  '/pages/inter.woff2': createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ),
};
