import * as z from 'zod';
import type { Services } from '../../src/services/index.ts';
import { createCommonServices } from '../common-services.ts';
import { startCrashReporter } from '../crash-reporter.ts';
import { archive } from './archive.ts';
import { connectivity } from './connectivity.ts';
import { startHighResolutionCapture } from './camera-resolution.ts';
import { createCoordinator } from './coordinator.ts';
import { createFileDrop } from './file-drop.ts';
import { keyboardShortcuts } from './keyboard-shortcuts.ts';
import { pickedFiles } from './picked-files.ts';
import { sharing } from './sharing.ts';
import { createSignInFlow } from './sign-in-flow.ts';
import { storage, tokenStorage } from './storage.ts';
import { unloadGuard } from './unload-guard.ts';

export function createBrowserServices(serverUrl = window.location.origin): Services {
  // The Content Security Policy forbids the `new Function` with which zod compiles its parsers.
  z.config({ jitless: true });
  startHighResolutionCapture();
  return {
    ...createCommonServices(serverUrl),
    signInFlow: createSignInFlow(serverUrl),
    tokenStorage,
    storage,
    coordinator: createCoordinator(),
    archive,
    pickedFiles,
    sharing,
    connectivity,
    biometricLock: null,
    fileDrop: createFileDrop(),
    keyboardShortcuts,
    unloadGuard,
    billing: null,
    crashReporter: startCrashReporter(() => import('@bugsnag/browser')),
  };
}
