import { LIMITS, normalizeNcf, VOID_REASON_LABELS } from '@cuadre/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getCodeOptions } from '../../components/code-options.ts';
import { Screen } from '../../components/Screen.tsx';
import {
  Button,
  Card,
  DayField,
  IconButton,
  SelectField,
  TextField,
  useConfirm,
  type FieldMessage,
} from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useCloseForm } from '../../hooks/use-close-form.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { addRecords, deleteRecord, updateRecord, useAppDispatch } from '../../store/index.ts';
import { useVoidedNcfForm } from './use-voided-ncf-form.ts';

export function VoidedNcfScreen({ route }: ScreenProps<'VoidedNcf'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const month = useActiveMonth();
  const saved = month.voidedNcfs.find(({ id }) => id === route.params?.voidedNcfId);
  const { form, getMessages } = useVoidedNcfForm(month, saved);
  const { control, formState } = form;
  const { field: ncf } = useController({ control, name: 'ncf' });
  const { field: issueDate } = useController({ control, name: 'issueDate' });
  const { field: reason } = useController({ control, name: 'reason' });
  const [isDateParsable, setIsDateParsable] = useState(true);
  const closeForm = useCloseForm(formState.isDirty);

  const getVisibleMessages = (field: 'ncf' | 'issueDate'): FieldMessage[] =>
    saved || formState.touchedFields[field] || formState.isSubmitted ? getMessages(field) : [];
  const hasErrors =
    !isDateParsable ||
    [...getMessages('ncf'), ...getMessages('issueDate')].some(
      ({ severity }) => severity === 'error',
    );

  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      // A date that does not parse shows its error when it loses focus.
      if (hasErrors) return Keyboard.dismiss();
      const fields = { ...values, ncf: normalizeNcf(values.ncf) };
      if (saved) await dispatch(updateRecord('voidedNcfs', saved.id, fields));
      else
        await dispatch(
          addRecords('voidedNcfs', [
            { ...fields, businessId: month.business.id, period: month.period },
          ]),
        );
      closeForm();
    }),
  );
  const deleteAction = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('voidedNcfs.deleteTitle'),
      message: t('voidedNcfs.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteRecord('voidedNcfs', id));
    closeForm();
  });

  return (
    <Screen
      title={t('voidedNcfs.formTitle')}
      subtitle={month.subtitle}
      actions={
        saved && (
          <IconButton
            icon={Trash}
            label={t('voidedNcfs.delete')}
            onPress={() => deleteAction.run(saved.id)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Card>
        <TextField
          label={t('voidedNcfs.ncf')}
          placeholder="B0100000001"
          value={ncf.value}
          onChangeText={ncf.onChange}
          onBlur={ncf.onBlur}
          messages={getVisibleMessages('ncf')}
          maxLength={LIMITS.identifierLength}
          autoCapitalize="characters"
          autoFocus={!saved}
        />
        <DayField
          label={t('voidedNcfs.issueDate')}
          value={issueDate.value || null}
          onChange={(day) => issueDate.onChange(day ?? '')}
          onBlur={issueDate.onBlur}
          onValidityChange={setIsDateParsable}
          messages={getVisibleMessages('issueDate')}
        />
        <SelectField
          label={t('voidedNcfs.reason')}
          options={getCodeOptions(VOID_REASON_LABELS, language)}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Card>
    </Screen>
  );
}
