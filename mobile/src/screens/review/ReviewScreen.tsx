import { receiptFormSchema, type ReceiptForm } from '@cuadre/core';
import { useIsFocused } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllBusinessesLoader } from '../../components/AllBusinessesLoader.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, Spinner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import {
  createDraft,
  selectActivePeriod,
  selectReceipt,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { ReceiptReview } from './ReceiptReview.tsx';

/** Replaces the blank draft that a reload dropped from memory. */
function BlankDraftLoader({ form }: { form: ReceiptForm }): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const businessId = useActiveBusiness().id;
  const period = useAppSelector(selectActivePeriod);
  const creation = useAction(async () =>
    navigation.setParams({ receiptId: await dispatch(createDraft({ businessId, form, period })) }),
  );
  const handleMount = useEffectEvent(() => void creation.run());
  useEffect(() => handleMount(), []);
  return <Spinner />;
}

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const receipt = useAppSelector((state) => selectReceipt(state, params.receiptId));
  const [hasShownReceipt, setHasShownReceipt] = useState(receipt !== undefined);
  if (receipt && !hasShownReceipt) setHasShownReceipt(true);
  if (receipt) return <ReceiptReview key={receipt.id} receipt={receipt} params={params} />;

  const manualForm = !hasShownReceipt && receiptFormSchema.safeParse(params.manualForm).data;
  return (
    <Screen title={t('review.savedTitle')}>
      {/* A discarded receipt's screen is still visible while it slides away. */}
      {isFocused && (
        <AllBusinessesLoader>
          {manualForm ? (
            <BlankDraftLoader form={manualForm} />
          ) : (
            <EmptyState
              icon={FileQuestionMark}
              title={t('review.notFound.title')}
              message={t('review.notFound.message')}
              action={{ label: t('queue.goHome'), onPress: navigation.popToTop }}
            />
          )}
        </AllBusinessesLoader>
      )}
    </Screen>
  );
}
