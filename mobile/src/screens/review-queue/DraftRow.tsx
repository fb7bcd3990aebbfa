import {
  countErrors,
  describeIssue,
  listActiveNotices,
  listUncertainFields,
  suggestMove,
  type ValidatedReceipt,
} from '@cuadre/core';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptRow } from '../../components/ReceiptRow.tsx';
import { Badge, Text } from '../../components/ui/index.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { useFieldLabel } from '../../hooks/use-field-label.ts';
import { useLanguage, usePeriodFormatters } from '../../i18n/hooks.ts';
import {
  selectBusiness,
  selectBusinesses,
  selectExtraction,
  useAppSelector,
} from '../../store/index.ts';

/** The main reason why `draft` needs a review of its own, or null. */
function useUncertainFieldsText(draft: ValidatedReceipt): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const getLabel = useFieldLabel();
  const businesses = useAppSelector(selectBusinesses);
  const extraction = useAppSelector((state) => selectExtraction(state, draft.id));
  if (draft.awaiting === 'extraction') return null;
  if (extraction?.status === 'failed') return getErrorMessage(extraction.errorCode);

  const move = suggestMove({ receipt: draft, businesses });
  if (move) {
    const business = businesses.find(({ id }) => id === move.businessId)?.name;
    return move.reason === 'otherBusiness'
      ? t('queue.otherBusiness', { business })
      : t(`review.move.${move.reason}`, { form: move.form });
  }
  const [notice] = listActiveNotices(draft);
  if (notice) return t(`review.notices.${notice}`);
  const [issue] = draft.issues;
  if (issue) return describeIssue(issue, language);
  const labels = listUncertainFields(draft).map((field) => getLabel(field, draft));
  return labels.length > 0 ? t('review.summary.check', { labels: labels.join(', ') }) : null;
}

interface DraftRowProps {
  draft: ValidatedReceipt;
  onOpen: (draft: ValidatedReceipt) => void;
}

export const DraftRow = memo(function DraftRow({ draft, onOpen }: DraftRowProps): ReactNode {
  const { formatShortMonth } = usePeriodFormatters();
  const activeBusinessId = useActiveBusiness().id;
  const businessName = useAppSelector((state) =>
    draft.businessId === activeBusinessId
      ? undefined
      : selectBusiness(state, draft.businessId)?.name,
  );
  const uncertainFieldsText = useUncertainFieldsText(draft);
  const destination = `${draft.form} · ${formatShortMonth(draft.period)}`;

  const note = (
    <>
      {businessName}
      {businessName && uncertainFieldsText && '\n'}
      <Text variant="caption" tone={countErrors(draft) > 0 ? 'error' : 'warning'}>
        {uncertainFieldsText}
      </Text>
    </>
  );
  return (
    <ReceiptRow
      receipt={draft}
      badge={
        draft.awaiting === 'review' ? (
          <Badge tone="neutral" icon={FileText} label={destination} />
        ) : undefined
      }
      note={businessName || uncertainFieldsText ? note : undefined}
      onPress={() => onOpen(draft)}
    />
  );
});
