import {
  balanceWithCash,
  compareMoney,
  describeIssue,
  formatMoney,
  getSummaryTotal,
  listTypedTotalWarnings,
  PAYMENT_COLUMN_LABELS,
  PAYMENT_COLUMNS,
  ZERO,
  type ConsumerSummary,
  type Money,
} from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import {
  useController,
  useFormState,
  useWatch,
  type Control,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  FieldMessageLine,
  MoneyField,
  Text,
  TextField,
  ValueRow,
  type FieldMessage,
} from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

const MAX_COUNT_DIGITS = 8;
const RARE_FIELDS = ['isc', 'otherTaxes', 'giftVoucher', 'barter', 'other'] as const;
const OTHER_CHARGES = ['tip', 'isc', 'otherTaxes'] as const;
const NON_CASH_COLUMNS = PAYMENT_COLUMNS.filter((column) => column !== 'cash');

const GRID_CLASSES = 'flex-row flex-wrap gap-4';
const CELL_CLASSES = 'shrink grow basis-64';

interface FieldsProps {
  control: Control<ConsumerSummary>;
  onValidityChange: (name: string, isParsable: boolean) => void;
}

interface AmountFieldProps extends FieldsProps {
  name: FieldPathByValue<ConsumerSummary, Money>;
  label: string;
  hint?: string;
  messages?: FieldMessage[];
}

function AmountField({
  control,
  name,
  onValidityChange,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
  } = useController({ control, name });
  return (
    <MoneyField
      {...fieldProps}
      ref={ref}
      className={CELL_CLASSES}
      value={value}
      onChange={(amount) => onChange(amount ?? ZERO)}
      onValidityChange={(isParsable) => onValidityChange(name, isParsable)}
    />
  );
}

function InvoiceCountField({ control }: Pick<FieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'invoiceCount' });
  return (
    <TextField
      ref={ref}
      className={CELL_CLASSES}
      label={t('consumerTotal.fields.invoiceCount')}
      inputMode="numeric"
      placeholder="0"
      maxLength={MAX_COUNT_DIGITS}
      value={value === 0 ? '' : String(value)}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
      messages={
        fieldState.invalid ? [{ severity: 'error', text: t('consumerTotal.countRequired') }] : []
      }
    />
  );
}

export function ConsumerTotalFields(props: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = props;
  const { errors } = useFormState({ control });
  const summary = useWatch({ control, compute: balanceWithCash });
  const { cash } = summary.payments;
  const amounts = { ...summary, ...summary.payments };
  const [isExpanded, setIsExpanded] = useState(RARE_FIELDS.some((name) => amounts[name] !== ZERO));
  const isVisible = (name: string): boolean =>
    isExpanded || !RARE_FIELDS.some((rareName) => rareName === name);
  const itbisMessages = listTypedTotalWarnings(summary).map((issue) => ({
    severity: issue.severity,
    text: describeIssue(issue, language),
  }));

  return (
    <>
      <Card title={t('consumerTotal.sales')}>
        <View className={GRID_CLASSES}>
          <InvoiceCountField control={control} />
          <AmountField
            {...props}
            name="amount"
            label={t('consumerTotal.fields.amount')}
            hint={t('consumerTotal.amountHint')}
            messages={
              errors.amount ? [{ severity: 'error', text: t('consumerTotal.amountRequired') }] : []
            }
          />
          <AmountField
            {...props}
            name="itbis"
            label={t('consumerTotal.fields.itbis')}
            messages={itbisMessages}
          />
          {OTHER_CHARGES.filter(isVisible).map((name) => (
            <AmountField
              {...props}
              key={name}
              name={name}
              label={t(`consumerTotal.fields.${name}`)}
            />
          ))}
        </View>
        <Divider />
        <ValueRow
          isTotal
          label={t('consumerTotal.total')}
          value={formatMoney(getSummaryTotal(summary))}
        />
      </Card>
      <Card title={t('consumerTotal.payments')}>
        <Text variant="small" tone="secondary">
          {t('consumerTotal.paymentsHint')}
        </Text>
        <ValueRow isTotal label={PAYMENT_COLUMN_LABELS.cash[language]} value={formatMoney(cash)} />
        {compareMoney(cash, ZERO) < 0 && (
          <FieldMessageLine severity="error" text={t('consumerTotal.paymentsExceedTotal')} />
        )}
        <Divider />
        <View className={GRID_CLASSES}>
          {NON_CASH_COLUMNS.filter(isVisible).map((column) => (
            <AmountField
              {...props}
              key={column}
              name={`payments.${column}`}
              label={PAYMENT_COLUMN_LABELS[column][language]}
            />
          ))}
        </View>
      </Card>
      {!isExpanded && (
        <Button
          variant="ghost"
          isCompact
          label={t('consumerTotal.showRareFields')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
