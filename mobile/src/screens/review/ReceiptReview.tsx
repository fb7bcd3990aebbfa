import type { ValidatedReceipt } from '@cuadre/core';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '../../components/Screen.tsx';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';
import type { RouteParams } from '../../navigation/routes.ts';
import { selectExtraction, useAppSelector, useReceiptFiles } from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { useExitGuard } from './editor/use-exit-guard.ts';
import { ReceiptEditorContext, useCreateReceiptEditor } from './editor/use-receipt-editor.ts';
import { KeyboardBar } from './KeyboardBar.tsx';
import { QueueStepper } from './QueueStepper.tsx';
import { ReadingProgress } from './ReadingProgress.tsx';
import { ReviewFooter } from './ReviewFooter.tsx';
import { ReviewForm } from './ReviewForm.tsx';
import { useFormatDestination } from '../../hooks/use-format-destination.ts';
import { useQueuePosition, type QueuePosition } from './use-queue-position.ts';
import { useReviewActions } from './use-review-actions.ts';
import { InvoicePane } from './viewer/InvoicePane.tsx';

/** The spinner shows only until the form first does, so that a retry never hides what is typed. */
function useReadingWait(receiptId: string): { isWaiting: boolean; stopWaiting: () => void } {
  const status = useAppSelector((state) => selectExtraction(state, receiptId)?.status);
  const isReading = status === 'queued' || status === 'reading';
  const [isWaiting, setIsWaiting] = useState(isReading);
  if (isWaiting && !isReading) setIsWaiting(false);
  return { isWaiting, stopWaiting: () => setIsWaiting(false) };
}

function getTitle(receipt: ValidatedReceipt, position: QueuePosition | null, t: TFunction): string {
  if (position)
    return t('review.queueTitle', { number: position.index + 1, total: position.count });
  if (receipt.awaiting === null) return receipt.counterpartyName ?? t('review.savedTitle');
  return receipt.sourceType === 'manual' ? t('review.newTitle') : t('review.title');
}

interface ReceiptReviewProps {
  receipt: ValidatedReceipt;
  params: RouteParams['Review'];
}

export function ReceiptReview({ receipt, params }: ReceiptReviewProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const formatDestination = useFormatDestination();
  const files = useReceiptFiles(receipt);
  const editor = useCreateReceiptEditor(receipt);
  const position = useQueuePosition(receipt, params);
  const actions = useReviewActions(editor, position);
  const { isWaiting, stopWaiting } = useReadingWait(receipt.id);
  const [isExpanded, setIsExpanded] = useState(false);
  useExitGuard(editor);
  useShortcut(SHORTCUTS.mainAction, isWaiting ? undefined : actions.saveReceipt);

  const pages = files.status === 'available' ? files.pages : [];
  const isLoadingPages = files.status === 'loading' && receipt.sourceType !== 'xml';
  const hasPane = pages.length > 0 || isLoadingPages || isWaiting;
  const isFormHidden = hasPane && isExpanded && !isWide;
  const footer = isKeyboardVisible ? (
    <KeyboardBar />
  ) : (
    <ReviewFooter actions={actions} hasNext={position !== null} />
  );

  return (
    <ReceiptEditorContext value={editor}>
      <Screen
        title={getTitle(receipt, position, t)}
        subtitle={formatDestination(receipt)}
        actions={position && <QueueStepper {...position} onOpen={actions.openReceipt} />}
        width={isWide && (hasPane || position) ? 'wide' : 'narrow'}
        isScrollable={false}
        footer={!isWaiting && footer}
      >
        <View className={clsx('flex-1', isWide && 'flex-row')}>
          {hasPane && (
            <InvoicePane
              pages={pages}
              isStrip={!isWide && !isExpanded && !isWaiting}
              onToggleSize={isWide || isWaiting ? undefined : () => setIsExpanded(!isExpanded)}
            />
          )}
          {isWaiting ? (
            <View className={clsx('justify-center', isWide && 'flex-1')}>
              <ReadingProgress onEnterManually={stopWaiting} />
            </View>
          ) : (
            <View
              className={clsx('flex-1', isFormHidden && 'hidden', isWide && hasPane && '-ml-4')}
            >
              <ReviewForm files={files} shouldAutoFocus={isWide && params.from === 'queue'} />
            </View>
          )}
        </View>
      </Screen>
    </ReceiptEditorContext>
  );
}
