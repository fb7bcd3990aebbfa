import type { Box } from '@cuadre/core';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { Text } from '../../../components/ui/index.ts';
import type { ReceiptPage } from '../../../store/index.ts';
import {
  getBoxTransform,
  getLegibleScale,
  MAX_SCALE,
  rotateSize,
  scaleTransform,
  type Size,
} from './page-geometry.ts';
import { PageImage } from './PageImage.tsx';

/** The wheel distance that doubles or halves the scale. */
const WHEEL_PIXELS_PER_DOUBLING = 300;

export interface ZoomablePageHandle {
  zoomBy: (factor: number) => void;
}

interface ZoomablePageProps {
  page: ReceiptPage;
  /** What fills the viewport at scale 1. */
  fit: 'page' | 'width';
  highlightedBox: Box | null;
  /** Kept in view while no box is highlighted. */
  initialBox: Box;
  ref: Ref<ZoomablePageHandle>;
}

function fitPage(image: Size, viewport: Size, fit: ZoomablePageProps['fit']): Size {
  const height = fit === 'page' ? viewport.height : Infinity;
  return fitContainer(image.width / image.height, { width: viewport.width, height });
}

export function ZoomablePage({
  page,
  fit,
  highlightedBox,
  initialBox,
  ref,
}: ZoomablePageProps): ReactNode {
  const { t } = useTranslation();
  // Its `error` stays undefined in a browser, where a failed load reports no reason.
  const { resolution, isFetching } = useImageResolution({ uri: page.uri });
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [pageSize, setPageSize] = useState<Size | null>(null);

  const zoomBy = (factor: number, isAnimated = true): void => {
    const zoom = zoomRef.current;
    zoom?.setTransformState(scaleTransform(zoom.getState(), factor), isAnimated);
  };
  useImperativeHandle(ref, () => ({ zoomBy }));

  useEffect(() => {
    const box = highlightedBox ?? initialBox;
    if (!pageSize || !viewport) return;
    const scale = highlightedBox ? getLegibleScale(box, pageSize, viewport) : 1;
    // ResumableZoom clamps to its own measurements, which reach the UI thread a frame later.
    const frame = requestAnimationFrame(() =>
      zoomRef.current?.setTransformState(
        getBoxTransform(box, pageSize, viewport, scale),
        highlightedBox !== null,
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [highlightedBox, initialBox, pageSize, viewport]);

  const wheelProps = Platform.OS === 'web' && {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), false),
  };

  return (
    <View
      className="absolute inset-0 justify-center web:cursor-grab"
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
      {...wheelProps}
    >
      {!isFetching && !resolution && (
        <Text variant="small" tone="inverse-muted" className="px-16 text-center">
          {t('review.viewer.loadFailed')}
        </Text>
      )}
      {resolution && viewport && (
        <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE}>
          <PageImage
            page={page}
            size={fitPage(rotateSize(resolution, page.rotation), viewport, fit)}
            highlightedBox={highlightedBox}
            onLayout={setPageSize}
          />
        </ResumableZoom>
      )}
    </View>
  );
}
