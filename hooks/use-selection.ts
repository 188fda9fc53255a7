import { useCallback, useMemo, useState } from 'react';

import type { ListFilter } from '@/services/database/list-repository';

import { useReminderIds } from './reminder-queries';

export interface Selection {
  /** Empty outside selection mode. */
  selectedIds: ReadonlySet<string>;
  toggleId(id: string): void;
  selectAll(): void;
  clearSelection(): void;
}

export const NO_IDS: ReadonlySet<string> = new Set();

export function useSelection(filter: ListFilter): Selection {
  const [chosenIds, setChosenIds] = useState(NO_IDS);
  const listedIds = useReminderIds(filter, chosenIds.size > 0);

  // A reminder that leaves the list, such as through Done on its notification, is deselected.
  const selectedIds = useMemo(
    () => (listedIds ? new Set(listedIds.filter((id) => chosenIds.has(id))) : chosenIds),
    [listedIds, chosenIds],
  );
  const toggleId = useCallback((id: string) => {
    setChosenIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    selectedIds,
    toggleId,
    selectAll: () => setChosenIds(new Set(listedIds ?? chosenIds)),
    clearSelection: () => setChosenIds(NO_IDS),
  };
}
