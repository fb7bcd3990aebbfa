import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

interface QuotaBannerProps {
  title?: string;
  /** Replaces the standard explanation. */
  message?: string;
}

/** Says that the month's quota is used up, and leads to the plans. */
export function QuotaBanner({ title, message }: QuotaBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      title={title}
      message={message ?? t('errors.quota_exceeded')}
      action={{
        label: t('queue.viewPlans'),
        onPress: () => navigation.navigate('Paywall', { reason: 'quota' }),
      }}
    />
  );
}
