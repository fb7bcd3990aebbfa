import { createCurrencyPatch, CURRENCY_LABELS, formatDay, parseRate } from '@cuadre/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ParsedField, Text } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { EditorSelectField } from './ReceiptFields.tsx';
import { useInputProps } from './use-field-props.tsx';

export function CurrencyField(): ReactNode {
  const language = useLanguage();
  const { receipt, commitEdit } = useReceiptEditor();
  // An electronic invoice can state a currency that the Banco Central does not quote.
  const options = [...new Set([...Object.keys(CURRENCY_LABELS), receipt.currency])].map((code) => {
    const name = CURRENCY_LABELS[code]?.[language];
    return { value: code, label: name ? `${code} · ${name}` : code };
  });
  return (
    <EditorSelectField
      field="currency"
      options={options}
      value={receipt.currency}
      onChange={(currency) => commitEdit((latest) => createCurrencyPatch(latest, currency))}
    />
  );
}

export function ExchangeRateField(): ReactNode {
  const { t } = useTranslation();
  const { receipt, queueEdit, commitEdit } = useReceiptEditor();
  const { exchangeRate, exchangeRateDate, isExchangeRateManual } = receipt;
  const { className, ...inputProps } = useInputProps({
    field: 'exchangeRate',
    value: exchangeRate,
    onChange: (rate) =>
      queueEdit({
        exchangeRate: rate,
        exchangeRateDate: null,
        isExchangeRateManual: rate !== null,
      }),
  });

  const sourceHint = exchangeRateDate
    ? t('review.rate.published', { day: formatDay(exchangeRateDate) })
    : t('review.rate.automatic');
  return (
    <View className={className}>
      <ParsedField
        {...inputProps}
        inputMode="decimal"
        leading={
          <Text tone="muted">{t('review.rate.prefix', { currency: receipt.currency })}</Text>
        }
        hint={isExchangeRateManual || inputProps.messages?.length ? undefined : sourceHint}
        parse={parseRate}
        format={(rate) => rate}
        parseErrorText={t('review.rate.invalid')}
      />
      {isExchangeRateManual && (
        <Button
          variant="ghost"
          isCompact
          icon={RotateCcw}
          label={t('review.rate.restore')}
          className="mt-1 self-start"
          onPress={() => commitEdit({ exchangeRate: null, isExchangeRateManual: false })}
        />
      )}
    </View>
  );
}
