import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../components/ui/index.ts';
import { repairStorage, useAppDispatch, type RepairLoss } from '../store/index.ts';
import { useAction, type AsyncAction } from './use-action.ts';

function describeLoss(loss: RepairLoss, t: TFunction): string {
  if (loss.scope === 'device') return t('repair.deviceMessage');
  const { lostChangeCount: count, isFileIndexCorrupt } = loss;
  const paragraphs: string[] = [
    t('repair.accountMessage'),
    count > 0 ? t('repair.lostChanges', { count }) : t('repair.noLostChanges'),
  ];
  if (isFileIndexCorrupt) paragraphs.push(t('repair.fileIndex'));
  return paragraphs.join('\n\n');
}

/** Says what a repair would lose, and runs it once the user confirms. */
export function useRepairStorage(): AsyncAction<[]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  const confirmLoss = (loss: RepairLoss): Promise<boolean> =>
    confirm({
      title: t('repair.confirmTitle'),
      message: describeLoss(loss, t),
      confirmLabel: t('repair.confirmAction'),
    });

  return useAction(async () => {
    if (await dispatch(repairStorage(confirmLoss))) showToast({ message: t('repair.done') });
  });
}
