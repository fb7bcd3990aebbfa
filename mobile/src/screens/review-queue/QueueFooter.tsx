import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShortcutHints } from '../../components/ShortcutHints.tsx';
import { Button, type Action } from '../../components/ui/index.ts';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';

interface QueueFooterProps {
  mainStep: Action;
  nextStep: Action | undefined;
  isRunning: boolean;
}

export function QueueFooter({ mainStep, nextStep, isRunning }: QueueFooterProps): ReactNode {
  const isWide = useIsWideLayout();
  useShortcut(SHORTCUTS.mainAction, isRunning ? undefined : mainStep.onPress);
  return (
    <View className={clsx(isWide ? 'flex-row items-center justify-end gap-3' : 'gap-2')}>
      <ShortcutHints hints={[{ ...SHORTCUTS.mainAction, label: mainStep.label }]} />
      {nextStep && (
        <Button {...nextStep} variant="secondary" isCompact={!isWide} isDisabled={isRunning} />
      )}
      <Button {...mainStep} className="min-w-52" isLoading={isRunning} />
    </View>
  );
}
