import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/index.ts';
import { useAction } from '../../../hooks/use-action.ts';
import { useErrorMessage } from '../../../hooks/use-error-message.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import type { AppErrorCode } from '../../../services/index.ts';
import {
  retryExtraction,
  selectExtraction,
  useAppDispatch,
  useAppSelector,
} from '../../../store/index.ts';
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

function ExtractionBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { id } = useReceiptEditor().receipt;
  const extraction = useAppSelector((state) => selectExtraction(state, id));
  const retry = useAction(() => dispatch(retryExtraction(id)));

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
      return (
        <Banner
          tone="warning"
          title={t('status.pendingExtraction')}
          message={getErrorMessage('quota_exceeded')}
          action={{
            label: t('queue.viewPlans'),
            onPress: () => navigation.navigate('Paywall', { reason: 'quota' }),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          message={getErrorMessage(extraction.errorCode)}
          action={
            FILE_ERROR_CODES.includes(extraction.errorCode)
              ? undefined
              : { label: t('review.reading.retry'), onPress: retry.run }
          }
        />
      );
  }
}

export function ReadingBanners(): ReactNode {
  const { t } = useTranslation();
  const { awaiting, readingNotices } = useReceiptEditor().receipt;
  if (awaiting === null) return null;
  return (
    <>
      <ExtractionBanner />
      {readingNotices.map((notice) => (
        <Banner key={notice} tone="warning" message={t(`review.notices.${notice}`)} />
      ))}
    </>
  );
}
