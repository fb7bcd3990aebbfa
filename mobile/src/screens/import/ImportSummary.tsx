import { applySign, formatMoney, getNetAmount, sumMoney } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavyCard, NavyValueRow, Text } from '../../components/ui/index.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import type { ImportPlan } from './use-table-import.ts';

/** The totals let the user check the import against the spreadsheet's own. */
export function ImportSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const { form, periods, usage } = plan;
  const { receipts, consumerTotals } = plan.changes;
  const amount = sumMoney([
    ...receipts.map((receipt) => applySign(receipt, getNetAmount(receipt))),
    ...consumerTotals.map((total) => total.amount),
  ]);
  const itbis = sumMoney([
    ...receipts.map((receipt) => applySign(receipt, receipt.itbis)),
    ...consumerTotals.map((total) => total.itbis),
  ]);
  const months =
    periods.length > 1
      ? [t('import.summary.monthCount', { count: periods.length })]
      : periods.map(({ period }) => formatPeriod(period));
  const outcomes = new Set(plan.rows.map(({ outcome }) => outcome));
  const isFullyRecorded =
    outcomes.has('recorded') && !outcomes.has('new') && !outcomes.has('rejected');

  return (
    <NavyCard>
      <View className="gap-1">
        <Text variant="overline" tone="inverse-muted">
          {[form, t(`forms.${form}`), ...months].join(' · ')}
        </Text>
        <Text variant="title" tone="inverse" isNumeric>
          {t('import.summary.rowCount', { count: plan.rowCount })}
        </Text>
      </View>
      {plan.rowCount === 0 ? (
        <Text variant="small" tone="inverse-muted">
          {t(isFullyRecorded ? 'import.summary.allRecorded' : 'import.summary.noneImportable')}
        </Text>
      ) : (
        <View className="gap-2">
          <NavyValueRow label={t('import.summary.amount')} value={formatMoney(amount)} />
          <NavyValueRow label={t('import.summary.itbis')} value={formatMoney(itbis)} />
          <NavyValueRow
            label={t('import.summary.quota')}
            value={t('import.summary.quotaValue', {
              used: receipts.length,
              count: usage.remaining,
            })}
          />
        </View>
      )}
    </NavyCard>
  );
}
