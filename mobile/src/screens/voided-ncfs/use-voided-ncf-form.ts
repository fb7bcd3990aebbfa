import {
  describeIssue,
  expandNcfRange,
  getPeriod,
  isWellFormedNcf,
  normalizeNcf,
  validateVoidedNcfs,
  type VoidedNcf,
} from '@cuadre/core';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldMessage } from '../../components/ui/index.ts';
import type { ActiveMonth } from '../../hooks/use-active-month.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useServices } from '../../services/index.ts';

type VoidedNcfValues = Pick<VoidedNcf, 'ncf' | 'issueDate' | 'reason'> & {
  /** The end of a range of consecutive NCFs, or empty for a single one. */
  lastNcf: string;
};

interface VoidedNcfForm {
  form: UseFormReturn<VoidedNcfValues>;
  /** The normalized NCFs that the form would save. */
  ncfs: string[];
  /** Returns what the 608's rules say about a field as it is now typed. */
  getMessages: (field: keyof VoidedNcfValues) => FieldMessage[];
}

const DEFAULT_REASON = '04';
const MAX_RANGE_LENGTH = 200;

export function useVoidedNcfForm(month: ActiveMonth, saved: VoidedNcf | undefined): VoidedNcfForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, createId } = useServices();
  const { period, today } = month;
  const [initial] = useState<VoidedNcf>(
    () =>
      saved ?? {
        id: createId(),
        businessId: month.business.id,
        period,
        createdAt: clock.now().toISOString(),
        ncf: '',
        issueDate: getPeriod(today) === period ? today : '',
        reason: DEFAULT_REASON,
      },
  );
  const { ncf, issueDate, reason } = initial;
  const form = useForm<VoidedNcfValues>({ defaultValues: { ncf, lastNcf: '', issueDate, reason } });
  const { lastNcf = '', ...values } = useWatch({ control: form.control });

  const [first, last] = [normalizeNcf(values.ncf ?? ''), normalizeNcf(lastNcf)];
  const range = expandNcfRange({ first, last }, MAX_RANGE_LENGTH);
  const isRangeInvalid = range === null && last !== '' && isWellFormedNcf(first);
  const ncfs = range ?? [first];

  const voidedNcfs = [
    ...month.voidedNcfs.filter(({ id }) => id !== initial.id),
    ...ncfs.map((rangeNcf) => ({ ...initial, ...values, ncf: rangeNcf })),
  ];
  const records = validateVoidedNcfs({ ...month, voidedNcfs }).filter(
    ({ id }) => id === initial.id,
  );
  const reportedRecord = records.find(({ status }) => status === 'error') ?? records[0];

  const getMessages: VoidedNcfForm['getMessages'] = (field) => {
    if (field === 'lastNcf' && isRangeInvalid) {
      return [
        { severity: 'error', text: t('voidedNcfs.invalidRange', { limit: MAX_RANGE_LENGTH }) },
      ];
    }
    const prefix = field === 'ncf' && ncfs.length > 1 ? `${reportedRecord?.ncf}: ` : '';
    return (reportedRecord?.issues ?? [])
      .filter((issue) => issue.field === field)
      .map((issue) => ({
        severity: issue.severity,
        text: prefix + describeIssue(issue, language),
      }));
  };
  return { form, ncfs, getMessages };
}
