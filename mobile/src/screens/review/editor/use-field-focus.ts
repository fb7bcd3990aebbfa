import type { Box, InvoiceField, Receipt } from '@cuadre/core';
import { useRef, useState } from 'react';
import type { TextInput, View } from 'react-native';

/** A field's mounted text input, or the view of its picker. */
interface FieldControl {
  input?: TextInput | null;
  picker?: View | null;
}

export interface FieldFocus {
  /** Where the field that was focused last was read from. */
  highlightedBox: Box | null;
  /** The fields that the user has focused and left. */
  visitedFields: readonly string[];
  registerControl: (field: InvoiceField, control: FieldControl) => void;
  handleFocus: (field: InvoiceField) => void;
  handleBlur: (field: InvoiceField) => void;
  /**
   * Focuses the one of `fields` that follows the field focused last, wrapping around. A picker
   * takes no focus, so it is passed to `revealPicker`.
   */
  focusNextField: (fields: readonly string[], revealPicker: (picker: View) => void) => void;
}

export function useFieldFocus({ fieldEvidence }: Receipt): FieldFocus {
  // In the order in which React attaches the refs, which is the order on screen.
  const controlsRef = useRef(new Map<string, FieldControl>());
  // An edit drops a field's evidence, but its box is still needed while the user corrects it.
  const boxesRef = useRef(new Map<string, Box>());
  const lastFocusedRef = useRef('');
  const [highlightedBox, setHighlightedBox] = useState<Box | null>(null);
  const [visitedFields, setVisitedFields] = useState<readonly string[]>([]);

  return {
    highlightedBox,
    visitedFields,
    registerControl(field, control) {
      if (control.input ?? control.picker) controlsRef.current.set(field, control);
      else controlsRef.current.delete(field);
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
    focusNextField(fields, revealPicker) {
      const entries = [...controlsRef.current].filter(([field]) => fields.includes(field));
      const lastIndex = entries.findIndex(([field]) => field === lastFocusedRef.current);
      const entry = entries[lastIndex + 1] ?? entries[0];
      if (!entry) return;
      const [field, { input, picker }] = entry;
      lastFocusedRef.current = field;
      if (picker) revealPicker(picker);
      else input?.focus();
    },
  };
}
