export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface Connectivity {
  /** Reports the current state soon after subscribing, then every change. It may repeat a state. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppVisibility {
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

export interface UnloadGuard {
  /** Asks the user before the page unloads, if `shouldConfirm` returns true at that moment. */
  subscribe(shouldConfirm: () => boolean): Unsubscribe;
}

export interface BiometricLock {
  /** Whether the device has an enrolled biometric or a passcode. */
  isAvailable(): Promise<boolean>;
  /** Falls back to the device passcode. Resolves to false when the user fails or cancels. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}
