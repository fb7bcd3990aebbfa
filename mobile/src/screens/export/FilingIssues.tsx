import {
  describeIssue,
  formatMoney,
  ZERO,
  type Filing,
  type FilingRecord,
  type Language,
} from '@cuadre/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilingRecordRow } from '../../components/FilingRecordRow.tsx';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Banner } from '../../components/ui/index.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

const INITIAL_WARNING_COUNT = 20;

function BlockerRow({ record }: { record: FilingRecord }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [issue] = record.issues;
  if (record.status === 'error' && issue) {
    return (
      <FilingRecordRow record={record} note={describeIssue(issue, language)} noteTone="error" />
    );
  }
  const isPending = 'awaiting' in record && record.awaiting === 'extraction';
  return (
    <FilingRecordRow
      record={record}
      note={isPending ? t('status.pendingExtraction') : t('status.draft')}
      noteTone="pending"
    />
  );
}

export function Blockers({ filing: { blockers } }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = blockers.flatMap((blocker) => ('record' in blocker ? [blocker.record] : []));
  const invalidRecords = records.filter(({ status }) => status === 'error');
  const drafts = records.filter(({ status }) => status === 'draft');
  const renderRow = (record: FilingRecord): ReactNode => (
    <BlockerRow key={record.id} record={record} />
  );
  const rowLimit = blockers.find((blocker) => 'maxRowCount' in blocker);
  return (
    <>
      {rowLimit && (
        <Banner tone="error" message={t('export.tooManyRows', { limit: rowLimit.maxRowCount })} />
      )}
      {blockers.some(({ reason }) => reason === 'overlappingImport') && (
        <Banner
          tone="error"
          title={t('consumerTotal.overlap.title')}
          message={t('consumerTotal.overlap.message')}
          action={{
            label: t('consumerTotal.overlap.open'),
            onPress: () => navigation.navigate('ConsumerTotal'),
          }}
        />
      )}
      {invalidRecords.length > 0 && (
        <Banner
          tone="error"
          message={t('export.blockedByErrors', { count: invalidRecords.length })}
        />
      )}
      <PagedRows items={invalidRecords} renderRow={renderRow} />
      {drafts.length > 0 && (
        <Banner
          tone="pending"
          title={t('export.blockedByDrafts', { count: drafts.length })}
          message={t('export.draftsMessage')}
        />
      )}
      <PagedRows items={drafts} renderRow={renderRow} />
    </>
  );
}

interface WarningGroup {
  message: string;
  firstRecord: FilingRecord;
  count: number;
}

function groupWarnings(warnings: Filing['warnings'], language: Language): WarningGroup[] {
  const groupByMessage = new Map<string, WarningGroup>();
  for (const { record, issue } of warnings) {
    const message = describeIssue(issue, language);
    const group = groupByMessage.get(message) ?? { message, firstRecord: record, count: 0 };
    groupByMessage.set(message, { ...group, count: group.count + 1 });
  }
  return [...groupByMessage.values()];
}

export function Warnings({ filing: { form, warnings } }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = groupWarnings(warnings, useLanguage());
  const countKey = form === '608' ? 'voidedNcfs.count' : 'common.receiptCount';
  const openList = (): void => {
    if (form === '608') navigation.popTo('VoidedNcfs');
    else navigation.popTo('FormList', { form, filter: 'warning' });
  };
  return (
    <PagedRows
      title={t('export.warnings', { count: warnings.length })}
      items={groups}
      initialCount={INITIAL_WARNING_COUNT}
      renderRow={({ message, firstRecord, count }) => (
        <FilingRecordRow
          key={message}
          record={firstRecord}
          note={message}
          noteTone="warning"
          group={count > 1 ? { title: t(countKey, { count }), onPress: openList } : undefined}
        />
      )}
    />
  );
}

export function LeftOutReceipts({ filing: { leftOut } }: { filing: Filing }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedRows
      title={t('export.leftOut.title', { count: leftOut.length })}
      items={leftOut}
      renderRow={({ receipt, reason }) => {
        const isItbisLost =
          reason === 'consumerPurchase' && receipt.isConsumer && receipt.itbis !== ZERO;
        const note = isItbisLost
          ? t('export.leftOut.lostItbis', { amount: formatMoney(receipt.itbis) })
          : t(`export.leftOut.${reason}`);
        return <FilingRecordRow key={receipt.id} record={receipt} note={note} />;
      }}
    />
  );
}
