import {
  PAYMENT_COLUMN_LABELS,
  PAYMENT_COLUMNS,
  ZERO,
  ZERO_PAYMENT_SPLIT,
  type PaymentSplit,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/ui/Field.tsx';
import { MoneyField } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { FieldGrid } from './FieldGrid.tsx';
import { useFieldProps, useInputProps } from './use-field-props.tsx';

function PaymentColumnField({ column }: { column: keyof PaymentSplit }): ReactNode {
  const language = useLanguage();
  const { receipt, queueEdit } = useReceiptEditor();
  const split = receipt.paymentSplit ?? ZERO_PAYMENT_SPLIT;
  // The issues and the marker belong to the split as a whole.
  const { messages, marker, ...inputProps } = useInputProps({
    field: 'paymentSplit',
    label: PAYMENT_COLUMN_LABELS[column][language],
    value: split[column],
    onChange: (amount) => queueEdit({ paymentSplit: { ...split, [column]: amount ?? ZERO } }),
  });
  return <MoneyField {...inputProps} />;
}

export function PaymentSplitFields(): ReactNode {
  const { className, ...fieldProps } = useFieldProps('paymentSplit');
  return (
    <Field {...fieldProps}>
      <View className="rounded-control bg-subtle p-3">
        <FieldGrid>
          {PAYMENT_COLUMNS.map((column) => (
            <PaymentColumnField key={column} column={column} />
          ))}
        </FieldGrid>
      </View>
    </Field>
  );
}
