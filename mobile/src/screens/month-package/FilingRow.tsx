import type { Filing } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

function InclusionBadge({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  if (filing.isBlocked) return <Badge tone="error" label={t('monthPackage.leftOut')} />;
  const isIncluded = filing.recordCount > 0 || filing.consumerSummary !== null;
  return isIncluded && <Badge tone="valid" label={t('monthPackage.included')} />;
}

/** Says whether the package holds a form's file, and leads to its rows or to what blocks it. */
export function FilingRow({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, recordCount, consumerSummary, isBlocked, blockers } = filing;
  const contentsKey = consumerSummary ? 'monthPackage.withSummary' : 'monthPackage.rowCount';
  return (
    <Row
      title={`${form} · ${t(`forms.${form}`)}`}
      description={
        isBlocked
          ? t('monthPackage.blockerCount', { count: blockers.length })
          : t(contentsKey, { count: recordCount })
      }
      trailing={<InclusionBadge filing={filing} />}
      onPress={() => navigation.navigate('Export', { form })}
    />
  );
}
