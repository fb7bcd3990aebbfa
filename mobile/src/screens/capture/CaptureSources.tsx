import { LIMITS, type ReceiptForm } from '@cuadre/core';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, RowGroup, Spinner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { CaptureReportSheet } from './CaptureReportSheet.tsx';
import { pickDocuments, pickLongReceipt, pickPhotos, type PickedReceipts } from './pick-files.ts';
import { useCapture } from './use-capture.ts';

/** The ways to add an invoice without the camera. */
export function CaptureSources({ form, title }: { form: ReceiptForm; title: string }): ReactNode {
  const { t } = useTranslation();
  const capture = useCapture();

  const manualEntry = useAction(() => capture.startManualEntry(form));
  const fileCapture = useAction(async (pickReceipts: () => Promise<PickedReceipts>) => {
    if (!capture.checkQuota()) return;
    const receipts = await pickReceipts();
    if (receipts.length > 0) capture.showResults(await capture.storeReceipts(form, receipts));
  });

  if (capture.storingCount > 0) {
    return (
      <Card>
        <Spinner label={t('capture.storing', { count: capture.storingCount })} />
      </Card>
    );
  }
  return (
    <>
      <RowGroup title={title}>
        <Row
          icon={Images}
          title={t('capture.gallery')}
          description={t('capture.galleryHint')}
          onPress={() => fileCapture.run(pickPhotos)}
        />
        <Row
          icon={FileText}
          title={t('capture.document')}
          description={t('capture.documentHint')}
          onPress={() => fileCapture.run(pickDocuments)}
        />
        <Row
          icon={ScrollText}
          title={t('capture.longReceipt')}
          description={t('capture.longReceiptHint', { limit: LIMITS.photosPerReceipt })}
          onPress={() => fileCapture.run(pickLongReceipt)}
        />
        <Row
          icon={PencilLine}
          title={t('capture.manual')}
          description={t('capture.manualHint')}
          onPress={manualEntry.run}
        />
      </RowGroup>
      <CaptureReportSheet capture={capture} />
    </>
  );
}
