import { listUncertainFields } from '@cuadre/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from '../../components/ui/index.ts';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';
import type { ReceiptFiles } from '../../store/index.ts';
import { useReceiptEditor } from './editor/use-receipt-editor.ts';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar.tsx';
import { ArchiveSection } from './sections/ArchiveSection.tsx';
import { DomesticSections } from './sections/DomesticSections.tsx';
import { ForeignSections } from './sections/ForeignSections.tsx';
import { MoreDetails } from './sections/MoreDetails.tsx';
import { DestinationSuggestion, PeriodSuggestion } from './sections/MoveSuggestions.tsx';
import { ReadingBanners } from './sections/ReadingBanners.tsx';
import { SummaryCard } from './sections/SummaryCard.tsx';

/** Space under a focused field for three lines of its issue. */
const ISSUE_HEIGHT = 68;

interface ReviewFormProps {
  files: ReceiptFiles;
  /** Focuses the first uncertain field on mount. */
  shouldAutoFocus: boolean;
}

export function ReviewForm({ files, shouldAutoFocus }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const { receipt, unparsableInputs, focusNextField, scrollRef, contentRef } = useReceiptEditor();
  const isSaved = receipt.awaiting === null;
  // An unread PDF has no picture, so the user opens the file to type from it.
  const isFileFirst =
    !isSaved && receipt.extractionConfidence === null && receipt.sourceType === 'pdf';

  const focusNextUncertainField = (): void =>
    focusNextField([
      ...listUncertainFields(receipt),
      ...unparsableInputs.map(({ field }) => field),
    ]);
  useShortcut(SHORTCUTS.nextUncertainField, focusNextUncertainField);

  const handleMount = useEffectEvent(() => {
    if (shouldAutoFocus) focusNextUncertainField();
  });
  useEffect(() => handleMount(), []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      style={{ flex: 1 }}
      bottomOffset={KEYBOARD_BAR_HEIGHT + ISSUE_HEIGHT}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} className="w-full max-w-narrow gap-3 self-center px-4 pb-6">
        {(isSaved || receipt.extractionConfidence !== null) && (
          <SummaryCard onShowUncertainField={focusNextUncertainField} />
        )}
        <DestinationSuggestion />
        <ReadingBanners />
        {isFileFirst && <ArchiveSection files={files} />}
        <PeriodSuggestion />
        {receipt.form === '609' ? <ForeignSections /> : <DomesticSections />}
        <MoreDetails />
        {!isFileFirst && <ArchiveSection files={files} />}
        {isSaved && (
          <Text variant="caption" tone="muted" className="text-center">
            {t('review.autosaved')}
          </Text>
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}
