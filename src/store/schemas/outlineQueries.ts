import type { EditOperation } from '../../engine/patch/applyEdit';
import type { OutlineEdit } from '../../engine/outline/editing/types';
import type { OutlineReveal } from '../../engine/outline/rows/createReveal';
import type { OutlineRequest } from '../../engine/outline/rows/types';
import type { SchemaSide } from '../../engine/schema/types';
import { FailureError } from '../../models/failure';
import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import type { TEXT_MISS } from '../../worker/createTextCache';
import type { OutlineInput } from '../../worker/outlineTasks';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { runTextTask, type KeyedText } from '../core/runTextTask';
import type { AppThunk } from '../core/types';
import { loadSchemaSide } from './loadSchemaSide';

/** The text that an outline describes: the draft of `side`, or without one its saved text. */
export type OutlineSource = {
  reference: SchemaPairReference;
  side: SchemaSide;
  draft: KeyedText | null;
};

function runOutlineTask<Output>(
  { side, draft }: OutlineSource,
  runTask: (input: OutlineInput) => Promise<Output | typeof TEXT_MISS>,
): Promise<Output> {
  return draft === null
    ? (runTask({ side, draft }) as Promise<Output>)
    : runTextTask(draft, reference => runTask({ side, draft: reference }));
}

type PageArguments = { source: OutlineSource; request: OutlineRequest; hasMarks: boolean };

/**
 * `page` is null when the text has no outline. `marksKey` names the saved pair and side whose
 * diff the rows' `changeIndexes` belong to, because a page stays visible while the next one loads.
 */
export const outlinePageQuery = defineTrackedQuery(
  'outlinePage',
  async ({ source, ...input }: PageArguments, { extra }, reportProgress) => {
    await loadSchemaSide(extra, source.reference, source.side, reportProgress);
    return {
      page: await runOutlineTask(source, outlineInput =>
        runSchemaTask(extra, source.reference, 'listOutlinePage', { ...outlineInput, ...input }),
      ),
      request: input.request,
      marksKey: input.hasMarks ? getMarksKey(source) : null,
    };
  },
);

export function getMarksKey({ reference, side }: OutlineSource): string {
  return `${side} ${getSchemaPairKey(reference)}`;
}

export function isSameSource(left: OutlineSource, right: OutlineSource): boolean {
  return getMarksKey(left) === getMarksKey(right) && left.draft?.text === right.draft?.text;
}

/** Null when the text has no entry at `key`. */
export const outlineEntryQuery = defineQuery(
  'outlineEntry',
  ({ source, key }: { source: OutlineSource; key: string }, { extra }) =>
    runOutlineTask(source, input =>
      runSchemaTask(extra, source.reference, 'readOutlineEntry', { ...input, key }),
    ),
);

/** The expansions that reveal the row for a location in the text. */
export const outlineRevealQuery = defineQuery(
  'outlineReveal',
  ({ source, pointer }: { source: OutlineSource; pointer: string }, { extra }) =>
    runOutlineTask(source, input =>
      runSchemaTask(extra, source.reference, 'locateOutlineEntry', { ...input, pointer }),
    ),
);

/** Resolves to the operations that make `edit` in `text`. A refusal rejects with its reason. */
export function planOutlineEdit(
  { reference, side }: OutlineSource,
  text: string,
  edit: OutlineEdit,
): AppThunk<Promise<{ operations: EditOperation[]; reveal: OutlineReveal | null }>> {
  return async (_dispatch, _getState, extra) => {
    const plan = await runSchemaTask(extra, reference, 'planOutlineEdit', { side, text, edit });
    if (!plan.ok) {
      throw new FailureError({ code: 'invalidInput', reason: plan.reason });
    }
    return plan;
  };
}
