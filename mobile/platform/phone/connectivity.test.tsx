import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from './connectivity.ts';

/** Subscribes, emits the native module's event, and returns the state that was reported last. */
async function emitNetworkState(state) {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await setImmediate();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  unsubscribe();
  return listener.mock.lastCall[0];
}

it.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('reports the state %j as online: %p', async (state, expected) => {
  expect(await emitNetworkState(state)).toBe(expected);
});

it('sends no reachability request', async () => {
  globalThis.fetch = jest.fn();
  await emitNetworkState({ type: 'wifi', isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});
