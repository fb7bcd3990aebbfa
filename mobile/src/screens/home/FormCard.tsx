import { formatMoney, type FormOverview, type ReceiptForm } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FilingStateBadge } from '../../components/FilingStateBadge.tsx';
import { Text } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { SHADOWS } from '../../theme/tokens.ts';

export function FormCard({
  form,
  overview,
}: {
  form: ReceiptForm;
  overview: FormOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The 609 has no ITBIS.
  const [figureLabel, figure] =
    form === '609'
      ? [t('home.formAmount'), overview.amount]
      : [t('home.formItbis'), overview.itbis];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('FormList', { form })}
      style={SHADOWS.card}
      className="flex-row items-center gap-3 rounded-row border border-hairline bg-card p-3 hover:bg-subtle active:bg-subtle"
    >
      <View className="min-h-[52px] min-w-[52px] items-center justify-center rounded-control bg-brand-tint px-1">
        <Text variant="subheading" tone="link">
          {form}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{t(`forms.${form}`)}</Text>
          {overview.state !== 'empty' && <FilingStateBadge {...overview} />}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" tone="muted">
            {t('common.receiptCount', { count: overview.count })}
          </Text>
          <Text variant="caption" tone="muted">
            {figureLabel}{' '}
            <Text variant="label" isNumeric>
              {formatMoney(figure)}
            </Text>
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
