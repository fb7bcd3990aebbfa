import type { Box, InvoiceField, Receipt } from '@cuadre/core';
import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Space above a revealed control, for its label. */
const REVEAL_MARGIN = 48;

/** A field's mounted text input, or the view of its picker. */
interface FieldControl {
  input?: TextInput | null;
  picker?: View | null;
}

export interface FieldFocus {
  /** The form's scroll view, and the view inside it that holds the fields. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  /** Where the field that was focused last was read from. */
  highlightedBox: Box | null;
  /** The fields that the user has focused and left. */
  visitedFields: readonly string[];
  registerControl: (field: InvoiceField, control: FieldControl) => void;
  handleFocus: (field: InvoiceField) => void;
  handleBlur: (field: InvoiceField) => void;
  /**
   * Focuses the one of `fields` that follows the field focused last, wrapping around. A picker
   * takes no focus, so it is only revealed.
   */
  focusNextField: (fields: readonly string[]) => void;
  /** Hides the keyboard, and scrolls `field` to the top of the form. */
  revealField: (field: string) => void;
}

export function useFieldFocus({ fieldEvidence }: Receipt): FieldFocus {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // In the order in which React attaches the refs, which is the order on screen.
  const controlsRef = useRef(new Map<string, FieldControl>());
  // An edit drops a field's evidence, but its box is still needed while the user corrects it.
  const boxesRef = useRef(new Map<string, Box>());
  const lastFocusedRef = useRef('');
  const [highlightedBox, setHighlightedBox] = useState<Box | null>(null);
  const [visitedFields, setVisitedFields] = useState<readonly string[]>([]);

  const revealField = (field: string): void => {
    const { input, picker } = controlsRef.current.get(field) ?? {};
    Keyboard.dismiss();
    if (!contentRef.current) return;
    (input ?? picker)?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - REVEAL_MARGIN }),
    );
  };

  return {
    scrollRef,
    contentRef,
    revealField,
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
    focusNextField(fields) {
      const entries = [...controlsRef.current].filter(([field]) => fields.includes(field));
      const lastIndex = entries.findIndex(([field]) => field === lastFocusedRef.current);
      const entry = entries[lastIndex + 1] ?? entries[0];
      if (!entry) return;
      const [field, { input, picker }] = entry;
      lastFocusedRef.current = field;
      if (picker) revealField(field);
      else input?.focus();
    },
  };
}
