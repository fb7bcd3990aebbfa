import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FONT_FAMILIES } from './tokens.ts';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.strong]: Inter_600SemiBold,
  [FONT_FAMILIES.heavy]: Inter_800ExtraBold,
};
