import type { DraftGroup, DraftGroups, ValidatedReceipt } from '@cuadre/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../components/ui/index.ts';
import { DraftRow } from './DraftRow.tsx';

export const GROUP_ORDER: readonly DraftGroup[] = ['uncertain', 'clean', 'unread'];

/** A group's heading, or one of its drafts. */
type ListItem = DraftGroup | ValidatedReceipt;

interface DraftListProps {
  groups: DraftGroups;
  header: ReactElement;
  onOpen: (draft: ValidatedReceipt) => void;
}

export function DraftList({ groups, header, onOpen }: DraftListProps): ReactNode {
  const { t } = useTranslation();
  const items = GROUP_ORDER.flatMap((group): ListItem[] =>
    groups[group].length > 0 ? [group, ...groups[group]] : [],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A draft that is read moves to another group, and the list must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="px-1 pb-2 pt-3">
            <SectionTitle>{`${t(`queue.groups.${item}`)} · ${groups[item].length}`}</SectionTitle>
          </View>
        ) : (
          <View className="pb-2">
            <DraftRow draft={item} onOpen={onOpen} />
          </View>
        )
      }
    />
  );
}
