import {
  applySign,
  describeIssue,
  formatDay,
  formatMoney,
  formatTaxId,
  getStatedAmounts,
  getTotalAmount,
  type Receipt,
} from '@cuadre/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text, type Tone } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { isWarningRemark, ROW_STATUS_TONES, type PreviewRow } from './row-status.ts';
import { useDescribeNotice } from './use-describe-notice.ts';

interface RowProps {
  row: PreviewRow;
}

function RowMessages({ row }: RowProps): ReactNode {
  const language = useLanguage();
  const describeNotice = useDescribeNotice();
  const messages = [
    ...row.problems.map((problem): [Tone, string] => [
      problem.code === 'unanswered' ? 'secondary' : 'error',
      describeNotice(problem),
    ]),
    ...row.issues.map((issue): [Tone, string] => [issue.severity, describeIssue(issue, language)]),
    ...row.remarks.map((remark): [Tone, string] => [
      isWarningRemark(remark) ? 'warning' : 'secondary',
      describeNotice(remark),
    ]),
  ];
  // Two questions about one cell give the same text.
  const toneByText = new Map(messages.map(([tone, text]) => [text, tone]));
  return [...toneByText].map(([text, tone]) => (
    <Text key={text} variant="caption" tone={tone}>
      {text}
    </Text>
  ));
}

function describeReceipt(receipt: Receipt): { title: string; details: string; total: string } {
  const { counterpartyName, counterpartyTaxId, ncf, issueDate, currency } = receipt;
  const counterparty = counterpartyName ?? (counterpartyTaxId && formatTaxId(counterpartyTaxId));
  const [title = '', ...details] = [counterparty, ncf, issueDate && formatDay(issueDate)].filter(
    (text) => text !== null,
  );
  const total = applySign(receipt, getTotalAmount(getStatedAmounts(receipt)));
  return { title, details: details.join(' · '), total: formatMoney(total, currency) };
}

function RowNumber({ row, className }: RowProps & { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="tag" tone="muted" isNumeric className={className}>
      {t('import.rowNumber', { number: row.number })}
    </Text>
  );
}

function StatusBadge({ row: { status } }: RowProps): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={ROW_STATUS_TONES[status]} label={t(`import.statuses.${status}`)} />;
}

/** One line on a wide window, where an accountant compares it with the spreadsheet; two on a phone. */
function ReceiptLines({ row, receipt }: RowProps & { receipt: Receipt }): ReactNode {
  const isWide = useIsWideLayout();
  const { title, details, total } = describeReceipt(receipt);
  const detailsText = (
    <Text variant="caption" tone="muted" className="shrink">
      {details}
    </Text>
  );
  return (
    <>
      <View className="flex-row items-center gap-2">
        <RowNumber row={row} className={clsx(isWide && 'min-w-12')} />
        <Text variant="label" numberOfLines={1} className="min-w-16 flex-1">
          {title}
        </Text>
        {isWide && detailsText}
        <Text variant="label" isNumeric className={clsx(isWide && 'min-w-28 text-right')}>
          {total}
        </Text>
        {isWide && (
          <View className="min-w-28 items-end">
            <StatusBadge row={row} />
          </View>
        )}
      </View>
      {!isWide && (
        <View className="flex-row items-center justify-between gap-2">
          {detailsText}
          <StatusBadge row={row} />
        </View>
      )}
    </>
  );
}

function ExcerptLine({ row }: RowProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View className="flex-row items-center gap-2">
      <RowNumber row={row} className={clsx(isWide && 'min-w-12')} />
      <Text variant="caption" tone="secondary" numberOfLines={isWide ? 1 : 2} className="flex-1">
        {row.excerpt}
      </Text>
      <StatusBadge row={row} />
    </View>
  );
}

export function ImportRowCard({ row }: RowProps): ReactNode {
  return (
    <View
      accessible
      className="mb-2 gap-1.5 rounded-row border border-hairline bg-card px-3 py-2.5"
    >
      {row.receipt ? <ReceiptLines row={row} receipt={row.receipt} /> : <ExcerptLine row={row} />}
      <RowMessages row={row} />
    </View>
  );
}
