import { useState, type ReactNode } from 'react';
import type { FieldMessage } from './Field.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

export interface ValueFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: string | null;
  /** Receives null for empty text. Text that does not parse leaves the value unchanged. */
  onChange: (value: string | null) => void;
  /** Lets a form refuse to submit while the text on screen is not the value. */
  onValidityChange?: (isValid: boolean) => void;
}

interface ParsedFieldProps extends ValueFieldProps {
  parse: (text: string) => string | null;
  format: (value: string) => string;
  parseErrorText: string;
}

/** A text field over a parsed value. The text stays as typed until it parses and loses focus. */
export function ParsedField({
  value,
  onChange,
  onValidityChange,
  parse,
  format,
  parseErrorText,
  messages,
  onBlur,
  ...fieldProps
}: ParsedFieldProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasParseError, setHasParseError] = useState(false);
  const isParsable = (text: string): boolean => text.trim() === '' || parse(text) !== null;

  const handleChangeText = (text: string): void => {
    const isValid = isParsable(text);
    setTypedText(text);
    onValidityChange?.(isValid);
    if (!isValid) return;
    setHasParseError(false);
    onChange(parse(text));
  };

  const handleBlur = (): void => {
    if (typedText === null || isParsable(typedText)) setTypedText(null);
    else setHasParseError(true);
    onBlur?.();
  };

  const parseError: FieldMessage = { severity: 'error', text: parseErrorText };
  return (
    <TextField
      {...fieldProps}
      value={typedText ?? (value === null ? '' : format(value))}
      messages={hasParseError ? [parseError] : messages}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
