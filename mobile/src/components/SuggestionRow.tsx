import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text, type Action } from './ui/index.ts';

/** An optional action that the app proposes, applied with one tap. */
export function SuggestionRow({
  icon,
  label,
  reason,
  onPress,
}: Required<Action> & { reason: string }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 rounded-row bg-brand-tint px-4 py-2 hover:opacity-90 active:opacity-70"
    >
      <Icon icon={icon} tone="link" />
      <View className="flex-1">
        <Text variant="label" tone="link">
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {reason}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="link" size={18} />
    </Pressable>
  );
}
