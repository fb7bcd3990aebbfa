import {
  EXPENSE_TYPE_LABELS,
  INCOME_TYPE_LABELS,
  PAYMENT_METHOD_LABELS,
  type LocalizedText,
  type Period,
  type ReceiptForm,
  type ReceiptPatch,
} from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCodeOptions } from '../../components/code-options.ts';
import { PeriodField } from '../../components/PeriodField.tsx';
import { Button, SelectField, Sheet } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

type CodeField = 'expenseType' | 'incomeType' | 'paymentMethod';

const UNCHANGED = 'unchanged';

const CODE_LABELS: Record<CodeField, Record<string, LocalizedText>> = {
  expenseType: EXPENSE_TYPE_LABELS,
  incomeType: INCOME_TYPE_LABELS,
  paymentMethod: PAYMENT_METHOD_LABELS,
};

const CODE_FIELDS_BY_FORM: Record<ReceiptForm, CodeField[]> = {
  '606': ['expenseType', 'paymentMethod'],
  '607': ['incomeType', 'paymentMethod'],
  '609': [],
};

interface BulkEditSheetProps {
  form: ReceiptForm;
  period: Period;
  receiptCount: number;
  onApply: (patch: ReceiptPatch) => void;
  onClose: () => void;
}

/** Collects a patch that holds only the fields that the user set. */
export function BulkEditSheet({
  form,
  period,
  receiptCount,
  onApply,
  onClose,
}: BulkEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [patch, setPatch] = useState<ReceiptPatch>({});

  return (
    <Sheet
      title={t('formList.changeTitle', { count: receiptCount })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={Object.values(patch).every((value) => value === undefined)}
          onPress={() => onApply(patch)}
        />
      }
    >
      {CODE_FIELDS_BY_FORM[form].map((field) => (
        <SelectField
          key={field}
          label={t(`formList.fields.${field}`)}
          options={[
            { value: UNCHANGED, label: t('formList.unchanged') },
            ...getCodeOptions(CODE_LABELS[field], language),
          ]}
          value={patch[field] ?? UNCHANGED}
          onChange={(code) =>
            setPatch({ ...patch, [field]: code === UNCHANGED ? undefined : code })
          }
        />
      ))}
      <PeriodField
        label={t('formList.fields.period')}
        value={patch.period ?? period}
        onChange={(newPeriod) => setPatch({ ...patch, period: newPeriod })}
      />
    </Sheet>
  );
}
