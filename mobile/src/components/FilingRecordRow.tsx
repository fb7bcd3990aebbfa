import { formatMoney, type FilingRecord, type Money } from '@cuadre/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes.ts';
import { Icon, Text, type Tone } from './ui/index.ts';

interface FilingRecordRowProps {
  record: FilingRecord;
  amount?: Money;
  note?: string;
  noteTone?: Tone;
  /** When the row stands for several records: its title, and where it leads. */
  group?: { title: string; onPress: () => void };
}

/** One line of a breakdown, which opens the record behind it. */
export function FilingRecordRow({
  record,
  amount,
  note,
  noteTone = 'secondary',
  group,
}: FilingRecordRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipt = 'form' in record ? record : null;
  const openRecord = (): void => {
    if (receipt) navigation.navigate('Review', { receiptId: receipt.id });
    else navigation.popTo('VoidedNcfs');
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
        {note !== undefined && (
          <Text variant="small" tone={noteTone}>
            {note}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  );
}
