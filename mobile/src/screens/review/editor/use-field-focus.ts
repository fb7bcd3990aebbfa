import type { Box, InvoiceField, Receipt } from '@cuadre/core';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

export interface FieldFocus {
  /** Where the field that was focused last was read from. */
  highlightedBox: Box | null;
  /** The fields that the user has focused and left. */
  visitedFields: readonly string[];
  registerInput: (field: InvoiceField, input: TextInput | null) => void;
  handleFocus: (field: InvoiceField) => void;
  handleBlur: (field: InvoiceField) => void;
  /**
   * Focuses the text input among `fields` that follows the one focused last, wrapping around.
   * Returns false when none of `fields` has a text input.
   */
  focusNextInput: (fields: readonly string[]) => boolean;
}

export function useFieldFocus({ fieldEvidence }: Receipt): FieldFocus {
  const inputsRef = useRef(new Map<string, TextInput | null>());
  // An edit drops a field's evidence, but its box is still needed while the user corrects it.
  const boxesRef = useRef(new Map<string, Box>());
  const lastFocusedRef = useRef('');
  const [highlightedBox, setHighlightedBox] = useState<Box | null>(null);
  const [visitedFields, setVisitedFields] = useState<readonly string[]>([]);

  return {
    highlightedBox,
    visitedFields,
    registerInput(field, input) {
      inputsRef.current.set(field, input);
    },
    handleFocus(field) {
      const box = fieldEvidence[field]?.box ?? boxesRef.current.get(field);
      if (box) boxesRef.current.set(field, box);
      lastFocusedRef.current = field;
      setHighlightedBox(box ?? null);
    },
    handleBlur(field) {
      setVisitedFields((fields) => (fields.includes(field) ? fields : [...fields, field]));
    },
    focusNextInput(fields) {
      const inputFields = fields.filter((field) => inputsRef.current.get(field));
      const nextField =
        inputFields[inputFields.indexOf(lastFocusedRef.current) + 1] ?? inputFields[0];
      if (nextField === undefined) return false;
      inputsRef.current.get(nextField)?.focus();
      return true;
    },
  };
}
