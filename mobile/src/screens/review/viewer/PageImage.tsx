import type { Box } from '@cuadre/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReceiptPage } from '../../../store/index.ts';
import { rotateSize, type Size } from './page-geometry.ts';

const HIGHLIGHT_PADDING = 2;

interface PageImageProps {
  page: ReceiptPage;
  /** The size of the upright page. */
  size: Size;
  highlightedBox: Box | null;
  onLayout: (size: Size) => void;
}

export function PageImage({ page, size, highlightedBox, onLayout }: PageImageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className="items-center justify-center"
      style={size}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
    >
      <Image
        source={{ uri: page.uri }}
        accessibilityLabel={t('review.viewer.image')}
        // Zooming needs every pixel, and a cached copy would outlive a deleted invoice.
        allowDownscaling={false}
        cachePolicy="none"
        draggable={false}
        style={{
          ...rotateSize(size, page.rotation),
          transform: [{ rotate: `${page.rotation}deg` }],
        }}
      />
      {highlightedBox && (
        <View
          role="img"
          aria-label={t('review.viewer.highlight')}
          className="absolute overflow-hidden rounded-sm border border-brand"
          style={{
            left: highlightedBox.x * size.width - HIGHLIGHT_PADDING,
            top: highlightedBox.y * size.height - HIGHLIGHT_PADDING,
            width: highlightedBox.width * size.width + 2 * HIGHLIGHT_PADDING,
            height: highlightedBox.height * size.height + 2 * HIGHLIGHT_PADDING,
          }}
        >
          <View className="flex-1 bg-brand opacity-10" />
        </View>
      )}
    </View>
  );
}
