import { getPeriod } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessFields,
  useBusinessForm,
  type BusinessFormValues,
} from '../../components/BusinessForm.tsx';
import { ClientLimitBanner } from '../../components/ClientLimitBanner.tsx';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { Screen } from '../../components/Screen.tsx';
import { Button, useConfirm, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useCloseForm } from '../../hooks/use-close-form.ts';
import { useClients } from '../../hooks/use-clients.ts';
import {
  createBusiness,
  selectBusinesses,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';

export function AddClient(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { canAddClient } = useClients();
  const businesses = useAppSelector(selectBusinesses);
  const defaultPeriod = getPeriod(useAppSelector(selectToday));
  const form = useBusinessForm({ name: '', taxId: '', defaultPeriod, sells: 'both' });
  const closeForm = useCloseForm(form.formState.isDirty);

  const confirmRepeatedTaxId = async (taxId: string): Promise<boolean> => {
    const existing = businesses.find((business) => business.taxId === taxId);
    if (!existing) return true;
    return confirm({
      title: t('clients.repeatedTitle'),
      message: t('clients.repeatedMessage', { name: existing.name }),
      confirmLabel: t('clients.repeatedAction'),
    });
  };

  const addClient = async (values: BusinessFormValues): Promise<void> => {
    if (!(await confirmRepeatedTaxId(values.taxId))) return;
    await dispatch(createBusiness({ ...values, isClient: true }));
    confirmWithHaptics();
    showToast({ message: t('clients.added') });
    closeForm();
  };
  const submit = useAction(form.handleSubmit(addClient));

  return (
    <Screen
      title={t('clients.newTitle')}
      footer={
        <Button
          label={t('clients.save')}
          isDisabled={!canAddClient}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <ClientLimitBanner />
      <BusinessFields form={form} />
    </Screen>
  );
}
