import { canSaveDraft, listUncertainFields } from '@cuadre/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShortcutHints, type ShortcutHint } from '../../components/ShortcutHints.tsx';
import { Button, FieldMessageLine } from '../../components/ui/index.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { SHORTCUTS } from '../../hooks/use-shortcut.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { useReceiptEditor } from './editor/use-receipt-editor.ts';
import type { ReviewActions } from './use-review-actions.ts';

interface ReviewFooterProps {
  actions: ReviewActions;
  hasNext: boolean;
}

export function ReviewFooter({ actions, hasNext }: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const getErrorMessage = useErrorMessage();
  const { receipt, writeErrorCode } = useReceiptEditor();
  const isDraft = receipt.awaiting !== null;
  const saveLabel = hasNext ? t('review.saveAndNext') : t('common.save');
  const mainLabel = canSaveDraft(receipt) ? saveLabel : t('common.done');
  const hints: ShortcutHint[] = [{ ...SHORTCUTS.mainAction, label: mainLabel }];
  if (hasNext) {
    hints.push({ ...SHORTCUTS.next, label: t('review.next') });
    hints.push({ ...SHORTCUTS.previous, label: t('review.previous') });
  }
  if (listUncertainFields(receipt).length > 0) {
    hints.push({ ...SHORTCUTS.nextUncertainField, label: t('review.nextUncertainField') });
  }

  return (
    <>
      {writeErrorCode !== null && (
        <FieldMessageLine severity="error" text={getErrorMessage(writeErrorCode)} />
      )}
      <View className="flex-row items-center justify-end gap-3">
        <ShortcutHints hints={hints} />
        <Button
          variant="secondary"
          label={isDraft ? t('review.discard.action') : t('common.delete')}
          onPress={isDraft ? actions.discardReceipt : actions.deleteReceipt}
        />
        <Button
          icon={hasNext ? undefined : Check}
          label={mainLabel}
          className={isWide ? 'min-w-52' : 'flex-1'}
          onPress={actions.saveReceipt}
        />
      </View>
    </>
  );
}
