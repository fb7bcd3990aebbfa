import { formatTaxId, PLANS, type Business } from '@cuadre/core';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientLimitBanner } from '../../components/ClientLimitBanner.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Button, EmptyState, NavyCard, Row, RowGroup, Text } from '../../components/ui/index.ts';
import { useClients } from '../../hooks/use-clients.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { selectUsage, useAppSelector } from '../../store/index.ts';

function ClientRow({ client }: { client: Business }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { count, limit, remaining } = useAppSelector((state) => selectUsage(state, client.id));
  return (
    <Row
      title={client.name}
      description={formatTaxId(client.taxId)}
      trailing={
        limit > 0 && (
          <View className="items-end">
            <Text
              variant="label"
              tone={remaining === 0 ? 'error' : 'primary'}
              isNumeric
            >{`${count}/${limit}`}</Text>
            <Text variant="caption" tone="muted">
              {t('clients.thisMonth')}
            </Text>
          </View>
        )
      }
      onPress={() => navigation.navigate('BusinessDetails', { businessId: client.id })}
    />
  );
}

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const { clients, clientLimit, canAddClient } = useClients();
  const [wasAddRefused, setWasAddRefused] = useState(false);

  const addClient = (): void => {
    setWasAddRefused(!canAddClient);
    if (canAddClient) navigation.navigate('BusinessDetails');
  };

  return (
    <Screen
      title={t('clients.title')}
      refreshControl={refreshControl}
      footer={
        clientLimit > 0 && (
          <>
            {wasAddRefused && <ClientLimitBanner />}
            <Button icon={Plus} label={t('clients.add')} onPress={addClient} />
          </>
        )
      }
    >
      {clientLimit === 0 ? (
        <ClientLimitBanner />
      ) : (
        <NavyCard>
          <View className="gap-1">
            <Text variant="overline" tone="inverse-muted">
              {t('clients.active')}
            </Text>
            <Text variant="display" tone="inverse" isNumeric>
              {t('clients.countOfLimit', { clientCount: clients.length, clientLimit })}
            </Text>
            <Text variant="small" tone="inverse-muted">
              {t('clients.quota', { ...PLANS.accountant })}
            </Text>
          </View>
        </NavyCard>
      )}
      {clients.length === 0 ? (
        <EmptyState
          icon={Users}
          title={t('clients.emptyTitle')}
          message={t('clients.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {clients.map((client) => (
            <ClientRow key={client.id} client={client} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
