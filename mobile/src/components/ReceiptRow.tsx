import {
  describeIssue,
  formatDay,
  formatTaxId,
  getToday,
  getTotalAmount,
  isCreditNote,
  negateMoney,
  ZERO,
  type ValidatedReceipt,
} from '@cuadre/core';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import { useLanguage } from '../i18n/hooks.ts';
import { useIsWideLayout } from '../theme/hooks.ts';
import { formatPesos } from './format-pesos.ts';
import { ReceiptStatusBadge } from './ReceiptStatusBadge.tsx';
import { CheckboxIndicator, Text } from './ui/index.ts';

interface ReceiptRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  receipt: ValidatedReceipt;
  onPress: () => void;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Replaces the receipt's first issue on the last line. */
  note?: ReactNode;
  /** Replaces the status badge. */
  badge?: ReactNode;
}

/** Whether `receipt` is a capture with neither a reading nor a typed amount. */
function isUnread(receipt: ValidatedReceipt): boolean {
  const { awaiting, fileHash, extractionConfidence } = receipt;
  return (
    awaiting !== null &&
    fileHash !== null &&
    extractionConfidence === null &&
    getTotalAmount(receipt) === ZERO
  );
}

function formatReference(receipt: ValidatedReceipt, t: TFunction): string {
  if (isUnread(receipt)) return formatDay(getToday(new Date(receipt.createdAt)));
  const documentNumber = receipt.ncf ?? receipt.documentNumber ?? t('receiptRow.noNumber');
  return receipt.issueDate ? `${documentNumber} · ${formatDay(receipt.issueDate)}` : documentNumber;
}

function ReceiptNote({ receipt, note }: Pick<ReceiptRowProps, 'receipt' | 'note'>): ReactNode {
  const language = useLanguage();
  const [issue] = receipt.issues;
  if (note !== undefined)
    return (
      <Text variant="caption" tone="secondary">
        {note}
      </Text>
    );
  if (!issue || receipt.awaiting === 'extraction') return null;
  return (
    <Text variant="caption" tone={issue.severity} numberOfLines={2}>
      {describeIssue(issue, language)}
    </Text>
  );
}

export function ReceiptRow({
  receipt,
  isSelected,
  note,
  badge,
  ...pressableProps
}: ReceiptRowProps): ReactNode {
  const { t } = useTranslation();
  const { counterpartyName, counterpartyTaxId } = receipt;
  const isPending = isUnread(receipt);
  const defaultTitle = isPending ? t('receiptRow.pending') : t('receiptRow.unnamed');
  const title =
    counterpartyName ?? (counterpartyTaxId ? formatTaxId(counterpartyTaxId) : defaultTitle);
  const titleVariant = useIsWideLayout() ? 'strong' : 'label';
  const total = getTotalAmount(receipt);

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className={clsx(
        'flex-row items-center gap-3 rounded-row border bg-card px-4 py-3 hover:bg-subtle active:bg-subtle',
        isSelected ? 'border-link' : 'border-hairline',
      )}
      {...pressableProps}
    >
      {isSelected !== undefined && <CheckboxIndicator isChecked={isSelected} />}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-3">
          <Text variant={titleVariant} numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {!isPending && (
            <Text variant={titleVariant} isNumeric>
              {formatPesos(isCreditNote(receipt) ? negateMoney(total) : total, receipt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="flex-1">
            {formatReference(receipt, t)}
          </Text>
          {badge ?? <ReceiptStatusBadge receipt={receipt} />}
        </View>
        <ReceiptNote receipt={receipt} note={note} />
      </View>
    </Pressable>
  );
}
