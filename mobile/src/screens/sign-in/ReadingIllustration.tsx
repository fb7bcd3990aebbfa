import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components/ui/index.ts';
import { SHADOWS } from '../../theme/tokens.ts';

/** An invoice whose fields have been read, and the file that comes of it. */
export function ReadingIllustration({ scale }: { scale: number }): ReactNode {
  const { t } = useTranslation();
  const fields = [
    { label: 'RNC', barWidth: 64 },
    { label: 'NCF', barWidth: 80 },
    { label: t('signIn.illustration.date'), barWidth: 52 },
    { label: 'ITBIS', barWidth: 40 },
  ];
  return (
    <View aria-hidden className="self-center pb-4 pr-10" style={{ transform: [{ scale }] }}>
      <View
        className="gap-2.5 rounded-row bg-inverse px-4 pb-8 pt-4"
        style={{ transform: [{ rotate: '-4deg' }] }}
      >
        {fields.map(({ label, barWidth }) => (
          <View key={label} className="flex-row items-center gap-2">
            <Text variant="overline" tone="navy" allowFontScaling={false} className="w-12">
              {label}
            </Text>
            <View className="w-24">
              <View className="h-2.5 rounded-full bg-inverse-muted" style={{ width: barWidth }} />
            </View>
            <Icon icon={CircleCheck} tone="navy" size={16} />
          </View>
        ))}
      </View>
      <View
        style={SHADOWS.raised}
        className="absolute bottom-0 right-0 flex-row items-center gap-2 rounded-control bg-brand px-3 py-2.5"
      >
        <Icon icon={FileCheck} tone="inverse" />
        <Text variant="label" tone="inverse" allowFontScaling={false}>
          {t('signIn.illustration.ready')}
        </Text>
      </View>
    </View>
  );
}
