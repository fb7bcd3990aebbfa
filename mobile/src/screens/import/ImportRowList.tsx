import { FlashList } from '@shopify/flash-list';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, FilterChips } from '../../components/ui/index.ts';
import { ImportRowCard } from './ImportRowCard.tsx';
import { addRowStatuses, ROW_FILTERS, type RowFilterName } from './row-status.ts';
import type { ImportPlan } from './use-table-import.ts';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 };

export function ImportRowList({
  plan,
  header,
}: {
  plan: ImportPlan | null;
  header?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<RowFilterName>('all');
  const rows = plan ? addRowStatuses(plan.rows, plan.changes.receipts.length) : [];
  const groups = ROW_FILTERS.map(({ name, test }) => ({ name, rows: rows.filter(test) })).filter(
    (group) => group.rows.length > 0,
  );
  const selectedGroup = groups.find(({ name }) => name === filterName) ?? groups[0];

  return (
    <FlashList
      data={selectedGroup?.rows ?? []}
      keyExtractor={(row) => String(row.number)}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      // The rows hold no controls, so the list takes the focus for scrolling by keyboard.
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      // The header's sheets are descendants, whose taps the list captures while a keyboard is open.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-4 pb-3">
          {header}
          {selectedGroup && (
            <FilterChips
              label={t('import.filters.label')}
              chips={groups.map((group) => ({
                value: group.name,
                label: t(`import.filters.${group.name}`),
                count: group.rows.length,
              }))}
              value={selectedGroup.name}
              onChange={setFilterName}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Table2}
          title={t('import.noPreview.title')}
          message={t('import.noPreview.message')}
        />
      }
    />
  );
}
