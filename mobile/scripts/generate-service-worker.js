const path = require('node:path');
const { generateSW } = require('workbox-build');

const WEB_DIRECTORY = path.join(__dirname, '../dist/web');

/** The first path segments that the backend answers. Any other navigation opens the app. */
const SERVER_PATH_SEGMENTS = [
  'auth',
  'businesses',
  'changes',
  'consumer-totals',
  'export-jobs',
  'extract',
  'health',
  'legal',
  'me',
  'media',
  'purchases',
  'rates',
  'receipts',
  'usage',
  'voided-ncfs',
];
const SERVER_PATH = new RegExp(`^/(${SERVER_PATH_SEGMENTS.join('|')})([/?]|$)`);
const PATH_WITH_EXTENSION = /^[^?]*\./;

async function generateServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // This replaces the default, which would skip the fonts in assets/**/node_modules.
    // The HEIC decoder is large and rarely needed, so it is cached on first use.
    globIgnores: ['**/heic-to-*.js'],
    runtimeCaching: [{ urlPattern: /\/heic-to-\w+\.js$/, handler: 'CacheFirst' }],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // Metro names these files by content, so the copies that the page has just loaded are reused.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH, PATH_WITH_EXTENSION],
    swDest: path.join(WEB_DIRECTORY, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  // A warning means that a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

generateServiceWorker();
