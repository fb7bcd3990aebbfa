import { PLANS } from '@cuadre/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { Row, RowGroup } from '../../components/ui/index.ts';
import { useClients } from '../../hooks/use-clients.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/index.ts';
import { selectBusinesses, selectUser, useAppSelector } from '../../store/index.ts';
import { useSyncSummary } from '../sync-status/use-sync-summary.ts';
import { AboutSection } from './AboutSection.tsx';
import { AccountRows } from './AccountRows.tsx';
import { LanguageRow } from './LanguageRow.tsx';
import { LockRow } from './LockRow.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { biometricLock } = useServices();
  const user = useAppSelector(selectUser);
  const planId = usePlanId();
  const ownBusiness = useAppSelector(selectBusinesses).find(({ isClient }) => !isClient);
  const { clients, clientLimit } = useClients();
  const syncSummary = useSyncSummary();
  // The Clients screen exists only once the account has a business.
  const hasClientList = clients.length > 0 || (clientLimit > 0 && ownBusiness !== undefined);

  return (
    <Screen title={t('settings.title')} subtitle={user?.email}>
      <RowGroup>
        <Row
          icon={CreditCard}
          title={t('settings.plan', { plan: t(`plans.${planId}`) })}
          description={t(clientLimit > 0 ? 'plans.clientLimits' : 'plans.limits', {
            ...PLANS[planId],
          })}
          onPress={() => navigation.navigate('Paywall')}
        />
        {ownBusiness && (
          <Row
            icon={Store}
            title={t('businessDetails.title')}
            description={ownBusiness.name}
            onPress={() => navigation.navigate('BusinessDetails', { businessId: ownBusiness.id })}
          />
        )}
        {hasClientList && (
          <Row
            icon={Users}
            title={t('clients.title')}
            description={t('clients.count', { count: clients.length })}
            onPress={() => navigation.navigate('Clients')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('settings.device')}>
        {biometricLock && <LockRow biometricLock={biometricLock} />}
        <LanguageRow />
        <Row
          icon={RefreshCw}
          title={t('syncStatus.title')}
          description={syncSummary.title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>
      <AccountRows />
      <AboutSection />
    </Screen>
  );
}
