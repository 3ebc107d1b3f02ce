import type { Middleware } from '@reduxjs/toolkit';
import { SIDE_LABELS } from '../../models/labels';
import type { RootState } from '../core/types';
import { isLargeDescription, selectHasSchemaDraft } from '../schemas/schemaSelectors';
import { pushDetail, selectSection, showDetail, showSchema } from '../state/navigationSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/**
 * Opens the saved text read-only when the editor of Schema Bay does not have it: for a large
 * description, and for a link from another section while that side has a draft.
 */
export function createSchemaLinkMiddleware(): Middleware<object, RootState> {
  return api => next => action => {
    if (!showSchema.match(action)) {
      return next(action);
    }
    const { side, pointer } = action.payload;
    const state = api.getState();
    const schema = selectWorkspace(state)?.schemas[side];
    if (pointer === undefined || schema === undefined) {
      return next(action);
    }
    const isFromSchemas = selectSection(state) === 'schemas';
    const isLinkIntoDraft = !isFromSchemas && selectHasSchemaDraft(state, side);
    if (!isLinkIntoDraft && !isLargeDescription(schema)) {
      return next(action);
    }
    return next(
      (isFromSchemas ? showDetail : pushDetail)({
        kind: 'document',
        title: SIDE_LABELS[side],
        subtitle: isLinkIntoDraft ? 'As it is saved' : undefined,
        source: { sha256: schema.sha256 },
        reveal: { pointer },
      }),
    );
  };
}
