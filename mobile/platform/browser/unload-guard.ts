import type { UnloadGuard } from '../../src/services/index.ts';

export const unloadGuard: UnloadGuard = {
  subscribe(shouldConfirm) {
    const handleBeforeUnload = (event: BeforeUnloadEvent): void => {
      if (shouldConfirm()) event.preventDefault();
    };
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  },
};
