import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { startCrashReporter } from '../../platform/crash-reporter.ts';
import '../i18n/index.ts';
import { ErrorBoundary } from './ErrorBoundary.tsx';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const RECEIPT = {
  ncf: 'B0100004271',
  taxId: '130999015',
  name: 'El Martillo Azul SRL',
  total: '1180.00',
};

let shouldCrash;

function ReceiptScreen() {
  if (shouldCrash) throw new TypeError(`Cannot render ${JSON.stringify(RECEIPT, null, 2)}`);
  return <Text>Inicio</Text>;
}

function renderCrash(crashReporter = null) {
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <ReceiptScreen />
    </ErrorBoundary>,
  );
}

beforeEach(() => {
  shouldCrash = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it('offers a way back after a crash', () => {
  renderCrash();
  shouldCrash = false;
  fireEvent.press(screen.getByRole('button', { name: 'Volver al inicio' }), { nativeEvent: {} });
  expect(screen.getByText('Inicio')).toBeOnTheScreen();
});

it("reports a crash through Bugsnag's phone SDK with none of the open invoice", async () => {
  const fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
  globalThis.fetch = fetchMock;
  const url = 'http://127.0.0.1/crash-reports';
  const project = { apiKey: '0'.repeat(32), endpoints: { notify: url, sessions: url } };
  const crashReporter = startCrashReporter(
    async () => jest.requireActual('@bugsnag/expo'),
    project,
  );
  // The SDK queues reports on disk until it has learned that the phone is online.
  await new Promise((resolve) => setTimeout(resolve));

  renderCrash(crashReporter);

  await waitFor(() => expect(fetchMock).toHaveBeenCalledTimes(1));
  const [, { body }] = fetchMock.mock.calls[0];
  const [event] = JSON.parse(body).events;
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].method).toBe('ReceiptScreen');
  expect(event.device).not.toHaveProperty('id');
  for (const value of Object.values(RECEIPT)) expect(body).not.toContain(value);
});

it('loads no SDK without a key', () => {
  const loadSdk = jest.fn();
  expect(startCrashReporter(loadSdk, {})).toBeNull();
  expect(loadSdk).not.toHaveBeenCalled();
});
