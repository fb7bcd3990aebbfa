import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { usePalette } from '../../theme/hooks.ts';

export function ReadingProgress({ onEnterManually }: { onEnterManually: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  return (
    <View className="w-full max-w-dialog gap-2 self-center p-4">
      <ActivityIndicator aria-label={t('review.reading.title')} size="large" color={palette.link} />
      <Text role="heading" aria-level={2} variant="subheading" className="text-center">
        {t('review.reading.title')}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {t('review.reading.message')}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('review.reading.enterManually')}
          className="grow"
          onPress={onEnterManually}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('review.reading.leave')}
          className="grow"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
