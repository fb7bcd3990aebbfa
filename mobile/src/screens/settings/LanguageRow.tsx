import type { Language } from '@cuadre/core';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, Row, type Option } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { updatePreferences, useAppDispatch } from '../../store/index.ts';

// Each language is named in itself, so that anyone can find theirs.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const changeLanguage = useAction((language: Language) =>
    dispatch(updatePreferences({ language })),
  );
  return (
    <>
      <Row
        icon={Languages}
        title={t('settings.language')}
        description={LANGUAGE_OPTIONS.find(({ value }) => value === currentLanguage)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={currentLanguage}
          onSelect={changeLanguage.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
