import type { Receipt } from '@cuadre/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../components/ui/index.ts';
import {
  deleteReceipts,
  selectReceipt,
  undoDeletion,
  useAppDispatch,
  useAppStore,
} from '../store/index.ts';
import { useAction } from './use-action.ts';

function describeDeletion(receipts: Receipt[], t: TFunction): string {
  const onlyReceipt = receipts.length === 1 ? receipts[0] : undefined;
  const name = [onlyReceipt?.counterpartyName, onlyReceipt?.ncf].filter(Boolean).join(' · ');
  const hasFile = receipts.some(({ fileHash }) => fileHash !== null);
  return [name, hasFile && t('deleteReceipts.fileMessage'), t('deleteReceipts.message')]
    .filter(Boolean)
    .join('\n\n');
}

type DeletionToken = Parameters<typeof undoDeletion>[0];

/** Asks for confirmation, deletes, and offers to undo. */
export function useDeleteReceipts(onDeleted: () => void): (receiptIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const undo = useAction((token: DeletionToken) => dispatch(undoDeletion(token)));

  return useAction(async (receiptIds: string[]) => {
    const count = receiptIds.length;
    const isConfirmed = await confirm({
      title: t('deleteReceipts.title', { count }),
      message: describeDeletion(
        receiptIds.flatMap((id) => selectReceipt(store.getState(), id) ?? []),
        t,
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const token = await dispatch(deleteReceipts(receiptIds));
    showToast({
      message: t('deleteReceipts.done', { count }),
      action: { label: t('common.undo'), onPress: () => undo.run(token) },
    });
    onDeleted();
  }).run;
}
