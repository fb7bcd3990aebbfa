import { clsx } from 'clsx';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AllBusinessesLoader } from '../../components/AllBusinessesLoader.tsx';
import { PeriodPicker } from '../../components/PeriodPicker.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Button, IconButton, NavyCard, Text } from '../../components/ui/index.ts';
import { useDeadlineText } from '../../hooks/use-deadline-text.ts';
import { useExportReadyFilings } from '../../hooks/use-export-ready-filings.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  loadAllBusinesses,
  selectActivePeriod,
  selectAreAllBusinessesLoaded,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { countReadyForms, isMonthFiled, selectBoardRows, type BoardRow } from './board-rows.ts';
import { BoardCard } from './BoardCard.tsx';

function BoardProgress({ rows }: { rows: BoardRow[] }): ReactNode {
  const { t } = useTranslation();
  const deadlineText = useDeadlineText(useAppSelector(selectActivePeriod));
  return (
    <NavyCard className="flex-row flex-wrap items-center justify-between">
      <View className="gap-1">
        <Text variant="overline" tone="inverse-muted">
          {t('board.progress')}
        </Text>
        <Text variant="title" tone="inverse">
          {t('board.progressValue', {
            filed: rows.filter(isMonthFiled).length,
            total: rows.length,
          })}
        </Text>
      </View>
      <Text variant="label" tone="inverse" className="shrink">
        {deadlineText}
      </Text>
    </NavyCard>
  );
}

export function BoardScreen({ navigation }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const refreshControl = useRefreshControl();
  const isLoaded = useAppSelector(selectAreAllBusinessesLoaded);
  const rows = useAppSelector((state) => (isLoaded ? selectBoardRows(state) : []), shallowEqual);
  const { exportAll, isExporting } = useExportReadyFilings(useAppSelector(selectActivePeriod));
  const readyCount = countReadyForms(rows);

  return (
    <Screen
      title={t('board.title')}
      width="wide"
      refreshControl={refreshControl}
      actions={
        <IconButton
          icon={Users}
          label={t('home.manageClients')}
          onPress={() => navigation.navigate('Clients')}
        />
      }
      footer={
        <Button
          icon={FolderArchive}
          label={
            readyCount > 0 ? t('board.exportAll', { count: readyCount }) : t('board.nothingReady')
          }
          className={clsx(isWide && 'min-w-80 self-end')}
          isDisabled={readyCount === 0}
          isLoading={isExporting}
          onPress={exportAll}
        />
      }
    >
      <PeriodPicker />
      <AllBusinessesLoader>
        <BoardProgress rows={rows} />
        <View className="gap-2">
          {rows.map((row) => (
            <BoardCard key={row.business.id} {...row} />
          ))}
        </View>
      </AllBusinessesLoader>
    </Screen>
  );
}
