import { buildDeleteDrafts, buildSetDraft } from '../../database/draftRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { Draft, DraftKey } from '../../models/draft';
import { FailureError, type Failure } from '../../models/failure';
import { createActionThunk } from '../createAppThunk';
import { discardDrafts } from '../drafts/discardDrafts';
import { removeDrafts, selectDraftText, setDraftText } from '../drafts/draftsSlice';
import { copyBaselineToCandidate, swapSchemas } from './rearrangeSchemas';
import { saveSchema } from './saveSchema';

// Each of these pairs a change of the saved schemas with its effect on the drafts.

type SchemaAddress = { projectId: string; side: SchemaSide };

export const SCHEMA_DRAFT_KEYS: DraftKey[] = ['schema:baseline', 'schema:candidate'];

function rethrowFailure(failure: Failure): never {
  throw new FailureError(failure);
}

export const saveSchemaDraft = createActionThunk(
  'schemas/saveSchemaDraft',
  async ({ projectId, side }: SchemaAddress, { dispatch, getState }) => {
    const text = selectDraftText(getState(), { projectId, draftKey: `schema:${side}` });
    if (text !== undefined) {
      await dispatch(saveSchema({ projectId, side, text })).unwrap().catch(rethrowFailure);
    }
  },
);

/** The side's draft is discarded only once `text` is stored. */
export const replaceSchema = createActionThunk(
  'schemas/replaceSchema',
  async ({ projectId, side, text }: SchemaAddress & { text: string }, { dispatch }) => {
    await dispatch(saveSchema({ projectId, side, text })).unwrap().catch(rethrowFailure);
    await dispatch(discardDrafts({ projectId, draftKeys: [`schema:${side}`] }));
  },
);

/** Copies the saved baseline and discards the candidate's draft. The baseline keeps its draft. */
export const replaceCandidateWithBaseline = createActionThunk(
  'schemas/replaceCandidateWithBaseline',
  async ({ projectId }: { projectId: string }, { dispatch }) => {
    await dispatch(copyBaselineToCandidate({ projectId })).unwrap().catch(rethrowFailure);
    await dispatch(discardDrafts({ projectId, draftKeys: ['schema:candidate'] }));
  },
);

/** Each draft follows its schema to the other side. */
export const swapSchemasAndDrafts = createActionThunk(
  'schemas/swapSchemasAndDrafts',
  async ({ projectId }: { projectId: string }, { dispatch, getState, extra }) => {
    await dispatch(swapSchemas({ projectId })).unwrap().catch(rethrowFailure);
    const swappedDrafts = SCHEMA_DRAFT_KEYS.flatMap((draftKey, index): Draft[] => {
      const sourceKey = SCHEMA_DRAFT_KEYS[1 - index];
      const text = selectDraftText(getState(), { projectId, draftKey: sourceKey });
      return text === undefined ? [] : [{ projectId, draftKey, text }];
    });
    dispatch(removeDrafts({ projectId, draftKeys: SCHEMA_DRAFT_KEYS }));
    swappedDrafts.forEach(draft => dispatch(setDraftText(draft)));
    await extra.database.runBatch([
      buildDeleteDrafts(projectId, SCHEMA_DRAFT_KEYS),
      ...swappedDrafts.map(buildSetDraft),
    ]);
  },
);
