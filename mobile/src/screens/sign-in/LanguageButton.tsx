import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { LANGUAGE_NAMES } from '../../i18n/index.ts';
import { updatePreferences, useAppDispatch } from '../../store/index.ts';

/** Switches to the other language. */
export function LanguageButton(): ReactNode {
  const dispatch = useAppDispatch();
  const language = useLanguage() === 'es' ? 'en' : 'es';
  const changeLanguage = useAction(() => dispatch(updatePreferences({ language })));
  return (
    <Button
      variant="ghost"
      isCompact
      icon={Languages}
      label={LANGUAGE_NAMES[language]}
      onPress={changeLanguage.run}
    />
  );
}
