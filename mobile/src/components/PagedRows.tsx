import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from './ui/index.ts';

const PAGE_SIZE = 50;

interface Pagination<Item> {
  visibleItems: readonly Item[];
  /** Null once every item is visible. */
  moreButton: ReactNode;
}

export function usePagination<Item>(
  items: readonly Item[],
  initialCount: number,
): Pagination<Item> {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton:
      nextCount > 0 ? (
        <Button
          variant="ghost"
          isCompact
          label={t('pagedRows.showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      ) : null,
  };
}

interface PagedRowsProps<Item> {
  title?: string;
  items: readonly Item[];
  /** Must give each row a key. */
  renderRow: (item: Item) => ReactNode;
  initialCount?: number;
}

/** A group of rows within a scrolling page, which shows its first few. It is absent when empty. */
export function PagedRows<Item>({
  title,
  items,
  renderRow,
  initialCount = 5,
}: PagedRowsProps<Item>): ReactNode {
  const { visibleItems, moreButton } = usePagination(items, initialCount);
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {visibleItems.map(renderRow)}
      {moreButton}
    </RowGroup>
  );
}
