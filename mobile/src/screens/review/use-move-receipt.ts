import type { Receipt, ReceiptPatch } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { selectReceipt, updateReceipt, useAppStore } from '../../store/index.ts';
import { useReceiptEditor } from './editor/use-receipt-editor.ts';
import { useFormatDestination } from '../../hooks/use-format-destination.ts';

type CreatePatch = (receipt: Receipt) => ReceiptPatch;

/**
 * Returns a function that moves the receipt to another business, form or month. A move can be
 * refused, so it bypasses autosave; `createPatch` receives the receipt with every edit stored.
 */
export function useMoveReceipt(): (createPatch: CreatePatch) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const formatDestination = useFormatDestination();
  const {
    receipt: { id },
    finishEditing,
  } = useReceiptEditor();

  return useAction(async (createPatch: CreatePatch) => {
    const receipt = (await finishEditing()) && selectReceipt(store.getState(), id);
    if (!receipt) return;
    const patch = createPatch(receipt);
    await store.dispatch(updateReceipt(id, patch));
    showToast({
      message: t('review.move.done', { destination: formatDestination({ ...receipt, ...patch }) }),
    });
  }).run;
}
