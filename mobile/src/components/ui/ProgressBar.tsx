import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const TONE_CLASSES = { brand: 'bg-brand', warning: 'bg-warning', error: 'bg-error' };

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: keyof typeof TONE_CLASSES;
}

export function ProgressBar({ label, value, max, tone = 'brand' }: ProgressBarProps): ReactNode {
  const clampedValue = Math.min(value, max);
  const percentage = max > 0 ? (100 * clampedValue) / max : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      className="h-2 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className={clsx('h-full rounded-full', TONE_CLASSES[tone])}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
