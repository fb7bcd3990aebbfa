import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/use-action.ts';
import { IconButton, useToast, type Tone } from './ui/index.ts';

interface CopyButtonProps {
  /** Names the value for screen readers. */
  label: string;
  value: string;
  tone?: Tone;
}

export function CopyButton({ label, value, tone = 'muted' }: CopyButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const copyAction = useAction(async () => {
    const isCopied = await setStringAsync(value);
    showToast(
      isCopied
        ? { message: t('copy.done', { value }) }
        : { tone: 'error', message: t('copy.failed') },
    );
  });
  return (
    <IconButton
      icon={Copy}
      tone={tone}
      label={t('copy.label', { label })}
      className="-mx-2"
      onPress={copyAction.run}
    />
  );
}
