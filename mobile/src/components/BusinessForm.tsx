import {
  businessSchema,
  getTaxIdType,
  hasValidCheckDigit,
  LIMITS,
  normalizeTaxId,
  salesActivitySchema,
} from '@cuadre/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { PeriodField } from './PeriodField.tsx';
import { Card, SelectField, TextField, type FieldMessage } from './ui/index.ts';

const businessFormSchema = businessSchema.pick({
  name: true,
  taxId: true,
  defaultPeriod: true,
  sells: true,
});
export type BusinessFormValues = z.infer<typeof businessFormSchema>;

export function useBusinessForm(
  defaultValues: BusinessFormValues,
): UseFormReturn<BusinessFormValues> {
  return useForm({ resolver: zodResolver(businessFormSchema), defaultValues, mode: 'onTouched' });
}

function getTaxIdMessages(text: string, isInvalid: boolean, t: TFunction): FieldMessage[] {
  if (isInvalid) return [{ severity: 'error', text: t('business.taxIdInvalid') }];
  const taxId = normalizeTaxId(text);
  if (getTaxIdType(taxId) === null || hasValidCheckDigit(taxId)) return [];
  return [{ severity: 'warning', text: t('business.taxIdCheckDigit') }];
}

export function BusinessFields({ form }: { form: UseFormReturn<BusinessFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const {
    field: { ref: taxIdRef, ...taxId },
    fieldState: taxIdState,
  } = useController({ control, name: 'taxId' });
  const { field: period } = useController({ control, name: 'defaultPeriod' });
  const { field: sells } = useController({ control, name: 'sells' });
  const taxIdMessages = getTaxIdMessages(taxId.value, taxIdState.invalid, t);

  return (
    <Card>
      <TextField
        ref={nameRef}
        label={t('business.name')}
        value={name.value}
        onChangeText={name.onChange}
        onBlur={name.onBlur}
        messages={
          nameState.invalid ? [{ severity: 'error', text: t('business.nameRequired') }] : []
        }
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('taxId')}
      />
      <TextField
        ref={taxIdRef}
        label={t('business.taxId')}
        hint={taxIdMessages.length === 0 ? t('business.taxIdHint') : undefined}
        value={taxId.value}
        onChangeText={taxId.onChange}
        onBlur={taxId.onBlur}
        messages={taxIdMessages}
        inputMode="numeric"
      />
      <PeriodField
        label={t('business.defaultPeriod')}
        value={period.value}
        onChange={period.onChange}
      />
      <SelectField
        label={t('business.sells')}
        hint={t('business.sellsHint')}
        options={salesActivitySchema.options.map((value) => ({
          value,
          label: t(`business.activity.${value}`),
        }))}
        value={sells.value}
        onChange={sells.onChange}
      />
    </Card>
  );
}
