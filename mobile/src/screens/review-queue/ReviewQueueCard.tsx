import { groupDrafts } from '@cuadre/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, IconTile, Text } from '../../components/ui/index.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectDrafts, useAppSelector } from '../../store/index.ts';
import { SHADOWS } from '../../theme/tokens.ts';
import { BatchProgressBar } from './BatchProgressBar.tsx';
import { GROUP_ORDER } from './DraftList.tsx';

/** Leads to the review queue while the active business has drafts in any month. */
export function ReviewQueueCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const business = useActiveBusiness();
  const drafts = useAppSelector((state) => selectDrafts(state, business.id), shallowEqual);
  if (drafts.length === 0) return null;

  const groups = groupDrafts(drafts);
  const description = GROUP_ORDER.filter((group) => groups[group].length > 0)
    .map((group) => t(`queue.card.${group}`, { number: groups[group].length }))
    .join(' · ');
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ReviewQueue')}
      style={SHADOWS.card}
      className="gap-3 rounded-card border border-hairline bg-card p-4 hover:bg-subtle active:bg-subtle"
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={Inbox} />
        <View className="flex-1">
          <Text variant="strong">{t('queue.card.title', { count: drafts.length })}</Text>
          <Text variant="small" tone="muted">
            {description}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
      {groups.unread.length > 0 && <BatchProgressBar />}
    </Pressable>
  );
}
