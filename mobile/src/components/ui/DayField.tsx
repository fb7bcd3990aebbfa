import { formatDay, parseDay } from '@cuadre/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CalendarButton } from './CalendarButton.tsx';
import { ParsedField, type ValueFieldProps } from './ParsedField.tsx';

export function DayField(fieldProps: ValueFieldProps): ReactNode {
  const { t } = useTranslation();
  // Remounts the field after each pick, which discards any text that was typed before it.
  const [pickCount, setPickCount] = useState(0);

  const handlePick = (day: string): void => {
    fieldProps.onChange(day);
    fieldProps.onValidityChange?.(true);
    setPickCount(pickCount + 1);
  };

  return (
    <ParsedField
      key={pickCount}
      // Both keypads have a separator that parseDay accepts.
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' })}
      placeholder={t('field.dayPlaceholder')}
      trailing={
        Platform.OS !== 'web' && (
          <CalendarButton title={fieldProps.label} value={fieldProps.value} onPick={handlePick} />
        )
      }
      parse={parseDay}
      format={formatDay}
      parseErrorText={t('field.invalidDay')}
      {...fieldProps}
    />
  );
}
