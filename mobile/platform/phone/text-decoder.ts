// This entry is a full implementation on a phone, and adds almost nothing to the web bundle.
import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

/** Expo's TextDecoder reads UTF-8 only, and Excel saves CSV files as Windows-1252 or UTF-16. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
