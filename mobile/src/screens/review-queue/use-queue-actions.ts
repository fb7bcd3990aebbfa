import type { DraftGroups, ValidatedReceipt } from '@cuadre/core';
import isEqual from 'fast-deep-equal';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { useToast, type Action } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import {
  moveDrafts,
  saveReceipts,
  selectDestinationMoves,
  selectPeriodMoves,
  useAppDispatch,
  useAppSelector,
  type DraftMove,
} from '../../store/index.ts';

interface QueueActions {
  /** What is left to do, in the order in which it is best done. */
  steps: Action[];
  periodMove: Required<Action> | null;
  isRunning: boolean;
}

export function useQueueActions(
  { uncertain, clean }: DraftGroups,
  openDraft: (draft: ValidatedReceipt) => void,
): QueueActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const drafts = [...uncertain, ...clean];
  const destinationMoves = useAppSelector(
    (state) => selectDestinationMoves(state, drafts),
    isEqual,
  );
  const periodMoves = useAppSelector((state) => selectPeriodMoves(state, drafts), isEqual);

  const moving = useAction(async (moves: DraftMove[]) => {
    const skippedCount = await dispatch(moveDrafts(moves));
    if (skippedCount > 0)
      showToast({ tone: 'error', message: t('queue.notMoved', { count: skippedCount }) });
    else showToast({ message: t('queue.moved', { count: moves.length }) });
  });

  const accepting = useAction(async () => {
    await dispatch(saveReceipts(clean.map(({ id }) => id)));
    confirmWithHaptics();
    showToast({ message: t('queue.accepted', { count: clean.length }) });
  });

  const steps: Action[] = [];
  const [firstUncertain] = uncertain;
  if (destinationMoves.length > 0) {
    steps.push({
      icon: ArrowRightLeft,
      label: t('queue.move', { count: destinationMoves.length }),
      onPress: () => moving.run(destinationMoves),
    });
  }
  if (clean.length > 0) {
    steps.push({
      icon: CheckCheck,
      label: t('queue.accept', { count: clean.length }),
      onPress: accepting.run,
    });
  }
  if (firstUncertain) {
    steps.push({
      icon: Eye,
      label: t('queue.review', { count: uncertain.length }),
      onPress: () => openDraft(firstUncertain),
    });
  }

  const periodMove = {
    icon: CalendarClock,
    label: t('queue.moveToPeriod', { count: periodMoves.length }),
    onPress: () => moving.run(periodMoves),
  };
  return {
    steps,
    periodMove: periodMoves.length > 0 ? periodMove : null,
    isRunning: moving.isRunning || accepting.isRunning,
  };
}
