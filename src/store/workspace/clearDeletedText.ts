import type { ThunkApi } from '../core/types';
import { selectOpenProjectId } from '../state/openProjectSlice';
import { queryApi } from '../state/queryApi';
import { closeWorkspace } from './openProject';

/** Drops the text that the query cache and the worker hold. Call it inside the deletion's write. */
export function clearDeletedText(api: ThunkApi): void {
  const { dispatch, getState, extra } = api;
  if (selectOpenProjectId(getState()) === null) {
    closeWorkspace(api);
  } else {
    dispatch(queryApi.util.invalidateTags(['Immutable']));
  }
  // It is not awaited, because a cancelled task may still occupy the worker.
  extra.engineWorker.runTask('clearCaches', undefined).catch(() => undefined);
}
