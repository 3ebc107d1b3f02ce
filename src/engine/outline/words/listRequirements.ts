import { getOrInsert } from '../../collections';
import { quoteValue } from '../../diff/rows/words/phrases';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { getFieldOwner, listChildren } from '../entries/listChildren';
import { listRequiredNames } from '../entries/listFields';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';

type Requirements = Map<string, Set<string>>;

const requirementsByParent = new WeakMap<SchemaEntry, Requirements>();

/** Lists the pairs of a member that must be present and the member that it depends on. */
function listDependents(parts: SchemaNode[]): [string, string][] {
  return ['dependentRequired', 'dependencies']
    .flatMap(keyword => listKeywordValues(parts, keyword))
    .filter(isJsonObject)
    .flatMap(dependencies => Object.entries(dependencies))
    .flatMap(([name, dependents]) =>
      (Array.isArray(dependents) ? dependents : [])
        .filter(dependent => typeof dependent === 'string')
        .map((dependent): [string, string] => [dependent, name]),
    );
}

function indexRequirements(parent: SchemaEntry): Requirements {
  const { document } = parent;
  const { parts } = getEntrySchema(getFieldOwner(parent));
  const requirements: Requirements = new Map();
  const addClause = (name: string, clause: string): unknown =>
    getOrInsert(requirements, name, () => new Set()).add(clause);
  // A subtype includes the object itself, whose `required` is no condition.
  const partPointers = new Set(parts.map(getNodePointer));
  const listAddedNames = (nodes: SchemaNode[]): string[] =>
    listRequiredNames(
      document,
      nodes.filter(node => !partPointers.has(getNodePointer(node))),
    );
  const listOwnNames = (entry: SchemaEntry): Set<string> =>
    new Set(listAddedNames(getEntrySchema(entry).parts));
  const children = listChildren(parent).filter(child => child.kind !== 'group');
  const branchNames = children.filter(({ kind }) => kind === 'branch').map(listOwnNames);

  for (const child of children.filter(({ kind }) => kind === 'branch' || kind === 'condition')) {
    const ownNames = listOwnNames(child);
    for (const name of listAddedNames(listPossibleSchemas(document, child.nodes))) {
      if (!ownNames.has(name)) {
        addClause(name, 'in some cases');
      } else if (child.kind === 'condition') {
        addClause(name, child.name[0].toLowerCase() + child.name.slice(1));
      } else {
        const isRequiredByAllBranches = branchNames.every(names => names.has(name));
        addClause(name, isRequiredByAllBranches ? 'by every option' : 'by some options');
      }
    }
  }
  for (const [dependent, name] of listDependents(parts)) {
    addClause(dependent, `when ${quoteValue(name)} is present`);
  }
  return requirements;
}

/**
 * Words the branches and conditions of its object that require a field, such as "by some options"
 * or "when country is “DE”".
 */
export function listRequirements({ kind, name, parent }: SchemaEntry): string[] {
  if (kind !== 'field' || parent === null || parent.kind === 'group') {
    return [];
  }
  const requirements = getOrInsert(requirementsByParent, parent, () => indexRequirements(parent));
  return Array.from(requirements.get(name) ?? []);
}
