import type { FilingKey, ValidatedReceipt } from '@cuadre/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDeleteReceipts } from '../../hooks/use-delete-receipts.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { SwipeableReceiptRow } from './SwipeableReceiptRow.tsx';
import type { Selection } from './use-selection.ts';

interface ReceiptListProps extends FilingKey {
  receipts: ValidatedReceipt[];
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ReceiptList({
  form,
  period,
  receipts,
  selection,
  header,
  emptyState,
}: ReceiptListProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl();
  const deleteReceipts = useDeleteReceipts(selection.end);

  // Stable callbacks let a row skip rendering while the user types in the search box.
  const toggleReceipt = useLatestCallback(selection.toggle);
  const deleteReceipt = useLatestCallback((receiptId: string) => deleteReceipts([receiptId]));
  const pressReceipt = useLatestCallback((receiptId: string) => {
    if (selection.isActive) selection.toggle(receiptId);
    else navigation.navigate('Review', { receiptId });
  });

  const getOriginNote = (receipt: ValidatedReceipt): string | undefined => {
    // A note would replace the text of the issue.
    if (receipt.issues.length > 0) return undefined;
    if (receipt.form !== form) return t('formList.otherForm', { form: receipt.form });
    if (receipt.period === period) return undefined;
    return t('formList.otherPeriod', { period: formatPeriod(receipt.period) });
  };

  return (
    <FlashList
      data={receipts}
      keyExtractor={(receipt) => receipt.id}
      renderItem={({ item }) => (
        <SwipeableReceiptRow
          receipt={item}
          note={getOriginNote(item)}
          isSelected={selection.isActive ? selection.ids.has(item.id) : undefined}
          onPress={pressReceipt}
          onLongPress={toggleReceipt}
          onDelete={deleteReceipt}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
    />
  );
}
