import { useMemo } from 'react';
import { isResultCurrent } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import {
  type PayloadSelection,
  usePayloadSelection,
} from '../../shared/payloadList/usePayloadSelection';
import { useLatestReplay, usePayloads } from '../../shared/queries/workspaceHooks';
import { selectListedResults } from '../../shared/replay/selectListedResults';

export type ResultSelection = PayloadSelection & {
  /** The selected payloads that changed after the replay. An action reads their current text. */
  editedCount: number;
  /** False for the row of a deleted payload. */
  isSelectable(payloadId: string): boolean;
};

/** Selects payloads by their rows in the impact matrix. */
export function useResultSelection(): ResultSelection {
  const payloads = usePayloads();
  const allResults = useLatestReplay()?.results;
  const results = useAppSelector(selectListedResults);
  const storedIds = useMemo(() => new Set(payloads.map(payload => payload.id)), [payloads]);
  const listedIds = useMemo(
    () => results.map(result => result.payloadId).filter(id => storedIds.has(id)),
    [results, storedIds],
  );
  const selection = usePayloadSelection('replay', listedIds);
  const resultsById = useMemo(
    () => new Map(allResults?.map(result => [result.payloadId, result])),
    [allResults],
  );
  const editedPayloads = selection.selectedPayloads.filter(
    payload => !isResultCurrent(resultsById.get(payload.id), payload),
  );
  return {
    ...selection,
    editedCount: editedPayloads.length,
    isSelectable: payloadId => storedIds.has(payloadId),
  };
}
