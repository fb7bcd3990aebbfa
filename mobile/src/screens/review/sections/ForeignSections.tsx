import {
  compareText,
  COUNTRIES,
  foldToFileText,
  LIMITS,
  needsExchangeRate,
  PAYEE_KIND_LABELS,
  SERVICE_DETAIL_LABELS,
  SERVICE_TYPE_LABELS,
  type Language,
} from '@cuadre/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCodeOptions } from '../../../components/code-options.ts';
import { Card, type Option } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { CurrencyField, ExchangeRateField } from '../fields/CurrencyFields.tsx';
import { FieldGrid } from '../fields/FieldGrid.tsx';
import { PrintedFilerField } from '../fields/PrintedFilerField.tsx';
import {
  OptionalMoneyField,
  ReceiptDayField,
  ReceiptSelectField,
  ReceiptTextField,
} from '../fields/ReceiptFields.tsx';
import { TotalRows } from './TotalRows.tsx';

function listCountryOptions(language: Language): Option<string>[] {
  const options = COUNTRIES.map(({ code, name }) => ({
    value: code,
    label: name[language],
    sortKey: foldToFileText(name[language]),
  }));
  return options.sort((left, right) => compareText(left.sortKey, right.sortKey));
}

function listServiceOptions(language: Language): Option<string>[] {
  return getCodeOptions(SERVICE_DETAIL_LABELS, language).map((option) => ({
    ...option,
    description: SERVICE_TYPE_LABELS[option.value.charAt(0)]?.[language],
  }));
}

/** The main fields of the 609. */
export function ForeignSections(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { receipt } = useReceiptEditor();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const payeeKindOptions = Object.entries(PAYEE_KIND_LABELS).map(([value, label]) => ({
    value,
    label: label[language],
  }));
  return (
    <>
      <Card title={t('review.sections.supplierInvoice')}>
        <FieldGrid>
          <ReceiptTextField field="counterpartyTaxId" />
          <ReceiptTextField
            field="counterpartyName"
            autoCapitalize="words"
            maxLength={LIMITS.nameLength}
          />
          <ReceiptSelectField field="country" options={countryOptions} />
          <ReceiptSelectField field="payeeKind" options={payeeKindOptions} />
          <ReceiptTextField field="documentNumber" />
          <ReceiptDayField field="issueDate" />
          <ReceiptSelectField field="serviceDetail" options={listServiceOptions(language)} />
          <PrintedFilerField />
        </FieldGrid>
      </Card>
      <Card title={t('review.sections.payment')}>
        <FieldGrid>
          <CurrencyField />
          <OptionalMoneyField field="amountForeign" currency={receipt.currency} />
          <ReceiptDayField field="paymentDate" />
          {needsExchangeRate(receipt) && <ExchangeRateField />}
        </FieldGrid>
        <TotalRows />
      </Card>
    </>
  );
}
