import { applyEdit, type EditOperation } from '../../patch/applyEdit';
import { getParentPointer } from '../../pointer/splitPointer';
import { getNodePointer } from '../../schema/document/SchemaNode';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { findEntry } from '../entries/listChildren';
import type { SchemaEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { createReveal, type OutlineReveal } from '../rows/createReveal';
import { listChangedSettings, parseValues } from './compareSettings';
import { findBoundsProblem, findValuesProblem } from './findSettingProblems';
import { listActions } from './listActions';
import { readSettings } from './readSettings';
import { SchemaWriter } from './SchemaWriter';
import { EditRefusal, type EntryAction, type FieldSettings, type OutlineEdit } from './types';
import { findAddedField, TEXT_EDIT_HINT, verifyEdit } from './verifyEdit';
import { writeBounds } from './writeBounds';
import { addField, removeField, writeRequired } from './writeFields';
import { allowNull, rejectNull } from './writeNullable';
import { writeTypes } from './writeTypes';
import { writeValues } from './writeValues';

/** `reveal` leads to an added field. `reason` is text for users. */
export type EditPlan =
  | { ok: true; operations: EditOperation[]; reveal: OutlineReveal | null }
  | { ok: false; reason: string };

/** `outline` is that of `text`. `loadOutline` reads the edited text with the same options. */
type EditedSide = {
  text: string;
  outline: Outline;
  loadOutline(editedText: string): Outline | null;
};

function checkActions(entry: SchemaEntry, actions: EntryAction[]): void {
  const offeredActions = listActions(entry);
  if (!actions.every(action => offeredActions.includes(action))) {
    throw new EditRefusal(`The outline cannot change this. ${TEXT_EDIT_HINT}`);
  }
}

function writeChanges(
  writer: SchemaWriter,
  entry: SchemaEntry,
  changes: Partial<FieldSettings>,
): void {
  const oldSettings = readSettings(entry);
  const settings = { ...oldSettings, ...changes };
  const problem =
    (changes.bounds && findBoundsProblem(changes.bounds)) ??
    (changes.values !== undefined || changes.typeNames ? findValuesProblem(settings) : null);
  if (problem) {
    throw new EditRefusal(problem);
  }
  const names = listChangedSettings(oldSettings, settings);
  checkActions(entry, names);
  if (names.includes('isRequired')) {
    writeRequired(writer, entry, settings.isRequired);
  }
  // Null comes before the type and the values, which keep it as they find it.
  if (names.includes('isNullable')) {
    (settings.isNullable ? allowNull : rejectNull)(writer, entry);
  }
  if (names.includes('typeNames')) {
    writeTypes(writer, entry, settings);
  }
  if (names.includes('values')) {
    writeValues(
      writer,
      entry,
      settings.values && parseValues(settings.values),
      settings.isNullable,
    );
  }
  writeBounds(writer, entry, oldSettings.bounds, settings.bounds);
}

function listEditOperations(entry: SchemaEntry, edit: OutlineEdit): EditOperation[] {
  const writer = new SchemaWriter(entry.document);
  checkActions(entry, edit.kind === 'change' ? [] : [edit.kind]);
  if (edit.kind === 'change') {
    writeChanges(writer, entry, edit.changes);
  } else if (edit.kind === 'add') {
    addField(writer, entry, edit);
  } else {
    removeField(writer, entry);
  }
  return writer.listOperations();
}

/** Removing a branch renumbers the later ones, so a reference to one would lead to another. */
function checkBranchReferences({ document }: SchemaEntry, operations: EditOperation[]): void {
  for (const { op, path } of operations) {
    const unionPointer = getParentPointer(path);
    const prefix = `${unionPointer}/`;
    const readIndex = (pointer: string): number => parseInt(pointer.slice(prefix.length), 10);
    const isRenumbered = (pointer: string): boolean =>
      pointer.startsWith(prefix) && readIndex(pointer) >= readIndex(path);
    if (
      op === 'remove' &&
      UNION_KEYWORDS.some(keyword => unionPointer.endsWith(`/${keyword}`)) &&
      document.references.some(({ target }) => target && isRenumbered(getNodePointer(target)))
    ) {
      throw new EditRefusal(
        `A “$ref” leads to one of these options by its position. ${TEXT_EDIT_HINT}`,
      );
    }
  }
}

function createPlan({ text, outline, loadOutline }: EditedSide, edit: OutlineEdit): EditPlan {
  const entry = findEntry(outline.top, edit.key);
  if (entry === null || entry.kind === 'group') {
    throw new EditRefusal('This is no longer in the schema.');
  }
  const operations = listEditOperations(entry, edit);
  checkBranchReferences(entry, operations);
  const result = applyEdit(text, operations);
  const editedOutline = result.ok ? loadOutline(result.resultText) : null;
  if (editedOutline === null) {
    throw new EditRefusal(result.ok ? 'The text could then no longer be read.' : result.message);
  }
  verifyEdit(outline, editedOutline, entry, edit);
  const added = edit.kind === 'add' ? findAddedField(editedOutline, entry, edit.name) : undefined;
  return { ok: true, operations, reveal: added ? createReveal(added) : null };
}

/**
 * Returns the operations that make `edit` in the text, in the spelling of its dialect. They are
 * tried first: an edit that would not have exactly its effect is refused.
 */
export function planEdit(side: EditedSide, edit: OutlineEdit): EditPlan {
  try {
    return createPlan(side, edit);
  } catch (error) {
    if (error instanceof EditRefusal) {
      return { ok: false, reason: error.message };
    }
    throw error;
  }
}
