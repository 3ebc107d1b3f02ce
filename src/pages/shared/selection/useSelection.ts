import { startTransition, useCallback, useState } from 'react';
import { useBackButton } from '../../../Components/hooks/useBackButton';

export type Selection = {
  isActive: boolean;
  /** Includes the IDs that are no longer listed. */
  selectedIds: ReadonlySet<string>;
  listedCount: number;
  /** Whether every listed row is selected. */
  isAllSelected: boolean;
  canToggleAll: boolean;
  startSelection(): void;
  /** Starts a selection if there is none. */
  toggleId(id: string): void;
  /** Selects or deselects the listed rows. Starts a selection if there is none. */
  toggleAll(): void;
  endSelection(): void;
};

const NO_IDS: ReadonlySet<string> = new Set();

/** While `isListIncomplete`, "all" would mean only some of the rows, so it cannot be selected. */
export function useSelection(listedIds: string[], isListIncomplete = false): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const listedCount = isActive ? listedIds.filter(id => selectedIds.has(id)).length : 0;
  const isAllSelected = listedCount > 0 && listedCount === listedIds.length && !isListIncomplete;
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(isActive, endSelection);

  const toggleId = useCallback((id: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  /** Every row changes, so React may yield while it renders them. */
  function selectInBackground(ids: ReadonlySet<string>): void {
    startTransition(() => setSelectedIds(ids));
  }

  function toggleAll(): void {
    const nextIds = new Set(selectedIds);
    listedIds.forEach(id => (isAllSelected ? nextIds.delete(id) : nextIds.add(id)));
    selectInBackground(nextIds);
  }

  return {
    isActive,
    selectedIds: selectedIds ?? NO_IDS,
    listedCount,
    isAllSelected,
    canToggleAll: listedIds.length > 0 && !isListIncomplete,
    startSelection: () => selectInBackground(new Set()),
    toggleId,
    toggleAll,
    endSelection,
  };
}
