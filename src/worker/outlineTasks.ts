import { getOrInsert } from '../engine/collections';
import { planEdit, type EditPlan } from '../engine/outline/editing/planEdit';
import { readEntryDetails } from '../engine/outline/editing/readEntryDetails';
import type { OutlineEdit } from '../engine/outline/editing/types';
import { getOutline, type Outline } from '../engine/outline/getOutline';
import { createChangeMarker, type ChangeMarker } from '../engine/outline/rows/createChangeMarker';
import { createReveal } from '../engine/outline/rows/createReveal';
import { listOutlineRows } from '../engine/outline/rows/listOutlineRows';
import type { OutlineRequest } from '../engine/outline/rows/types';
import { locateEntry } from '../engine/outline/search/locateEntry';
import type { SchemaSide } from '../engine/schema/types';
import { createTextCache, type TEXT_MISS, type TextReference } from './createTextCache';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { loadOutline } from './schemas/loadOutline';

/** Without `draft`, a task reads the saved text. */
export type OutlineInput = { side: SchemaSide; draft: TextReference | null };

/** One for each side. */
const readDraftText = createTextCache(2, text => text);

const markersByPair = new WeakMap<PreparedSchemaPair, Map<SchemaSide, ChangeMarker>>();

/** Returns null when the text is neither a schema nor a description that can be read. */
function readOutline<Output>(
  pair: PreparedSchemaPair,
  { side, draft }: OutlineInput,
  readValue: (outline: Outline) => Output,
): Output | null | typeof TEXT_MISS {
  const read = (outline: Outline | null): Output | null => outline && readValue(outline);
  return draft === null
    ? read(getOutline(pair.getSide(side)))
    : readDraftText(draft, text => read(loadOutline(pair, side, text)));
}

function getChangeMarker(
  pair: PreparedSchemaPair,
  side: SchemaSide,
  outline: Outline,
): ChangeMarker {
  const markers = getOrInsert(markersByPair, pair, () => new Map());
  return getOrInsert(markers, side, () =>
    createChangeMarker(outline, pair.getDiff().formatted, side),
  );
}

/** `hasMarks` compares the saved schemas, unless the diff's own tasks already have. */
export const listOutlinePage = defineSchemaTask(
  (pair, input: OutlineInput & { request: OutlineRequest; hasMarks: boolean }) =>
    readOutline(pair, input, outline => {
      const { side, draft, request, hasMarks } = input;
      return listOutlineRows(outline, request, {
        markChanges: hasMarks && draft === null ? getChangeMarker(pair, side, outline) : null,
        savedOutline: draft && getOutline(pair.getSide(side)),
      });
    }),
);

export const readOutlineEntry = defineSchemaTask((pair, input: OutlineInput & { key: string }) =>
  readOutline(pair, input, outline => readEntryDetails(outline, input.key)),
);

export const locateOutlineEntry = defineSchemaTask(
  (pair, input: OutlineInput & { pointer: string }) =>
    readOutline(pair, input, outline => {
      const entry = locateEntry(outline, input.pointer);
      return entry && createReveal(entry);
    }),
);

export const planOutlineEdit = defineSchemaTask(
  (pair, { side, text, edit }: { side: SchemaSide; text: string; edit: OutlineEdit }): EditPlan => {
    const outline = loadOutline(pair, side, text);
    return outline === null
      ? { ok: false, reason: 'The text has an error. Fix it first.' }
      : planEdit({ text, outline, loadOutline: edited => loadOutline(pair, side, edited) }, edit);
  },
);
