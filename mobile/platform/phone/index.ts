import type { Services } from '../../src/services/index.ts';
import { createCommonServices } from '../common-services.ts';
import { startCrashReporter } from '../crash-reporter.ts';
import { archive } from './archive.ts';
import { createStoreBilling } from './billing/store-billing.ts';
import { biometricLock } from './biometric-lock.ts';
import { createConnectivity } from './connectivity.ts';
import { createCoordinator } from './coordinator.ts';
import { pickedFiles } from './picked-files.ts';
import { sharing } from './sharing.ts';
import { createSignInFlow } from './sign-in-flow.ts';
import { storage } from './storage.ts';
import { installTextDecoder } from './text-decoder.ts';
import { tokenStorage } from './token-storage.ts';

export function createPhoneServices(serverUrl: string): Services {
  installTextDecoder();
  return {
    ...createCommonServices(serverUrl),
    signInFlow: createSignInFlow(serverUrl),
    tokenStorage,
    storage,
    coordinator: createCoordinator(),
    archive,
    pickedFiles,
    sharing,
    connectivity: createConnectivity(),
    biometricLock,
    fileDrop: null,
    keyboardShortcuts: null,
    unloadGuard: null,
    billing: createStoreBilling(),
    crashReporter: startCrashReporter(() => import('@bugsnag/expo')),
  };
}
