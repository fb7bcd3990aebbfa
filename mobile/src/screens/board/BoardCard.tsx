import {
  filingFormSchema,
  formatTaxId,
  type Business,
  type FilingForm,
  type FormOverview,
  type Period,
} from '@cuadre/core';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FilingStateBadge } from '../../components/FilingStateBadge.tsx';
import { Icon, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import {
  selectMonthOverview,
  selectUsage,
  setActiveBusiness,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { SHADOWS } from '../../theme/tokens.ts';

interface FormCellProps {
  form: FilingForm;
  overview: FormOverview;
  className: string;
  onPress: () => void;
}

function FormCell({ form, overview, className, onPress }: FormCellProps): ReactNode {
  const { t } = useTranslation();
  const countKey = form === '608' ? 'board.ncfCount' : 'common.receiptCount';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'items-start gap-1 rounded-control p-2 hover:bg-subtle active:bg-subtle',
        className,
      )}
    >
      <Text variant="small" tone="muted">
        <Text variant="label">{form}</Text>
        {overview.count > 0 && ` · ${t(countKey, { count: overview.count })}`}
      </Text>
      {overview.state === 'empty' ? (
        <Text variant="caption" tone="muted" className="py-1">
          {t('filingState.empty')}
        </Text>
      ) : (
        <FilingStateBadge {...overview} />
      )}
    </Pressable>
  );
}

interface BoardCardProps {
  business: Business;
  period: Period;
}

export const BoardCard = memo(function BoardCard({ business, period }: BoardCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { forms } = useAppSelector((state) => selectMonthOverview(state, business, period));
  const { count, limit } = useAppSelector((state) => selectUsage(state, business.id));

  const openBusiness = useAction(async (form?: FilingForm) => {
    await dispatch(setActiveBusiness(business.id));
    if (form === undefined) navigation.popTo('Home');
    else if (form === '608') navigation.navigate('VoidedNcfs');
    else navigation.navigate('FormList', { form });
  }).run;

  return (
    <View
      role="group"
      aria-label={business.name}
      style={SHADOWS.card}
      className={clsx(
        'rounded-row border border-hairline bg-card p-2',
        isWide && 'flex-row items-center gap-4',
      )}
    >
      <Pressable
        role="button"
        onPress={() => openBusiness()}
        className={clsx(
          'flex-row items-center gap-2 rounded-control p-2 hover:bg-subtle active:bg-subtle',
          isWide && 'w-[30%]',
        )}
      >
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatTaxId(business.taxId)}
            {limit > 0 && ` · ${t('board.quota', { count, limit })}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </Pressable>
      <View className={clsx('flex-row flex-wrap', isWide && 'flex-1')}>
        {filingFormSchema.options.map((form) => (
          <FormCell
            key={form}
            form={form}
            overview={forms[form]}
            className={isWide ? 'w-1/4' : 'w-1/2'}
            onPress={() => openBusiness(form)}
          />
        ))}
      </View>
    </View>
  );
});
