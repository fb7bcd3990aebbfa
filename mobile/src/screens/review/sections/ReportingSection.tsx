import { createFormPatch, ITBIS_USE_LABELS, itbisUseSchema, receiptFormSchema } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodField } from '../../../components/PeriodField.tsx';
import { Card, SelectField } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { selectBusinesses, useAppSelector } from '../../../store/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { FieldGrid, GRID_CELL_CLASSES } from '../fields/FieldGrid.tsx';
import { EditorSelectField } from '../fields/ReceiptFields.tsx';
import { useMoveReceipt } from '../use-move-receipt.ts';

function ItbisUseField(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { receipt, commitEdit } = useReceiptEditor();
  const options = itbisUseSchema.options.map((value) => ({
    value,
    label: ITBIS_USE_LABELS[value][language],
  }));
  return (
    <EditorSelectField
      field="itbisUse"
      hint={t('review.hints.itbisUse')}
      options={[{ value: 'default', label: t('review.defaultItbisUse') }, ...options]}
      value={receipt.itbisUse ?? 'default'}
      onChange={(value) => commitEdit({ itbisUse: value === 'default' ? null : value })}
    />
  );
}

export function ReportingSection(): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  const businesses = useAppSelector(selectBusinesses);
  const moveReceipt = useMoveReceipt();
  return (
    <Card title={t('review.sections.reporting')}>
      <FieldGrid>
        <SelectField
          label={t('capture.form')}
          className={GRID_CELL_CLASSES}
          options={receiptFormSchema.options.map((value) => ({
            value,
            label: `${value} · ${t(`forms.${value}`)}`,
          }))}
          value={receipt.form}
          onChange={(form) => moveReceipt((latest) => createFormPatch(latest, form))}
        />
        <PeriodField
          label={t('period.label')}
          className={GRID_CELL_CLASSES}
          value={receipt.period}
          onChange={(period) => moveReceipt(() => ({ period }))}
        />
        {businesses.length > 1 && (
          <SelectField
            label={t('review.business')}
            className={GRID_CELL_CLASSES}
            options={businesses.map(({ id, name }) => ({ value: id, label: name }))}
            value={receipt.businessId}
            onChange={(businessId) => moveReceipt(() => ({ businessId }))}
          />
        )}
        {receipt.form === '606' && <ItbisUseField />}
      </FieldGrid>
    </Card>
  );
}
