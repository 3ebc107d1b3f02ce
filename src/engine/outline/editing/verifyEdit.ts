import { quoteValue } from '../../diff/rows/words/phrases';
import type { JsonValue } from '../../json/types';
import { listMissingValues } from '../../schema/comparison/compareValues';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import type { UnsupportedKeyword } from '../../schema/types';
import { findEntry, listChildren } from '../entries/listChildren';
import { listEnclosingParts } from '../entries/listFields';
import type { SchemaEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { listUnnamedSchemas } from '../listUnnamedSchemas';
import { listChangedSettings, parseValues } from './compareSettings';
import { readSettings } from './readSettings';
import { EditRefusal, type FieldSettings, type OutlineEdit, type SettingName } from './types';

export const TEXT_EDIT_HINT = 'Make the change in the text.';

const SETTING_REFUSALS: Record<SettingName, string> = {
  isRequired: 'Whether it is required is decided elsewhere, such as by the schema around it.',
  typeNames: 'Another part of the schema also decides its type.',
  isNullable: 'Another part of the schema also decides whether it can be null.',
  values: 'Another part of the schema also decides its values.',
  bounds: 'Another part of the schema also decides its limits.',
};

/** Pointers can move with an edit, so problems are compared by their words. */
function findNewProblem(before: Outline, after: Outline): UnsupportedKeyword | undefined {
  const listProblems = ({ problemsByPointer }: Outline): UnsupportedKeyword[] =>
    Array.from(problemsByPointer.values()).flat();
  const getKey = ({ keyword, reason }: UnsupportedKeyword): string => `${keyword} ${reason}`;
  const oldKeys = new Set(listProblems(before).map(getKey));
  return listProblems(after).find(problem => !oldKeys.has(getKey(problem)));
}

/** A value that the edit adds must also pass what the outline does not edit, such as a pattern. */
function verifyNewValues(after: Outline, entry: SchemaEntry, values: JsonValue[]): void {
  const validator = after.findValidator(entry.document);
  const rejected = values.find(value =>
    entry.nodes.some(node => validator?.checkInstance(value, node) === 'invalid'),
  );
  if (rejected !== undefined) {
    throw new EditRefusal(
      `${quoteValue(rejected)} would still be rejected by another rule here, such as a limit or a pattern.`,
    );
  }
}

function listSpelledValues({ values, isNullable }: FieldSettings): JsonValue[] {
  return parseValues(values ?? []).concat(isNullable ? [null] : []);
}

function verifyChange(after: Outline, entry: SchemaEntry, changes: Partial<FieldSettings>): void {
  const oldSettings = readSettings(entry);
  const settings = { ...oldSettings, ...changes };
  const edited = findEntry(after.top, entry.key);
  if (edited === null || edited.kind === 'group') {
    // A name that was only in `required` has no entry once it is optional.
    if (entry.nodes.length > 0) {
      throw new EditRefusal(`This would change the schema around it. ${TEXT_EDIT_HINT}`);
    }
    return;
  }
  const [differingName] = listChangedSettings(settings, readSettings(edited));
  if (differingName !== undefined) {
    throw new EditRefusal(`${SETTING_REFUSALS[differingName]} ${TEXT_EDIT_HINT}`);
  }
  const newValues = listMissingValues(listSpelledValues(settings), listSpelledValues(oldSettings));
  verifyNewValues(after, edited, newValues);
}

/** An item that gets its first field is no longer listed, and its array lists the field instead. */
export function findAddedField(
  after: Outline,
  entry: SchemaEntry,
  name: string,
): SchemaEntry | undefined {
  const parent = findEntry(after.top, entry.key) ?? findEntry(after.top, entry.parent?.key ?? '');
  return (parent ? listChildren(parent) : []).find(
    (child): child is SchemaEntry => child.kind === 'field' && child.name === name,
  );
}

/** Every part and every branch of the object must allow the new member. */
function verifyAddedField({ document, name, ownerParts = [], parent }: SchemaEntry): void {
  const parts = listPossibleSchemas(document, ownerParts).concat(listEnclosingParts(parent));
  if (listUnnamedSchemas(document, parts, name).some(({ schema }) => schema === false)) {
    throw new EditRefusal(
      `Another part of this object allows no other fields, and would reject ${quoteValue(name)}. ${TEXT_EDIT_HINT}`,
    );
  }
}

/** Throws an EditRefusal unless `after`, the outline of the edited text, shows what `edit` asked. */
export function verifyEdit(
  before: Outline,
  after: Outline,
  entry: SchemaEntry,
  edit: OutlineEdit,
): void {
  const problem = findNewProblem(before, after);
  if (problem !== undefined) {
    throw new EditRefusal(
      `The schema would then fail closed at “${problem.keyword}”: ${problem.reason}`,
    );
  }
  if (edit.kind === 'change') {
    verifyChange(after, entry, edit.changes);
    return;
  }
  const added = edit.kind === 'add' ? findAddedField(after, entry, edit.name) : undefined;
  if (added !== undefined) {
    verifyAddedField(added);
    return;
  }
  const isDone = edit.kind === 'remove' && findEntry(after.top, entry.key) === null;
  if (!isDone) {
    throw new EditRefusal(`The way that this schema is written would undo that. ${TEXT_EDIT_HINT}`);
  }
}
