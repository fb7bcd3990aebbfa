/** Caches the app's files, so that it opens offline. `npm run build` generates the script. */
export function registerServiceWorker(): void {
  // A private window may refuse it. The app then needs the network to open, and nothing else changes.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
