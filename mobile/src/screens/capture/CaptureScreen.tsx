import { receiptFormSchema } from '@cuadre/core';
import Camera from 'lucide-react-native/icons/camera';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { Button, Card, Icon, SegmentedControl, Text } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { CaptureSources } from './CaptureSources.tsx';
import { QuotaBanner } from './QuotaBanner.tsx';
import { useCapture } from './use-capture.ts';

function DropHint(): ReactNode {
  const { t } = useTranslation();
  const { fileDrop } = useServices();
  const isWide = useIsWideLayout();
  if (!fileDrop || !isWide) return null;
  return (
    <View className="items-center gap-1 rounded-card border-2 border-dashed border-outline p-6">
      <Icon icon={Upload} tone="link" size={28} />
      <Text variant="strong">{t('capture.drop.hintTitle')}</Text>
      <Text variant="small" tone="muted">
        {t('capture.drop.hintMessage')}
      </Text>
    </View>
  );
}

const PHOTO_TIPS = [
  { name: 'light', icon: Sun },
  { name: 'flat', icon: RectangleVertical },
  { name: 'whole', icon: ScanLine },
] as const;

function PhotoTips(): ReactNode {
  const { t } = useTranslation();
  if (useIsWideLayout()) return null;
  return (
    <Card title={t('capture.tips.title')}>
      <View className="flex-row gap-2">
        {PHOTO_TIPS.map(({ name, icon }) => (
          <View key={name} className="flex-1 items-center gap-2">
            <Icon icon={icon} tone="link" size={24} />
            <Text variant="caption" tone="secondary" className="text-center">
              {t(`capture.tips.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation();
  const { subtitle } = useActiveMonth();
  const { hasQuota, checkQuota } = useCapture();
  const form = route.params?.form ?? '606';

  const openCamera = (): void => {
    if (checkQuota()) navigation.navigate('Camera', { form });
  };

  return (
    <Screen
      title={t('capture.title')}
      subtitle={subtitle}
      footer={<Button icon={Camera} label={t('capture.openCamera')} onPress={openCamera} />}
    >
      {!hasQuota && <QuotaBanner />}
      <View className="gap-2">
        <SegmentedControl
          label={t('capture.form')}
          options={receiptFormSchema.options.map((value) => ({
            value,
            label: value,
            description: t(`capture.formNames.${value}`),
          }))}
          value={form}
          onChange={(value) => navigation.setParams({ form: value })}
        />
        <Text variant="small" tone="muted" className="px-1">
          {t(`capture.formHints.${form}`)}
        </Text>
      </View>
      <DropHint />
      <CaptureSources form={form} title={t('capture.sources')} />
      <PhotoTips />
      <View className="flex-row gap-2 px-1">
        <Icon icon={ShieldCheck} tone="muted" size={16} />
        <Text variant="caption" tone="muted" className="flex-1">
          {t('capture.privacy')}
        </Text>
      </View>
    </Screen>
  );
}
