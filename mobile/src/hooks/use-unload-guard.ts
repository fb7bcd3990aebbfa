import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/index.ts';

/** Has the browser ask before it reloads or closes the page, if `hasUnsavedInput` returns true. */
export function useUnloadGuard(hasUnsavedInput: () => boolean): void {
  const { unloadGuard } = useServices();
  const shouldConfirm = useEffectEvent(hasUnsavedInput);
  useEffect(() => unloadGuard?.subscribe(() => shouldConfirm()), [unloadGuard]);
}
