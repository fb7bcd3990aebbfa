import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAuthenticateOwner } from '../../hooks/use-authenticate-owner.ts';
import { isSystemDialogOpen, useServices } from '../../services/index.ts';

/** The user may leave the app from inside a picker, so its exemption from the lock expires. */
const SYSTEM_DIALOG_TIMEOUT_MS = 5 * 60 * 1000;

interface AppLockState {
  isLocked: boolean;
  /** The app is locked, or iOS is showing it in the app switcher. */
  isCovered: boolean;
  requestUnlock: () => Promise<void>;
}

/** Starts locked when `isEnabled` is true on mount. Enabling it later locks at the next exit. */
export function useAppLock(isEnabled: boolean): AppLockState {
  const { clock } = useServices();
  const authenticateOwner = useAuthenticateOwner();
  const [isLockEngaged, setIsLockEngaged] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  // Cleared by each prompt, because closing a canceled prompt also makes the app active.
  const isPromptDueRef = useRef(isEnabled);

  const requestUnlock = useCallback(async () => {
    isPromptDueRef.current = false;
    if (await authenticateOwner()) setIsLockEngaged(false);
  }, [authenticateOwner]);

  useEffect(() => {
    if (!isEnabled) return;
    let exemptionDeadlineMs = Infinity;

    function engageLock(): void {
      isPromptDueRef.current = true;
      setIsLockEngaged(true);
    }

    function handleBackground(): void {
      if (isSystemDialogOpen())
        exemptionDeadlineMs = clock.now().getTime() + SYSTEM_DIALOG_TIMEOUT_MS;
      else engageLock();
    }

    function handleForeground(): void {
      if (clock.now().getTime() > exemptionDeadlineMs) engageLock();
      exemptionDeadlineMs = Infinity;
      if (isPromptDueRef.current) void requestUnlock();
    }

    if (AppState.currentState === 'active') handleForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInactive(appState === 'inactive' && !isSystemDialogOpen());
      if (appState === 'background') handleBackground();
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [clock, isEnabled, requestUnlock]);

  return {
    isLocked: isEnabled && isLockEngaged,
    isCovered: isEnabled && (isLockEngaged || isInactive),
    requestUnlock,
  };
}
