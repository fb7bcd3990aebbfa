import { listFilingReceipts } from '@cuadre/core';
import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ExportBar } from '../../components/ExportBar.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, FilterChips, IconButton, SearchInput } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useMonthOverview } from '../../hooks/use-month-overview.ts';
import { useOpenCapture } from '../../hooks/use-open-capture.ts';
import {
  receiptFilterSchema,
  type ReceiptFilter,
  type ScreenProps,
} from '../../navigation/routes.ts';
import { ConsumerSalesRow } from './ConsumerSalesRow.tsx';
import { filterByStatus, searchReceipts } from './filter-receipts.ts';
import { ListTotals } from './ListTotals.tsx';
import { ReceiptList } from './ReceiptList.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { useSelection } from './use-selection.ts';

export function FormListScreen({ navigation, route }: ScreenProps<'FormList'>): ReactNode {
  const { t } = useTranslation();
  const { form, filter = 'all' } = route.params;
  const month = useActiveMonth();
  const { period } = month;
  const openCapture = useOpenCapture();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const deferredFilter = useDeferredValue(filter);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const { forms, consumerSummary } = useMonthOverview(period);
  const overview = forms[form];
  const newestFirst = useMemo(
    () => listFilingReceipts(month.receipts, { form, period }).reverse(),
    [month.receipts, form, period],
  );
  const matches = useMemo(
    () => searchReceipts(newestFirst, deferredQuery),
    [newestFirst, deferredQuery],
  );
  const visibleReceipts = useMemo(
    () => filterByStatus(matches, deferredFilter),
    [matches, deferredFilter],
  );
  const visibleIds = visibleReceipts.map(({ id }) => id);
  const selection = useSelection(visibleIds);
  const hasReceipts = newestFirst.length > 0;

  const setFilter = (newFilter: ReceiptFilter): void => navigation.setParams({ filter: newFilter });
  const resetFilters = (newFilter: ReceiptFilter): void => {
    setQuery('');
    setFilter(newFilter);
  };
  const chips = receiptFilterSchema.options.map((value) => ({
    value,
    label: t(`formList.filters.${value}`),
    count: filterByStatus(matches, value).length,
  }));

  const listHeader = (
    <View className="gap-3 px-4 pb-3 pt-2">
      {overview.state !== 'empty' && <ListTotals form={form} overview={overview} />}
      {form === '607' && <ConsumerSalesRow summary={consumerSummary} />}
      {hasReceipts && (
        <>
          <SearchInput
            value={query}
            onChange={setQuery}
            placeholder={t('formList.searchPlaceholder')}
          />
          <FilterChips
            label={t('formList.filterLabel')}
            chips={chips}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </View>
  );

  const importAction = {
    icon: FileSpreadsheet,
    label: t('formList.import'),
    onPress: () => navigation.navigate('Import', { form }),
  };
  const emptyState = hasReceipts ? (
    <EmptyState
      icon={SearchX}
      title={t('formList.noMatchTitle')}
      message={t('formList.noMatchMessage')}
      action={{ label: t('formList.showAll'), onPress: () => resetFilters('all') }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('formList.emptyTitle', { form })}
      message={t(`formList.empty.${form}`)}
      action={form === '609' ? undefined : importAction}
    />
  );

  const selectionToggle = selection.isActive
    ? { icon: X, label: t('formList.endSelection'), onPress: selection.end }
    : { icon: ListChecks, label: t('formList.select'), onPress: () => selection.select([]) };

  const actionBar = selection.isActive ? (
    <SelectionBar form={form} period={period} selection={selection} visibleIds={visibleIds} />
  ) : (
    <ExportBar
      form={form}
      errorCount={overview.errorCount}
      addAction={{ icon: Camera, label: t('home.capture'), onPress: () => openCapture(form) }}
      isEmpty={overview.state === 'empty'}
      onShowErrors={filter === 'error' ? undefined : () => resetFilters('error')}
    />
  );

  return (
    <Screen
      title={`${form} · ${t(`forms.${form}`)}`}
      subtitle={month.subtitle}
      isScrollable={false}
      actions={
        (hasReceipts || selection.isActive) && <IconButton {...selectionToggle} className="-mr-2" />
      }
      // Above the keyboard, the bar would cover the search box on a small phone.
      footer={!isKeyboardVisible && actionBar}
    >
      <ReceiptList
        form={form}
        period={period}
        receipts={visibleReceipts}
        selection={selection}
        header={listHeader}
        emptyState={emptyState}
      />
    </Screen>
  );
}
