import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../theme/hooks.ts';
import { Text } from './Text.tsx';

export function Spinner({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator
        accessible
        accessibilityLabel={label ?? t('common.loading')}
        size="large"
        color={palette.link}
      />
      {label !== undefined && (
        <Text aria-hidden tone="muted" className="text-center">
          {label}
        </Text>
      )}
    </View>
  );
}
