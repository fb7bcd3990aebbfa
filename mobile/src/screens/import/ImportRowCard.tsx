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
import { isWarningRemark, ROW_STATUS_TONES, type PreviewRow } from './row-status.ts';
import { useDescribeNotice } from './use-describe-notice.ts';

function RowMessages({ row }: { row: PreviewRow }): ReactNode {
  const language = useLanguage();
  const describeNotice = useDescribeNotice();
  const messages = [
    ...row.problems.map((problem): [Tone, string] => ['error', describeNotice(problem)]),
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

export function ImportRowCard({ row }: { row: PreviewRow }): ReactNode {
  const { t } = useTranslation();
  const { receipt, status } = row;
  const counterparty = receipt?.counterpartyName ?? formatTaxId(receipt?.counterpartyTaxId ?? '');
  const details = [
    t('import.rowNumber', { number: row.number }),
    counterparty && receipt?.ncf,
    receipt?.issueDate && formatDay(receipt.issueDate),
  ];

  return (
    <View accessible className="mb-2 gap-1.5 rounded-row border border-hairline bg-card px-4 py-3">
      {receipt ? (
        <View className="flex-row items-center gap-3">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {counterparty || receipt.ncf}
          </Text>
          <Text variant="label" isNumeric>
            {formatMoney(
              applySign(receipt, getTotalAmount(getStatedAmounts(receipt))),
              receipt.currency,
            )}
          </Text>
        </View>
      ) : (
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {row.excerpt}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Badge tone={ROW_STATUS_TONES[status]} label={t(`import.statuses.${status}`)} />
      </View>
      <RowMessages row={row} />
    </View>
  );
}
