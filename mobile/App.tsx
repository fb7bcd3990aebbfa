import './src/theme/global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppLock } from './src/components/app-lock/AppLock.tsx';
import { ErrorBoundary } from './src/components/ErrorBoundary.tsx';
import { LanguageProvider } from './src/components/LanguageProvider.tsx';
import { PurchaseObserver } from './src/components/PurchaseObserver.tsx';
import { ConfirmProvider, ToastProvider } from './src/components/ui/index.ts';
import { RootNavigator } from './src/navigation/RootNavigator.tsx';
import { ServicesContext, type Services } from './src/services/index.ts';
import { createAppStore, startApp } from './src/store/index.ts';
import { FONT_ASSETS } from './src/theme/fonts.ts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font serves when Inter cannot be loaded.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => store.dispatch(startApp()), [store]);
  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <LanguageProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <PurchaseObserver />
                <ErrorBoundary crashReporter={services.crashReporter}>
                  <AppLock>
                    <ToastProvider>
                      <ConfirmProvider>
                        <RootNavigator />
                      </ConfirmProvider>
                    </ToastProvider>
                  </AppLock>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LanguageProvider>
      </Provider>
    </ServicesContext>
  );
}
