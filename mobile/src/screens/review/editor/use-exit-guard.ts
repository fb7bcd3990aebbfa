import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui/index.ts';
import { useUnloadGuard } from '../../../hooks/use-unload-guard.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { selectReceipt, useAppStore } from '../../../store/index.ts';
import type { ReceiptEditor } from './use-receipt-editor.ts';

/** Asks before the user leaves the screen, or the browser's page, with text that is not stored. */
export function useExitGuard({
  receipt,
  flushEdits,
  hasQueuedEdits,
  writeErrorCode,
  unparsableInputs,
}: ReceiptEditor): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const label = unparsableInputs[0]?.label;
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

  useUnloadGuard(() => label !== undefined || hasQueuedEdits());
}
