import { useState } from 'react';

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

  const toggle = (id: string): void =>
    setMarkedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });

  return {
    isActive: markedIds !== null,
    ids: new Set(visibleIds.filter((id) => markedIds?.has(id))),
    select: (ids) => setMarkedIds(new Set(ids)),
    toggle,
    end: () => setMarkedIds(null),
  };
}
