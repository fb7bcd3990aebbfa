import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { syncNow, useAppDispatch } from '../store/index.ts';
import { usePalette } from '../theme/hooks.ts';
import { useAction } from './use-action.ts';

/** Pull to synchronize. A browser has no such gesture. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const sync = useAction(() => dispatch(syncNow()));

  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={sync.isRunning}
      onRefresh={sync.run}
      colors={[palette.brand]}
      tintColor={palette.muted}
    />
  );
}
