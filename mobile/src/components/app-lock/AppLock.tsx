import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useServices } from '../../services/index.ts';
import { selectAppPhase, selectPreferences, useAppSelector } from '../../store/index.ts';
import { IsAppCoveredContext } from './covered-context.ts';
import { LockOverlay } from './LockOverlay.tsx';
import { useAppLock } from './use-app-lock.ts';

const MAX_BLUR_INTENSITY = 1;

/** Uses native protection, because the system may take its snapshot before React renders. */
function useAppSwitcherProtection(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    if (Platform.OS === 'ios') {
      void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      return () => void disableAppSwitcherProtectionAsync();
    }
    void preventScreenCaptureAsync();
    return () => void allowScreenCaptureAsync();
  }, [isEnabled]);
}

function LockGate({ isEnabled, children }: { isEnabled: boolean; children: ReactNode }): ReactNode {
  const { isLocked, isCovered, requestUnlock } = useAppLock(isEnabled);
  useAppSwitcherProtection(isEnabled);
  return (
    <IsAppCoveredContext value={isCovered}>
      {/* The content stays mounted, so that typed text survives a lock. */}
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={{ flex: 1, opacity: isCovered ? 0 : 1 }}
      >
        {children}
      </View>
      {isCovered && <LockOverlay isLocked={isLocked} onUnlock={requestUnlock} />}
    </IsAppCoveredContext>
  );
}

export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { biometricLock } = useServices();
  const phase = useAppSelector(selectAppPhase);
  const { isLockEnabled } = useAppSelector(selectPreferences);
  // The gate mounts once the preference is loaded. No account data shows before that.
  if (!biometricLock || phase === 'loading' || phase === 'storageError') return children;
  return <LockGate isEnabled={isLockEnabled && phase !== 'signedOut'}>{children}</LockGate>;
}
