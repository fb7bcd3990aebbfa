import type { ReceiptForm } from '@cuadre/core';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui/index.ts';
import { useUnloadGuard } from '../../hooks/use-unload-guard.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { AppError, useServices, type PickedFile } from '../../services/index.ts';
import type { Capture, NamedCaptureResult } from '../capture/use-capture.ts';

export const CAMERA_MODES = ['single', 'batch', 'long'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

export interface CameraSession {
  mode: CameraMode;
  /** The receipts stored since the camera opened. */
  receiptCount: number;
  /** The photos of a long receipt that is not stored yet. */
  pendingPhotos: readonly PickedFile[];
  addPhoto: (photo: PickedFile) => Promise<void>;
  removePhoto: (photo: PickedFile) => Promise<void>;
  changeMode: (mode: CameraMode) => Promise<void>;
  finishSession: () => Promise<void>;
}

export function useCameraSession(form: ReceiptForm, capture: Capture): CameraSession {
  const { t } = useTranslation();
  const { pickedFiles } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [mode, setMode] = useState<CameraMode>('single');
  const [results, setResults] = useState<NamedCaptureResult[]>([]);
  const [pendingPhotos, setPendingPhotos] = useState<PickedFile[]>([]);

  useUnloadGuard(() => pendingPhotos.length > 0);
  usePreventRemove(pendingPhotos.length > 0, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('camera.discard.title'),
      message: t('camera.discard.message'),
      confirmLabel: t('camera.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.dispatch(data.action);
    await Promise.allSettled(pendingPhotos.map((photo) => pickedFiles.deleteTemporaryCopy(photo)));
  });

  /** Stores `photos` as one receipt, and returns the results of the whole session. */
  const storeReceipt = async (photos: PickedFile[]): Promise<NamedCaptureResult[]> => {
    if (photos.length === 0) return results;
    // Before the write, so that `usePreventRemove` is off when the results open.
    setPendingPhotos([]);
    const newResults = await capture.storeReceipts(form, [photos]);
    const [result] = newResults;
    if (result?.status === 'rejected') {
      setPendingPhotos(pendingPhotos);
      throw new AppError(result.errorCode, 'captureReceipts rejected the photos');
    }
    const allResults = [...results, ...newResults];
    setResults(allResults);
    return allResults;
  };

  return {
    mode,
    receiptCount: results.length,
    pendingPhotos,
    async addPhoto(photo) {
      if (mode === 'long') return setPendingPhotos([...pendingPhotos, photo]);
      const allResults = await storeReceipt([photo]);
      if (mode === 'single') capture.showResults(allResults);
    },
    async removePhoto(photo) {
      setPendingPhotos(pendingPhotos.filter((other) => other !== photo));
      await pickedFiles.deleteTemporaryCopy(photo);
    },
    async changeMode(nextMode) {
      if (nextMode !== mode) await storeReceipt(pendingPhotos);
      setMode(nextMode);
    },
    async finishSession() {
      capture.showResults(await storeReceipt(pendingPhotos));
    },
  };
}
