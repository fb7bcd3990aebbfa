import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagination } from '../../components/PagedRows.tsx';
import { Screen } from '../../components/Screen.tsx';
import {
  Button,
  Card,
  Divider,
  IconTile,
  Row,
  RowGroup,
  Text,
  useToast,
  ValueRow,
} from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useRepairStorage } from '../../hooks/use-repair-storage.ts';
import {
  selectRefusedWrites,
  selectSyncStatus,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { RefusedWriteCard } from './RefusedWriteCard.tsx';
import { useSyncSummary } from './use-sync-summary.ts';

const INITIAL_WRITE_COUNT = 20;

function SummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { tone, icon, title, message } = useSyncSummary();
  const { pendingCount, refusedCount, unsentCount } = useAppSelector(selectSyncStatus);
  const draftCount = unsentCount - pendingCount - refusedCount;
  return (
    <Card>
      <View aria-live="polite" className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Divider />
      <ValueRow label={t('syncStatus.pendingCount')} value={String(pendingCount)} />
      {refusedCount > 0 && (
        <ValueRow label={t('syncStatus.refusedCount')} value={String(refusedCount)} />
      )}
      {draftCount > 0 && <ValueRow label={t('syncStatus.draftCount')} value={String(draftCount)} />}
    </Card>
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const refusedWrites = useAppSelector(selectRefusedWrites);
  const { visibleItems, moreButton } = usePagination(refusedWrites, INITIAL_WRITE_COUNT);
  const repair = useRepairStorage();

  const startSync = useAction(async () => {
    const isComplete = await dispatch(syncNow());
    showToast(
      isComplete
        ? { message: t('syncStatus.complete') }
        : { tone: 'info', message: t('syncStatus.incomplete') },
    );
  });

  return (
    <Screen
      title={t('syncStatus.title')}
      footer={
        <Button
          icon={RefreshCw}
          label={t('syncStatus.syncNow')}
          isLoading={startSync.isRunning}
          onPress={startSync.run}
        />
      }
    >
      <SummaryCard />
      {visibleItems.map((write) => (
        <RefusedWriteCard key={write.id} write={write} />
      ))}
      {moreButton}
      <RowGroup title={t('repair.section')}>
        <Row
          icon={Wrench}
          title={t('repair.action')}
          description={t('repair.hint')}
          isLoading={repair.isRunning}
          onPress={repair.run}
        />
      </RowGroup>
    </Screen>
  );
}
