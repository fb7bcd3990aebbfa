import { formatMoney, type FilingRecord, type Money } from '@cuadre/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes.ts';
import { Icon, STATUS_STYLES, Text, type StatusTone } from './ui/index.ts';

interface FilingRecordRowProps {
  record: FilingRecord;
  amount?: Money;
  note?: string;
  noteTone?: StatusTone;
  /** When the row stands for several records: its title, and where it leads. */
  group?: { title: string; onPress: () => void };
}

function Note({ text, tone }: { text: string; tone?: StatusTone }): ReactNode {
  const { icon, textTone } = STATUS_STYLES[tone ?? 'neutral'];
  return (
    <View className="flex-row gap-1.5">
      {tone && (
        <View className="pt-0.5">
          <Icon icon={icon} tone={textTone} size={16} />
        </View>
      )}
      <Text variant="small" tone={textTone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** One line of a breakdown, which opens the record behind it. */
export function FilingRecordRow({
  record,
  amount,
  note,
  noteTone,
  group,
}: FilingRecordRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipt = 'form' in record ? record : null;
  const openRecord = (): void => {
    if (receipt) navigation.navigate('Review', { receiptId: receipt.id });
    else navigation.navigate('VoidedNcf', { voidedNcfId: record.id });
  };
  return (
    <Pressable
      role="button"
      onPress={group?.onPress ?? openRecord}
      className="min-h-14 flex-row items-center gap-2 py-3 pl-4 pr-3 hover:bg-subtle active:bg-subtle"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" isNumeric className="shrink">
            {group?.title ?? record.ncf ?? receipt?.documentNumber ?? t('receiptRow.noNumber')}
          </Text>
          {amount !== undefined && (
            <Text variant="label" isNumeric>
              {formatMoney(amount)}
            </Text>
          )}
        </View>
        {!group && receipt?.counterpartyName && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {receipt.counterpartyName}
          </Text>
        )}
        {note !== undefined && <Note text={note} tone={noteTone} />}
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  );
}
