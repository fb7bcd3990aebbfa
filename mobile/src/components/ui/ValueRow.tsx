import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  trailing?: ReactNode;
}

export function ValueRow({ label, value, isTotal = false, trailing }: ValueRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text
        variant={isTotal ? 'strong' : 'small'}
        tone={isTotal ? 'primary' : 'secondary'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'label'} isNumeric>
        {value}
      </Text>
      {trailing}
    </View>
  );
}

/** A label and its value inside a `NavyCard`. */
export function NavyValueRow({ label, value }: Pick<ValueRowProps, 'label' | 'value'>): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small" tone="inverse-muted">
        {label}
      </Text>
      <Text variant="label" tone="inverse" isNumeric className="ml-auto">
        {value}
      </Text>
    </View>
  );
}
