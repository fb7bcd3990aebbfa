import { languageSchema, type Language } from '@cuadre/core';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, Row } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { LANGUAGE_NAMES } from '../../i18n/index.ts';
import { updatePreferences, useAppDispatch } from '../../store/index.ts';

const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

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
        description={LANGUAGE_NAMES[currentLanguage]}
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
