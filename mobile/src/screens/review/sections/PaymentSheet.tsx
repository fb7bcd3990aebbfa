import {
  createPaymentPatch,
  formatDay,
  hasWithholding,
  PAYMENT_METHOD,
  PAYMENT_METHOD_LABELS,
  type Day,
  type PaymentMethod,
  type Receipt,
  type ReceiptPatch,
} from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCodeOptions } from '../../../components/code-options.ts';
import { Button, DayField, SelectField, Sheet, Text } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { selectToday, useAppSelector } from '../../../store/index.ts';
import { useWithholdingSuggestions } from './use-withholding-suggestions.ts';

const CURRENT_WITHHOLDING = 'current';

interface PaymentSheetProps {
  receipt: Receipt;
  onSubmit: (patch: ReceiptPatch) => void;
  onClose: () => void;
}

export function PaymentSheet({ receipt, onSubmit, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const isOnCredit = receipt.paymentMethod === PAYMENT_METHOD.credit;
  const [paymentDate, setPaymentDate] = useState<Day | null>(
    isOnCredit ? today : receipt.issueDate,
  );
  const [isDateParsable, setIsDateParsable] = useState(true);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>(
    isOnCredit ? PAYMENT_METHOD.transfer : receipt.paymentMethod,
  );
  const [withholdingKind, setWithholdingKind] = useState(CURRENT_WITHHOLDING);
  const suggestions = useWithholdingSuggestions({ ...receipt, paymentDate });
  const suggestion = suggestions.find(({ value }) => value === withholdingKind);
  const currentLabel = hasWithholding(receipt)
    ? t('review.withholding.current')
    : t('review.withholding.none');

  const firstDay = receipt.issueDate ?? today;
  const isOutOfRange = paymentDate !== null && (paymentDate < firstDay || paymentDate > today);
  const rangeText = t('review.payment.outOfRange', { day: formatDay(firstDay) });
  const canSubmit = paymentDate !== null && isDateParsable && !isOutOfRange;

  const submitPayment = (): void => {
    if (!canSubmit) return;
    onClose();
    onSubmit(
      createPaymentPatch(receipt, {
        ...(suggestion?.patch ?? receipt),
        paymentDate,
        paymentMethod,
      }),
    );
  };

  return (
    <Sheet
      title={t('review.payment.register')}
      onClose={onClose}
      footer={
        <Button
          label={t('review.payment.submit')}
          isDisabled={!canSubmit}
          onPress={submitPayment}
        />
      }
    >
      <Text variant="small" tone="secondary">
        {t('review.payment.explanation')}
      </Text>
      <DayField
        label={t('review.fields.paymentDate')}
        value={paymentDate}
        messages={isOutOfRange && isDateParsable ? [{ severity: 'error', text: rangeText }] : []}
        onChange={setPaymentDate}
        onValidityChange={setIsDateParsable}
      />
      <SelectField
        label={t('review.fields.paymentMethod')}
        options={getCodeOptions(PAYMENT_METHOD_LABELS, language).filter(
          ({ value }) => value !== PAYMENT_METHOD.credit,
        )}
        value={paymentMethod}
        onChange={setPaymentMethod}
      />
      {suggestions.length > 0 && (
        <SelectField
          label={t('review.payment.withholding')}
          hint={suggestion?.description}
          options={[{ value: CURRENT_WITHHOLDING, label: currentLabel }, ...suggestions]}
          value={suggestion?.value ?? CURRENT_WITHHOLDING}
          onChange={setWithholdingKind}
        />
      )}
    </Sheet>
  );
}
