import type { ValidatedReceipt } from '@cuadre/core';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './ui/index.ts';

export function ReceiptStatusBadge({ receipt }: { receipt: ValidatedReceipt }): ReactNode {
  const { t } = useTranslation();
  if (receipt.awaiting === 'extraction')
    return <Badge tone="pending" label={t('status.pendingExtraction')} />;
  if (receipt.status === 'draft')
    return <Badge tone="pending" icon={Eye} label={t('status.draft')} />;
  return <Badge tone={receipt.status} label={t(`status.${receipt.status}`)} />;
}
