import { buildDeleteDrafts, buildSetDraft } from '../../database/draftRepository';
import type { EditorDraft, DraftKey } from '../../models/editorDraft';
import type { SqlStatement } from '../../services/SqlDriver';
import { addStoredDrafts, removeDrafts, selectDrafts, selectDraftText } from '../state/draftsSlice';
import { runWrite } from './runWrite';
import type { RootState, ThunkApi } from './types';

/** Drops the drafts of `draftKeys`, then adds `addedDrafts`. */
type DraftChange = { projectId: string; draftKeys: DraftKey[]; addedDrafts?: EditorDraft[] };

type CommitWithDrafts = (statements: SqlStatement[], change: DraftChange) => Promise<void>;

/** A save drops its draft, unless the user has typed on since `savedDraft` was sent. */
export function selectSavedDraftChange(state: RootState, savedDraft: EditorDraft): DraftChange {
  const { projectId, draftKey, text } = savedDraft;
  return { projectId, draftKeys: selectDraftText(state, savedDraft) === text ? [draftKey] : [] };
}

/**
 * A `runWrite` whose batch also changes drafts, so that no outdated draft can hide the saved text
 * after a restart. The state drops them after the refetch, so an editor never shows the old text.
 */
export function runDraftWrite<Result>(
  api: ThunkApi,
  work: (commit: CommitWithDrafts) => Promise<Result>,
): Promise<Result> {
  const { dispatch, getState, extra } = api;
  let updateState = (): void => undefined;

  const commit: CommitWithDrafts = async (
    statements,
    { projectId, draftKeys, addedDrafts = [] },
  ) => {
    const droppedDrafts: EditorDraft[] = selectDrafts(getState()).filter(
      draft => draft.projectId === projectId && draftKeys.includes(draft.draftKey),
    );
    await extra.database.runBatch([
      ...statements,
      buildDeleteDrafts(projectId, draftKeys),
      ...addedDrafts.map(buildSetDraft),
    ]);
    updateState = () => {
      // Text that was typed during the batch stays, unless an added draft takes its editor.
      const removedKeys = droppedDrafts
        .filter(draft => selectDraftText(getState(), draft) === draft.text)
        .concat(addedDrafts)
        .map(draft => draft.draftKey);
      dispatch(removeDrafts({ projectId, draftKeys: removedKeys }));
      dispatch(addStoredDrafts(addedDrafts));
    };
  };

  return runWrite(
    api,
    () => work(commit),
    () => updateState(),
  );
}
