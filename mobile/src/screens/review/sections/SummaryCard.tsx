import {
  countErrors,
  getTotalAmount,
  listUncertainFields,
  type ValidatedReceipt,
} from '@cuadre/core';
import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, STATUS_STYLES, Text, type StatusTone } from '../../../components/ui/index.ts';
import { useFieldLabel } from '../../../hooks/use-field-label.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';
import { formatPesos } from './TotalRows.tsx';

function getStatus(
  receipt: ValidatedReceipt,
  labels: string,
  t: TFunction,
): { tone: StatusTone; text: string } {
  if (labels === '') {
    return {
      tone: 'valid',
      text: receipt.awaiting === null ? t('review.summary.valid') : t('review.summary.clean'),
    };
  }
  return {
    tone: countErrors(receipt) > 0 ? 'error' : 'warning',
    text: t('review.summary.check', { labels }),
  };
}

function StatusLine({ onShowUncertainField }: { onShowUncertainField: () => void }): ReactNode {
  const { t } = useTranslation();
  const getLabel = useFieldLabel();
  const { receipt } = useReceiptEditor();
  const labels = listUncertainFields(receipt).map((field) => getLabel(field, receipt));
  const { tone, text } = getStatus(receipt, labels.join(', '), t);
  const { fillClass, textTone, icon } = STATUS_STYLES[tone];

  const line = (
    <View className={`min-h-12 flex-row items-center gap-2 px-4 py-1 ${fillClass}`}>
      <Icon icon={icon} tone={textTone} size={18} />
      <Text variant="label" tone={textTone} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      {labels.length > 0 && <Icon icon={ArrowDown} tone={textTone} size={18} />}
    </View>
  );
  if (labels.length === 0) return line;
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
            {t('review.total')}
          </Text>
          <Text variant="heading" tone="inverse" isNumeric>
            {formatPesos(getTotalAmount(receipt), receipt)}
          </Text>
        </View>
        {receipt.form !== '609' && (
          <View>
            <Text variant="overline" tone="inverse-muted">
              {t('review.fields.itbis')}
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
