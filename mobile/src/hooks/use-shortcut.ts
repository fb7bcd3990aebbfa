import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices, type Shortcut } from '../services/index.ts';

export const SHORTCUTS = {
  mainAction: { key: 'Enter', control: true, keycaps: ['Ctrl', 'Enter'] },
  nextUncertainField: { key: 'Enter', alt: true, keycaps: ['Alt', 'Enter'] },
  next: { key: 'ArrowDown', alt: true, keycaps: ['Alt', '↓'] },
  previous: { key: 'ArrowUp', alt: true, keycaps: ['Alt', '↑'] },
} satisfies Record<string, Shortcut & { keycaps: string[] }>;

/** Active only while the calling screen is on top of the stack. */
export function useShortcut(shortcut: Shortcut, onPress: (() => void) | undefined): void {
  const { keyboardShortcuts } = useServices();
  const isEnabled = useIsFocused() && onPress !== undefined;
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (isEnabled) return keyboardShortcuts?.subscribe(shortcut, () => handlePress());
  }, [isEnabled, keyboardShortcuts, shortcut]);
}
