import type { Middleware } from '@reduxjs/toolkit';
import { SIDE_LABELS } from '../../models/labels';
import type { RootState } from '../core/types';
import { selectHasSchemaDraft } from '../schemas/schemaSelectors';
import { pushDetail, selectSection, showSchema } from '../state/navigationSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/**
 * A pointer from another section describes the saved schema. While that side has a draft, Schema
 * Bay shows other text, so the link opens the saved text read-only instead.
 */
export function createSchemaLinkMiddleware(): Middleware<object, RootState> {
  return api => next => action => {
    if (!showSchema.match(action)) {
      return next(action);
    }
    const { side, pointer } = action.payload;
    const state = api.getState();
    const workspace = selectWorkspace(state);
    const isLinkIntoDraft = selectSection(state) !== 'schemas' && selectHasSchemaDraft(state, side);
    if (!isLinkIntoDraft || pointer === undefined || workspace === null) {
      return next(action);
    }
    return next(
      pushDetail({
        kind: 'document',
        title: SIDE_LABELS[side],
        subtitle: 'As it is saved',
        source: { sha256: workspace.schemas[side].sha256 },
        reveal: { pointer },
      }),
    );
  };
}
