import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-md border-2',
        isChecked ? 'border-brand bg-brand' : 'border-muted bg-card',
      )}
    >
      {isChecked && <Icon icon={Check} tone="inverse" size={16} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <CheckboxIndicator isChecked={isChecked} />
      <Text variant="small" tone="secondary" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
