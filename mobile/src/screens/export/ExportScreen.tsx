import { getExportState, isExportCurrent, listFilingExports, prepareFiling } from '@cuadre/core';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { TwoColumns } from '../../components/TwoColumns.tsx';
import { Banner } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { ConsumerSummaryCard } from './ConsumerSummaryCard.tsx';
import { ExportFooter } from './ExportFooter.tsx';
import { ExportHistory } from './ExportHistory.tsx';
import { FilingCard } from './FilingCard.tsx';
import { Blockers, LeftOutReceipts, Warnings } from './FilingIssues.tsx';
import { FilingPreview } from './FilingPreview.tsx';
import { PortalSteps } from './PortalSteps.tsx';
import { useExportFiling } from './use-export-filing.ts';

const STATE_TONES = { exported: 'info', filed: 'valid', needsCorrection: 'warning' } as const;

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { form, start } = route.params;
  const month = useActiveMonth();
  const isWide = useIsWideLayout();
  const filing = useMemo(() => prepareFiling({ ...month, form }), [month, form]);
  const exportAction = useExportFiling(month.business.id, filing);

  // The parameter is cleared first, so that reloading the page exports nothing.
  const startExport = useEffectEvent(() => {
    navigation.setParams({ start: undefined });
    void exportAction.run([]);
  });
  useEffect(() => {
    if (start) startExport();
  }, [start]);

  const jobs = listFilingExports(month.exportJobs, filing);
  const currentJob = jobs[0] && isExportCurrent(jobs[0], filing) ? jobs[0] : null;
  const exportState = getExportState(filing, jobs);
  const hasRows = filing.recordCount > 0;
  const leftOutReceipts = <LeftOutReceipts filing={filing} />;

  return (
    <Screen
      title={t('export.title', { form })}
      subtitle={month.subtitle}
      width="wide"
      footer={<ExportFooter filing={filing} currentJob={currentJob} exportAction={exportAction} />}
    >
      {exportState && (
        <Banner
          tone={STATE_TONES[exportState]}
          title={t(`export.state.${exportState}.title`)}
          message={t(`export.state.${exportState}.message`)}
        />
      )}
      <TwoColumns
        first={
          <>
            <Blockers filing={filing} />
            {(hasRows || filing.isZero) && <FilingCard filing={filing} />}
            {filing.isAllElectronic && (
              <Banner
                tone="info"
                title={t('export.electronic.title')}
                message={t('export.electronic.message')}
              />
            )}
            <Warnings filing={filing} />
            {isWide && leftOutReceipts}
          </>
        }
        second={
          <>
            <PortalSteps filing={filing} />
            <ExportHistory jobs={jobs} />
          </>
        }
      />
      {form === '607' && !filing.isBlocked && (
        <ConsumerSummaryCard summary={filing.consumerSummary} />
      )}
      {!isWide && leftOutReceipts}
      {hasRows && <FilingPreview filing={filing} />}
    </Screen>
  );
}
