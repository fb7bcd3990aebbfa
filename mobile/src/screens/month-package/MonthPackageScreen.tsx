import { prepareMonthFilings } from '@cuadre/core';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { Screen } from '../../components/Screen.tsx';
import {
  Banner,
  Button,
  Checkbox,
  EmptyState,
  NavyCard,
  Row,
  RowGroup,
  Text,
  useToast,
} from '../../components/ui/index.ts';
import { useActiveMonth, type ActiveMonth } from '../../hooks/use-active-month.ts';
import { useConfirmWarnings } from '../../hooks/use-confirm-warnings.ts';
import { useLongAction } from '../../hooks/use-long-task.ts';
import { useOpenCapture } from '../../hooks/use-open-capture.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import {
  findMonthInvoices,
  shareMonthPackage,
  useAppDispatch,
  type MonthInvoices,
} from '../../store/index.ts';
import { FilingRow } from './FilingRow.tsx';

/** Returns null until the archive has answered. A failure is reported when the user downloads. */
function useMonthInvoices({ receipts, period }: ActiveMonth): MonthInvoices | null {
  const dispatch = useAppDispatch();
  const [invoices, setInvoices] = useState<MonthInvoices | null>(null);
  useEffect(() => {
    dispatch(findMonthInvoices(receipts, period)).then(setInvoices, () => setInvoices(null));
  }, [dispatch, receipts, period]);
  return invoices;
}

export function MonthPackageScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmWarnings = useConfirmWarnings();
  const openCapture = useOpenCapture();
  const { formatPeriod } = usePeriodFormatters();
  const month = useActiveMonth();
  const { business, period, subtitle } = month;
  const invoices = useMonthInvoices(month);
  const [includesInvoices, setIncludesInvoices] = useState(true);
  const filings = useMemo(() => prepareMonthFilings(month), [month]);

  const download = useLongAction(async () => {
    const isShared = await dispatch(
      shareMonthPackage({ business, period, includesInvoices, confirmWarnings }),
    );
    if (!isShared) return;
    confirmWithHaptics();
    showToast({ message: t('monthPackage.done') });
  });

  const hasRecords = filings.some(
    ({ isBlocked, recordCount, leftOut, consumerSummary }) =>
      isBlocked || recordCount > 0 || leftOut.length > 0 || consumerSummary !== null,
  );
  if (!hasRecords) {
    return (
      <Screen title={t('monthPackage.title')} subtitle={subtitle}>
        <EmptyState
          icon={PackageOpen}
          title={t('monthPackage.emptyTitle')}
          message={t('monthPackage.emptyMessage')}
          action={{ icon: Camera, label: t('home.capture'), onPress: () => openCapture() }}
        />
      </Screen>
    );
  }

  const missingCount = invoices?.receiptsWithoutFile.length ?? 0;
  return (
    <Screen
      title={t('monthPackage.title')}
      subtitle={subtitle}
      footer={
        <Button
          icon={Download}
          label={t('monthPackage.download')}
          isLoading={download.isRunning}
          onPress={download.run}
        />
      }
    >
      <NavyCard>
        <View className="gap-1">
          <Text variant="title" tone="inverse">
            {formatPeriod(period)}
          </Text>
          <Text variant="small" tone="inverse-muted">
            {t('monthPackage.introduction')}
          </Text>
        </View>
      </NavyCard>
      {missingCount > 0 && (
        <Banner
          tone="warning"
          title={t('monthPackage.missingTitle', { count: missingCount })}
          message={t('monthPackage.missingMessage')}
        />
      )}
      <RowGroup title={t('monthPackage.filings')}>
        {filings.map((filing) => (
          <FilingRow key={filing.form} filing={filing} />
        ))}
      </RowGroup>
      <RowGroup title={t('monthPackage.documents')}>
        <Row
          icon={FileSpreadsheet}
          title={t('monthPackage.workbook')}
          description={t('monthPackage.workbookContents')}
        />
        <View>
          <Row
            icon={Images}
            title={t('monthPackage.invoices')}
            description={
              invoices ? t('monthPackage.fileCount', { count: invoices.paths.length }) : undefined
            }
          />
          {invoices !== null && invoices.paths.length > 0 && (
            <View className="px-6 pb-2">
              <Checkbox
                label={t('monthPackage.includeInvoices')}
                isChecked={includesInvoices}
                onChange={setIncludesInvoices}
              />
            </View>
          )}
        </View>
      </RowGroup>
    </Screen>
  );
}
