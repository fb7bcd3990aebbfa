import {
  createAmountsPatch,
  getNetAmount,
  getStatedAmounts,
  getStatedCurrency,
  getUsualAmountField,
  ZERO,
  type InvoiceAmounts,
  type Money,
  type Receipt,
  type ReceiptPatch,
} from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField, SegmentedControl } from '../../../components/ui/index.ts';
import { selectReceipts, useAppSelector } from '../../../store/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { InvoiceAmountField } from './ReceiptFields.tsx';
import { useInputProps } from './use-field-props.tsx';

const AMOUNT_KINDS = ['amountGoods', 'amountServices', 'both'] as const;
type AmountKind = (typeof AMOUNT_KINDS)[number];
type SoleKind = Exclude<AmountKind, 'both'>;

/** The amounts take precedence over `preferredKind`, so that no amount is ever hidden. */
function getAmountKind(
  { amountGoods, amountServices }: InvoiceAmounts,
  preferredKind: AmountKind,
): AmountKind {
  if (preferredKind === 'both' || (amountGoods !== ZERO && amountServices !== ZERO)) return 'both';
  if (amountGoods !== ZERO) return 'amountGoods';
  return amountServices === ZERO ? preferredKind : 'amountServices';
}

function createSoleAmountPatch(receipt: Receipt, kind: SoleKind, amount: Money): ReceiptPatch {
  return createAmountsPatch(receipt, { amountGoods: ZERO, amountServices: ZERO, [kind]: amount });
}

function SoleAmountField({ kind, onEdit }: { kind: SoleKind; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { receipt, queueEdit } = useReceiptEditor();
  const value = getStatedAmounts(receipt)[kind];
  const inputProps = useInputProps({
    // A missing amount is reported on `amountGoods`.
    field: value === ZERO ? 'amountGoods' : kind,
    label: t('review.netAmount'),
    value,
    onChange(amount) {
      onEdit();
      queueEdit(createSoleAmountPatch(receipt, kind, amount ?? ZERO));
    },
  });
  return <MoneyField {...inputProps} currency={getStatedCurrency(receipt)} />;
}

/** DGII splits the net amount into goods and services. Most invoices have only one of the two. */
export function NetAmountFields(): ReactNode {
  const { t } = useTranslation();
  const { receipt, commitEdit } = useReceiptEditor();
  const previousReceipts = useAppSelector((state) => selectReceipts(state, receipt.businessId));
  const [chosenKind, setChosenKind] = useState<AmountKind | null>(null);
  const amounts = getStatedAmounts(receipt);
  const kind = getAmountKind(
    amounts,
    chosenKind ?? getUsualAmountField({ receipt, previousReceipts }),
  );
  // Clearing one of two amounts must not remove the field that has the focus.
  if (kind === 'both' && chosenKind !== 'both') setChosenKind('both');

  const chooseKind = (nextKind: AmountKind): void => {
    setChosenKind(nextKind);
    if (nextKind === 'both') return;
    commitEdit((latest) =>
      createSoleAmountPatch(latest, nextKind, getNetAmount(getStatedAmounts(latest))),
    );
  };

  return (
    <>
      <View className="w-full">
        <SegmentedControl
          label={t('review.amountKind')}
          options={AMOUNT_KINDS.map((value) => ({
            value,
            label: t(`review.amountKinds.${value}`),
          }))}
          value={kind}
          onChange={chooseKind}
        />
      </View>
      {kind === 'both' ? (
        <>
          <InvoiceAmountField field="amountGoods" />
          <InvoiceAmountField field="amountServices" />
        </>
      ) : (
        <SoleAmountField kind={kind} onEdit={() => setChosenKind(kind)} />
      )}
    </>
  );
}
