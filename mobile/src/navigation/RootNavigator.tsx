import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { BusinessSetupScreen } from '../screens/business-setup/BusinessSetupScreen.tsx';
import { FileDropZone } from '../screens/capture/FileDropZone.tsx';
import { SignInScreen } from '../screens/sign-in/SignInScreen.tsx';
import { StartupScreen } from '../screens/startup/StartupScreen.tsx';
import {
  paywallOpened,
  selectActiveBusiness,
  selectAppPhase,
  selectIsPaywallRequested,
  useAppDispatch,
  useAppSelector,
} from '../store/index.ts';
import { usePalette } from '../theme/hooks.ts';
import { APP_SCREENS } from './app-screens.ts';
import { linking } from './linking.ts';
import type { RouteName, RouteParams } from './routes.ts';

const Stack = createNativeStackNavigator<RouteParams>();
const APP_SCREEN_ENTRIES = Object.entries(APP_SCREENS) as [RouteName, ComponentType][];
/** A new user can sign out or delete the account before setting up a business. */
const ACCOUNT_ROUTES: RouteName[] = ['Settings', 'Paywall', 'SyncStatus'];
// From iOS 26 a swipe anywhere goes back by default, which competes with panning an invoice.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Cuadre` : 'Cuadre';
}

function useNavigationTheme(): Theme {
  const { page } = usePalette();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
}

function AppStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const hasBusiness = useAppSelector((state) => selectActiveBusiness(state) !== null);
  const isPaywallRequested = useAppSelector(selectIsPaywallRequested);

  useEffect(() => {
    if (!isReady || !hasBusiness || !isPaywallRequested) return;
    navigationRef.navigate('Paywall', { reason: 'quota' });
    dispatch(paywallOpened());
  }, [dispatch, hasBusiness, isPaywallRequested, isReady, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={() => setIsReady(true)}
    >
      {isSignedIn && hasBusiness && <FileDropZone />}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !hasBusiness && (
          <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
        )}
        {isSignedIn &&
          APP_SCREEN_ENTRIES.filter(([name]) => hasBusiness || ACCOUNT_ROUTES.includes(name)).map(
            ([name, component]) => <Stack.Screen key={name} name={name} component={component} />,
          )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const phase = useAppSelector(selectAppPhase);
  // The stack mounts once its screens are known, so that a reloaded address is kept.
  if (phase !== 'ready' && phase !== 'signedOut') return <StartupScreen phase={phase} />;
  return <AppStack isSignedIn={phase === 'ready'} />;
}
