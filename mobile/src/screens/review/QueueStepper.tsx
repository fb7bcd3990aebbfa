import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/index.ts';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';

interface QueueStepperProps {
  previousId: string;
  nextId: string;
  onOpen: (receiptId: string) => void;
}

export function QueueStepper({ previousId, nextId, onOpen }: QueueStepperProps): ReactNode {
  const { t } = useTranslation();
  useShortcut(SHORTCUTS.previous, () => onOpen(previousId));
  useShortcut(SHORTCUTS.next, () => onOpen(nextId));
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={ChevronUp}
        label={t('review.previous')}
        onPress={() => onOpen(previousId)}
      />
      <IconButton icon={ChevronDown} label={t('review.next')} onPress={() => onOpen(nextId)} />
    </View>
  );
}
