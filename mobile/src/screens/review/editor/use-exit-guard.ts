import { isBlankDraft } from '@cuadre/core';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui/index.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { discardDraft, selectReceipt, useAppStore, type AppThunk } from '../../../store/index.ts';
import type { ReceiptEditor } from './use-receipt-editor.ts';

function discardBlankDraft(receiptId: string): AppThunk {
  return async (dispatch, getState) => {
    const receipt = selectReceipt(getState(), receiptId);
    if (receipt && isBlankDraft(receipt)) await dispatch(discardDraft(receiptId));
  };
}

/** Asks before leaving with text that is not stored, and discards a draft that was left blank. */
export function useExitGuard({
  receipt,
  flushEdits,
  writeErrorCode,
  unparsableLabels,
}: ReceiptEditor): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const [label] = unparsableLabels;
  const receiptId = receipt.id;

  const confirmExit = async (): Promise<boolean> => {
    if (!selectReceipt(store.getState(), receiptId)) return true;
    if (label === undefined && (await flushEdits())) return true;
    return confirm({
      title: t('review.leave.title'),
      message:
        label === undefined
          ? t('review.leave.writeFailed')
          : t('review.leave.unparsable', { label }),
      confirmLabel: t('review.leave.confirm'),
      isDestructive: true,
    });
  };

  usePreventRemove(label !== undefined || writeErrorCode !== null, async ({ data }) => {
    if (await confirmExit()) navigation.dispatch(data.action);
  });

  useEffect(
    () => () => {
      // A blank draft that cannot be discarded stays visible in the review queue.
      flushEdits()
        .then(() => store.dispatch(discardBlankDraft(receiptId)))
        .catch(() => undefined);
    },
    [flushEdits, receiptId, store],
  );
}
