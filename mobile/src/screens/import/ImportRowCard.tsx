import {
  applySign,
  describeIssue,
  formatDay,
  formatMoney,
  formatTaxId,
  getStatedAmounts,
  getTotalAmount,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text, type Tone } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { isWarningRemark, ROW_STATUS_TONES, type PreviewRow } from './row-status.ts';
import { useDescribeNotice } from './use-describe-notice.ts';

function RowMessages({ row }: { row: PreviewRow }): ReactNode {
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
  return messages.map(([tone, text], index) => (
    <Text key={index} variant="caption" tone={tone}>
      {text}
    </Text>
  ));
}

function describeRow({ receipt, excerpt }: PreviewRow): {
  title: string;
  details?: string;
  total?: string;
} {
  if (!receipt) return { title: excerpt };
  const { counterpartyName, counterpartyTaxId, ncf, issueDate, currency } = receipt;
  const counterparty = counterpartyName ?? (counterpartyTaxId && formatTaxId(counterpartyTaxId));
  const [title = '', ...details] = [counterparty, ncf, issueDate && formatDay(issueDate)].filter(
    (text) => text !== null,
  );
  const total = applySign(receipt, getTotalAmount(getStatedAmounts(receipt)));
  return { title, details: details.join(' · '), total: formatMoney(total, currency) };
}

/** One line on a wide window, where an accountant compares it with the spreadsheet; two on a phone. */
export function ImportRowCard({ row }: { row: PreviewRow }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { title, details, total } = describeRow(row);
  const badge = (
    <Badge tone={ROW_STATUS_TONES[row.status]} label={t(`import.statuses.${row.status}`)} />
  );
  const detailsText = (
    <Text variant="caption" tone="muted" className="shrink">
      {details}
    </Text>
  );

  return (
    <View
      accessible
      className="mb-2 gap-1.5 rounded-row border border-hairline bg-card px-3 py-2.5"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="tag" tone="muted" isNumeric className={isWide ? 'min-w-12' : undefined}>
          {t('import.rowNumber', { number: row.number })}
        </Text>
        <Text
          variant={row.receipt ? 'label' : 'small'}
          numberOfLines={1}
          className="min-w-16 flex-1"
        >
          {title}
        </Text>
        {isWide && detailsText}
        {total !== undefined && (
          <Text variant="label" isNumeric className={isWide ? 'min-w-28 text-right' : undefined}>
            {total}
          </Text>
        )}
        {isWide && <View className="min-w-28 items-end">{badge}</View>}
      </View>
      {!isWide && (
        <View className="flex-row items-center justify-between gap-2">
          {detailsText}
          {badge}
        </View>
      )}
      <RowMessages row={row} />
    </View>
  );
}
