import { countErrors, type ValidatedReceipt } from '@cuadre/core';
import { useTranslation } from 'react-i18next';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import {
  selectActiveBusiness,
  selectActivePeriod,
  setActiveBusiness,
  setActivePeriod,
  useAppStore,
} from '../../store/index.ts';
import { useFormatDestination } from '../../hooks/use-format-destination.ts';

/** Returns a function that confirms a save, and leads to a receipt outside the active month. */
export function useSavedToast(): (receipt: ValidatedReceipt) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const formatDestination = useFormatDestination();
  const activation = useAction(async ({ businessId, period }: ValidatedReceipt) => {
    await store.dispatch(setActiveBusiness(businessId));
    await store.dispatch(setActivePeriod(period));
  });

  return (receipt) => {
    const state = store.getState();
    const isInActiveMonth =
      receipt.businessId === selectActiveBusiness(state)?.id &&
      receipt.period === selectActivePeriod(state);
    const count = countErrors(receipt);
    confirmWithHaptics();
    showToast({
      tone: count > 0 ? 'info' : 'valid',
      message:
        count > 0
          ? t('review.savedWithErrors', { count })
          : t('review.saved', { destination: formatDestination(receipt) }),
      action: isInActiveMonth
        ? undefined
        : { label: t('review.viewMonth'), onPress: () => activation.run(receipt) },
    });
  };
}
