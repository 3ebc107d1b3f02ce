import { getOrInsert } from '../../collections';
import { joinWords, quoteValues } from '../../diff/rows/words/phrases';
import type { JsonObject } from '../../json/types';
import { getChildValue } from '../../pointer/getValueAtPointer';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { formatSchemaCount } from '../../schema/formatSchemaValue';
import { listKeywordValues, listNames } from '../../schema/query/keywordValues';
import { findBranchName, listChoices, type Choice } from '../entries/listBranches';
import { getFieldOwner, listChildren } from '../entries/listChildren';
import { listEnclosingParts } from '../entries/listFields';
import { getEntrySchema, type OutlineEntry, type SchemaEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { listUnnamedSchemas } from '../listUnnamedSchemas';
import { resolveSchema, type ResolvedSchema } from '../resolveSchema';
import { describeSchema } from '../words/describeSchema';
import { formatProblem } from '../words/formatProblem';
import { formatType } from '../words/formatType';
import { formatValues } from '../words/formatValues';
import { listConstraints } from '../words/listConstraints';
import { listRequirements } from '../words/listRequirements';
import type { EntryWords } from './types';

const ACCESS_LABELS = { readOnly: 'read-only', writeOnly: 'write-only' };

/** Each expansion lists every visible row again. */
const wordsByEntry = new WeakMap<SchemaEntry, EntryWords>();

/** Lists the parts of an entry, and those of its item when the item has no row of its own. */
export function listShownParts(entry: SchemaEntry): SchemaNode[] {
  const owner = getFieldOwner(entry);
  return getEntrySchema(entry).parts.concat(owner === entry ? [] : getEntrySchema(owner).parts);
}

/** A field must also pass what its object says about members that it does not name. */
function resolveWordedSchema(entry: SchemaEntry): ResolvedSchema {
  const { kind, document, name, nodes, ownerParts = [], parent } = entry;
  const parts = kind === 'field' ? ownerParts.concat(listEnclosingParts(parent)) : [];
  const unnamedSchemas = listUnnamedSchemas(document, parts, name);
  return unnamedSchemas.length > 0
    ? resolveSchema(document, nodes.concat(unnamedSchemas))
    : getEntrySchema(entry);
}

function describePresence(entry: SchemaEntry): string | null {
  if (entry.isRequired) {
    return 'Required';
  }
  const clauses = listRequirements(entry);
  return clauses.length > 0 ? `Required ${joinWords(clauses, 'or')}` : null;
}

/** Words the constraints of an item that has no row of its own. */
function describeInlinedItem(entry: SchemaEntry): string | null {
  const owner = getFieldOwner(entry);
  const constraints = owner === entry ? [] : listConstraints(getEntrySchema(owner));
  return constraints.length > 0 ? `each item: ${constraints.join(', ')}` : null;
}

/** True for a field that a branch or a condition requires, and the schema around that declares. */
function isDeclaredOutside({ kind, name, nodes, parent }: SchemaEntry): boolean {
  return (
    kind === 'field' &&
    nodes.length === 0 &&
    listNames(listEnclosingParts(parent), 'properties').includes(name)
  );
}

/** Returns text such as "card, bank or cash, by kind". */
function describeChoice(
  { document }: SchemaEntry,
  { discriminatorName, branches }: Choice,
): string {
  const names = branches.map(
    branch =>
      findBranchName(document, branch) ??
      formatType(document, resolveSchema(document, [branch.node])),
  );
  const distinctNames = Array.from(new Set(names));
  const text =
    distinctNames.length > 1
      ? joinWords(distinctNames, 'or')
      : formatSchemaCount(names.length, 'option');
  return discriminatorName === null ? text : `${text}, by ${discriminatorName}`;
}

function isRecursive(entry: SchemaEntry): boolean {
  const parts = listShownParts(entry);
  for (let outer = entry.parent; outer !== null && outer.kind !== 'group'; outer = outer.parent) {
    if (listShownParts(outer).some(part => parts.includes(part))) {
      return true;
    }
  }
  return false;
}

function describeDependents({ name, ownerParts = [], kind }: SchemaEntry): string[] {
  const names = ['dependentRequired', 'dependencies']
    .flatMap(keyword => listKeywordValues(kind === 'field' ? ownerParts : [], keyword))
    .map(dependencies => getChildValue(dependencies, name))
    .flatMap(value => (Array.isArray(value) ? value : []));
  return names.length > 0 ? [`needs ${quoteValues(names, 'and')}`] : [];
}

function describeProblem({ problemsByPointer }: Outline, entry: SchemaEntry): string | null {
  const parts = problemsByPointer.size > 0 ? listShownParts(entry) : [];
  const [problem] = parts.flatMap(part => problemsByPointer.get(getNodePointer(part)) ?? []);
  return problem ? formatProblem(problem) : null;
}

function describeSchemaEntry(outline: Outline, entry: SchemaEntry): EntryWords {
  const { kind, name, document, isRequired = false, note, holder } = entry;
  const schema = resolveWordedSchema(entry);
  const problem = describeProblem(outline, entry);
  if (kind === 'exclusion') {
    return { kind, name, typeText: null, details: [], description: null, problem };
  }
  const wording = describeSchema(document, schema, isRequired);
  const fields = listChildren(entry).filter(child => child.kind === 'field');
  const isOnlyRequiring = fields.every(field => field.kind === 'field' && field.nodes.length === 0);
  const isInPlace = kind === 'condition' || kind === 'branch';
  const fieldText =
    isInPlace && isOnlyRequiring
      ? `requires ${quoteValues(
          fields.map(field => field.name),
          'and',
        )}`
      : formatSchemaCount(fields.length, 'field');
  const details = [
    describePresence(entry),
    (wording.isDeprecated || holder?.value.deprecated === true) && 'Deprecated',
    note,
    schema.values?.length && formatValues(schema.values),
    ...listChoices(getFieldOwner(entry))
      .map(choice => describeChoice(entry, choice))
      .filter(text => text !== wording.typeText),
    fields.length > 0 && getFieldOwner(entry) === entry && fieldText,
    ...wording.constraints,
    describeInlinedItem(entry),
    ...Object.entries(ACCESS_LABELS).map(
      ([keyword, label]) =>
        schema.parts.some(part => (part.schema as JsonObject)[keyword] === true) && label,
    ),
    ...describeDependents(entry),
    listChildren(entry).length > 0 && isRecursive(entry) && 'recursive',
  ];
  const isTypeImplied =
    (isDeclaredOutside(entry) && schema.typeMask !== 0) ||
    wording.typeText === name ||
    (kind === 'condition' && ['any', 'object'].includes(wording.typeText));
  const holderText = holder?.value.description;
  return {
    kind,
    name,
    typeText: isTypeImplied ? null : wording.typeText,
    details: details.filter(text => typeof text === 'string'),
    description: typeof holderText === 'string' && holderText ? holderText : wording.description,
    problem,
  };
}

export function describeEntry(outline: Outline, entry: OutlineEntry): EntryWords {
  if (entry.kind !== 'group') {
    return getOrInsert(wordsByEntry, entry, () => describeSchemaEntry(outline, entry));
  }
  const { kind, name, description = null, operation, pointer } = entry;
  const names = operation ? [] : listChildren(entry).map(child => child.name);
  const details = names.length > 0 ? [formatValues(names)] : [];
  const isEmptyMessage = pointer !== null && !operation;
  return {
    kind,
    name,
    typeText: null,
    details: isEmptyMessage ? ['No body'] : details,
    description,
    problem: null,
  };
}
