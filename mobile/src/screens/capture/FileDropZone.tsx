import { receiptFormSchema, type ReceiptForm } from '@cuadre/core';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { EmptyState, Spinner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices, type PickedFile } from '../../services/index.ts';
import { CaptureReportSheet } from './CaptureReportSheet.tsx';
import { splitIntoReceipts } from './pick-files.ts';
import { useCapture } from './use-capture.ts';

const formParamsSchema = z.object({ form: receiptFormSchema }).catch({ form: '606' });

function DropPrompt({ form }: { form: ReceiptForm }): ReactNode {
  const { t } = useTranslation();
  const { subtitle } = useActiveMonth();
  return (
    <EmptyState
      icon={Upload}
      title={t('capture.drop.title')}
      message={t('capture.drop.message', { form, destination: subtitle })}
    />
  );
}

/**
 * Captures files dropped anywhere on the window, into the form of the screen on top. Mount it
 * before the navigator, so that a screen with its own drop target subscribes later and wins.
 */
export function FileDropZone(): ReactNode {
  const { t } = useTranslation();
  const { fileDrop } = useServices();
  const navigation = useAppNavigation();
  const capture = useCapture();
  const [targetForm, setTargetForm] = useState<ReceiptForm | null>(null);
  const [fileCount, setFileCount] = useState(0);

  const getCurrentForm = (): ReceiptForm =>
    formParamsSchema.parse(navigation.getState()?.routes.at(-1)?.params).form;

  const dropCapture = useAction(async (files: PickedFile[]) => {
    if (!capture.checkQuota()) return;
    setFileCount(files.length);
    capture.showResults(await capture.storeReceipts(getCurrentForm(), splitIntoReceipts(files)));
  });

  const handleDragChange = useEffectEvent((isDragging: boolean) =>
    setTargetForm(isDragging ? getCurrentForm() : null),
  );
  const handleDrop = useEffectEvent(dropCapture.run);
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
      {(targetForm !== null || dropCapture.isRunning) && (
        <View className="absolute inset-0 z-10 items-center justify-center bg-scrim p-6">
          <View className="w-full max-w-dialog rounded-card bg-card p-2">
            <View className="rounded-row border-2 border-dashed border-link">
              {targetForm === null || dropCapture.isRunning ? (
                <Spinner label={t('capture.storing', { count: fileCount })} />
              ) : (
                <DropPrompt form={targetForm} />
              )}
            </View>
          </View>
        </View>
      )}
      <CaptureReportSheet capture={capture} />
    </>
  );
}
