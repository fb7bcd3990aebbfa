import {
  ANNEX_A_LABELS,
  formatMoney,
  ZERO,
  type AnnexA,
  type AnnexASourceBox,
  type BoxAmounts,
} from '@cuadre/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton.tsx';
import { NavyCard, NavyValueRow, Text } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

const COLUMNS = ['goods', 'services'] as const;
const ALWAYS_VISIBLE_BOXES = ['50', '51'] as const;

function MainBox({ box, amounts }: { box: AnnexASourceBox; amounts: BoxAmounts }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('annexA.box', { box });
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="overline" tone="inverse-muted">
          {title}
        </Text>
        <Text variant="title" tone="inverse">
          {formatMoney(amounts.total)}
        </Text>
        <Text variant="caption" tone="inverse-muted">
          {ANNEX_A_LABELS[box][language]}
        </Text>
      </View>
      {COLUMNS.filter((column) => amounts[column] !== ZERO).map((column) => (
        <View
          key={column}
          className="flex-row items-center gap-2 rounded-control bg-navy-raised pl-3 pr-2"
        >
          <View className="flex-1 py-2">
            <NavyValueRow
              label={t(`annexA.columns.${column}`)}
              value={formatMoney(amounts[column])}
            />
          </View>
          <CopyButton
            tone="inverse"
            label={`${title}, ${t(`annexA.columns.${column}`)}`}
            value={amounts[column]}
          />
        </View>
      ))}
    </View>
  );
}

interface MainBoxesCardProps extends Pick<AnnexA, 'boxes'> {
  usedBoxes: readonly AnnexASourceBox[];
}

/** The figures to type on the portal. An exempt business has them outside boxes 50 and 51. */
export function MainBoxesCard({ boxes, usedBoxes }: MainBoxesCardProps): ReactNode {
  const visibleBoxes = [...new Set([...usedBoxes, ...ALWAYS_VISIBLE_BOXES])];
  return (
    <NavyCard>
      {visibleBoxes.map((box, index) => (
        <Fragment key={box}>
          {index > 0 && <View className="h-px bg-navy-raised" />}
          <MainBox box={box} amounts={boxes[box]} />
        </Fragment>
      ))}
    </NavyCard>
  );
}
