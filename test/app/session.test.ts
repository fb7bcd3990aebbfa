import { describe, expect, it } from 'vitest';
import {
  deleteAccount,
  downloadAccountData,
  saveReceipts,
  selectAppPhase,
  selectBusinesses,
  selectPreferences,
  selectReceipts,
  selectSessionErrorCode,
  selectSyncStatus,
  selectToday,
  signOut,
  updatePreferences,
} from '../../mobile/src/store/index.ts';
import { failRequests, holdNextAnswer } from './support/interceptors.ts';
import { TestDevice } from './support/test-device.ts';
import { createSignedInDevice, TestEnvironment } from './support/test-environment.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('start-up', () => {
  it('opens on stored data while the server does not answer', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    await environment.addReceipt(device);
    await environment.waitForSync();
    device.interceptor = holdNextAnswer('/').interceptor;
    await device.restart();

    expect(device.select(selectAppPhase)).toBe('ready');
    expect(device.select(selectReceipts, businessId)).toMatchObject([{ status: 'valid' }]);
  });

  it('is not ready on a new device until the first sync completes', async () => {
    const environment = new TestEnvironment();
    const device = new TestDevice(environment);
    device.interceptor = failRequests('/changes', 'service_unavailable', { requestCount: 1 });
    await device.restart();
    await device.signIn();
    expect(device.select(selectAppPhase)).toBe('firstSync');

    await environment.waitForSync();
    expect(device.select(selectAppPhase)).toBe('ready');
  });

  it("has the active business's receipts as soon as it is ready", async () => {
    const { environment, device: firstDevice, businessId } = await createSignedInDevice();
    await environment.addReceipt(firstDevice);
    await environment.waitForSync();
    const device = new TestDevice(environment);
    await device.restart();
    const shownCounts = new Set();
    device.store.subscribe(() => {
      if (device.select(selectAppPhase) !== 'ready') return;
      shownCounts.add(device.select(selectReceipts, businessId).length);
    });
    await device.signIn();

    expect([...shownCounts]).toEqual([1]);
  });

  it('restores the preferences', async () => {
    const { device } = await createSignedInDevice();
    await device.dispatch(updatePreferences({ language: 'en' }));
    await device.restart();

    expect(device.select(selectPreferences)).toEqual({ language: 'en', isLockEnabled: false });
  });

  it("uses Santo Domingo's day, which ends at 04:00 UTC", async () => {
    const { environment, device } = await createSignedInDevice();
    environment.clock.time = Date.parse('2027-01-08T03:59:30Z');
    await device.restart();
    expect(device.select(selectToday)).toBe('2027-01-07');

    await environment.waitForSync();
    expect(device.select(selectToday)).toBe('2027-01-08');
  });
});

describe('a 401 with unsent work', () => {
  async function expireSession() {
    const setup = await createSignedInDevice();
    const { environment, device } = setup;
    device.setOnline(false);
    await environment.addReceipt(device);
    await environment.captureInvoice(device);
    environment.server.revokeToken(device.disk.credentials.token);
    device.setOnline(true);
    await environment.waitForSync();
    return setup;
  }

  it('clears the token and returns to sign-in', async () => {
    const { device } = await expireSession();

    expect(device.disk.credentials).toBeNull();
    expect(device.select(selectAppPhase)).toBe('signedOut');
    expect(device.select(selectSessionErrorCode)).toBe('unauthorized');
  });

  it('sends the work when the same account signs in again', async () => {
    const { environment, device, account } = await expireSession();
    await device.signIn();
    await environment.waitForSync();

    expect(account.listRecords('receipts')).toHaveLength(2);
  });

  it('neither shows nor sends the work under another account', async () => {
    const { environment, device } = await expireSession();
    device.requests.length = 0;
    await device.signIn('otra@cuadre.test');
    await environment.waitForSync();

    expect(device.select(selectBusinesses)).toEqual([]);
    expect(device.select(selectSyncStatus).unsentCount).toBe(0);
    expect(new Set(device.requests.map(({ path }) => path))).toEqual(
      new Set(['/auth/session', '/changes']),
    );
  });
});

describe('the session', () => {
  it('is renewed once half of its lifetime has passed', async () => {
    const { environment, device } = await createSignedInDevice();
    const { token } = device.disk.credentials;
    environment.clock.time += 31 * DAY_MS;
    await environment.waitForSync();

    expect(device.disk.credentials.token).not.toBe(token);
    expect(device.countRequests('POST', '/auth/refresh')).toBe(1);
  });

  it('is revoked by signing out, which keeps the archive', async () => {
    const { environment, device } = await createSignedInDevice();
    await environment.captureInvoice(device);
    await device.dispatch(signOut());
    await environment.waitForSync();

    expect(device.countRequests('DELETE', '/auth/session')).toBe(1);
    expect(device.disk.files.size).toBe(1);
  });
});

describe('the account', () => {
  it('is downloaded with the work that was still unsent', async () => {
    const { environment, device } = await createSignedInDevice();
    const id = await environment.addReceipt(device);
    await device.dispatch(downloadAccountData());

    expect(device.sharedFiles).toMatchObject([
      { fileName: 'cuadre-2027-01-07.json', content: expect.stringContaining(id) },
    ]);
  });

  it('leaves no record, file or token on the device once deleted', async () => {
    const { environment, device } = await createSignedInDevice();
    const id = await environment.captureInvoice(device, undefined, 'pdf');
    await environment.waitForSync();
    await device.dispatch(saveReceipts([id]));
    await device.dispatch(deleteAccount());
    await environment.waitForSync();

    expect([...device.disk.values.keys()]).toEqual(['formatVersion']);
    expect(device.disk.files.size).toBe(0);
    expect(device.disk.credentials).toBeNull();
  });

  it('stays on the device when the server cannot delete it', async () => {
    const { device } = await createSignedInDevice();
    device.setOnline(false);

    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });
    expect(device.select(selectBusinesses)).toHaveLength(1);
  });
});
