import { formatAmount, formatMoney, parseMoney, ZERO } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ParsedField, type ValueFieldProps } from './ParsedField.tsx';
import { Text } from './Text.tsx';

export function MoneyField({
  currency,
  value,
  ...fieldProps
}: ValueFieldProps & { currency?: string }): ReactNode {
  const { t } = useTranslation();
  const [currencySymbol] = formatMoney(ZERO, currency).split(' ');
  return (
    <ParsedField
      inputMode="decimal"
      placeholder={ZERO}
      leading={<Text tone="muted">{currencySymbol}</Text>}
      // Zero shows as the placeholder, so that nobody has to erase it before typing.
      value={value === ZERO ? null : value}
      parse={parseMoney}
      format={formatAmount}
      parseErrorText={t('field.invalidMoney')}
      {...fieldProps}
    />
  );
}
