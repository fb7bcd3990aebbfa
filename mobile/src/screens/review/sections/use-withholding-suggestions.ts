import {
  formatMoney,
  suggestWithholdings,
  ZERO,
  type Receipt,
  type WithholdingSuggestion,
} from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/ui/index.ts';
import { useLanguage } from '../../../i18n/hooks.ts';
import { selectBusiness, selectToday, useAppSelector } from '../../../store/index.ts';
import { WITHHELD_FIELDS } from './TotalRows.tsx';

type WithholdingOption = Option<string> & Pick<WithholdingSuggestion, 'patch'>;

export function useWithholdingSuggestions(receipt: Receipt): WithholdingOption[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const business = useAppSelector((state) => selectBusiness(state, receipt.businessId));
  if (!business) return [];

  return suggestWithholdings({ receipt, business, today }).map(({ kind, label, patch }) => ({
    value: kind,
    label: label[language],
    description: WITHHELD_FIELDS.filter((field) => patch[field] !== ZERO)
      .map((field) => t(`review.withholding.${field}`, { amount: formatMoney(patch[field]) }))
      .join(' · '),
    patch,
  }));
}
