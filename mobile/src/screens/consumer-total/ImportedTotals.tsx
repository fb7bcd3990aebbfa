import { formatMoney, formatTimestamp, getSummaryTotal, type ConsumerTotal } from '@cuadre/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Banner, IconButton, Row } from '../../components/ui/index.ts';

interface ImportedTotalsProps {
  totals: readonly ConsumerTotal[];
  overlappingTotals: readonly ConsumerTotal[];
  onDelete: (id: string) => void;
}

interface ImportedTotalRowProps extends Pick<ImportedTotalsProps, 'onDelete'> {
  total: ConsumerTotal;
  isOverlapping: boolean;
}

function ImportedTotalRow({ total, isOverlapping, onDelete }: ImportedTotalRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, createdAt, invoiceCount, ncfRanges } = total;
  const amount = formatMoney(getSummaryTotal(total));
  const outerNcfs = new Set([ncfRanges[0]?.first, ncfRanges.at(-1)?.last]);
  const descriptionLines = [
    `${t('common.receiptCount', { count: invoiceCount })} · ${formatTimestamp(createdAt)}`,
    [...outerNcfs].join(' – '),
  ];
  return (
    <Row
      icon={FileSpreadsheet}
      title={isOverlapping ? t('consumerTotal.overlap.row', { amount }) : amount}
      description={descriptionLines.join('\n')}
      isDestructive={isOverlapping}
      trailing={
        <IconButton
          icon={Trash}
          label={t('consumerTotal.deleteImport')}
          onPress={() => onDelete(id)}
        />
      }
    />
  );
}

export function ImportedTotals({
  totals,
  overlappingTotals,
  onDelete,
}: ImportedTotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {overlappingTotals.length > 0 && (
        <Banner
          tone="error"
          title={t('consumerTotal.overlap.title')}
          message={t('consumerTotal.overlap.message')}
        />
      )}
      <PagedRows
        title={t('consumerTotal.imported')}
        items={totals}
        renderRow={(total) => (
          <ImportedTotalRow
            key={total.id}
            total={total}
            isOverlapping={overlappingTotals.includes(total)}
            onDelete={onDelete}
          />
        )}
      />
    </>
  );
}
