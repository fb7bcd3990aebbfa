import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState } from '../../components/ui/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectBusiness, useAppSelector } from '../../store/index.ts';
import { AddClient } from './AddClient.tsx';
import { EditBusiness } from './EditBusiness.tsx';

export function BusinessDetailsScreen({
  navigation,
  route,
}: ScreenProps<'BusinessDetails'>): ReactNode {
  const { t } = useTranslation();
  const businessId = route.params?.businessId;
  const business = useAppSelector((state) =>
    businessId ? selectBusiness(state, businessId) : undefined,
  );

  if (!businessId) return <AddClient />;
  if (business) return <EditBusiness key={businessId} business={business} />;
  return (
    <Screen title={t('businessDetails.clientTitle')}>
      <EmptyState
        icon={SearchX}
        title={t('clients.deleted')}
        message={t('errors.not_found')}
        action={{ label: t('common.backToHome'), onPress: () => navigation.popTo('Home') }}
      />
    </Screen>
  );
}
