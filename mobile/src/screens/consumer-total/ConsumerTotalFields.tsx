import {
  balanceWithCash,
  compareMoney,
  formatMoney,
  getSummaryTotal,
  listTypedTotalWarnings,
  PAYMENT_COLUMN_LABELS,
  ZERO,
  type ConsumerSummary,
  type Money,
} from '@cuadre/core';
import Plus from 'lucide-react-native/icons/plus';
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
  type Action,
  type FieldMessage,
} from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

const MAX_COUNT_DIGITS = 8;
const RARE_TAXES = ['isc', 'otherTaxes'] as const;
const COMMON_PAYMENTS = ['transfer', 'card', 'credit'] as const;
const RARE_PAYMENTS = ['giftVoucher', 'barter', 'other'] as const;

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

function ExpandButton(action: Action): ReactNode {
  return (
    <Button {...action} variant="ghost" isCompact icon={Plus} className="-my-2 -ml-3 self-start" />
  );
}

interface CardProps extends FieldsProps {
  summary: ConsumerSummary;
}

function SalesCard({ summary, ...props }: CardProps): ReactNode {
  const { t } = useTranslation();
  const { control } = props;
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(RARE_TAXES.some((name) => summary[name] !== ZERO));
  const otherCharges = ['tip', ...(isExpanded ? RARE_TAXES : [])] as const;
  const itbisMessages = listTypedTotalWarnings(summary).map(({ severity, params }) => ({
    severity,
    text: t('consumerTotal.itbisAboveRate', { maxItbis: params?.maxItbis }),
  }));

  return (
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
        {otherCharges.map((name) => (
          <AmountField
            {...props}
            key={name}
            name={name}
            label={t(`consumerTotal.fields.${name}`)}
          />
        ))}
      </View>
      {!isExpanded && (
        <ExpandButton
          label={t('consumerTotal.showRareTaxes')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
      <ValueRow
        isTotal
        label={t('consumerTotal.total')}
        value={formatMoney(getSummaryTotal(summary))}
      />
    </Card>
  );
}

function PaymentsCard({ summary: { payments }, ...props }: CardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(
    RARE_PAYMENTS.some((column) => payments[column] !== ZERO),
  );
  const columns = [...COMMON_PAYMENTS, ...(isExpanded ? RARE_PAYMENTS : [])];

  return (
    <Card title={t('consumerTotal.payments')}>
      <Text variant="small" tone="secondary">
        {t('consumerTotal.paymentsHint')}
      </Text>
      <View className={GRID_CLASSES}>
        {columns.map((column) => (
          <AmountField
            {...props}
            key={column}
            name={`payments.${column}`}
            label={PAYMENT_COLUMN_LABELS[column][language]}
          />
        ))}
      </View>
      {!isExpanded && (
        <ExpandButton
          label={t('consumerTotal.showRarePayments')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
      <ValueRow
        isTotal
        label={PAYMENT_COLUMN_LABELS.cash[language]}
        value={formatMoney(payments.cash)}
      />
      {compareMoney(payments.cash, ZERO) < 0 && (
        <FieldMessageLine severity="error" text={t('consumerTotal.paymentsExceedTotal')} />
      )}
    </Card>
  );
}

export function ConsumerTotalFields(props: FieldsProps): ReactNode {
  const summary = useWatch({ control: props.control, compute: balanceWithCash });
  return (
    <>
      <SalesCard {...props} summary={summary} />
      <PaymentsCard {...props} summary={summary} />
    </>
  );
}
