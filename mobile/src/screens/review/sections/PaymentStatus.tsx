import { canRegisterPayment, formatDay, PAYMENT_METHOD } from '@cuadre/core';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button } from '../../../components/ui/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { PaymentSheet } from './PaymentSheet.tsx';

export function PaymentStatus(): ReactNode {
  const { t } = useTranslation();
  const { receipt, commitEdit, finishEditing } = useReceiptEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (receipt.paymentDate !== null) {
    return (
      <Badge
        tone="valid"
        className="self-start"
        label={t('review.payment.paidOn', { day: formatDay(receipt.paymentDate) })}
      />
    );
  }
  const isRelevant = receipt.awaiting === null || receipt.paymentMethod === PAYMENT_METHOD.credit;
  if (!isRelevant || receipt.issueDate === null || !canRegisterPayment(receipt)) return null;
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={HandCoins}
        label={t('review.payment.register')}
        className="self-start"
        onPress={async () => setIsSheetOpen(await finishEditing())}
      />
      {isSheetOpen && (
        <PaymentSheet
          receipt={receipt}
          onSubmit={commitEdit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
