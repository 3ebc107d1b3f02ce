import { useMemo } from 'react';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSearchIncomplete } from '../../../store/search/selectSearchProgress';
import type { SearchedList } from '../../../store/state/searchSlice';
import { usePayloads } from '../queries/workspaceHooks';
import { type Selection, useSelection } from '../selection/useSelection';

export type PayloadSelection = Omit<Selection, 'selectedIds' | 'listedCount' | 'toggleId'> & {
  /** In corpus order. Includes the `hiddenCount` payloads that are not listed. */
  selectedPayloads: Payload[];
  hiddenCount: number;
  isSelected(payloadId: string): boolean;
  /** Starts a selection if there is none. */
  togglePayload(payloadId: string): void;
};

/** `listedIds` are the rows of `list` whose payload is in the corpus. */
export function usePayloadSelection(list: SearchedList, listedIds: string[]): PayloadSelection {
  const payloads = usePayloads();
  const isSearchIncomplete = useAppSelector(state => selectIsSearchIncomplete(state, list));
  const { selectedIds, listedCount, toggleId, ...selection } = useSelection(
    listedIds,
    isSearchIncomplete,
  );
  const selectedPayloads = useMemo(
    () => (selectedIds.size === 0 ? [] : payloads.filter(({ id }) => selectedIds.has(id))),
    [payloads, selectedIds],
  );
  return {
    ...selection,
    selectedPayloads,
    hiddenCount: selectedPayloads.length - listedCount,
    isSelected: payloadId => selectedIds.has(payloadId),
    togglePayload: toggleId,
  };
}
