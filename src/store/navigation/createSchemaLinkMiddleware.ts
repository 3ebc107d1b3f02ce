import type { Middleware } from '@reduxjs/toolkit';
import { SIDE_LABELS } from '../../models/labels';
import { isLargeDescription } from '../../models/schema';
import { fetchQuery } from '../core/queries';
import type { AppDispatch, RootState } from '../core/types';
import { opensInPartsQuery } from '../schemas/documentQueries';
import { selectHasSchemaDraft } from '../schemas/schemaSelectors';
import { pushDetail, selectSection, showDetail, showSchema } from '../state/navigationSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/**
 * Opens the saved text read-only when the editor of Schema Bay cannot show a location: in a large
 * or minified description, and for a link from another section while that side has a draft.
 */
export function createSchemaLinkMiddleware(): Middleware<object, RootState> {
  return api => next => action => {
    if (!showSchema.match(action)) {
      return next(action);
    }
    const { side, pointer, view } = action.payload;
    const state = api.getState();
    const schema = selectWorkspace(state)?.schemas[side];
    if (pointer === undefined || view === 'outline' || schema === undefined) {
      return next(action);
    }
    const isFromSchemas = selectSection(state) === 'schemas';
    const hasDraft = selectHasSchemaDraft(state, side);
    const isLinkIntoDraft = hasDraft && !isFromSchemas;
    const showSavedText = (isFromSchemas ? showDetail : pushDetail)({
      kind: 'document',
      title: SIDE_LABELS[side],
      subtitle: isLinkIntoDraft ? 'As it is saved' : undefined,
      source: { sha256: schema.sha256, isSchema: true },
      reveal: { pointer },
    });
    if (isLinkIntoDraft || isLargeDescription(schema)) {
      return next(showSavedText);
    }
    if (hasDraft) {
      return next(action);
    }
    // When the text cannot be read, Schema Bay shows that failure.
    return fetchQuery(api.dispatch as AppDispatch, opensInPartsQuery, schema.sha256).then(
      opensInParts => next(opensInParts ? showSavedText : action),
      () => next(action),
    );
  };
}
