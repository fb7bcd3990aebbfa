import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform, Text } from 'react-native';
import { Provider } from 'react-redux';
import { createSignedInDevice } from '../../../../test/app/support/test-environment.ts';
import { LockRow } from '../../screens/settings/LockRow.tsx';
import { ServicesContext, trackSystemDialog } from '../../services/index.ts';
import { selectPreferences, signOut, updatePreferences } from '../../store/index.ts';
import { LanguageProvider } from '../LanguageProvider.tsx';
import { ToastProvider } from '../ui/ToastProvider.tsx';
import { AppLock } from './AppLock.tsx';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const appStateListeners = new Set();
const biometricLock = { isAvailable: jest.fn(), authenticate: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  biometricLock.isAvailable.mockResolvedValue(true);
  biometricLock.authenticate.mockResolvedValue(false);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

const isContentShown = () => screen.queryByText('RD$ 1,180.00') !== null;

async function changeAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    for (const listener of appStateListeners) listener(appState);
  });
}

async function renderApp({ isLockEnabled = true } = {}) {
  const { device, environment } = await createSignedInDevice();
  await device.dispatch(updatePreferences({ isLockEnabled }));
  render(
    <ServicesContext value={{ ...device.services, biometricLock }}>
      <Provider store={device.store}>
        <LanguageProvider>
          <AppLock>
            <ToastProvider>
              <Text>RD$ 1,180.00</Text>
              <LockRow biometricLock={biometricLock} />
            </ToastProvider>
          </AppLock>
        </LanguageProvider>
      </Provider>
    </ServicesContext>,
  );
  await act(() => environment.advanceTime(0));
  return { device, environment };
}

async function renderUnlockedApp() {
  biometricLock.authenticate.mockResolvedValueOnce(true);
  return renderApp();
}

async function toggleLock(isEnabled) {
  await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', isEnabled));
}

describe('at start', () => {
  it.each(['ios', 'android'])(
    'hides the content on %s until the owner authenticates',
    async (os) => {
      jest.replaceProperty(Platform, 'OS', os);
      await renderApp();
      expect(isContentShown()).toBe(false);

      biometricLock.authenticate.mockResolvedValueOnce(true);
      await act(async () =>
        fireEvent.press(screen.getByRole('button', { name: 'Desbloquear' }), { nativeEvent: {} }),
      );
      expect(isContentShown()).toBe(true);
    },
  );

  it('does not prompt again when a canceled prompt closes', async () => {
    await renderApp();
    await changeAppState('inactive');
    await changeAppState('active');
    expect(biometricLock.authenticate).toHaveBeenCalledTimes(1);
  });

  it('opens on a phone whose passcode was removed', async () => {
    biometricLock.isAvailable.mockResolvedValue(false);
    await renderApp();
    expect(isContentShown()).toBe(true);
  });

  it('does not cover the sign-in screen', async () => {
    const { device } = await renderApp();
    await act(() => device.dispatch(signOut()));
    expect(isContentShown()).toBe(true);
  });
});

describe('on return', () => {
  it('locks and prompts after the background', async () => {
    await renderUnlockedApp();
    await changeAppState('background');
    await changeAppState('active');
    expect(isContentShown()).toBe(false);
    expect(biometricLock.authenticate).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['stays open after a minute in a picker', 1, true],
    ['locks after six minutes in a picker', 6, false],
  ])('%s', async (_name, minuteCount, isExpectedShown) => {
    const { environment } = await renderUnlockedApp();
    await trackSystemDialog(() => changeAppState('background'));
    environment.clock.time += minuteCount * 60_000;
    await changeAppState('active');
    expect(isContentShown()).toBe(isExpectedShown);
  });

  it('stays open while the lock is disabled', async () => {
    await renderApp({ isLockEnabled: false });
    await changeAppState('background');
    await changeAppState('active');
    expect(isContentShown()).toBe(true);
  });
});

describe('in the app switcher', () => {
  it('covers the content without locking', async () => {
    await renderUnlockedApp();
    await changeAppState('inactive');
    expect(isContentShown()).toBe(false);
    await changeAppState('active');
    expect(isContentShown()).toBe(true);
  });

  it.each([
    ['ios', 'enableAppSwitcherProtectionAsync'],
    ['android', 'preventScreenCaptureAsync'],
  ])('protects the snapshot on %s with %s', async (os, functionName) => {
    jest.replaceProperty(Platform, 'OS', os);
    await renderUnlockedApp();
    expect(ScreenCapture[functionName]).toHaveBeenCalled();
  });
});

describe('the setting', () => {
  it('enables the lock without locking the open app', async () => {
    const { device } = await renderApp({ isLockEnabled: false });
    biometricLock.authenticate.mockResolvedValueOnce(true);
    await toggleLock(true);
    expect(device.select(selectPreferences).isLockEnabled).toBe(true);
    expect(isContentShown()).toBe(true);
  });

  it('cannot be disabled without authenticating', async () => {
    const { device } = await renderUnlockedApp();
    await toggleLock(false);
    expect(device.select(selectPreferences).isLockEnabled).toBe(true);
  });

  it('explains that the phone needs a passcode first', async () => {
    biometricLock.isAvailable.mockResolvedValue(false);
    await renderApp({ isLockEnabled: false });
    await toggleLock(true);
    expect(screen.getByText(/Primero ponle un código/)).toBeOnTheScreen();
  });
});
