import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Modal } from 'react-native';
import { INVOICE, TestEnvironment } from '../../../../test/app/support/test-environment.ts';
import { renderApp } from '../../../../test/jest/render-app.tsx';

jest.mock('expo-document-picker');

/** Leaves the field focused, as it is when the user goes on to tap a button. */
function typeText(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
}

async function listServerReceipts({ advanceTime, environment }) {
  await advanceTime();
  return environment.account.listRecords('receipts');
}

async function renderWithPurchase() {
  const environment = new TestEnvironment();
  environment.account.createRecord('receipts', {
    ...environment.target,
    id: environment.createId(),
    counterpartyTaxId: INVOICE.issuerTaxId,
    counterpartyName: INVOICE.issuerName,
    ncf: INVOICE.ncf,
    issueDate: INVOICE.issueDate,
    amountServices: '1000.00',
    itbis: '180.00',
    expenseType: '03',
  });
  return renderApp(environment);
}

async function openSavedReceipt() {
  const app = await renderWithPurchase();
  await app.pressButton(/^606/);
  await app.pressButton(new RegExp(`^${INVOICE.issuerName}`));
  return app;
}

async function startManualEntry(app) {
  await app.pressButton('Capturar');
  await app.pressButton(/^Escribir a mano/);
}

async function captureOffline(invoice = INVOICE) {
  const app = await renderApp();
  act(() => app.device.setOnline(false));
  getDocumentAsync.mockResolvedValue({ assets: [app.device.pickFile(invoice, 'pdf')] });
  await app.pressButton('Capturar');
  await app.pressButton(/^PDF o XML/);
  await screen.findByText('Extracción pendiente');
  return app;
}

describe('a saved receipt', () => {
  test('stores an edit when the user leaves without a pause', async () => {
    const app = await openSavedReceipt();
    typeText('ITBIS', '90');
    await app.pressButton('Volver');

    expect(await listServerReceipts(app)).toMatchObject([{ itbis: '90.00' }]);
  });

  test('stores an edit when the app goes to the background', async () => {
    const app = await openSavedReceipt();
    typeText('ITBIS', '90');
    await app.sendToBackground();

    expect(await listServerReceipts(app)).toMatchObject([{ itbis: '90.00' }]);
  });

  test('stores the text of a user who types without a pause', async () => {
    const app = await openSavedReceipt();
    const name = 'Papelería Tinta';
    for (let length = 1; length <= name.length; length += 1) {
      fireEvent.changeText(screen.getByLabelText('Nombre'), name.slice(0, length));
      await act(async () => jest.advanceTimersByTime(200));
    }

    const [{ counterpartyName }] = await listServerReceipts(app);
    expect(counterpartyName).toMatch(/^Papelería/);
  });

  test('keeps its amount when the user confirms leaving with unparsable text', async () => {
    const app = await openSavedReceipt();
    typeText('ITBIS', '1.234');
    await app.pressButton('Volver');
    await app.pressButton('Salir de todos modos');

    expect(await listServerReceipts(app)).toMatchObject([{ itbis: '180.00' }]);
  });

  test('names a field with unparsable text in its summary', async () => {
    await openSavedReceipt();
    typeText('ITBIS', '1.234');
    fireEvent(screen.getByLabelText('ITBIS'), 'blur');

    expect(await screen.findByText('Revisa: ITBIS')).toBeOnTheScreen();
  });

  test('stores the day that is picked in the calendar', async () => {
    const app = await openSavedReceipt();
    await app.pressButton('Abrir el calendario');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 11, 3));
    fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Listo' }), {
      nativeEvent: {},
    });
    await app.pressButton('Volver');

    expect(await listServerReceipts(app)).toMatchObject([{ issueDate: '2026-12-03' }]);
  });

  test('shows a failed write, and stores the edit once the disk has space', async () => {
    const app = await openSavedReceipt();
    app.device.disk.isFull = true;
    typeText('ITBIS', '90');
    await screen.findByText(/^No se pudo guardar/);
    app.device.disk.isFull = false;
    await app.pressButton('Listo');

    expect(await listServerReceipts(app)).toMatchObject([{ itbis: '90.00' }]);
  });
});

describe('a manual draft', () => {
  test('recalls the supplier of a typed RNC', async () => {
    await startManualEntry(await renderWithPurchase());
    typeText('RNC o cédula', '1-30-99901-5');

    expect(await screen.findByDisplayValue(INVOICE.issuerName)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tipo de gasto: 03/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Servicios' })).toBeChecked();
  });

  test('is not saved while a field shows unparsable text', async () => {
    const app = await renderApp();
    await startManualEntry(app);
    typeText('NCF', 'B01');
    typeText('Fecha de la factura', '31/02/26');
    await app.pressButton('Guardar');

    expect(screen.getByLabelText('Fecha de la factura')).toHaveDisplayValue('31/02/26');
    expect(await listServerReceipts(app)).toEqual([]);
  });

  test('leaves nothing to review when it is left blank', async () => {
    const app = await renderApp();
    await startManualEntry(app);
    await app.pressButton('Volver');

    expect(screen.getByRole('button', { name: 'Capturar' })).toBeOnTheScreen();
    expect(screen.queryByText('1 factura por revisar')).not.toBeOnTheScreen();
  });
});

describe('a capture that awaits its extraction', () => {
  test('keeps a typed value when the reading arrives', async () => {
    const app = await captureOffline();
    typeText('Nombre', 'Mi ferretería');
    act(() => app.device.setOnline(true));
    await app.advanceTime();
    await app.pressButton('Guardar');

    expect(await listServerReceipts(app)).toMatchObject([
      { counterpartyName: 'Mi ferretería', ncf: INVOICE.ncf },
    ]);
  });

  test('is not saved empty after its reading finds nothing', async () => {
    const app = await captureOffline({});
    act(() => app.device.setOnline(true));
    await app.advanceTime();
    await app.pressButton('Guardar');

    expect(await listServerReceipts(app)).toEqual([]);
  });

  test('is still read after the main button closes it', async () => {
    const app = await captureOffline();
    await app.pressButton('Listo');
    act(() => app.device.setOnline(true));

    expect(await listServerReceipts(app)).toMatchObject([{ awaiting: 'review', ncf: INVOICE.ncf }]);
  });
});
