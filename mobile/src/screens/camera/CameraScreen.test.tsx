import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';
import { INVOICE } from '../../../../test/app/support/test-environment.ts';
import { renderApp } from '../../../../test/jest/render-app.tsx';

const BLOCKED = { granted: false, canAskAgain: false };

async function openCamera(permission) {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(permission);
  const app = await renderApp();
  await app.pressButton('Capturar');
  await app.pressButton('Tomar foto');
  return app;
}

async function selectMode(name) {
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

test('a blocked camera is explained, and the gallery and PDFs are offered', async () => {
  await openCamera(BLOCKED);

  expect(screen.getByText('Cuadre no tiene permiso para usar la cámara')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Galería/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^PDF o XML/ })).toBeOnTheScreen();
});

test('a blocked camera leads to the system settings', async () => {
  const { pressButton } = await openCamera(BLOCKED);
  await pressButton('Abrir los ajustes');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('batch mode counts each photo as a receipt, and ends in the review queue', async () => {
  const { device, pressButton } = await openCamera({ granted: true });
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValueOnce(device.pickFile(INVOICE))
    .mockResolvedValueOnce(device.pickFile({ ...INVOICE, ncf: 'B0100000002' }));
  await selectMode('Varias');
  await pressButton('Tomar foto');
  await pressButton('Tomar foto');
  expect(screen.getByText('2 facturas')).toBeOnTheScreen();

  await pressButton('Listo');
  expect(await screen.findByRole('button', { name: 'Aceptar 2 sin dudas' })).toBeOnTheScreen();
});

test('a long receipt keeps its photos when they cannot be stored', async () => {
  const { device, pressButton } = await openCamera({ granted: true });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(device.pickFile(INVOICE));
  await selectMode('Factura larga');
  await pressButton('Tomar foto');
  device.disk.isFull = true;
  await pressButton('Listo');

  expect(screen.getByRole('button', { name: 'Quitar la foto 1' })).toBeOnTheScreen();
});
