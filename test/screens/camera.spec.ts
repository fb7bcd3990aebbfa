import { LIMITS } from '@cuadre/core';
import { getButton, getText } from '../browser/support/actions.ts';
import { FAKE_CAMERA_FIXTURES, waitForPreview } from '../browser/support/camera.ts';
import { holdStorageLock } from '../browser/support/capture.ts';
import { test as base, expect, failStorageWrites } from './support/receipts.ts';

const test = base.extend(FAKE_CAMERA_FIXTURES);

async function takeLongReceiptPhotos(page, t, photoCount) {
  await page.getByRole('radio', { name: t('camera.modes.long') }).click();
  for (let number = 1; number <= photoCount; number += 1) {
    await getButton(page, t('camera.shoot')).click();
    await getButton(page, t('camera.removePhoto', { number })).waitFor();
  }
}

test('an unanswered permission prompt', async ({ page, t, openPath, captureStateWithText }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
  });
  await openPath('/camara/606');

  await captureStateWithText('asking', t('camera.requesting'));
});

test('a denied permission', async ({ t, openPath, captureStateWithText }) => {
  await openPath('/camara/606');

  await captureStateWithText('denied', t('camera.denied.title'));
});

test.describe('with permission', () => {
  test.use({ permissions: ['camera'] });

  test('a camera that another app holds', async ({ page, t, openPath, captureStateWithText }) => {
    await page.addInitScript(() => {
      // Only the permission request asks for `video: true`; the preview states constraints.
      navigator.mediaDevices.getUserMedia = async ({ video }) => {
        if (video === true) return new MediaStream();
        throw new DOMException('Device in use', 'NotReadableError');
      };
    });
    await openPath('/camara/606');

    await captureStateWithText('unavailable', t('camera.unavailable.title'));
  });

  test.describe('the viewfinder', () => {
    test.beforeEach(async ({ page, openPath }) => {
      await openPath('/camara/609');
      await waitForPreview(page);
    });

    test('before a photo', async ({ page, t, captureState }) => {
      await expect(getButton(page, t('camera.shoot'))).toBeEnabled();
      await captureState('single');
    });

    test('while a photo is stored', async ({ page, t, pressButton, captureState }) => {
      await holdStorageLock(page);
      await pressButton('camera.shoot');

      await expect(getButton(page, t('camera.shoot'))).toBeDisabled();
      await captureState('storing');
    });

    test('in a batch, with the torch on', async ({
      page,
      t,
      pressButton,
      captureStateWithText,
    }) => {
      await page.getByRole('radio', { name: t('camera.modes.batch') }).click();
      await pressButton('camera.shoot');
      await pressButton('camera.torchOn');

      await captureStateWithText('batch', t('common.receiptCount', { count: 1 }));
    });

    for (const [photoCount, hint] of [
      [0, 'long'],
      [2, 'nextPart'],
      [LIMITS.photosPerReceipt, 'limitReached'],
    ]) {
      test(`with ${photoCount} photos of a long receipt`, async ({
        page,
        t,
        captureStateWithText,
      }) => {
        await takeLongReceiptPhotos(page, t, photoCount);

        await captureStateWithText(`long-${photoCount}`, t(`camera.hints.${hint}`));
      });
    }

    test('closed with unsaved photos', async ({ page, t, pressButton, captureStateWithText }) => {
      await takeLongReceiptPhotos(page, t, 1);
      await pressButton('common.close');

      await captureStateWithText('discard', t('camera.discard.title'));
    });

    test('on a full disk, which keeps the photos', async ({
      page,
      t,
      pressButton,
      captureState,
    }) => {
      await takeLongReceiptPhotos(page, t, 2);
      await failStorageWrites(page);
      await pressButton('common.done');

      await expect(getText(page, t('errors.storage_write_failed'))).toBeVisible();
      await expect(getButton(page, t('camera.removePhoto', { number: 2 }))).toBeVisible();
      await captureState('disk-full');
    });
  });
});
