import { listActiveNotices, listEnteredFields } from '@cuadre/core';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/index.ts';
import { useAction } from '../../../hooks/use-action.ts';
import { useErrorMessage } from '../../../hooks/use-error-message.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import type { AppErrorCode } from '../../../services/index.ts';
import {
  discardDraft,
  retryExtraction,
  selectExtraction,
  useAppDispatch,
  useAppSelector,
} from '../../../store/index.ts';
import { QuotaBanner } from '../../capture/QuotaBanner.tsx';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';

/** Reading the same file again would fail in the same way. */
const FILE_ERROR_CODES: readonly AppErrorCode[] = [
  'file_missing',
  'file_too_large',
  'image_too_large',
  'not_an_invoice',
  'password_protected',
  'too_many_pages',
  'unreadable_file',
  'unsupported_file',
];

function FailureBanner({ errorCode }: { errorCode: AppErrorCode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { receipt } = useReceiptEditor();
  const retry = useAction(() => dispatch(retryExtraction(receipt.id)));
  const retake = useAction(async () => {
    await dispatch(discardDraft(receipt.id));
    navigation.replace('Camera', { form: receipt.form });
  });

  if (errorCode === 'not_an_invoice' && receipt.sourceType === 'photo') {
    const retakeAction = { icon: Camera, label: t('review.reading.retake'), onPress: retake.run };
    // Retaking discards the draft, so it is offered only until something is typed.
    const canRetake = listEnteredFields(receipt).length === 0;
    return (
      <Banner
        tone="warning"
        message={t('review.reading.nothingFound')}
        action={canRetake ? retakeAction : undefined}
      />
    );
  }
  const retryAction = { label: t('review.reading.retry'), onPress: retry.run };
  return (
    <Banner
      tone="error"
      message={getErrorMessage(errorCode)}
      action={FILE_ERROR_CODES.includes(errorCode) ? undefined : retryAction}
    />
  );
}

function ExtractionBanner(): ReactNode {
  const { t } = useTranslation();
  const { id } = useReceiptEditor().receipt;
  const extraction = useAppSelector((state) => selectExtraction(state, id));

  switch (extraction?.status) {
    case undefined:
      return null;
    case 'queued':
    case 'reading':
      return (
        <Banner
          tone="pending"
          title={t('review.reading.title')}
          message={t('review.reading.typingKept')}
        />
      );
    case 'offline':
      return (
        <Banner
          tone="pending"
          title={t('status.pendingExtraction')}
          message={t('review.reading.offline')}
        />
      );
    case 'waitingForQuota':
      return <QuotaBanner title={t('status.pendingExtraction')} />;
    case 'failed':
      return <FailureBanner errorCode={extraction.errorCode} />;
  }
}

export function ReadingBanners(): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  if (receipt.awaiting === null) return null;
  return (
    <>
      <ExtractionBanner />
      {listActiveNotices(receipt).map((notice) => (
        <Banner key={notice} tone="warning" message={t(`review.notices.${notice}`)} />
      ))}
    </>
  );
}
