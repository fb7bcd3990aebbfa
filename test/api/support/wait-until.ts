import { vi } from 'vitest';

/** Polls until `getResult` returns a truthy value. The timeout allows for a slow machine. */
export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  return vi.waitUntil(getResult, { timeout: 90_000, interval: 50 });
}
