import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Text } from './Text.tsx';

interface FilterChipsProps<Value extends string> {
  label: string;
  chips: readonly { value: Value; label: string; count: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  label,
  chips,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {chips.map((chip) => {
        const isSelected = chip.value === value;
        return (
          <Pressable
            key={chip.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(chip.value)}
            className={clsx(
              'min-h-11 flex-row items-center gap-2 rounded-full border px-4 active:opacity-70',
              isSelected ? 'border-navy bg-navy' : 'border-hairline bg-card',
            )}
          >
            <Text
              variant="label"
              tone={isSelected ? 'inverse' : 'secondary'}
              numberOfLines={1}
              className="max-w-48"
            >
              {chip.label}
            </Text>
            <Text variant="small" tone={isSelected ? 'inverse-muted' : 'muted'} isNumeric>
              {chip.count}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
