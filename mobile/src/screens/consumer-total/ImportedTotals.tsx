import { formatMoney, formatTimestamp, getSummaryTotal, type ConsumerTotal } from '@cuadre/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Badge, Banner, IconButton, Text } from '../../components/ui/index.ts';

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
  const outerNcfs = new Set([ncfRanges[0]?.first, ncfRanges.at(-1)?.last]);
  return (
    <View className="flex-row items-center py-3 pl-4 pr-2">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" isNumeric>
            {formatMoney(getSummaryTotal(total))}
          </Text>
          {isOverlapping && <Badge tone="error" label={t('consumerTotal.overlap.badge')} />}
        </View>
        <Text variant="small" tone="secondary">
          {`${t('common.receiptCount', { count: invoiceCount })} · ${formatTimestamp(createdAt)}`}
        </Text>
        <Text variant="caption" tone="muted">
          {[...outerNcfs].join(' – ')}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        label={t('consumerTotal.deleteImport')}
        onPress={() => onDelete(id)}
      />
    </View>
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
