import { LIMITS, normalizeNcf, VOID_REASON_LABELS, type VoidedNcf } from '@cuadre/core';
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
  useToast,
  type FieldMessage,
  type TextFieldProps,
} from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useCloseForm } from '../../hooks/use-close-form.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { addRecords, deleteRecords, updateRecord, useAppDispatch } from '../../store/index.ts';
import { useVoidedNcfForm } from './use-voided-ncf-form.ts';

const VALIDATED_FIELDS = ['ncf', 'lastNcf', 'issueDate'] as const;

export function VoidedNcfScreen({ route }: ScreenProps<'VoidedNcf'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const month = useActiveMonth();
  const saved = month.voidedNcfs.find(({ id }) => id === route.params?.voidedNcfId);
  const { form, ncfs, getMessages } = useVoidedNcfForm(month, saved);
  const { control, formState } = form;
  const { field: ncf } = useController({ control, name: 'ncf' });
  const { field: lastNcf } = useController({ control, name: 'lastNcf' });
  const { field: issueDate } = useController({ control, name: 'issueDate' });
  const { field: reason } = useController({ control, name: 'reason' });
  const [isDateParsable, setIsDateParsable] = useState(true);
  const closeForm = useCloseForm(formState.isDirty);

  const getVisibleMessages = (field: (typeof VALIDATED_FIELDS)[number]): FieldMessage[] =>
    saved || formState.touchedFields[field] || formState.isSubmitted ? getMessages(field) : [];
  const getNcfInputProps = (field: typeof ncf | typeof lastNcf): Omit<TextFieldProps, 'label'> => ({
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    messages: getVisibleMessages(field.name),
    maxLength: LIMITS.identifierLength,
    autoCapitalize: 'characters',
  });
  const hasErrors =
    !isDateParsable ||
    VALIDATED_FIELDS.flatMap(getMessages).some(({ severity }) => severity === 'error');

  const undoAction = useAction((ids: string[]) => dispatch(deleteRecords('voidedNcfs', ids)));
  const addNcfs = async (fields: Pick<VoidedNcf, 'issueDate' | 'reason'>): Promise<void> => {
    const sharedFields = { ...fields, businessId: month.business.id, period: month.period };
    const records = ncfs.map((rangeNcf) => ({ ...sharedFields, ncf: rangeNcf }));
    const ids = await dispatch(addRecords('voidedNcfs', records));
    showToast({
      message: t('voidedNcfs.count', { count: ids.length }),
      action: { label: t('common.undo'), onPress: () => undoAction.run(ids) },
    });
  };
  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      // A date that does not parse shows its error when it loses focus.
      if (hasErrors) return Keyboard.dismiss();
      const fields = { issueDate: values.issueDate, reason: values.reason };
      if (saved) {
        await dispatch(
          updateRecord('voidedNcfs', saved.id, { ...fields, ncf: normalizeNcf(values.ncf) }),
        );
      } else {
        await addNcfs(fields);
      }
      closeForm();
    }),
  );
  const deleteAction = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('voidedNcfs.deleteTitle'),
      message: t('voidedNcfs.deleteMessage'),
      confirmLabel: t('voidedNcfs.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteRecords('voidedNcfs', [id]));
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
          label={
            ncfs.length > 1 ? t('voidedNcfs.saveRange', { count: ncfs.length }) : t('common.save')
          }
          isLoading={saveAction.isRunning}
          onPress={saveAction.run}
        />
      }
    >
      <Card>
        <TextField
          label={t('voidedNcfs.ncf')}
          placeholder="B0100000001"
          {...getNcfInputProps(ncf)}
          autoFocus={!saved}
        />
        {!saved && (
          <TextField
            label={t('voidedNcfs.lastNcf')}
            hint={t('voidedNcfs.lastNcfHint')}
            {...getNcfInputProps(lastNcf)}
          />
        )}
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
