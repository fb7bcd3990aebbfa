import type { Filing } from '@cuadre/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Card, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';

const PORTAL_URL = 'https://dgii.gov.do/ofv/login.aspx';

export function PortalSteps({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const { form, period, isZero, consumerSummary } = filing;
  const openAction = useAction(() => Linking.openURL(PORTAL_URL));
  const steps = [
    t('export.portal.signIn'),
    ...(isZero
      ? [t('export.portal.openZero'), t('export.portal.declareZero', { form, period })]
      : [t('export.portal.openUpload'), t('export.portal.upload', { form })]),
    ...(consumerSummary ? [t('export.portal.typeSummary')] : []),
    t('export.portal.markFiled'),
  ];
  return (
    <Card title={t('export.portal.title')}>
      <Text variant="label">{t('export.portal.reminder')}</Text>
      <View role="list" className="gap-3">
        {steps.map((step, index) => (
          <View key={step} role="listitem" className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-brand-tint">
              <Text variant="tag" tone="link">
                {index + 1}
              </Text>
            </View>
            <Text variant="small" tone="secondary" className="flex-1 pt-0.5">
              {step}
            </Text>
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        isCompact
        icon={ExternalLink}
        label={t('export.portal.open')}
        onPress={openAction.run}
      />
    </Card>
  );
}
