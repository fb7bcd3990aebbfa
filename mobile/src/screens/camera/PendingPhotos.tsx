import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/index.ts';
import type { PickedFile } from '../../services/index.ts';

interface PendingPhotosProps {
  photos: readonly PickedFile[];
  onRemove: (photo: PickedFile) => void;
}

export function PendingPhotos({ photos, onRemove }: PendingPhotosProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 bottom-8 flex-row justify-center gap-1">
      {photos.map((photo, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t('camera.removePhoto', { number: index + 1 })}
          onPress={() => onRemove(photo)}
          className="h-16 w-11 items-end overflow-hidden rounded-lg border-2 border-backdrop active:opacity-70"
        >
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <View className="rounded-bl-lg bg-backdrop p-0.5">
            <Icon icon={X} tone="inverse" size={14} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
