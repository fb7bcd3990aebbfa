import { getButton, getText, getTextbox, openHome } from './support/actions.ts';
import { FAKE_CAMERA_FIXTURES, waitForPreview } from './support/camera.ts';
import { openCapture } from './support/capture.ts';
import { test as base, expect } from './support/fixtures.ts';

const test = base.extend(FAKE_CAMERA_FIXTURES);

async function openCamera(page) {
  await openCapture(page);
  await getButton(page, 'Tomar foto').click();
}

test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });

  test.beforeEach(async ({ page, server }) => {
    await openHome(page, server);
    await openCamera(page);
    await waitForPreview(page);
  });

  test('acceptance 2: a photographed invoice is prefilled, and saving it uses one receipt', async ({
    page,
  }) => {
    await getButton(page, 'Tomar foto').click();

    await expect(getTextbox(page, 'RNC o cédula')).toHaveValue('130999015');
    await expect(getTextbox(page, 'NCF')).toHaveValue('B0100004271');
    await expect(getTextbox(page, 'Fecha de la factura')).toHaveValue('15/12/2026');
    await expect(getTextbox(page, 'Monto sin impuestos')).toHaveValue('1,000.00');
    await expect(getTextbox(page, 'ITBIS')).toHaveValue('180.00');

    await getButton(page, 'Guardar').click();
    await expect(getText(page, '1/5')).toBeVisible();
  });

  test('the photos of a long receipt become one receipt with several pages', async ({ page }) => {
    await page.getByRole('radio', { name: 'Factura larga' }).click();
    await getButton(page, 'Tomar foto').click();
    await getText(page, '1 de 6 fotos').waitFor();
    await getButton(page, 'Tomar foto').click();
    await getText(page, '2 de 6 fotos').waitFor();
    await getButton(page, 'Listo').click();

    await expect(getTextbox(page, 'NCF')).toHaveValue('B0100004271');
    await getButton(page, 'Ver la factura completa').click();
    await expect(getText(page, '1 de 2')).toBeVisible();
  });
});

test('a denied camera is explained, and the other sources are offered', async ({
  page,
  server,
}) => {
  await openHome(page, server);
  await openCamera(page);

  await expect(getText(page, 'Cuadre no tiene permiso para usar la cámara')).toBeVisible();
  await expect(getButton(page, /^Galería/)).toBeVisible();
  await expect(getButton(page, /^PDF o XML/)).toBeVisible();
});
