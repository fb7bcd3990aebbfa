import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/index.ts';
import { useIsWideLayout } from '../theme/hooks.ts';
import { Text } from './ui/index.ts';

export interface ShortcutHint {
  keycaps: readonly string[];
  label: string;
}

/** Renders only on a wide window of a platform with keyboard shortcuts. */
export function ShortcutHints({ hints }: { hints: readonly ShortcutHint[] }): ReactNode {
  const { keyboardShortcuts } = useServices();
  const isWide = useIsWideLayout();
  if (!isWide || !keyboardShortcuts) return null;

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-4 gap-y-1">
      {hints.map(({ keycaps, label }) => (
        <View key={label} className="flex-row items-center gap-1">
          {keycaps.map((keycap) => (
            <View key={keycap} className="rounded-md border border-outline bg-subtle px-1.5 py-0.5">
              <Text variant="tag" tone="secondary">
                {keycap}
              </Text>
            </View>
          ))}
          <Text variant="caption" tone="muted" className="pl-0.5">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
