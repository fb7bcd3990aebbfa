import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../components/ui/index.ts';
import { deleteReceipts, undoDeletion, useAppDispatch } from '../store/index.ts';
import { useAction } from './use-action.ts';

type DeletionToken = Parameters<typeof undoDeletion>[0];

/** Asks for confirmation, deletes, and offers to undo. */
export function useDeleteReceipts(onDeleted: () => void): (receiptIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const undo = useAction((token: DeletionToken) => dispatch(undoDeletion(token)));

  return useAction(async (receiptIds: string[]) => {
    const count = receiptIds.length;
    const isConfirmed = await confirm({
      title: t('deleteReceipts.title', { count }),
      message: t('deleteReceipts.message'),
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
