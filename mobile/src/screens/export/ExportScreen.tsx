import {
  getExportState,
  isExportCurrent,
  listFilingExports,
  prepareFiling,
  type ExportJob,
  type Filing,
} from '@cuadre/core';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { TwoColumns } from '../../components/TwoColumns.tsx';
import { Banner } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ConsumerSummaryCard } from './ConsumerSummaryCard.tsx';
import { ExportFooter } from './ExportFooter.tsx';
import { ExportHistory } from './ExportHistory.tsx';
import { FilingCard } from './FilingCard.tsx';
import { Blockers, LeftOutReceipts, Warnings } from './FilingIssues.tsx';
import { FilingPreview } from './FilingPreview.tsx';
import { PortalSteps } from './PortalSteps.tsx';
import { useExportFiling } from './use-export-filing.ts';

const STATE_TONES = {
  exported: 'info',
  filed: 'valid',
  needsCorrection: 'warning',
  outdated: 'warning',
} as const;

interface FilingProps {
  filing: Filing;
  /** The filing's exports, newest first. */
  jobs: readonly ExportJob[];
}

function ExportStateBanner({ filing, jobs }: FilingProps): ReactNode {
  const { t } = useTranslation();
  const [latestJob] = jobs;
  const isOutdated = latestJob && latestJob.recordCount > 0 && !isExportCurrent(latestJob, filing);
  const state = getExportState(filing, jobs) ?? (isOutdated ? 'outdated' : null);
  return (
    state && (
      <Banner
        tone={STATE_TONES[state]}
        title={t(`export.state.${state}.title`)}
        message={t(`export.state.${state}.message`)}
      />
    )
  );
}

function CompleteFiling({ filing, jobs }: FilingProps): ReactNode {
  const { t } = useTranslation();
  const isFiled = getExportState(filing, jobs) === 'filed';
  return (
    <>
      <TwoColumns
        first={
          <>
            <ExportStateBanner filing={filing} jobs={jobs} />
            <FilingCard filing={filing} />
            {filing.isAllElectronic && (
              <Banner
                tone="info"
                title={t('export.electronic.title')}
                message={t('export.electronic.message')}
              />
            )}
            <Warnings filing={filing} />
            {filing.form === '607' && <ConsumerSummaryCard summary={filing.consumerSummary} />}
          </>
        }
        second={
          <>
            {!isFiled && <PortalSteps filing={filing} />}
            <ExportHistory filing={filing} jobs={jobs} />
            <LeftOutReceipts filing={filing} />
          </>
        }
      />
      {!filing.isZero && <FilingPreview filing={filing} />}
    </>
  );
}

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { form, start } = route.params;
  const month = useActiveMonth();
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

  return (
    <Screen
      title={t('export.title', { form })}
      subtitle={month.subtitle}
      width={filing.isBlocked ? 'narrow' : 'wide'}
      footer={<ExportFooter filing={filing} currentJob={currentJob} exportAction={exportAction} />}
    >
      {filing.isBlocked ? (
        <>
          <ExportStateBanner filing={filing} jobs={jobs} />
          <Blockers filing={filing} />
          <ExportHistory filing={filing} jobs={jobs} />
        </>
      ) : (
        <CompleteFiling filing={filing} jobs={jobs} />
      )}
    </Screen>
  );
}
