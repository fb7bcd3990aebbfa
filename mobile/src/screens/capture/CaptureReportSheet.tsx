import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSheet, Button, Row, RowGroup, Text } from '../../components/ui/index.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { listCapturedIds, type Capture } from './use-capture.ts';
import { useOpenCaptured } from './use-open-captured.ts';

/** Names each file that a capture skipped, and why. */
export function CaptureReportSheet({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openCaptured = useOpenCaptured();
  const { report, closeReport } = capture;
  if (!report) return null;

  const capturedIds = listCapturedIds(report);
  const openReceipts = (receiptIds: string[]): void => {
    closeReport();
    openCaptured(receiptIds);
  };

  return (
    <AlertSheet
      title={t('capture.report.title', { count: report.length - capturedIds.length })}
      onClose={closeReport}
      footer={
        capturedIds.length > 0 ? (
          <Button
            label={t('capture.report.continue', { count: capturedIds.length })}
            onPress={() => openReceipts(capturedIds)}
          />
        ) : (
          <Button label={t('capture.report.dismiss')} onPress={closeReport} />
        )
      }
    >
      <Text variant="small" tone="secondary">
        {t('capture.report.message')}
      </Text>
      <RowGroup>
        {report.map((result, index) => {
          const title = result.fileName ?? t('capture.report.unnamedFile', { number: index + 1 });
          if (result.status === 'captured') return null;
          return result.status === 'duplicate' ? (
            <Row
              key={index}
              title={title}
              description={t('capture.report.duplicate')}
              onPress={() => openReceipts([result.receiptId])}
            />
          ) : (
            <Row key={index} title={title} description={getErrorMessage(result.errorCode)} />
          );
        })}
      </RowGroup>
    </AlertSheet>
  );
}
