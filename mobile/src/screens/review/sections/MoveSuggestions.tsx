import { suggestMove, suggestReviewPeriod } from '@cuadre/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionRow } from '../../../components/SuggestionRow.tsx';
import { usePeriodFormatters } from '../../../i18n/hooks.ts';
import { selectBusinesses, selectExportJobs, useAppSelector } from '../../../store/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { useMoveReceipt } from '../use-move-receipt.ts';

export function PeriodSuggestion(): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const { receipt } = useReceiptEditor();
  const exportJobs = useAppSelector((state) => selectExportJobs(state, receipt.businessId));
  const moveReceipt = useMoveReceipt();
  const period = suggestReviewPeriod(receipt, exportJobs);
  if (period === null) return null;
  return (
    <SuggestionRow
      icon={CalendarClock}
      label={t('review.move.toPeriod', { period: formatPeriod(period) })}
      reason={t('review.move.otherPeriod', { period: formatPeriod(receipt.period) })}
      onPress={() => moveReceipt(() => ({ period }))}
    />
  );
}

export function DestinationSuggestion(): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  const businesses = useAppSelector(selectBusinesses);
  const moveReceipt = useMoveReceipt();
  const move = suggestMove({ receipt, businesses });
  if (!move) return null;

  const params = {
    form: move.form,
    business: businesses.find(({ id }) => id === move.businessId)?.name,
  };
  return (
    <SuggestionRow
      icon={ArrowRightLeft}
      label={
        move.reason === 'otherBusiness'
          ? t('review.move.toBusiness', params)
          : t('review.move.toForm', params)
      }
      reason={t(`review.move.${move.reason}`, params)}
      onPress={() =>
        moveReceipt((latest) => suggestMove({ receipt: latest, businesses })?.patch ?? {})
      }
    />
  );
}
