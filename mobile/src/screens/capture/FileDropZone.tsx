import { receiptFormSchema, type ReceiptForm } from '@cuadre/core';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import * as z from 'zod';
import { EmptyState, Text } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { isSpreadsheetFile, useOpenImport } from '../../hooks/use-open-import.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices, type PickedFile } from '../../services/index.ts';
import { usePalette } from '../../theme/hooks.ts';
import { CaptureReportSheet } from './CaptureReportSheet.tsx';
import { splitIntoReceipts } from './pick-files.ts';
import { useCapture } from './use-capture.ts';
import { useOpenCaptured } from './use-open-captured.ts';

const formParamsSchema = z.object({ form: receiptFormSchema }).catch({ form: '606' });

function DropPrompt({ form }: { form: ReceiptForm }): ReactNode {
  const { t } = useTranslation();
  const { subtitle } = useActiveMonth();
  return (
    <View className="absolute inset-0 z-10 items-center justify-center bg-scrim p-6">
      <View className="w-full max-w-dialog rounded-card bg-card p-2">
        <View className="rounded-row border-2 border-dashed border-link">
          <EmptyState
            icon={Upload}
            title={t('capture.drop.title')}
            message={t('capture.drop.message', { form, destination: subtitle })}
          />
        </View>
      </View>
    </View>
  );
}

function StoringIndicator({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="status"
      className="absolute bottom-24 z-10 min-h-11 flex-row items-center gap-2 self-center rounded-full bg-navy px-4"
    >
      <ActivityIndicator aria-hidden color={palette.inverse} />
      <Text variant="label" tone="inverse">
        {t('capture.storing', { count })}
      </Text>
    </View>
  );
}

/** Captures files dropped anywhere on the window, into the form of the screen on top. */
export function FileDropZone(): ReactNode {
  const { fileDrop } = useServices();
  const navigation = useAppNavigation();
  const capture = useCapture();
  const openCaptured = useOpenCaptured();
  const openImport = useOpenImport();
  const [targetForm, setTargetForm] = useState<ReceiptForm | null>(null);

  const getCurrentForm = (): ReceiptForm =>
    formParamsSchema.parse(navigation.getState()?.routes.at(-1)?.params).form;

  const captureInvoices = async (files: PickedFile[], isBatch: boolean): Promise<void> => {
    const form = getCurrentForm();
    // A batch takes a while to store, so the user starts on the queue in the meantime.
    if (isBatch) openCaptured([]);
    const results = await capture.storeReceipts(form, splitIntoReceipts(files));
    if (isBatch) capture.reportSkippedFiles(results);
    else capture.showResults(results);
  };

  const handleDragChange = useEffectEvent((isDragging: boolean) =>
    setTargetForm(isDragging ? getCurrentForm() : null),
  );
  const handleDrop = useEffectEvent((files: PickedFile[]) => {
    const spreadsheets = files.filter(isSpreadsheetFile);
    const invoices = files.filter((file) => !isSpreadsheetFile(file));
    if (invoices.length > 0 && capture.checkQuota())
      void captureInvoices(invoices, files.length > 1);
    if (spreadsheets.length > 0) openImport(spreadsheets);
  });
  useEffect(
    () =>
      fileDrop?.subscribe({
        onDragChange: (isDragging) => handleDragChange(isDragging),
        onDrop: (files) => handleDrop(files),
      }),
    [fileDrop],
  );

  return (
    <>
      {targetForm !== null && <DropPrompt form={targetForm} />}
      {capture.storingCount > 0 && <StoringIndicator count={capture.storingCount} />}
      <CaptureReportSheet capture={capture} />
    </>
  );
}
