import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../hooks/use-clients.ts';
import { useAppNavigation } from '../navigation/routes.ts';
import { Banner } from './ui/index.ts';

/** Says why no client can be added. Renders nothing while one can. */
export function ClientLimitBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clientLimit, canAddClient } = useClients();

  if (canAddClient) return null;
  if (clientLimit > 0)
    return <Banner tone="error" message={t('clients.limitReached', { clientLimit })} />;
  return (
    <Banner
      tone="info"
      message={t('clients.planRequired')}
      action={{
        label: t('paywall.open'),
        onPress: () => navigation.navigate('Paywall', { reason: 'clients' }),
      }}
    />
  );
}
