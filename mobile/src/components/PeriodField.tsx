import type { Period } from '@cuadre/core';
import type { ReactNode } from 'react';
import { usePeriodFormatters } from '../i18n/hooks.ts';
import { PeriodSheet } from './PeriodSheet.tsx';
import { PickerField, type FieldProps } from './ui/index.ts';

interface PeriodFieldProps extends FieldProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodField({ value, onChange, ...fieldProps }: PeriodFieldProps): ReactNode {
  const { formatPeriod } = usePeriodFormatters();
  return (
    <PickerField
      {...fieldProps}
      valueText={formatPeriod(value)}
      renderSheet={(close) => <PeriodSheet value={value} onSelect={onChange} onClose={close} />}
    />
  );
}
