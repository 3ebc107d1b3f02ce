import { readContentPrefixes } from '../../database/readContentPrefixes';
import { isValidJson, type Payload } from '../../models/payload';
import { SUMMARIZED_BYTE_COUNT } from '../../models/summarizePayload';
import type { ThunkContext } from '../core/createThunkContext';
import type { AppThunk } from '../core/types';
import {
  markSummariesPending,
  selectPayloadSummary,
  setSummaries,
} from '../state/payloadSummariesSlice';

async function readSummaries(
  { database, engineWorker }: ThunkContext,
  shas: string[],
): Promise<Map<string, string>> {
  const prefixes = await readContentPrefixes(database, shas, SUMMARIZED_BYTE_COUNT);
  const summaries = await engineWorker.runTask('summarizePayloads', prefixes);
  return new Map(prefixes.map(({ sha256 }, index) => [sha256, summaries[index]]));
}

/** Computes the summaries that `payloads` lack, in one worker task. The caller bounds their count. */
export function loadPayloadSummaries(payloads: Payload[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const shas = payloads
      .filter(isValidJson)
      .map(payload => payload.sha256)
      .filter(sha256 => selectPayloadSummary(getState(), sha256) === undefined);
    if (shas.length === 0) {
      return;
    }
    dispatch(markSummariesPending(shas));
    // A row is usable without its summary, and scrolling requests a missing one again.
    const summaries = await readSummaries(context, shas).catch(() => null);
    dispatch(setSummaries(shas.map(sha256 => ({ sha256, summary: summaries?.get(sha256) }))));
  };
}
