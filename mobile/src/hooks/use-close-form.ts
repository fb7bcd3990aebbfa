import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui/index.ts';
import { useAppNavigation } from '../navigation/routes.ts';
import { useUnloadGuard } from './use-unload-guard.ts';

/** Asks before the user leaves a dirty form. Returns a function that leaves without asking. */
export function useCloseForm(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);

  useUnloadGuard(() => isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isClosingRef.current ||
      (await confirm({
        title: t('unsavedForm.title'),
        message: t('unsavedForm.message'),
        confirmLabel: t('unsavedForm.action'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isClosingRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
