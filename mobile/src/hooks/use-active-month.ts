import type {
  Business,
  ConsumerTotal,
  Day,
  ExportJob,
  Period,
  ValidatedReceipt,
  VoidedNcf,
} from '@cuadre/core';
import { useMemo } from 'react';
import { usePeriodFormatters } from '../i18n/hooks.ts';
import {
  selectActiveBusiness,
  selectActivePeriod,
  selectConsumerTotals,
  selectExportJobs,
  selectReceipts,
  selectToday,
  selectVoidedNcfs,
  useAppSelector,
} from '../store/index.ts';

/** The records span all periods, as the tax rules need. */
export interface ActiveMonth {
  business: Business;
  period: Period;
  today: Day;
  receipts: readonly ValidatedReceipt[];
  voidedNcfs: readonly VoidedNcf[];
  consumerTotals: readonly ConsumerTotal[];
  exportJobs: readonly ExportJob[];
  /** Names the month and the business under a screen's title. */
  subtitle: string;
}

export function useActiveBusiness(): Business {
  const business = useAppSelector(selectActiveBusiness);
  if (!business) throw new Error('useActiveBusiness requires an account with a business');
  return business;
}

export function useActiveMonth(): ActiveMonth {
  const business = useActiveBusiness();
  const period = useAppSelector(selectActivePeriod);
  const today = useAppSelector(selectToday);
  const receipts = useAppSelector((state) => selectReceipts(state, business.id));
  const voidedNcfs = useAppSelector((state) => selectVoidedNcfs(state, business.id));
  const consumerTotals = useAppSelector((state) => selectConsumerTotals(state, business.id));
  const exportJobs = useAppSelector((state) => selectExportJobs(state, business.id));
  const subtitle = `${usePeriodFormatters().formatPeriod(period)} · ${business.name}`;

  return useMemo(
    () => ({ business, period, today, receipts, voidedNcfs, consumerTotals, exportJobs, subtitle }),
    [business, period, today, receipts, voidedNcfs, consumerTotals, exportJobs, subtitle],
  );
}
