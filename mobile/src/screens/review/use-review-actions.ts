import { canSaveDraft, isBlankDraft, listEnteredFields } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useDeleteReceipts } from '../../hooks/use-delete-receipts.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { discardDraft, saveReceipts, selectReceipt, useAppStore } from '../../store/index.ts';
import type { ReceiptEditor } from './editor/use-receipt-editor.ts';
import type { QueuePosition } from './use-queue-position.ts';
import { useSavedToast } from './use-saved-toast.ts';

export interface ReviewActions {
  /** Saves a draft. Any other receipt is only closed, because its edits are stored already. */
  saveReceipt: () => void;
  discardReceipt: () => void;
  deleteReceipt: () => void;
  openReceipt: (receiptId: string) => void;
}

export function useReviewActions(
  editor: ReceiptEditor,
  position: QueuePosition | null,
): ReviewActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const showSavedToast = useSavedToast();
  const { run } = useAction((task: () => Promise<void>) => task());
  const { id } = editor.receipt;

  const leaveReceipt = (): void => {
    if (position) navigation.setParams({ receiptId: position.nextId });
    else navigation.goBack();
  };

  const saveReceipt = async (): Promise<void> => {
    const receipt = (await editor.finishEditing()) && selectReceipt(store.getState(), id);
    if (!receipt) return;
    if (!canSaveDraft(receipt)) return navigation.goBack();
    if (receipt.extractionConfidence === null && listEnteredFields(receipt).length === 0) {
      return showToast({ tone: 'info', message: t('review.nothingToSave') });
    }
    await store.dispatch(saveReceipts([id]));
    showSavedToast(receipt);
    leaveReceipt();
  };

  const discardReceipt = async (): Promise<void> => {
    await editor.flushEdits();
    const receipt = selectReceipt(store.getState(), id);
    if (receipt && isBlankDraft(receipt)) return leaveReceipt();
    const isConfirmed = await confirm({
      title: t('review.discard.title'),
      message: t('review.discard.message'),
      confirmLabel: t('review.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.dispatch(discardDraft(id));
    leaveReceipt();
  };

  const deleteReceipts = useDeleteReceipts(leaveReceipt);
  const deleteReceipt = async (): Promise<void> => {
    await editor.flushEdits();
    await deleteReceipts([id]);
  };

  const openReceipt = async (receiptId: string): Promise<void> => {
    if (await editor.finishEditing()) navigation.setParams({ receiptId });
  };

  return {
    saveReceipt: () => run(saveReceipt),
    discardReceipt: () => run(discardReceipt),
    deleteReceipt: () => run(deleteReceipt),
    openReceipt: (receiptId) => run(() => openReceipt(receiptId)),
  };
}
