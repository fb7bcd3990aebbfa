import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  isActive: boolean;
  /** Only visible ids, so that an action never reaches a row that a filter hides. */
  ids: ReadonlySet<string>;
  select: (ids: string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(visibleIds: string[]): Selection {
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = markedIds !== null;

  // Android's Back button ends a selection before it leaves the screen.
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setMarkedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);

  const toggle = (id: string): void =>
    setMarkedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });

  return {
    isActive,
    ids: new Set(visibleIds.filter((id) => markedIds?.has(id))),
    select: (ids) => setMarkedIds(new Set(ids)),
    toggle,
    end: () => setMarkedIds(null),
  };
}
