import { readContentsBySha } from '../../database/contentRepository';
import { convertToFailure, FailureError } from '../../models/failure';
import { runSlicedTask } from '../core/runSlicedTask';
import type { AppThunk } from '../core/types';
import {
  type SearchedList,
  selectSearch,
  selectSearchText,
  setSearchMatches,
  stopSearch,
} from '../state/searchSlice';
import { selectLoadedWorkspace } from '../workspace/workspaceQuery';

/** Searches `shas` chunk by chunk. It ends early after Cancel, or once the text has changed. */
export function searchContents(list: SearchedList, shas: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { cleanupLock, database, engineWorker } = context;
    const searchText = selectSearchText(getState(), list);

    function isAborted(): boolean {
      const { text, failure } = selectSearch(getState(), list);
      return text !== searchText || failure !== null;
    }

    function throwIfSearchAborted(): void {
      if (isAborted()) {
        throw new FailureError({ code: 'cancelled' });
      }
    }

    async function searchChunks(): Promise<void> {
      const { payloads } = selectLoadedWorkspace(getState());
      const inspections = new Map(payloads.map(payload => [payload.sha256, payload.inspection]));
      for await (const chunk of readContentsBySha(database, shas)) {
        const documents = chunk.map(({ sha256, bytes }) => ({
          bytes,
          inspection: inspections.get(sha256) ?? null,
        }));
        const matches = await runSlicedTask(
          context,
          { searchText, documents },
          input => engineWorker.runTask('searchDocuments', input),
          throwIfSearchAborted,
        );
        throwIfSearchAborted();
        const matchesBySha = { ...selectSearch(getState(), list).matchesBySha };
        chunk.forEach(({ sha256 }, index) => (matchesBySha[sha256] = matches[index]));
        dispatch(setSearchMatches({ list, matchesBySha }));
      }
    }

    try {
      await cleanupLock.holdWhile(searchChunks);
    } catch (error) {
      if (!isAborted()) {
        dispatch(stopSearch({ list, failure: convertToFailure(error) }));
      }
    }
  };
}
