import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'react-native';
import { App } from '../../mobile/App.tsx';
import { TestDevice } from '../app/support/test-device.ts';
import { TestEnvironment } from '../app/support/test-environment.ts';

// Only `findBy…` queries advance these timers, so no debounce elapses on a slow machine.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Renders the whole app on an in-memory phone, and signs in. `services` replace the phone's. */
export async function renderApp(environment = new TestEnvironment(), services = {}) {
  // jest-expo's image loader takes callbacks, where React Native expects a promise.
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1200, 1600));

  const device = new TestDevice(environment);
  const visibilityListeners = new Set<(isVisible: boolean) => void>();
  device.services.appVisibility = {
    subscribe(listener) {
      visibilityListeners.add(listener);
      return () => void visibilityListeners.delete(listener);
    },
  };

  const user = userEvent.setup();
  const advanceTime = (durationMs?: number) => act(() => environment.advanceTime(durationMs));
  const pressButton = async (name: string | RegExp) => {
    // Simulated presses share one position, so two without a pause would be a double tap.
    jest.setSystemTime(Date.now() + 1000);
    await user.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  };
  const sendToBackground = () =>
    act(async () => visibilityListeners.forEach((listener) => listener(false)));

  render(<App services={{ ...device.services, ...services }} />);
  await pressButton('Entrar con tu correo');
  return { environment, device, advanceTime, pressButton, sendToBackground };
}
