import { annexA } from '@cuadre/core';
import Calculator from 'lucide-react-native/icons/calculator';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilingRecordRow } from '../../components/FilingRecordRow.tsx';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TwoColumns } from '../../components/TwoColumns.tsx';
import { Banner, EmptyState, Text } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { AllBoxesCard } from './AllBoxesCard.tsx';
import { MainBoxesCard } from './MainBoxesCard.tsx';

const BREAKDOWN_BOXES = ['50', '51', '49', '53', '45', '46', '47'] as const;

export function AnnexAScreen(): ReactNode {
  const { t } = useTranslation();
  const month = useActiveMonth();
  const isWide = useIsWideLayout();
  const { boxes, entries, leftOut } = useMemo(() => annexA(month), [month]);
  const unresolvedCount = leftOut.filter(
    ({ reason }) => reason === 'draft' || reason === 'error',
  ).length;
  const allBoxes = <AllBoxesCard boxes={boxes} />;

  return (
    <Screen title={t('annexA.title')} subtitle={month.subtitle} width="wide">
      {unresolvedCount > 0 && (
        <Banner tone="warning" message={t('annexA.incomplete', { count: unresolvedCount })} />
      )}
      <TwoColumns
        first={
          <>
            <MainBoxesCard boxes={boxes} />
            <Text variant="small" tone="muted" className="px-1">
              {t('annexA.activity', { activity: t(`business.activity.${month.business.sells}`) })}
            </Text>
            {isWide && allBoxes}
          </>
        }
        second={
          <>
            {entries.length + leftOut.length === 0 && (
              <EmptyState
                icon={Calculator}
                title={t('annexA.emptyTitle')}
                message={t('annexA.emptyMessage')}
              />
            )}
            {BREAKDOWN_BOXES.map((box) => (
              <PagedRows
                key={box}
                title={t('annexA.breakdown', { box })}
                items={entries.filter((entry) => entry.box === box)}
                renderRow={({ receipt, total }) => (
                  <FilingRecordRow key={receipt.id} record={receipt} amount={total} />
                )}
              />
            ))}
            <PagedRows
              title={t('annexA.leftOut.title')}
              items={leftOut}
              renderRow={({ receipt, reason, itbis }) => (
                <FilingRecordRow
                  key={receipt.id}
                  record={receipt}
                  amount={itbis}
                  note={t(`annexA.leftOut.${reason}`)}
                />
              )}
            />
            {!isWide && allBoxes}
          </>
        }
      />
    </Screen>
  );
}
