import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Expo's TextDecoder reads UTF-8 only, and Excel saves CSV files as Windows-1252 or UTF-16. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
