import { annexA, type AnnexA, type AnnexASourceBox } from '@cuadre/core';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilingRecordRow } from '../../components/FilingRecordRow.tsx';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TwoColumns } from '../../components/TwoColumns.tsx';
import { Banner, EmptyState, Row, RowGroup } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useOpenCapture } from '../../hooks/use-open-capture.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AllBoxesCard } from './AllBoxesCard.tsx';
import { MainBoxesCard } from './MainBoxesCard.tsx';

const SOURCE_BOXES: readonly AnnexASourceBox[] = ['50', '51', '49', '53', '45', '46', '47'];

const LEFT_OUT_TONES = {
  consumerPurchase: undefined,
  lateCreditNote: undefined,
  draft: 'pending',
  error: 'error',
} as const;

function LeftOutPurchases({ leftOut }: Pick<AnnexA, 'leftOut'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedRows
      title={t('annexA.leftOut.title')}
      items={leftOut}
      renderRow={({ receipt, reason, itbis }) => (
        <FilingRecordRow
          key={receipt.id}
          record={receipt}
          amount={itbis}
          note={t(`annexA.leftOut.${reason}`)}
          noteTone={LEFT_OUT_TONES[reason]}
        />
      )}
    />
  );
}

export function AnnexAScreen({ navigation }: ScreenProps<'AnnexA'>): ReactNode {
  const { t } = useTranslation();
  const openCapture = useOpenCapture();
  const month = useActiveMonth();
  const { business, subtitle } = month;
  const { boxes, entries, leftOut } = useMemo(() => annexA(month), [month]);

  if (entries.length + leftOut.length === 0) {
    return (
      <Screen title={t('annexA.title')} subtitle={subtitle}>
        <EmptyState
          icon={Calculator}
          title={t('annexA.emptyTitle')}
          message={t('annexA.emptyMessage')}
          action={{ icon: Camera, label: t('annexA.capture'), onPress: () => openCapture('606') }}
        />
      </Screen>
    );
  }

  const usedBoxes = SOURCE_BOXES.filter((box) => entries.some((entry) => entry.box === box));
  const unresolvedCount = leftOut.filter(
    ({ reason }) => reason === 'draft' || reason === 'error',
  ).length;
  return (
    <Screen title={t('annexA.title')} subtitle={subtitle} width="wide">
      <TwoColumns
        first={
          <>
            {unresolvedCount > 0 && (
              <Banner
                tone="warning"
                message={t('annexA.incomplete', { count: unresolvedCount })}
                action={{
                  label: t('annexA.openPurchases'),
                  onPress: () => navigation.navigate('FormList', { form: '606' }),
                }}
              />
            )}
            <MainBoxesCard boxes={boxes} usedBoxes={usedBoxes} />
            {usedBoxes.map((box) => (
              <PagedRows
                key={box}
                title={t('annexA.breakdown', { box })}
                items={entries.filter((entry) => entry.box === box)}
                renderRow={({ receipt, total }) => (
                  <FilingRecordRow key={receipt.id} record={receipt} amount={total} />
                )}
              />
            ))}
          </>
        }
        second={
          <>
            <LeftOutPurchases leftOut={leftOut} />
            <AllBoxesCard boxes={boxes} />
            <RowGroup title={t('annexA.activity')}>
              <Row
                title={t(`business.activity.${business.sells}`)}
                description={t('annexA.activityHint')}
                onPress={() => navigation.navigate('BusinessDetails', { businessId: business.id })}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
