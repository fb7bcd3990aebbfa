import { getPeriod } from '@cuadre/core';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessFields, useBusinessForm } from '../../components/BusinessForm.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Button, IconButton, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  createBusiness,
  selectToday,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';

export function BusinessSetupScreen({ navigation }: ScreenProps<'BusinessSetup'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const defaultPeriod = getPeriod(useAppSelector(selectToday));
  const form = useBusinessForm({ name: '', taxId: '', defaultPeriod, sells: 'both' });
  const save = useAction(
    form.handleSubmit((values) => dispatch(createBusiness({ ...values, isClient: false }))),
  );

  return (
    <Screen
      title={t('business.setupTitle')}
      subtitle={user?.email}
      actions={
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Button label={t('business.setupAction')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <Text tone="secondary">{t('business.setupIntro')}</Text>
      <BusinessFields form={form} />
    </Screen>
  );
}
