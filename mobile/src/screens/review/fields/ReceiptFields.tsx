import {
  createAmountsPatch,
  getStatedAmounts,
  getStatedCurrency,
  LIMITS,
  sanitizeText,
  ZERO,
  type InvoiceAmounts,
  type InvoiceField,
  type Receipt,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import {
  DayField,
  MoneyField,
  ParsedField,
  SelectField,
  type Option,
  type ValueFieldProps,
} from '../../../components/ui/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { useFieldProps, useInputProps } from './use-field-props.tsx';

type NullableTextField = {
  [Field in InvoiceField]: string | null extends Receipt[Field] ? Field : never;
}[InvoiceField];
type CodeField =
  'expenseType' | 'incomeType' | 'paymentMethod' | 'country' | 'serviceDetail' | 'payeeKind';

interface NullableFieldProps {
  field: NullableTextField;
  hint?: string;
}

function useNullableInputProps(field: NullableTextField): ValueFieldProps {
  const { receipt, queueEdit } = useReceiptEditor();
  return useInputProps({
    field,
    value: receipt[field],
    onChange: (value) => queueEdit({ [field]: value }),
  });
}

type ReceiptTextFieldProps = NullableFieldProps &
  Pick<TextInputProps, 'autoCapitalize' | 'inputMode' | 'maxLength'>;

export function ReceiptTextField({
  field,
  maxLength = LIMITS.identifierLength,
  ...textProps
}: ReceiptTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputProps = useNullableInputProps(field);
  return (
    <ParsedField
      {...inputProps}
      autoCapitalize="characters"
      autoComplete="off"
      maxLength={maxLength}
      parse={(text) => sanitizeText(text, maxLength) || null}
      format={(text) => text}
      parseErrorText={t('review.invalidText')}
      {...textProps}
    />
  );
}

export function ReceiptDayField({ field, hint }: NullableFieldProps): ReactNode {
  const inputProps = useNullableInputProps(field);
  return <DayField {...inputProps} hint={hint} />;
}

/** An amount for which empty means absent. */
export function OptionalMoneyField({
  field,
  ...moneyProps
}: NullableFieldProps & { currency?: string }): ReactNode {
  const inputProps = useNullableInputProps(field);
  return <MoneyField {...inputProps} placeholder="" {...moneyProps} />;
}

export function WithheldAmountField({
  field,
}: {
  field: 'itbisWithheld' | 'isrWithheld';
}): ReactNode {
  const { receipt, queueEdit } = useReceiptEditor();
  const inputProps = useInputProps({
    field,
    value: receipt[field],
    onChange: (value) => queueEdit({ [field]: value ?? ZERO }),
  });
  return <MoneyField {...inputProps} />;
}

/** A part of the invoice's total, in the invoice's own currency. */
export function InvoiceAmountField({ field }: { field: keyof InvoiceAmounts }): ReactNode {
  const { t } = useTranslation();
  const { receipt, queueEdit } = useReceiptEditor();
  const inputProps = useInputProps({
    field,
    label: t(`review.fields.${field}`),
    value: getStatedAmounts(receipt)[field],
    onChange: (value) => queueEdit(createAmountsPatch(receipt, { [field]: value ?? ZERO })),
  });
  return <MoneyField {...inputProps} currency={getStatedCurrency(receipt)} />;
}

interface EditorSelectFieldProps<Value extends string> {
  field: InvoiceField;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  hint?: string;
}

/** A picker with the label, issues and marker of `field`. */
export function EditorSelectField<Value extends string>({
  field,
  ...selectProps
}: EditorSelectFieldProps<Value>): ReactNode {
  const { registerControl } = useReceiptEditor();
  const { className, ...fieldProps } = useFieldProps(field);
  return (
    <View ref={(picker) => registerControl(field, { picker })} className={className}>
      <SelectField {...fieldProps} {...selectProps} />
    </View>
  );
}

interface ReceiptSelectFieldProps {
  field: CodeField;
  options: readonly Option<string>[];
}

export function ReceiptSelectField({ field, options }: ReceiptSelectFieldProps): ReactNode {
  const { receipt, commitEdit } = useReceiptEditor();
  return (
    <EditorSelectField
      field={field}
      options={options}
      value={receipt[field]}
      onChange={(value) => commitEdit({ [field]: value })}
    />
  );
}
