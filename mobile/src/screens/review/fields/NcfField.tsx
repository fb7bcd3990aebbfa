import { findNcfTypeDefinition } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { ReceiptTextField } from './ReceiptFields.tsx';

export function NcfField({ emptyHint }: { emptyHint: string }): ReactNode {
  const language = useLanguage();
  const { ncf, ncfType } = useReceiptEditor().receipt;
  const definition = findNcfTypeDefinition(ncf);
  const typeHint = definition ? `${ncfType} · ${definition.label[language]}` : undefined;
  return <ReceiptTextField field="ncf" hint={ncf === null ? emptyHint : typeHint} />;
}
