import {
  formatAmount,
  formatDay,
  ZERO,
  type Filing,
  type Language,
  type LayoutColumn,
} from '@cuadre/core';
import { clsx } from 'clsx';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { usePagination } from '../../components/PagedRows.tsx';
import { Card, Text } from '../../components/ui/index.ts';
import { WorkbookButton } from '../../components/WorkbookButton.tsx';
import { useLanguage } from '../../i18n/hooks.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';

const INITIAL_ROW_COUNT = 8;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 20;
const HEADER_LINE_COUNT = 3;
/** A longer name wraps, so that it does not push the amounts out of view. */
const MAX_CHARACTER_COUNT = 22;

/** A phone has room for about three columns, so these come first there. */
const KEY_COLUMN_IDS = ['ncf', 'documentNumber', 'amount', 'itbis'];

interface PreviewColumn extends LayoutColumn {
  index: number;
  characterCount: number;
}

function formatCell(cell: string | null | undefined, { type }: LayoutColumn): string {
  if (!cell) return '';
  if (type === 'amount') return formatAmount(cell);
  return type === 'date' ? formatDay(cell) : cell;
}

/** Lists the columns that hold a value in some row, each as wide as its longest text. */
function listUsedColumns({ columns, rows }: Filing, language: Language): PreviewColumn[] {
  return columns.flatMap((column, index) => {
    const cells = rows.map((row) => row.cells[index]).filter((cell) => cell && cell !== ZERO);
    if (cells.length === 0) return [];
    const label = column.label[language];
    const characterCount = [
      ...label.split(/[ /]/),
      ...cells.map((cell) => formatCell(cell, column)),
    ].reduce((longest, text) => Math.max(longest, text.length), label.length / HEADER_LINE_COUNT);
    return [{ ...column, index, characterCount: Math.min(characterCount, MAX_CHARACTER_COUNT) }];
  });
}

function moveKeyColumnsFirst(columns: readonly PreviewColumn[]): PreviewColumn[] {
  const isKeyColumn = ({ id }: PreviewColumn): boolean => KEY_COLUMN_IDS.includes(id);
  return [...columns.filter(isKeyColumn), ...columns.filter((column) => !isKeyColumn(column))];
}

function Cell({
  column,
  text,
  isHeader = false,
}: {
  column: PreviewColumn;
  text: string;
  isHeader?: boolean;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = column.characterCount * CHARACTER_WIDTH * fontScale + CELL_PADDING;
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      className={clsx('grow p-2', isHeader && 'justify-end')}
      style={{ width }}
    >
      <Text
        variant={isHeader ? 'tag' : 'caption'}
        tone={isHeader ? 'muted' : 'primary'}
        isNumeric={!isHeader}
        className={clsx(column.type === 'amount' && 'text-right')}
      >
        {text}
      </Text>
    </View>
  );
}

export function FilingPreview({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const usedColumns = useMemo(() => listUsedColumns(filing, language), [filing, language]);
  const isWide = useIsWideLayout();
  const columns = isWide ? usedColumns : moveKeyColumnsFirst(usedColumns);
  const { visibleItems, moreButton } = usePagination(filing.rows, INITIAL_ROW_COUNT);
  return (
    <Card title={t('export.preview.title')}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        className="-mx-4"
        contentContainerClassName="grow"
      >
        <View role="table" aria-label={t('export.preview.title')} className="grow">
          <View role="row" className="flex-row bg-subtle px-2">
            {columns.map((column) => (
              <Cell
                key={column.id}
                isHeader
                column={column}
                text={column.label[language].replaceAll('/', '/ ')}
              />
            ))}
          </View>
          {visibleItems.map(({ recordId, cells }) => (
            <View key={recordId} role="row" className="flex-row border-b border-hairline px-2">
              {columns.map((column) => (
                <Cell
                  key={column.id}
                  column={column}
                  text={formatCell(cells[column.index], column)}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {moreButton && <View className="-my-3">{moreButton}</View>}
      <View className={clsx('gap-3', isWide && 'flex-row items-center justify-end')}>
        {columns.length < filing.columns.length && (
          <Text variant="caption" tone="muted" className="grow">
            {t('export.preview.hiddenColumns', { total: filing.columns.length })}
          </Text>
        )}
        <WorkbookButton filing={filing} />
      </View>
    </Card>
  );
}
