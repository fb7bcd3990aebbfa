import { createCoordinator } from '../../../mobile/platform/phone/coordinator.ts';
import { createApi, type PickedFile, type Services } from '../../../mobile/src/services/index.ts';
import {
  createAppStore,
  signIn,
  startApp,
  type AppStore,
  type AppThunk,
  type RootState,
} from '../../../mobile/src/store/index.ts';
import {
  createAxiosAdapter,
  encodeFakeInvoice,
  type FakeInvoice,
  type FakeRequest,
  type FakeResponse,
  type FakeServer,
} from '../../fake-server/index.ts';
import type { ManualClock } from './manual-clock.ts';
import { MemoryDisk } from './memory-disk.ts';

export interface DeviceEnvironment {
  server: FakeServer;
  clock: ManualClock;
  email: string;
  createId(): string;
  advanceTime(durationMs?: number): Promise<void>;
}

/** Decides the fate of a request. `send` delivers it to the server; null is a lost answer. */
export type Interceptor = (
  request: FakeRequest,
  send: () => FakeResponse,
) => FakeResponse | null | Promise<FakeResponse | null>;

const suspendForever = () => new Promise<never>(() => undefined);

/** The app's store on an in-memory device, connected to the fake server. */
export class TestDevice {
  readonly disk = new MemoryDisk();
  readonly requests: FakeRequest[] = [];
  readonly sharedFiles: unknown[] = [];
  interceptor: Interceptor | null = null;
  services: Services;
  store: AppStore;
  private readonly environment: DeviceEnvironment;
  private process = { remainingWriteCount: Infinity, isKilled: false };
  private email: string;
  private isOnline = true;
  private notifyConnectivity?: (isOnline: boolean) => void;
  private notifyKilled?: () => void;
  private stopApp?: () => void;

  constructor(environment: DeviceEnvironment) {
    this.environment = environment;
    this.email = environment.email;
    this.services = this.createServices();
    this.store = createAppStore(this.services);
  }

  get isKilled() {
    return this.process.isKilled;
  }

  dispatch<Result>(thunk: AppThunk<Result>): Result {
    return this.store.dispatch(thunk);
  }

  select<Args extends unknown[], Result>(
    selector: (state: RootState, ...args: Args) => Result,
    ...args: Args
  ) {
    return selector(this.store.getState(), ...args);
  }

  /** Kills the app without warning, if it runs, and starts it again on the same disk. */
  async restart() {
    this.killApp();
    this.process = { remainingWriteCount: Infinity, isKilled: false };
    this.services = this.createServices();
    this.store = createAppStore(this.services);
    this.stopApp = this.dispatch(startApp());
    await this.environment.advanceTime(0);
  }

  /** Lets `writeCount` more writes reach the disk, and kills the app at the next one. */
  killAfterWrites(writeCount: number) {
    this.process.remainingWriteCount = writeCount;
  }

  waitUntilKilled() {
    return new Promise<void>((resolve) => (this.notifyKilled = resolve));
  }

  async signIn(email = this.email) {
    this.email = email;
    await this.dispatch(signIn());
    await this.environment.advanceTime(0);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!this.isKilled) this.notifyConnectivity?.(isOnline);
  }

  /** Returns a temporary file, as the camera or a picker would. */
  pickFile(invoice: FakeInvoice, format: 'photo' | 'pdf' = 'photo'): PickedFile {
    const uri = `file:///cache/${this.environment.createId()}`;
    this.disk.temporaryFiles.set(uri, encodeFakeInvoice(invoice, format));
    return { uri };
  }

  countRequests(method: string, pathPrefix: string) {
    return this.requests.filter(
      (request) => request.method === method && request.path.startsWith(pathPrefix),
    ).length;
  }

  private killApp() {
    this.process.isKilled = true;
    this.stopApp?.();
    this.notifyKilled?.();
  }

  private createServices(): Services {
    const { process, environment } = this;
    const { server, clock } = environment;
    const beforeWrite = async () => {
      process.remainingWriteCount -= 1;
      if (process.remainingWriteCount < 0 && !process.isKilled) this.killApp();
      if (process.isKilled) await suspendForever();
    };
    const adapter = createAxiosAdapter(async (request) => {
      if (process.isKilled) await suspendForever();
      if (!this.isOnline) return null;
      this.requests.push(request);
      const send = () => structuredClone(server.handleRequest(request));
      return this.interceptor ? this.interceptor(request, send) : send();
    });
    return {
      ...this.disk.createServices(beforeWrite),
      serverUrl: 'https://cuadre.test',
      api: createApi({ adapter }),
      signInFlow: {
        openSignInPage: async () => server.createSessionRequest(this.email),
        consumeRedirect: async () => null,
      },
      coordinator: createCoordinator(),
      sharing: {
        shareFile: async (file) => void this.sharedFiles.push(file),
        openArchivedFile: async (path) => void this.sharedFiles.push({ path }),
      },
      connectivity: {
        subscribe: (listener) => {
          this.notifyConnectivity = listener;
          listener(this.isOnline);
          return () => undefined;
        },
      },
      appVisibility: { subscribe: () => () => undefined },
      clock,
      createId: () => environment.createId(),
      biometricLock: null,
      fileDrop: null,
      keyboardShortcuts: null,
      unloadGuard: null,
      billing: null,
      crashReporter: null,
    };
  }
}
