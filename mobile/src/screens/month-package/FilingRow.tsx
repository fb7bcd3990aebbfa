import type { Filing } from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components/ui/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

/** Says whether the package holds a form's file. A blocked form leads to what blocks it. */
export function FilingRow({ filing }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, recordCount, consumerSummary } = filing;
  const title = `${form} · ${t(`forms.${form}`)}`;

  if (filing.isBlocked) {
    return (
      <Row
        title={title}
        description={t('monthPackage.blockerCount', { count: filing.blockers.length })}
        trailing={<Badge tone="error" label={t('monthPackage.leftOut')} />}
        onPress={() => navigation.navigate('Export', { form })}
      />
    );
  }
  const rowCountText = t('monthPackage.rowCount', { count: recordCount });
  return (
    <Row
      title={title}
      description={
        consumerSummary ? t('monthPackage.withSummary', { rows: rowCountText }) : rowCountText
      }
      trailing={
        (recordCount > 0 || consumerSummary !== null) && (
          <Badge tone="valid" label={t('monthPackage.included')} />
        )
      }
    />
  );
}
