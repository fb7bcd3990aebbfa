import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '../../components/ui/index.ts';
import { useOpenLegalPage } from '../../hooks/use-open-legal-page.ts';

export function IncludedFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('paywall.includedTitle')}>
      <View className="gap-2">
        {t('paywall.included', { returnObjects: true }).map((feature) => (
          <View key={feature} className="flex-row gap-2">
            <Icon icon={Check} tone="valid" />
            <Text variant="small" tone="secondary" className="flex-1">
              {feature}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View className="flex-row flex-wrap justify-center">
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          variant="ghost"
          isCompact
          label={t(`legal.${page}`)}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}
