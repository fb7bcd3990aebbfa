import type { Language, Period } from '@cuadre/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'es';
}

interface PeriodFormatters {
  /** "Enero 2027" */
  formatPeriod: (period: Period) => string;
  /** "Ene" */
  formatShortMonth: (period: Period) => string;
}

export function usePeriodFormatters(): PeriodFormatters {
  const { t } = useTranslation();
  const monthNames = useMemo(() => t('period.months', { returnObjects: true }), [t]);
  const getMonthName = (period: Period): string => monthNames[Number(period.slice(4)) - 1] ?? '';
  return {
    formatPeriod: (period) => `${getMonthName(period)} ${period.slice(0, 4)}`,
    formatShortMonth: (period) => getMonthName(period).slice(0, 3),
  };
}
