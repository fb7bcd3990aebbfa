import {
  describeIssue,
  formatDay,
  formatMoney,
  formatTaxId,
  getTotalAmount,
  isCreditNote,
  negateMoney,
  type ValidatedReceipt,
} from '@cuadre/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import { useLanguage } from '../i18n/hooks.ts';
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
  const { counterpartyName, counterpartyTaxId, issueDate } = receipt;
  const isPending = receipt.awaiting === 'extraction';
  const defaultTitle = isPending ? t('receiptRow.pending') : t('receiptRow.unnamed');
  const title =
    counterpartyName ?? (counterpartyTaxId ? formatTaxId(counterpartyTaxId) : defaultTitle);
  const documentNumber = receipt.ncf ?? receipt.documentNumber ?? t('receiptRow.noNumber');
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
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {!isPending && (
            <Text variant="strong" isNumeric>
              {formatMoney(isCreditNote(receipt) ? negateMoney(total) : total)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="flex-1">
            {issueDate ? `${documentNumber} · ${formatDay(issueDate)}` : documentNumber}
          </Text>
          {badge ?? <ReceiptStatusBadge receipt={receipt} />}
        </View>
        <ReceiptNote receipt={receipt} note={note} />
      </View>
    </Pressable>
  );
}
