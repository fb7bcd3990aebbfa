import { describeIssue, listUncertainFields, type InvoiceField } from '@cuadre/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldProps, ValueFieldProps } from '../../../components/ui/index.ts';
import { useFieldLabel } from '../../../hooks/use-field-label.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { ConfidenceMarker } from './ConfidenceMarker.tsx';
import { GRID_CELL_CLASSES } from './FieldGrid.tsx';

/** The label, issues and confidence marker of `field`. */
export function useFieldProps(field: InvoiceField): FieldProps {
  const language = useLanguage();
  const getLabel = useFieldLabel();
  const { receipt, visibleIssues } = useReceiptEditor();
  return {
    label: getLabel(field, receipt),
    className: GRID_CELL_CLASSES,
    marker: (
      <ConfidenceMarker
        evidence={receipt.fieldEvidence[field]}
        isUncertain={receipt.awaiting !== null && listUncertainFields(receipt).includes(field)}
      />
    ),
    messages: visibleIssues
      .filter((issue) => issue.field === field)
      .map((issue) => ({ severity: issue.severity, text: describeIssue(issue, language) })),
  };
}

interface InputBinding {
  field: InvoiceField;
  value: string | null;
  onChange: (value: string | null) => void;
  /** Replaces the label of `field`. */
  label?: string;
}

/** Connects a text input to the editor. */
export function useInputProps({
  field,
  value,
  onChange,
  ...overrides
}: InputBinding): ValueFieldProps {
  const editor = useReceiptEditor();
  const fieldProps = useFieldProps(field);
  const label = overrides.label ?? fieldProps.label;
  const valueAtFocusRef = useRef(value);

  const clearUnparsable = useEffectEvent((fieldLabel: string) =>
    editor.setParsable({ field, label: fieldLabel }, true),
  );
  useEffect(() => () => clearUnparsable(label), [label]);

  return {
    ...fieldProps,
    label,
    value,
    onChange,
    ref: (input) => editor.registerControl(field, { input }),
    onFocus() {
      valueAtFocusRef.current = value;
      editor.handleFocus(field);
    },
    async onBlur() {
      // In this order, so that a field that was just filled never shows as missing.
      await editor.flushEdits();
      editor.handleBlur(field);
    },
    onValidityChange(isValid) {
      editor.setParsable({ field, label }, isValid);
      // Typing "1.234" passes through the valid "1.23", which must not stay stored.
      if (!isValid) onChange(valueAtFocusRef.current);
    },
  };
}
