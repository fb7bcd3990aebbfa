import { PLANS } from '@cuadre/core';
import { clsx } from 'clsx';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '../../components/Mark.tsx';
import { Banner, Button, NavyCard, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import {
  selectSessionErrorCode,
  signIn,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { LanguageButton } from './LanguageButton.tsx';
import { ReadingIllustration } from './ReadingIllustration.tsx';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const getErrorMessage = useErrorMessage();
  const errorCode = useAppSelector(selectSessionErrorCode);
  const openSignIn = useAction(() => dispatch(signIn()));

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <View
          className={clsx('w-full gap-4 self-center', isWide ? 'max-w-4xl' : 'max-w-dialog grow')}
        >
          <View className="flex-row items-center gap-3">
            <Mark size={40} />
            <Text variant="title" className="flex-1">
              Cuadre
            </Text>
            <LanguageButton />
          </View>
          <View className={isWide ? 'flex-row-reverse items-center gap-12' : 'grow gap-4'}>
            <NavyCard className={clsx('justify-center', isWide ? 'h-[420px] flex-1' : 'grow')}>
              <ReadingIllustration scale={isWide ? 1.4 : 1} />
            </NavyCard>
            <View className={clsx('gap-3', isWide && 'flex-1')}>
              <Text role="heading" variant={isWide ? 'display' : 'title'}>
                {t('signIn.tagline')}
              </Text>
              {errorCode ? (
                <Banner tone="warning" message={getErrorMessage(errorCode)} />
              ) : (
                <Text tone="secondary">{t('signIn.description')}</Text>
              )}
              <Button
                label={t('signIn.action')}
                icon={Mail}
                className="mt-2"
                isLoading={openSignIn.isRunning}
                onPress={openSignIn.run}
              />
              <Text variant="small" tone="secondary" className="text-center">
                {t('signIn.note', { count: PLANS.free.receiptLimit })}
              </Text>
              <Text variant="caption" tone="muted" className="text-center">
                {t('common.disclaimer')}
              </Text>
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
