import { useCallback, useState } from 'react';
import { useBackButton } from '../../../Components/hooks/useBackButton';
import type { Payload } from '../../../models/payload';

export type PayloadSelection = {
  isActive: boolean;
  /** Includes the `hiddenCount` payloads that the search does not list. */
  selectedPayloads: Payload[];
  hiddenCount: number;
  /** Whether every listed payload is selected. */
  isAllSelected: boolean;
  isSelected(payload: Payload): boolean;
  startSelection(): void;
  /** Starts a selection if there is none. */
  togglePayload(payload: Payload): void;
  /** Selects or deselects the listed payloads. */
  toggleAll(): void;
  endSelection(): void;
};

export function usePayloadSelection(
  payloads: Payload[],
  listedPayloads: Payload[],
): PayloadSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (payload: Payload): boolean => selectedIds?.has(payload.id) ?? false;
  const selectedPayloads = payloads.filter(isSelected);
  const listedCount = listedPayloads.filter(isSelected).length;
  const isAllSelected = listedCount > 0 && listedCount === listedPayloads.length;
  const endSelection = (): void => setSelectedIds(null);
  useBackButton(isActive, endSelection);

  const togglePayload = useCallback(({ id }: Payload) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  function toggleAll(): void {
    const nextIds = new Set(selectedIds);
    listedPayloads.forEach(({ id }) => (isAllSelected ? nextIds.delete(id) : nextIds.add(id)));
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    selectedPayloads,
    hiddenCount: selectedPayloads.length - listedCount,
    isAllSelected,
    isSelected,
    startSelection: () => setSelectedIds(new Set()),
    togglePayload,
    toggleAll,
    endSelection,
  };
}
