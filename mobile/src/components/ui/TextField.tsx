import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/hooks.ts';
import { Field, getControlClasses, type FieldMessage, type FieldProps } from './Field.tsx';

interface InputProps extends Omit<TextInputProps, 'className' | 'onChange' | 'onFocus' | 'onBlur'> {
  label: string;
  messages?: FieldMessage[];
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A text box whose label is announced but not drawn. */
export function Input({
  label,
  messages,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getControlClasses(messages, isFocused)}>
      {leading && <View className="pl-3">{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={messages?.some(({ severity }) => severity === 'error')}
        // Phones support neither `aria-invalid` nor the messages' `alert` role.
        accessibilityHint={messages?.map(({ text }) => text).join(' ')}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        // A line height would misalign the text on iOS, so the size is set alone.
        className="min-h-11 min-w-0 flex-1 px-3 font-regular text-[16px] text-primary web:text-ellipsis web:outline-none"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ hint, marker, className, ...inputProps }: TextFieldProps): ReactNode {
  const { label, messages } = inputProps;
  return (
    <Field label={label} hint={hint} messages={messages} marker={marker} className={className}>
      <Input {...inputProps} />
    </Field>
  );
}
