import type { Box } from '@cuadre/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../../components/ui/index.ts';
import type { ReceiptPage } from '../../../store/index.ts';
import { ZoomablePage, type ZoomablePageHandle } from './ZoomablePage.tsx';

const ZOOM_STEP = 1.5;
/** Where an invoice usually names its issuer. */
const PAGE_TOP_BOX: Box = { page: 0, x: 0, y: 0, width: 1, height: 0.3 };

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

function Pager({ pageIndex, pageCount, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-2 left-2 flex-row items-center rounded-full bg-navy">
      <IconButton
        icon={ChevronLeft}
        tone="inverse"
        label={t('review.viewer.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="label" tone="inverse" isNumeric>
        {t('review.position', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        tone="inverse"
        label={t('review.viewer.nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

interface InvoiceViewerProps {
  pages: readonly ReceiptPage[];
  highlightedBox: Box | null;
  initialBox: Box | null;
  /** A strip too short for a whole page or for controls. */
  isCompact: boolean;
}

export function InvoiceViewer({
  pages,
  highlightedBox,
  initialBox,
  isCompact,
}: InvoiceViewerProps): ReactNode {
  const { t } = useTranslation();
  const pageRef = useRef<ZoomablePageHandle>(null);
  // An edit can drop the evidence that `initialBox` came from, which must not move the page.
  const [firstBox, setFirstBox] = useState(initialBox);
  if (firstBox === null && initialBox !== null) setFirstBox(initialBox);
  const [pageIndex, setPageIndex] = useState(0);
  const [followedBox, setFollowedBox] = useState<Box | null>(null);
  if (highlightedBox !== followedBox) {
    setFollowedBox(highlightedBox);
    if (highlightedBox && highlightedBox.page < pages.length) setPageIndex(highlightedBox.page);
  }

  const page = pages[pageIndex];
  if (!page) return null;
  return (
    <>
      <ZoomablePage
        key={pageIndex}
        ref={pageRef}
        page={page}
        fit={isCompact ? 'width' : 'page'}
        highlightedBox={highlightedBox?.page === pageIndex ? highlightedBox : null}
        initialBox={firstBox?.page === pageIndex ? firstBox : PAGE_TOP_BOX}
      />
      {!isCompact && pages.length > 1 && (
        <Pager pageIndex={pageIndex} pageCount={pages.length} onChange={setPageIndex} />
      )}
      {!isCompact && (
        <View className="absolute bottom-2 right-2 flex-row rounded-full bg-navy">
          <IconButton
            icon={ZoomOut}
            tone="inverse"
            label={t('review.viewer.zoomOut')}
            onPress={() => pageRef.current?.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            tone="inverse"
            label={t('review.viewer.zoomIn')}
            onPress={() => pageRef.current?.zoomBy(ZOOM_STEP)}
          />
        </View>
      )}
    </>
  );
}
