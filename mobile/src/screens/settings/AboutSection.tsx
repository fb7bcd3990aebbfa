import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '../../components/Mark.tsx';
import { Row, RowGroup, Text } from '../../components/ui/index.ts';
import { useOpenLegalPage } from '../../hooks/use-open-legal-page.ts';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <>
      <RowGroup title={t('settings.about')}>
        <Row
          icon={ShieldCheck}
          title={t('legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <Row icon={FileText} title={t('legal.terms')} onPress={() => openLegalPage('terms')} />
      </RowGroup>
      <View className="items-center gap-2 px-4 pt-2">
        <Mark size={32} />
        <Text variant="label" tone="secondary">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          {t('common.disclaimer')}
        </Text>
      </View>
    </>
  );
}
