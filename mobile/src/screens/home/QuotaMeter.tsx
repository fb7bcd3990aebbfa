import { getPeriod } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  Banner,
  FieldMessageLine,
  ProgressBar,
  Text,
  type FieldMessage,
} from '../../components/ui/index.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectToday, selectUsage, useAppSelector } from '../../store/index.ts';

const LOW_QUOTA_FRACTION = 0.2;

export function QuotaMeter({ businessId }: { businessId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPeriod } = usePeriodFormatters();
  const today = useAppSelector(selectToday);
  const { count, limit, remaining } = useAppSelector((state) => selectUsage(state, businessId));
  const label = t('home.quota.label', { period: formatPeriod(getPeriod(today)) });

  const getWarning = (): FieldMessage | null => {
    if (remaining === 0) return { severity: 'error', text: t('home.quota.exhausted') };
    if (remaining > limit * LOW_QUOTA_FRACTION) return null;
    return { severity: 'warning', text: t('home.quota.low', { count: remaining }) };
  };
  const warning = getWarning();

  // A client's limit is 0 after a downgrade.
  if (limit === 0) {
    const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'clients' });
    return (
      <Banner
        tone="warning"
        message={t('clients.planRequired')}
        action={{ label: t('paywall.open'), onPress: openPaywall }}
      />
    );
  }

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Paywall')}
      className="gap-2 rounded-row border border-hairline bg-card px-4 py-3 hover:bg-subtle active:bg-subtle"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="small" tone="secondary" className="flex-1">
          {label}
        </Text>
        <Text variant="strong" isNumeric>{`${count}/${limit}`}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} value={count} max={limit} tone={warning?.severity} />
      </View>
      {warning && <FieldMessageLine {...warning} />}
    </Pressable>
  );
}
