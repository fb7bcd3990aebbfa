import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState } from '../../components/ui/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectReceipt, useAppSelector } from '../../store/index.ts';
import { ReceiptReview } from './ReceiptReview.tsx';
import { useIsFocused } from '@react-navigation/native';
import { AllBusinessesLoader } from '../../components/AllBusinessesLoader.tsx';

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const receipt = useAppSelector((state) => selectReceipt(state, params.receiptId));
  if (receipt) return <ReceiptReview key={receipt.id} receipt={receipt} params={params} />;

  return (
    <Screen title={t('review.savedTitle')}>
      {/* A discarded receipt's screen is still visible while it slides away. */}
      {isFocused && (
        <AllBusinessesLoader>
          <EmptyState
            icon={FileQuestionMark}
            title={t('review.notFound.title')}
            message={t('review.notFound.message')}
            action={{ label: t('queue.goHome'), onPress: navigation.popToTop }}
          />
        </AllBusinessesLoader>
      )}
    </Screen>
  );
}
