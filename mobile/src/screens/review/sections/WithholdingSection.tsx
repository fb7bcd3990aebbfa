import { hasWithholding, ISR_WITHHOLDING_TYPE_LABELS } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCodeOptions } from '../../../components/code-options.ts';
import { Button, Card, Text } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { FieldGrid } from '../fields/FieldGrid.tsx';
import {
  EditorSelectField,
  OptionalMoneyField,
  ReceiptDayField,
  WithheldAmountField,
} from '../fields/ReceiptFields.tsx';
import { useWithholdingSuggestions } from './use-withholding-suggestions.ts';

function WithholdingSuggestions(): ReactNode {
  const { t } = useTranslation();
  const { receipt, commitEdit, revealField } = useReceiptEditor();
  const suggestions = useWithholdingSuggestions(receipt);
  if (hasWithholding(receipt) || suggestions.length === 0) return null;
  return (
    <View className="gap-3 rounded-control bg-brand-tint p-3">
      <Text variant="tag" tone="link">
        {t('review.withholding.suggestions')}
      </Text>
      {suggestions.map(({ value, label, description, patch }) => (
        <View key={value} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="caption" tone="secondary" isNumeric>
              {description}
            </Text>
          </View>
          <Button
            variant="secondary"
            isCompact
            label={t('review.withholding.apply')}
            accessibilityLabel={`${t('review.withholding.apply')}: ${label}`}
            onPress={() => {
              commitEdit(patch);
              revealField(receipt.form === '609' ? 'isrWithheld' : 'paymentDate');
            }}
          />
        </View>
      ))}
    </View>
  );
}

function IsrTypeField(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { receipt, commitEdit } = useReceiptEditor();
  return (
    <EditorSelectField
      field="isrWithholdingType"
      options={[
        { value: 'none', label: t('review.withholding.none') },
        ...getCodeOptions(ISR_WITHHOLDING_TYPE_LABELS, language),
      ]}
      value={receipt.isrWithholdingType ?? 'none'}
      onChange={(type) => commitEdit({ isrWithholdingType: type === 'none' ? null : type })}
    />
  );
}

export function WithholdingSection(): ReactNode {
  const { t } = useTranslation();
  const { form } = useReceiptEditor().receipt;
  return (
    <Card title={t('review.sections.withholdings')}>
      <FieldGrid>
        {form !== '609' && <ReceiptDayField field="paymentDate" />}
        {form !== '609' && <WithheldAmountField field="itbisWithheld" />}
        <WithheldAmountField field="isrWithheld" />
        {form === '606' && <IsrTypeField />}
        {form === '609' && (
          <OptionalMoneyField field="presumedIncome" hint={t('review.hints.presumedIncome')} />
        )}
      </FieldGrid>
      <WithholdingSuggestions />
    </Card>
  );
}
