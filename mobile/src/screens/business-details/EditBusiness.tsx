import type { Business } from '@cuadre/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessFields,
  useBusinessForm,
  type BusinessFormValues,
} from '../../components/BusinessForm.tsx';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { Screen } from '../../components/Screen.tsx';
import { Button, Row, RowGroup, useConfirm, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useCloseForm } from '../../hooks/use-close-form.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import {
  deleteBusiness,
  setActiveBusiness,
  updateBusiness,
  useAppDispatch,
} from '../../store/index.ts';

function ClientActions({
  client,
  onDeleted,
}: {
  client: Business;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  const openClient = useAction(async () => {
    await dispatch(setActiveBusiness(client.id));
    navigation.popTo('Home');
  });

  const deleteClient = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('clients.deleteTitle', { name: client.name }),
      message: t('clients.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteBusiness(client.id));
    showToast({ message: t('clients.deleted') });
    onDeleted();
  });

  return (
    <RowGroup>
      <Row icon={FolderOpen} title={t('clients.open')} onPress={openClient.run} />
      <Row icon={Trash} title={t('clients.delete')} isDestructive onPress={deleteClient.run} />
    </RowGroup>
  );
}

export function EditBusiness({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { id, name, taxId, defaultPeriod, sells, isClient } = business;
  const form = useBusinessForm({ name, taxId, defaultPeriod, sells });
  const { isDirty, dirtyFields } = form.formState;
  const closeForm = useCloseForm(isDirty);

  const saveChanges = async (values: BusinessFormValues): Promise<void> => {
    // An untouched field may have changed on another device since the form opened.
    const changedEntries = Object.entries(values).filter(([field]) => field in dirtyFields);
    await dispatch(updateBusiness(id, Object.fromEntries(changedEntries)));
    confirmWithHaptics();
    showToast({ message: t('businessDetails.saved') });
    closeForm();
  };
  const submit = useAction(form.handleSubmit(saveChanges));

  return (
    <Screen
      title={t(isClient ? 'businessDetails.clientTitle' : 'businessDetails.title')}
      subtitle={name}
      footer={<Button label={t('common.save')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <BusinessFields form={form} />
      {isClient && <ClientActions client={business} onDeleted={closeForm} />}
    </Screen>
  );
}
