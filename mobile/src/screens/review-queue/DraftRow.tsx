import {
  describeIssue,
  listDoubtfulFields,
  suggestMove,
  type ValidatedReceipt,
} from '@cuadre/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptRow } from '../../components/ReceiptRow.tsx';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { useFieldLabel } from '../../hooks/use-field-label.ts';
import { useFormatDestination } from '../../hooks/use-format-destination.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { selectBusinesses, selectExtraction, useAppSelector } from '../../store/index.ts';

/** The main reason why `draft` needs a review of its own, or null. */
function useDoubtText(draft: ValidatedReceipt): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const getLabel = useFieldLabel();
  const formatDestination = useFormatDestination();
  const businesses = useAppSelector(selectBusinesses);
  const extraction = useAppSelector((state) => selectExtraction(state, draft.id));
  if (draft.awaiting === 'extraction') return null;
  if (extraction?.status === 'failed') return getErrorMessage(extraction.errorCode);

  const move = suggestMove({ receipt: draft, businesses });
  if (move) return t('queue.belongsIn', { destination: formatDestination({ ...draft, ...move }) });
  const [notice] = draft.readingNotices;
  if (notice) return t(`review.notices.${notice}`);
  const [issue] = draft.issues;
  if (issue) return describeIssue(issue, language);
  const labels = listDoubtfulFields(draft).map((field) => getLabel(field, draft));
  return labels.length > 0 ? t('review.summary.check', { labels: labels.join(', ') }) : null;
}

interface DraftRowProps {
  draft: ValidatedReceipt;
  onOpen: (draft: ValidatedReceipt) => void;
}

export const DraftRow = memo(function DraftRow({ draft, onOpen }: DraftRowProps): ReactNode {
  const formatDestination = useFormatDestination();
  const doubtText = useDoubtText(draft);
  const note = [formatDestination(draft), doubtText].filter(Boolean).join('\n');
  return <ReceiptRow receipt={draft} note={note} onPress={() => onOpen(draft)} />;
});
