import { useCallback, useMemo, useState } from 'react';
import { useBackButton } from '../../../Components/hooks/useBackButton';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSearchIncomplete } from '../../../store/search/selectSearchProgress';
import type { SearchedList } from '../../../store/state/searchSlice';
import { usePayloads } from '../queries/workspaceHooks';

export type PayloadSelection = {
  isActive: boolean;
  /** In corpus order. Includes the `hiddenCount` payloads that are not listed. */
  selectedPayloads: Payload[];
  hiddenCount: number;
  /** Whether every listed payload is selected. */
  isAllSelected: boolean;
  /** False while the search is incomplete, because "all" would then mean only some of its matches. */
  canToggleAll: boolean;
  isSelected(payloadId: string): boolean;
  startSelection(): void;
  /** Starts a selection if there is none. */
  togglePayload(payloadId: string): void;
  /** Selects or deselects the listed payloads. Starts a selection if there is none. */
  toggleAll(): void;
  endSelection(): void;
};

/** `listedIds` are the rows of `list` whose payload is in the corpus. */
export function usePayloadSelection(list: SearchedList, listedIds: string[]): PayloadSelection {
  const payloads = usePayloads();
  const isSearchIncomplete = useAppSelector(state => selectIsSearchIncomplete(state, list));
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (payloadId: string): boolean => selectedIds?.has(payloadId) ?? false;
  const selectedPayloads = useMemo(
    () => (selectedIds === null ? [] : payloads.filter(({ id }) => selectedIds.has(id))),
    [payloads, selectedIds],
  );
  const listedCount = isActive ? listedIds.filter(isSelected).length : 0;
  const isAllSelected = listedCount > 0 && listedCount === listedIds.length && !isSearchIncomplete;
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(isActive, endSelection);

  const togglePayload = useCallback((payloadId: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(payloadId)) {
        nextIds.add(payloadId);
      }
      return nextIds;
    });
  }, []);

  function toggleAll(): void {
    const nextIds = new Set(selectedIds);
    listedIds.forEach(id => (isAllSelected ? nextIds.delete(id) : nextIds.add(id)));
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    selectedPayloads,
    hiddenCount: selectedPayloads.length - listedCount,
    isAllSelected,
    canToggleAll: listedIds.length > 0 && !isSearchIncomplete,
    isSelected,
    startSelection: () => setSelectedIds(new Set()),
    togglePayload,
    toggleAll,
    endSelection,
  };
}
