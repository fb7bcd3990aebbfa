import { formatMoney, getSummaryTotal, type ConsumerTotal } from '@cuadre/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRows } from '../../components/PagedRows.tsx';
import { IconButton, Row } from '../../components/ui/index.ts';

interface ImportedTotalsProps {
  totals: readonly ConsumerTotal[];
  onDelete: (id: string) => void;
}

export function ImportedTotals({ totals, onDelete }: ImportedTotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedRows
      title={t('consumerTotal.imported')}
      items={totals}
      renderRow={(total) => (
        <Row
          key={total.id}
          icon={FileSpreadsheet}
          title={formatMoney(getSummaryTotal(total))}
          description={t('common.receiptCount', { count: total.invoiceCount })}
          trailing={
            <IconButton
              icon={Trash}
              label={t('consumerTotal.deleteImport')}
              onPress={() => onDelete(total.id)}
            />
          }
        />
      )}
    />
  );
}
