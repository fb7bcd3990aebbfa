import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_LAYOUT_MIN_WIDTH, type Palette } from './tokens.ts';

// Not `useColorScheme`, which reads the media query on every render. Chromium omits the change
// event when a render reads the query just after the change.
let colorScheme = Appearance.getColorScheme();
Appearance.addChangeListener((preferences) => {
  colorScheme = preferences.colorScheme;
});

function subscribeToColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return colorScheme === 'dark' ? PALETTES.dark : PALETTES.light;
}

/** For props that take a color value instead of a class name. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribeToColorScheme, getPalette);
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
