import { formatTimestamp, isExportCurrent, type ExportJob, type Filing } from '@cuadre/core';
import FileClock from 'lucide-react-native/icons/file-clock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedRows } from '../../components/PagedRows.tsx';
import { Badge, Checkbox, IconButton, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { MIME_TYPES, useServices } from '../../services/index.ts';
import { setExportFiled, useAppDispatch } from '../../store/index.ts';

function ExportJobRow({ job, isCurrent }: { job: ExportJob; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const shareAction = useAction(() =>
    sharing.shareFile({ fileName: job.filePath, mimeType: MIME_TYPES.txt, content: job.content }),
  );
  const markAction = useAction((isFiled: boolean) => dispatch(setExportFiled(job.id, isFiled)));
  const date = formatTimestamp(job.createdAt);
  const hasFile = job.recordCount > 0;
  return (
    <View className="pb-1 pl-4 pr-2 pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" isNumeric>
              {date}
            </Text>
            {!isCurrent && (
              <Badge tone="neutral" icon={FileClock} label={t('export.history.outdated')} />
            )}
          </View>
          <Text variant="caption" tone="muted">
            {hasFile
              ? `${t('export.recordCount', { count: job.recordCount })} · ${t('export.history.layout', { version: job.layoutVersion })}`
              : t('export.zero.title')}
          </Text>
        </View>
        {hasFile && (
          <IconButton
            icon={Share}
            tone="link"
            label={t('export.history.share', { date })}
            onPress={shareAction.run}
          />
        )}
      </View>
      <Checkbox
        label={t('export.history.filed')}
        isChecked={job.filedAt !== null}
        onChange={markAction.run}
      />
    </View>
  );
}

export function ExportHistory({
  filing,
  jobs,
}: {
  filing: Filing;
  jobs: readonly ExportJob[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedRows
      title={t('export.history.title')}
      items={jobs}
      initialCount={3}
      renderRow={(job) => (
        <ExportJobRow key={job.id} job={job} isCurrent={isExportCurrent(job, filing)} />
      )}
    />
  );
}
