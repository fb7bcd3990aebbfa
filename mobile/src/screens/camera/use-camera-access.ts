import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { trackSystemDialog, useServices } from '../../services/index.ts';

/** `blocked`: only the system settings can grant the permission. */
type CameraAccess = 'requesting' | 'granted' | 'denied' | 'blocked' | 'unavailable';

async function requestCameraAccess(): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain } = await trackSystemDialog(Camera.requestCameraPermissionsAsync);
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'unavailable';
  }
}

interface CameraAccessControl {
  access: CameraAccess;
  requestAccess: () => void;
  reportUnavailable: () => void;
}

export function useCameraAccess(): CameraAccessControl {
  const { appVisibility } = useServices();
  const [access, setAccess] = useState<CameraAccess>('requesting');
  const requestAccess = useCallback(() => void requestCameraAccess().then(setAccess), []);

  useEffect(requestAccess, [requestAccess]);

  // Detects a permission that was granted in the system settings.
  useEffect(() => {
    if (access !== 'blocked') return;
    return appVisibility.subscribe(async (isVisible) => {
      if (isVisible && (await Camera.getCameraPermissionsAsync()).granted) setAccess('granted');
    });
  }, [access, appVisibility]);

  return { access, requestAccess, reportUnavailable: () => setAccess('unavailable') };
}
