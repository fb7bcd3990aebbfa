import { Platform } from 'react-native';
import type { Services } from '../src/services/index.ts';
import type * as BrowserPlatform from './browser/index.ts';
import type * as PhonePlatform from './phone/index.ts';

/** Only the running platform's modules are evaluated: several native ones throw in a browser. */
export function createPlatformServices(options: { serverUrl?: string } = {}): Services {
  const serverUrl = (options.serverUrl ?? process.env.EXPO_PUBLIC_API_URL)?.replace(/\/$/, '');
  /* eslint-disable @typescript-eslint/no-require-imports */
  if (Platform.OS === 'web') {
    const browser: typeof BrowserPlatform = require('./browser/index.ts');
    return browser.createBrowserServices(serverUrl || undefined);
  }
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the phone app is built');
  const phone: typeof PhonePlatform = require('./phone/index.ts');
  return phone.createPhoneServices(serverUrl);
}
