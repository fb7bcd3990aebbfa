import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_LAYOUT_MIN_WIDTH, type Palette } from './tokens.ts';

/** For props that take a color value instead of a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
