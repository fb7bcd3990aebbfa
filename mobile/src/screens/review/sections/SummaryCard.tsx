import {
  countErrors,
  getTotalAmount,
  isConsumerPurchase,
  isCreditNote,
  listActiveNotices,
  listUncertainFields,
} from '@cuadre/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatPesos } from '../../../components/format-pesos.ts';
import { Icon, STATUS_STYLES, Text, type StatusTone } from '../../../components/ui/index.ts';
import { useFieldLabel } from '../../../hooks/use-field-label.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';

/** Null when no field is uncertain, but a notice under the card asks for attention. */
function useStatus(): { tone: StatusTone; text: string } | null {
  const { t } = useTranslation();
  const getLabel = useFieldLabel();
  const { receipt, unparsableInputs, visitedFields } = useReceiptEditor();
  // Half-typed text does not parse either, so an input counts only once it has been left.
  const invalidInputs = unparsableInputs.filter(({ field }) => visitedFields.includes(field));
  const labels = new Set([
    ...invalidInputs.map(({ label }) => label),
    ...listUncertainFields(receipt).map((field) => getLabel(field, receipt)),
  ]);
  if (labels.size === 0) {
    if (receipt.awaiting === null) return { tone: 'valid', text: t('review.summary.valid') };
    if (listActiveNotices(receipt).length > 0) return null;
    return { tone: 'valid', text: t('review.summary.clean') };
  }
  return {
    tone: countErrors(receipt) + invalidInputs.length > 0 ? 'error' : 'warning',
    text: t('review.summary.check', { labels: [...labels].join(', ') }),
  };
}

function StatusLine({ onShowUncertainField }: { onShowUncertainField: () => void }): ReactNode {
  const status = useStatus();
  if (!status) return null;
  const { tone, text } = status;
  const { fillClass, textTone, icon } = STATUS_STYLES[tone];

  const line = (
    <View className={`min-h-12 flex-row items-center gap-2 px-4 py-1 ${fillClass}`}>
      <Icon icon={icon} tone={textTone} size={18} />
      <Text variant="label" tone={textTone} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      {tone !== 'valid' && <Icon icon={ArrowDown} tone={textTone} size={18} />}
    </View>
  );
  if (tone === 'valid') return line;
  return (
    <Pressable role="button" className="active:opacity-80" onPress={onShowUncertainField}>
      {line}
    </Pressable>
  );
}

/** The total and what is left to check, so that a clean reading is saved without scrolling. */
export function SummaryCard({
  onShowUncertainField,
}: {
  onShowUncertainField: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { receipt } = useReceiptEditor();
  return (
    <View className="overflow-hidden rounded-row">
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1 bg-navy px-4 py-3">
        <View>
          <Text variant="overline" tone="inverse-muted">
            {isCreditNote(receipt) ? t('review.summary.creditNote') : t('review.total')}
          </Text>
          <Text variant="heading" tone="inverse" isNumeric>
            {formatPesos(getTotalAmount(receipt), receipt)}
          </Text>
        </View>
        {receipt.form !== '609' && (
          <View>
            <Text variant="overline" tone="inverse-muted">
              {isConsumerPurchase(receipt)
                ? t('review.summary.lostItbis')
                : t('review.fields.itbis')}
            </Text>
            <Text variant="strong" tone="inverse" isNumeric className="py-0.5">
              {formatPesos(receipt.itbis, receipt)}
            </Text>
          </View>
        )}
      </View>
      <StatusLine onShowUncertainField={onShowUncertainField} />
    </View>
  );
}
