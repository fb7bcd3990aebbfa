import type { ImportNotice } from '@cuadre/core/spreadsheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type Action } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import {
  selectBusinesses,
  setActiveBusiness,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { useDescribeNotice } from './use-describe-notice.ts';
import type { ImportPlan } from './use-table-import.ts';

/** Returns the action that switches to the user's business with `taxId`, if there is one. */
function useSwitchToFiler(taxId: string | null): Action | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filer = useAppSelector(selectBusinesses).find((business) => business.taxId === taxId);
  const businessSwitch = useAction((businessId: string) => dispatch(setActiveBusiness(businessId)));
  return (
    filer && {
      label: t('import.switchBusiness', { name: filer.name }),
      onPress: () => businessSwitch.run(filer.id),
    }
  );
}

export function ImportNotices({
  plan,
  filerTaxId,
  onOpenColumns,
}: {
  plan: ImportPlan;
  filerTaxId: string | null;
  onOpenColumns: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const describeNotice = useDescribeNotice();
  const { formatPeriod } = usePeriodFormatters();
  const switchToFiler = useSwitchToFiler(filerTaxId);
  const rejectedCount = plan.rows.filter(({ outcome }) => outcome === 'rejected').length;
  const openColumns = { label: t('import.chooseColumns'), onPress: onOpenColumns };
  const actionByCode: Partial<Record<ImportNotice['code'], Action>> = {
    otherFiler: switchToFiler,
    ncfColumnMissing: openColumns,
    dateColumnMissing: openColumns,
    amountColumnMissing: openColumns,
    itbisColumnMissing: openColumns,
    duplicateColumn: openColumns,
    ignoredAmounts: openColumns,
  };

  const renderNotice = (
    notice: ImportNotice,
    tone: 'error' | 'warning',
    index: number,
  ): ReactNode => (
    <Banner
      key={index}
      tone={tone}
      message={describeNotice(notice)}
      action={actionByCode[notice.code]}
    />
  );

  return (
    <>
      {plan.blockers.map((notice, index) => renderNotice(notice, 'error', index))}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          title={t('import.rejected.title', { count: rejectedCount })}
          message={t('import.rejected.message')}
        />
      )}
      {plan.overQuotaCount > 0 && (
        <Banner
          tone="warning"
          title={t('import.overQuota.title', { count: plan.overQuotaCount })}
          message={t('import.overQuota.message')}
          action={{
            label: t('import.overQuota.action'),
            onPress: () => navigation.navigate('Paywall', { reason: 'quota' }),
          }}
        />
      )}
      {plan.warnings.map((notice, index) => renderNotice(notice, 'warning', index))}
      {plan.periods.length > 1 && (
        <Banner
          tone="info"
          title={t('import.severalMonths')}
          message={plan.periods
            .map(({ period, rowCount }) => `${formatPeriod(period)}: ${rowCount}`)
            .join(' · ')}
        />
      )}
    </>
  );
}
