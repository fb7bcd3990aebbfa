import type { Api } from './api.ts';
import type { Billing } from './billing.ts';
import type { CrashReporter } from './crash-reporter.ts';
import type { AppVisibility, BiometricLock, Clock, Connectivity, UnloadGuard } from './device.ts';
import type { FileDrop, KeyboardShortcuts } from './desktop-input.ts';
import type { FileArchive, PickedFiles, Sharing } from './files.ts';
import type { SignInFlow } from './sign-in-flow.ts';
import type { InstanceCoordinator, KeyValueStorage, TokenStorage } from './storage.ts';

/** Everything that the app needs from its platform. An entry point hands it to `App`. */
export interface Services {
  /** The backend's address, without a trailing slash. */
  serverUrl: string;
  api: Api;
  signInFlow: SignInFlow;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  coordinator: InstanceCoordinator;
  archive: FileArchive;
  pickedFiles: PickedFiles;
  sharing: Sharing;
  connectivity: Connectivity;
  appVisibility: AppVisibility;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  /** Null when the build has no Bugsnag key. */
  crashReporter: CrashReporter | null;
  /** Null in a browser, which shows the plans and sells none. */
  billing: Billing | null;
  /** Null in a browser. */
  biometricLock: BiometricLock | null;
  /** Null on a phone. */
  fileDrop: FileDrop | null;
  /** Null on a phone. */
  keyboardShortcuts: KeyboardShortcuts | null;
  /** Null on a phone. */
  unloadGuard: UnloadGuard | null;
}
