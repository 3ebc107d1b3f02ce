import { useCallback, useState } from 'react';
import { useBackButton } from '../../Components/hooks/useBackButton';
import type { Payload } from '../../models/payload';

export type PayloadSelection = {
  isActive: boolean;
  /** Only listed payloads, so that Delete never removes one that a search hides. */
  selectedPayloads: Payload[];
  isAllSelected: boolean;
  isSelected(payload: Payload): boolean;
  startSelection(): void;
  /** Starts a selection if there is none. */
  togglePayload(payload: Payload): void;
  toggleAll(): void;
  endSelection(): void;
};

export function usePayloadSelection(listedPayloads: Payload[]): PayloadSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (payload: Payload): boolean => selectedIds?.has(payload.id) ?? false;
  const selectedPayloads = listedPayloads.filter(isSelected);
  const isAllSelected =
    listedPayloads.length > 0 && selectedPayloads.length === listedPayloads.length;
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

  return {
    isActive,
    selectedPayloads,
    isAllSelected,
    isSelected,
    startSelection: () => setSelectedIds(new Set()),
    togglePayload,
    toggleAll: () =>
      setSelectedIds(new Set(isAllSelected ? [] : listedPayloads.map(({ id }) => id))),
    endSelection,
  };
}
