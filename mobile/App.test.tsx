import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { colorScheme, StyleSheet as NativeWindStyleSheet } from 'nativewind';
import { AppRegistry } from 'react-native';
import { INVOICE, TestEnvironment } from '../test/app/support/test-environment.ts';
import { renderApp } from '../test/jest/render-app.tsx';
import { installTextDecoder } from './platform/phone/text-decoder.ts';
import { PALETTES } from './src/theme/tokens.ts';

// `npm test` runs this file twice: with the iOS preset and with the Android preset.

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
// Jest cannot run a dynamic import.
jest.mock('./src/store/spreadsheets/load-spreadsheets.ts', () => ({
  loadSpreadsheets: async () => jest.requireActual('@cuadre/core/spreadsheets'),
}));

const BROWSER_ONLY_CLASS = /^(web:|lucide)/;
const FOREIGN_SUPPLIER = 'Northern Harbor Software LLC';
const CSV_TEXT = 'RNC,NCF,Fecha,Subtotal,ITBIS\n130999015,B0100000077,15/12/2026,1000.00,180.00\n';

const PHONE_SERVICES = {
  biometricLock: { isAvailable: async () => true, authenticate: async () => true },
  billing: {
    storeId: 'apple',
    getPlans: async () => [{ planId: 'pro', displayPrice: 'US$9.99' }],
    observePurchases: () => () => undefined,
  },
};

/** A heading, and the buttons that lead to it from Home. The screens on the way stay mounted. */
const SCREENS = [
  ['Cambiar de negocio', [/^Cambiar de negocio/]],
  ['606 · Compras', ['Capturar', 'Tomar foto']],
  ['Revisar factura', ['Capturar', /^Galería/]],
  ['Por revisar', [/^1 factura por revisar/]],
  ['Retenciones', [/^606/, new RegExp(`^${INVOICE.issuerName}`), /^Más detalles/]],
  [FOREIGN_SUPPLIER, [/^609/, new RegExp(`^${FOREIGN_SUPPLIER}`)]],
  ['Exportar 606', [/^606/, 'Exportar']],
  ['Ventas de consumo', [/^607/, /^Ventas de consumo/]],
  ['NCF anulado', [/^608/, 'Agregar']],
  ['Anexo A', ['Anexo A']],
  ['Importar Excel', ['Importar Excel']],
  ['Vista previa', ['Importar Excel', 'Elegir archivo']],
  ['Paquete del mes', ['Paquete del mes']],
  ['Tablero de clientes', ['Tablero de clientes']],
  ['Planes', ['Ajustes', /^Plan /]],
  ['Datos del negocio', ['Ajustes', /^Datos del negocio/]],
  ['Clientes', ['Ajustes', /^Clientes/]],
  ['Sincronización', ['Ajustes', /^Sincronización/]],
  ['¿Eliminar tu cuenta?', ['Ajustes', /^Eliminar mi cuenta/]],
];

function createEnvironmentWithReceipts() {
  const environment = new TestEnvironment('accountant');
  const purchase = {
    ...environment.target,
    counterpartyTaxId: INVOICE.issuerTaxId,
    counterpartyName: INVOICE.issuerName,
    ncf: 'B0100000009',
    issueDate: INVOICE.issueDate,
    amountGoods: INVOICE.subtotal,
    itbis: INVOICE.itbis,
  };
  const receipts = [
    purchase,
    { ...purchase, form: '607', awaiting: 'review' },
    { ...environment.target, form: '609', counterpartyName: FOREIGN_SUPPLIER },
  ];
  for (const receipt of receipts) {
    environment.account.createRecord('receipts', { ...receipt, id: environment.createId() });
  }
  environment.addBusiness({ name: 'Panadería La Espiga SRL', taxId: '131246753' });
  return environment;
}

function mockPickers(device) {
  const csvFile = { uri: 'file:///cache/compras.csv', name: 'compras.csv' };
  device.disk.temporaryFiles.set(csvFile.uri, new TextEncoder().encode(CSV_TEXT));
  getDocumentAsync.mockResolvedValue({ assets: [csvFile] });
  launchImageLibraryAsync.mockResolvedValue({ assets: [device.pickFile(INVOICE)] });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
}

function listNativeViews() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

function listClassNames(elements) {
  return elements
    .flatMap(({ props }) => (props.className ? props.className.split(' ') : []))
    .filter((className) => !BROWSER_ONLY_CLASS.test(className));
}

function listUnsupportedClasses() {
  return listClassNames(screen.UNSAFE_root.findAll(() => true)).filter((className) => {
    const style = NativeWindStyleSheet.getGlobalStyle(className);
    return !style || style.warnings;
  });
}

/** NativeWind removes `className` from the components that it can style. */
function listUnappliedClasses() {
  return listClassNames(listNativeViews());
}

function listStringsOutsideText() {
  return listNativeViews()
    .filter(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

function expectValidNativeTree() {
  expect(listUnsupportedClasses()).toEqual([]);
  expect(listUnappliedClasses()).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
}

beforeAll(installTextDecoder);

test("the entry starts on the phone's own adapters, and shows Sign-in", async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://cuadre.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index.ts');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Entrar con tu correo' })).toBeOnTheScreen();
});

test.each(SCREENS)('renders "%s" after pressing %p', async (heading, buttonNames) => {
  const app = await renderApp(createEnvironmentWithReceipts(), PHONE_SERVICES);
  mockPickers(app.device);
  for (const buttonName of buttonNames) await app.pressButton(buttonName);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expectValidNativeTree();
});

test('renders the setup of an account without a business', async () => {
  const environment = new TestEnvironment();
  environment.email = 'nuevo@cuadre.test';
  await renderApp(environment);

  expect(await screen.findByRole('heading', { name: 'Tu negocio' })).toBeOnTheScreen();
  expectValidNativeTree();
});

test('renders Sign-in, and leaves it when a redirect arrives later', async () => {
  const signInFlow = {
    openSignInPage: async () => null,
    consumeRedirect: async () => null,
    subscribe: jest.fn(),
  };
  const { environment, advanceTime } = await renderApp(new TestEnvironment(), { signInFlow });
  expectValidNativeTree();

  signInFlow.consumeRedirect = async () =>
    environment.server.createSessionRequest(environment.email);
  const [notifyRedirect] = signInFlow.subscribe.mock.lastCall;
  notifyRedirect();
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Capturar' })).toBeOnTheScreen();
});

test.each(['dark', 'light'])('styles a card with the %s palette', async (scheme) => {
  await renderApp();
  act(() => colorScheme.set(scheme));

  expect(screen.getByRole('button', { name: /^606/ })).toHaveStyle({
    backgroundColor: PALETTES[scheme].card.toLowerCase(),
    borderColor: PALETTES[scheme].hairline.toLowerCase(),
    borderWidth: 1,
  });
});
