import { groupDrafts, type ValidatedReceipt } from '@cuadre/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AllBusinessesLoader } from '../../components/AllBusinessesLoader.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState } from '../../components/ui/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectAreAllBusinessesLoaded, selectDrafts, useAppSelector } from '../../store/index.ts';
import { DraftList } from './DraftList.tsx';
import { QueueFooter } from './QueueFooter.tsx';
import { QueueHeader } from './QueueHeader.tsx';
import { useQueueActions } from './use-queue-actions.ts';

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectAreAllBusinessesLoaded);
  const allDrafts = useAppSelector((state) => selectDrafts(state), shallowEqual);
  const [chosenBusinessId, setChosenBusinessId] = useState<string>();
  // The filter ends when its business has no draft left.
  const businessId = allDrafts.find((draft) => draft.businessId === chosenBusinessId)?.businessId;
  const groups = groupDrafts(
    allDrafts.filter((draft) => !businessId || draft.businessId === businessId),
  );

  const openDraft = useCallback(
    ({ id }: ValidatedReceipt) =>
      navigation.navigate('Review', {
        receiptId: id,
        from: 'queue',
        ...(businessId && { businessId }),
      }),
    [businessId, navigation],
  );
  const { steps, periodMove, isRunning } = useQueueActions(groups, openDraft);
  const [mainStep = { label: t('common.done'), onPress: navigation.goBack }, nextStep] = steps;

  return (
    <Screen
      title={t('queue.title')}
      subtitle={
        allDrafts.length > 0 ? t('common.receiptCount', { count: allDrafts.length }) : undefined
      }
      isScrollable={false}
      footer={
        isLoaded && <QueueFooter mainStep={mainStep} nextStep={nextStep} isRunning={isRunning} />
      }
    >
      <AllBusinessesLoader>
        {allDrafts.length === 0 ? (
          <EmptyState
            icon={CheckCheck}
            title={t('queue.empty.title')}
            message={t('queue.empty.message')}
          />
        ) : (
          <DraftList
            groups={groups}
            header={
              <QueueHeader
                allDrafts={allDrafts}
                businessId={businessId}
                periodMove={periodMove}
                onFilter={setChosenBusinessId}
              />
            }
            onOpen={openDraft}
          />
        )}
      </AllBusinessesLoader>
    </Screen>
  );
}
