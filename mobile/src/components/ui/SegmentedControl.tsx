import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Option } from './OptionSheet.tsx';
import { Text } from './Text.tsx';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row gap-1 rounded-row border border-hairline bg-subtle p-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'link' : 'secondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-control border px-1 py-1.5 active:opacity-70',
              isSelected ? 'border-link bg-card' : 'border-transparent',
            )}
          >
            <Text variant="label" tone={tone} className="text-center">
              {option.label}
            </Text>
            {option.description !== undefined && (
              <Text variant="caption" tone={tone} className="text-center">
                {option.description}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
