import {
  EXPENSE_TYPE_LABELS,
  INCOME_TYPE_LABELS,
  isCreditNote,
  isNote,
  isReportedUnderFiler,
  LIMITS,
  needsExchangeRate,
  PAYMENT_METHOD,
  PAYMENT_METHOD_LABELS,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCodeOptions } from '../../../components/code-options.ts';
import { Card, Checkbox } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { ExchangeRateField } from '../fields/CurrencyFields.tsx';
import { FieldGrid } from '../fields/FieldGrid.tsx';
import { NcfField } from '../fields/NcfField.tsx';
import { NetAmountFields } from '../fields/NetAmountFields.tsx';
import { PaymentSplitFields } from '../fields/PaymentSplitFields.tsx';
import { PrintedFilerField } from '../fields/PrintedFilerField.tsx';
import {
  InvoiceAmountField,
  OptionalMoneyField,
  ReceiptDayField,
  ReceiptSelectField,
  ReceiptTextField,
} from '../fields/ReceiptFields.tsx';
import { PaymentStatus } from './PaymentStatus.tsx';
import { TotalRows } from './TotalRows.tsx';

function InvoiceSection(): ReactNode {
  const { t } = useTranslation();
  const { receipt, commitEdit } = useReceiptEditor();
  const isSale = receipt.form === '607';
  return (
    <Card
      title={isSale ? t('review.sections.customerInvoice') : t('review.sections.supplierInvoice')}
    >
      <FieldGrid>
        <ReceiptTextField
          field="counterpartyTaxId"
          inputMode={isSale && receipt.isPassport ? 'text' : 'numeric'}
          hint={isReportedUnderFiler(receipt) ? t('review.hints.reportedUnderFiler') : undefined}
        />
        <ReceiptTextField
          field="counterpartyName"
          autoCapitalize="words"
          maxLength={LIMITS.nameLength}
        />
      </FieldGrid>
      {isSale && (
        <Checkbox
          label={t('review.fields.isPassport')}
          isChecked={receipt.isPassport}
          onChange={(isPassport) => commitEdit({ isPassport })}
        />
      )}
      <FieldGrid>
        <NcfField emptyHint={t('review.hints.ncf')} />
        <ReceiptDayField field="issueDate" />
        {isNote(receipt) && (
          <>
            <ReceiptTextField field="modifiedNcf" />
            <ReceiptDayField field="modifiedIssueDate" hint={t('review.hints.optional')} />
          </>
        )}
        <PrintedFilerField />
      </FieldGrid>
    </Card>
  );
}

function AmountsSection(): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  return (
    <Card title={t('review.sections.amounts')}>
      <FieldGrid>
        <NetAmountFields />
        <InvoiceAmountField field="itbis" />
        {(receipt.sourceType !== 'manual' || receipt.printedTotal !== null) && (
          <OptionalMoneyField field="printedTotal" currency={receipt.currency} />
        )}
        {needsExchangeRate(receipt) && <ExchangeRateField />}
      </FieldGrid>
      <TotalRows />
    </Card>
  );
}

function ClassificationSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { receipt } = useReceiptEditor();
  const isSale = receipt.form === '607';
  const hasPaymentSplit =
    isSale && receipt.paymentMethod === PAYMENT_METHOD.mixed && !isCreditNote(receipt);
  return (
    <Card title={t('review.sections.classification')}>
      <FieldGrid>
        {isSale ? (
          <ReceiptSelectField
            field="incomeType"
            options={getCodeOptions(INCOME_TYPE_LABELS, language)}
          />
        ) : (
          <ReceiptSelectField
            field="expenseType"
            options={getCodeOptions(EXPENSE_TYPE_LABELS, language)}
          />
        )}
        <ReceiptSelectField
          field="paymentMethod"
          options={getCodeOptions(PAYMENT_METHOD_LABELS, language)}
        />
      </FieldGrid>
      {hasPaymentSplit && <PaymentSplitFields />}
      <PaymentStatus />
    </Card>
  );
}

/** The main fields of the 606 and the 607. */
export function DomesticSections(): ReactNode {
  return (
    <>
      <InvoiceSection />
      <AmountsSection />
      <ClassificationSection />
    </>
  );
}
