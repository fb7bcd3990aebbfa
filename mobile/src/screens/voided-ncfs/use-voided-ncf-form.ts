import { describeIssue, getPeriod, validateVoidedNcfs, type VoidedNcf } from '@cuadre/core';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { FieldMessage } from '../../components/ui/index.ts';
import type { ActiveMonth } from '../../hooks/use-active-month.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useServices } from '../../services/index.ts';

type VoidedNcfValues = Pick<VoidedNcf, 'ncf' | 'issueDate' | 'reason'>;

interface VoidedNcfForm {
  form: UseFormReturn<VoidedNcfValues>;
  /** Returns what the 608's rules say about a field as it is now typed. */
  getMessages: (field: keyof VoidedNcfValues) => FieldMessage[];
}

const DEFAULT_REASON = '04';

export function useVoidedNcfForm(month: ActiveMonth, saved: VoidedNcf | undefined): VoidedNcfForm {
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
  const form = useForm<VoidedNcfValues>({ defaultValues: { ncf, issueDate, reason } });
  const values = useWatch({ control: form.control });

  const voidedNcfs = [
    ...month.voidedNcfs.filter(({ id }) => id !== initial.id),
    { ...initial, ...values },
  ];
  const issues =
    validateVoidedNcfs({ ...month, voidedNcfs }).find(({ id }) => id === initial.id)?.issues ?? [];
  return {
    form,
    getMessages: (field) =>
      issues
        .filter((issue) => issue.field === field)
        .map((issue) => ({ severity: issue.severity, text: describeIssue(issue, language) })),
  };
}
