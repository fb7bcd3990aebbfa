import {
  ANNEX_A_LABELS,
  formatAmount,
  ZERO,
  type AnnexA,
  type AnnexABox,
  type BoxAmounts,
} from '@cuadre/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, Text } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';

/** The last box of each section is a total. */
const SECTIONS: readonly (readonly AnnexABox[])[] = [
  ['45', '46', '47', '48'],
  ['49', '50', '51', '52'],
  ['53', '54', '55', '56'],
];

interface BoxRowProps {
  box: AnnexABox;
  /** Undefined for a box that only the IT-1 can compute. */
  amounts: BoxAmounts | undefined;
  isTotal: boolean;
}

function BoxRow({ box, amounts, isTotal }: BoxRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const variant = isTotal ? 'label' : 'small';
  const isUsed = amounts !== undefined && (amounts.goods !== ZERO || amounts.services !== ZERO);
  return (
    <View className="flex-row items-start gap-3">
      <View className="rounded-md bg-subtle px-1.5 py-0.5">
        <Text variant="tag" tone="secondary" isNumeric>
          {box}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant={variant} tone={isTotal ? 'primary' : 'secondary'} className="flex-1">
            {ANNEX_A_LABELS[box][language]}
          </Text>
          <Text
            selectable
            variant={variant}
            tone={isUsed ? 'primary' : 'muted'}
            isNumeric={amounts !== undefined}
          >
            {amounts ? formatAmount(amounts.total) : t('annexA.computedOnPortal')}
          </Text>
        </View>
        {isUsed && (
          <Text selectable variant="caption" tone="muted">
            {t('annexA.columnAmounts', {
              goods: formatAmount(amounts.goods),
              services: formatAmount(amounts.services),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function AllBoxesCard({ boxes }: Pick<AnnexA, 'boxes'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('annexA.allBoxes')}>
      {SECTIONS.map((section) => (
        <Fragment key={section[0]}>
          {section.map((box, index) => (
            <BoxRow
              key={box}
              box={box}
              amounts={boxes[box]}
              isTotal={index === section.length - 1}
            />
          ))}
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" tone="muted">
        {t('annexA.limits')}
      </Text>
    </Card>
  );
}
