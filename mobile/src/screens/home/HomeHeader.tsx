import { formatTaxId } from '@cuadre/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Mark } from '../../components/Mark.tsx';
import { Button, Icon, IconButton, OptionSheet, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useClients } from '../../hooks/use-clients.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import {
  selectBusinesses,
  setActiveBusiness,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';

function BusinessName(): ReactNode {
  const { name, taxId } = useActiveBusiness();
  const isWide = useIsWideLayout();
  return (
    <View className="shrink">
      <Text role="heading" variant={isWide ? 'subheading' : 'strong'} numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary" isNumeric>
        {formatTaxId(taxId)}
      </Text>
    </View>
  );
}

function BusinessSwitcher(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeBusiness = useActiveBusiness();
  const businesses = useAppSelector(selectBusinesses);
  const [isOpen, setIsOpen] = useState(false);
  const switchBusiness = useAction((id: string) => dispatch(setActiveBusiness(id)));

  const openClients = (): void => {
    setIsOpen(false);
    navigation.navigate('Clients');
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('home.switchBusiness')}: ${activeBusiness.name}`}
        onPress={() => setIsOpen(true)}
        className="-ml-1 min-h-11 shrink flex-row items-center gap-1 rounded-control px-1 hover:bg-hairline active:bg-hairline"
      >
        <BusinessName />
        <Icon icon={ChevronsUpDown} tone="muted" size={18} />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={t('home.switchBusiness')}
          options={businesses.map(({ id, name, taxId }) => ({
            value: id,
            label: name,
            description: formatTaxId(taxId),
          }))}
          value={activeBusiness.id}
          onSelect={switchBusiness.run}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon={Users}
              label={t('home.manageClients')}
              onPress={openClients}
            />
          }
        />
      )}
    </>
  );
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { clients, clientLimit } = useClients();
  // Clients stay readable after a downgrade.
  const hasClients = clientLimit > 0 || clients.length > 0;
  const boardAction = {
    icon: LayoutGrid,
    label: t('home.board'),
    onPress: () => navigation.navigate('Board'),
  };

  return (
    <View className="min-h-[60px] flex-row items-center py-1 pl-4 pr-2">
      {/* On a phone, a client's name needs the mark's room. */}
      {(isWide || !hasClients) && (
        <View className="pr-3">
          <Mark size={36} />
        </View>
      )}
      <View className="flex-1 flex-row">
        {hasClients ? <BusinessSwitcher /> : <BusinessName />}
      </View>
      {hasClients &&
        (isWide ? (
          <Button {...boardAction} variant="ghost" isCompact />
        ) : (
          <IconButton {...boardAction} />
        ))}
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
