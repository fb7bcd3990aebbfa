import {
  EXPENSE_TYPE_LABELS,
  listUncertainFields,
  PAYMENT_METHOD_LABELS,
  type InvoiceField,
  type ValidatedReceipt,
} from '@cuadre/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCodeOptions } from '../../../components/code-options.ts';
import { Card, Checkbox, Icon, Text } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { CurrencyField } from '../fields/CurrencyFields.tsx';
import { FieldGrid } from '../fields/FieldGrid.tsx';
import { NcfField } from '../fields/NcfField.tsx';
import { InvoiceAmountField, ReceiptSelectField } from '../fields/ReceiptFields.tsx';
import { ReportingSection } from './ReportingSection.tsx';
import { OTHER_CHARGE_FIELDS, WITHHELD_FIELDS } from './TotalRows.tsx';
import { WithholdingSection } from './WithholdingSection.tsx';

const FOREIGN_DETAIL_FIELDS: readonly InvoiceField[] = ['ncf', 'isrWithheld', 'presumedIncome'];
const DOMESTIC_DETAIL_FIELDS: readonly InvoiceField[] = [
  ...OTHER_CHARGE_FIELDS,
  ...WITHHELD_FIELDS,
  'currency',
  'paymentDate',
  'isrWithholdingType',
];

function countUncertainDetails(receipt: ValidatedReceipt): number {
  const detailFields = receipt.form === '609' ? FOREIGN_DETAIL_FIELDS : DOMESTIC_DETAIL_FIELDS;
  // A total that does not add up usually lacks one of the other charges.
  const totalIssues = receipt.issues.filter(({ code }) => code === 'totalMismatch');
  return (
    totalIssues.length +
    listUncertainFields(receipt).filter((field) => detailFields.includes(field)).length
  );
}

function OtherChargesSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('review.sections.otherCharges')}>
      <FieldGrid>
        {OTHER_CHARGE_FIELDS.map((field) => (
          <InvoiceAmountField key={field} field={field} />
        ))}
        <CurrencyField />
      </FieldGrid>
    </Card>
  );
}

function ForeignReceiptSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { receipt, commitEdit } = useReceiptEditor();
  return (
    <Card title={t('review.sections.foreignReceipt')}>
      <FieldGrid>
        <NcfField emptyHint={t('review.hints.foreignNcf')} />
        {/* With an NCF the payment also gets a 606 row, which needs both codes. */}
        {receipt.ncf !== null && (
          <>
            <ReceiptSelectField
              field="expenseType"
              options={getCodeOptions(EXPENSE_TYPE_LABELS, language)}
            />
            <ReceiptSelectField
              field="paymentMethod"
              options={getCodeOptions(PAYMENT_METHOD_LABELS, language)}
            />
          </>
        )}
      </FieldGrid>
      <Checkbox
        label={t('review.fields.relatedParty')}
        isChecked={receipt.relatedParty}
        onChange={(relatedParty) => commitEdit({ relatedParty })}
      />
    </Card>
  );
}

/** The rare fields. It opens by itself when one of them gets an issue or an uncertain reading. */
export function MoreDetails(): ReactNode {
  const { t } = useTranslation();
  const { receipt, finishEditing } = useReceiptEditor();
  const isForeign = receipt.form === '609';
  const uncertainCount = countUncertainDetails(receipt);
  const [isOpen, setIsOpen] = useState(uncertainCount > 0);
  const [previousUncertainCount, setPreviousUncertainCount] = useState(uncertainCount);
  if (uncertainCount !== previousUncertainCount) {
    setPreviousUncertainCount(uncertainCount);
    if (uncertainCount > previousUncertainCount) setIsOpen(true);
  }

  const toggleDetails = async (): Promise<void> => {
    // Closing unmounts the fields, which would drop text that does not parse.
    if (!isOpen || (await finishEditing())) setIsOpen(!isOpen);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={toggleDetails}
        className="min-h-14 flex-row items-center gap-3 rounded-row px-4 py-2 hover:bg-subtle active:bg-subtle"
      >
        <View className="flex-1">
          <Text variant="strong" tone="link">
            {t('review.moreDetails')}
          </Text>
          <Text variant="caption" tone="muted">
            {isForeign ? t('review.hints.foreignDetails') : t('review.hints.domesticDetails')}
          </Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="link" />
      </Pressable>
      {isOpen && (
        <>
          {isForeign ? <ForeignReceiptSection /> : <OtherChargesSection />}
          <WithholdingSection />
          <ReportingSection />
        </>
      )}
    </>
  );
}
