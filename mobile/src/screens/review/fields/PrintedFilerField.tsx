import { listUncertainFields } from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { ReceiptTextField } from './ReceiptFields.tsx';

/** Appears when the invoice names another taxpayer than the business, and stays once corrected. */
export function PrintedFilerField(): ReactNode {
  const isUncertain = listUncertainFields(useReceiptEditor().receipt).includes('printedFilerTaxId');
  const [isVisible, setIsVisible] = useState(isUncertain);
  if (isUncertain && !isVisible) setIsVisible(true);
  return isVisible && <ReceiptTextField field="printedFilerTaxId" inputMode="numeric" />;
}
