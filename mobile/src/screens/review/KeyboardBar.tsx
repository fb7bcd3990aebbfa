import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button, IconButton } from '../../components/ui/index.ts';

export const KEYBOARD_BAR_HEIGHT = 44;

/** Replaces the footer above the keyboard: it is shorter, and number pads have no return key. */
export function KeyboardBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mx-2 -my-3 flex-row items-center">
      <IconButton
        icon={ChevronUp}
        tone="link"
        label={t('review.previousField')}
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <IconButton
        icon={ChevronDown}
        tone="link"
        label={t('review.nextField')}
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <Button
        variant="ghost"
        isCompact
        label={t('review.hideKeyboard')}
        className="ml-auto"
        onPress={Keyboard.dismiss}
      />
    </View>
  );
}
