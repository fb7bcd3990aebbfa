import type { Period, ReceiptForm, ReceiptPatch } from '@cuadre/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Checkbox, Text, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useDeleteReceipts } from '../../hooks/use-delete-receipts.ts';
import { updateReceipts, useAppDispatch } from '../../store/index.ts';
import { BulkEditSheet } from './BulkEditSheet.tsx';
import type { Selection } from './use-selection.ts';

interface SelectionBarProps {
  form: ReceiptForm;
  period: Period;
  selection: Selection;
  visibleIds: string[];
}

export function SelectionBar({
  form,
  period,
  selection,
  visibleIds,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deleteReceipts = useDeleteReceipts(selection.end);
  const [isEditing, setIsEditing] = useState(false);
  const selectedIds = [...selection.ids];
  const count = selectedIds.length;

  const applyPatch = useAction(async (patch: ReceiptPatch) => {
    setIsEditing(false);
    await dispatch(updateReceipts(selectedIds, patch));
    showToast({ message: t('formList.changed', { count }) });
    selection.end();
  });

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Checkbox
            label={t('formList.selectAll')}
            isChecked={count > 0 && count === visibleIds.length}
            onChange={(isChecked) => selection.select(isChecked ? visibleIds : [])}
          />
        </View>
        <Text variant="label">{t('formList.selectedCount', { count })}</Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          className="flex-1"
          isDisabled={count === 0}
          onPress={() => deleteReceipts(selectedIds)}
        />
        <Button
          icon={Pencil}
          label={t('formList.change')}
          className="flex-1"
          isDisabled={count === 0}
          isLoading={applyPatch.isRunning}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && (
        <BulkEditSheet
          form={form}
          period={period}
          receiptCount={count}
          onApply={applyPatch.run}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
