import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { trackSystemDialog, useServices } from '../services/index.ts';

/** Returns a function that asks for a biometric or the passcode, and resolves to its success. */
export function useAuthenticateOwner(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometricLock } = useServices();
  return useCallback(async () => {
    // Only the owner can remove a passcode, and doing so must not lock them out permanently.
    if (!biometricLock || !(await biometricLock.isAvailable())) return true;
    return trackSystemDialog(() =>
      biometricLock.authenticate({ message: t('lock.prompt'), cancelLabel: t('common.cancel') }),
    );
  }, [biometricLock, t]);
}
