import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_LAYOUT_MIN_WIDTH, type Palette } from './tokens.ts';

// react-native-web's `useColorScheme` subscribes again on every render, and so misses changes.
function subscribeToColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}

/** For props that take a color value instead of a class name. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribeToColorScheme, getPalette);
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
