import {
  consumerSummarySchema,
  findTypedConsumerTotal,
  listOverlappingImports,
  typedTotalSchema,
  ZERO,
  ZERO_PAYMENT_SPLIT,
  type ConsumerSummary,
} from '@cuadre/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { Button, IconButton, Text, useConfirm, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useCloseForm } from '../../hooks/use-close-form.ts';
import { addRecords, deleteRecords, updateRecord, useAppDispatch } from '../../store/index.ts';
import { ConsumerTotalFields } from './ConsumerTotalFields.tsx';
import { ImportedTotals } from './ImportedTotals.tsx';

const EMPTY_TOTAL: ConsumerSummary = {
  invoiceCount: 0,
  amount: ZERO,
  itbis: ZERO,
  isc: ZERO,
  otherTaxes: ZERO,
  tip: ZERO,
  payments: ZERO_PAYMENT_SPLIT,
};

export function ConsumerTotalScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { business, period, consumerTotals, subtitle } = useActiveMonth();
  const monthTotals = consumerTotals.filter((total) => total.period === period);
  const saved = findTypedConsumerTotal(monthTotals, period);
  const form = useForm({
    resolver: zodResolver(typedTotalSchema),
    defaultValues: saved ? consumerSummarySchema.parse(saved) : EMPTY_TOTAL,
  });
  const [isParsableByField, setIsParsableByField] = useState<Record<string, boolean>>({});
  const closeForm = useCloseForm(form.formState.isDirty);

  const showInvalidToast = ({ payments }: FieldErrors<ConsumerSummary> = {}): void =>
    showToast({
      tone: 'error',
      message: t(payments ? 'consumerTotal.paymentsExceedTotal' : 'consumerTotal.invalid'),
    });
  const saveAction = useAction(
    form.handleSubmit(async (summary) => {
      // An amount that does not parse shows its error when it loses focus.
      Keyboard.dismiss();
      if (Object.values(isParsableByField).includes(false)) return showInvalidToast();
      if (saved) await dispatch(updateRecord('consumerTotals', saved.id, summary));
      else
        await dispatch(
          addRecords('consumerTotals', [
            { ...summary, businessId: business.id, period, source: 'typed', ncfRanges: [] },
          ]),
        );
      showToast({ message: t('consumerTotal.saved') });
      closeForm();
    }, showInvalidToast),
  );

  const deleteTotals = async (ids: readonly string[]): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: t('consumerTotal.deleteTitle'),
      message: t('consumerTotal.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteRecords('consumerTotals', [...ids]));
    return isConfirmed;
  };
  const deleteImportAction = useAction((id: string) => deleteTotals([id]));
  // An older total typed on another device would otherwise take this one's place.
  const deleteTypedAction = useAction(async () => {
    const typedIds = monthTotals.filter(({ source }) => source === 'typed').map(({ id }) => id);
    if (await deleteTotals(typedIds)) closeForm();
  });

  return (
    <Screen
      title={t('consumerTotal.title')}
      subtitle={subtitle}
      actions={
        saved && (
          <IconButton
            icon={Trash}
            label={t('consumerTotal.delete')}
            onPress={deleteTypedAction.run}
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
      <Text variant="small" tone="secondary">
        {t('consumerTotal.intro')}
      </Text>
      <ImportedTotals
        totals={monthTotals.filter(({ source }) => source === 'import')}
        overlappingTotals={listOverlappingImports(consumerTotals, period)}
        onDelete={deleteImportAction.run}
      />
      <ConsumerTotalFields
        control={form.control}
        onValidityChange={(name, isParsable) =>
          setIsParsableByField((current) => ({ ...current, [name]: isParsable }))
        }
      />
    </Screen>
  );
}
