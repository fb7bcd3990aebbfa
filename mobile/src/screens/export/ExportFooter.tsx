import type { ExportJob, Filing } from '@cuadre/core';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { recordZeroDeclaration, setExportFiled, useAppDispatch } from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import type { ExportAction } from './use-export-filing.ts';

interface ExportFooterProps {
  filing: Filing;
  /** The latest export, when nothing has changed since. */
  currentJob: ExportJob | null;
  exportAction: ExportAction;
}

function MarkFiledButton({
  filing,
  currentJob,
}: Omit<ExportFooterProps, 'exportAction'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const business = useActiveBusiness();
  const markAction = useAction(async () => {
    await dispatch(
      currentJob ? setExportFiled(currentJob.id, true) : recordZeroDeclaration(filing, business.id),
    );
    showToast({ message: t('export.markedFiled', { form: filing.form }) });
  });

  if (currentJob?.filedAt) {
    return (
      <Button
        label={t('export.backHome')}
        className="shrink grow"
        onPress={() => navigation.popTo('Home')}
      />
    );
  }
  return (
    <Button
      icon={filing.isZero ? BadgeCheck : undefined}
      label={filing.isZero ? t('export.markZeroFiled') : t('export.markFiled')}
      className="shrink grow"
      isLoading={markAction.isRunning}
      onPress={markAction.run}
    />
  );
}

export function ExportFooter({ filing, currentJob, exportAction }: ExportFooterProps): ReactNode {
  const { t } = useTranslation();
  const hasTwoColumns = useIsWideLayout() && !filing.isBlocked;
  const warningCount = filing.isBlocked ? 0 : filing.warnings.length;
  const firstExportLabel =
    warningCount > 0 ? t('export.confirmAndExport', { count: warningCount }) : t('export.action');
  return (
    <View className={hasTwoColumns ? 'w-1/2 flex-row gap-2 self-end pl-3' : 'flex-row gap-2'}>
      {!filing.isZero && (
        <Button
          variant={currentJob ? 'secondary' : 'primary'}
          icon={currentJob ? undefined : Share}
          label={currentJob ? t('export.again') : firstExportLabel}
          className="shrink grow"
          isDisabled={filing.isBlocked}
          isLoading={exportAction.isRunning}
          onPress={() => exportAction.run(filing.warnings)}
        />
      )}
      {(filing.isZero || currentJob) && <MarkFiledButton filing={filing} currentJob={currentJob} />}
    </View>
  );
}
