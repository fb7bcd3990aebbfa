import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Field, getControlClasses, type FieldProps } from './Field.tsx';
import { Icon } from './Icon.tsx';
import { OptionSheet, type Option } from './OptionSheet.tsx';
import { Text } from './Text.tsx';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  renderSheet: (close: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  valueText,
  renderSheet,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={`${getControlClasses(fieldProps.messages)} hover:bg-subtle active:bg-subtle`}
      >
        <Text tone={valueText === undefined ? 'muted' : 'primary'} className="flex-1 px-3 py-2">
          {text}
        </Text>
        <View className="pr-3">
          <Icon icon={ChevronDown} tone="muted" />
        </View>
      </Pressable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Field>
  );
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  return (
    <PickerField
      {...fieldProps}
      valueText={options.find((option) => option.value === value)?.label}
      renderSheet={(close) => (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={close}
        />
      )}
    />
  );
}
