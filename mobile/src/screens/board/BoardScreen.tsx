import type { MonthOverview } from '@cuadre/core';
import { clsx } from 'clsx';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AllBusinessesLoader } from '../../components/AllBusinessesLoader.tsx';
import { DeadlineChip, isMonthFiled } from '../../components/DeadlineChip.tsx';
import { PeriodPicker } from '../../components/PeriodPicker.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Button, IconButton, NavyCard, Text } from '../../components/ui/index.ts';
import { useClients } from '../../hooks/use-clients.ts';
import { useExportReadyFilings } from '../../hooks/use-export-ready-filings.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  selectActivePeriod,
  selectAreAllBusinessesLoaded,
  selectBusinesses,
  useAppSelector,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { countReadyForms, selectAllOverviews } from './board-overviews.ts';
import { BoardCard } from './BoardCard.tsx';

function BoardProgress({ overviews }: { overviews: MonthOverview[] }): ReactNode {
  const { t } = useTranslation();
  const period = useAppSelector(selectActivePeriod);
  return (
    <NavyCard className="flex-row flex-wrap items-center justify-between">
      <View className="gap-1">
        <Text variant="overline" tone="inverse-muted">
          {t('board.progress')}
        </Text>
        <Text variant="title" tone="inverse">
          {t('board.progressValue', {
            filed: overviews.filter(isMonthFiled).length,
            total: overviews.length,
          })}
        </Text>
      </View>
      <DeadlineChip period={period} isFiled={overviews.every(isMonthFiled)} />
    </NavyCard>
  );
}

export function BoardScreen({ navigation }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const refreshControl = useRefreshControl();
  const isLoaded = useAppSelector(selectAreAllBusinessesLoaded);
  const overviews = useAppSelector(
    (state) => (isLoaded ? selectAllOverviews(state) : []),
    shallowEqual,
  );
  const { clients } = useClients();
  const businesses = useAppSelector(selectBusinesses);
  const period = useAppSelector(selectActivePeriod);
  const { exportAll, isExporting } = useExportReadyFilings(period);
  const readyCount = countReadyForms(overviews);
  useShortcut(SHORTCUTS.mainAction, readyCount > 0 ? exportAll : undefined);

  return (
    <Screen
      title={t('board.title')}
      width="wide"
      refreshControl={refreshControl}
      actions={
        <>
          {isWide && (
            <View className="mr-2 w-80">
              <PeriodPicker />
            </View>
          )}
          <IconButton
            icon={Users}
            label={t('home.manageClients')}
            onPress={() => navigation.navigate('Clients')}
          />
        </>
      }
      footer={
        isLoaded && (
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
        )
      }
    >
      {!isWide && <PeriodPicker />}
      <AllBusinessesLoader>
        <BoardProgress overviews={overviews} />
        <View className="gap-2">
          {businesses.map((business) => (
            <BoardCard key={business.id} business={business} period={period} />
          ))}
        </View>
        {clients.length === 0 && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('clients.add')}
            className={clsx(isWide && 'self-start')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        )}
      </AllBusinessesLoader>
    </Screen>
  );
}
