import { getOrInsert } from '../../collections';
import {
  findDefinitionName,
  getNodePointer,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { listEnclosingSchemas } from '../../schema/query/inPlaceSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { normalizeSearchText } from '../../search/normalizeSearchText';
import { listChildren } from '../entries/listChildren';
import type { OutlineEntry, SchemaEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { formatEntryPath } from '../words/formatEntryPath';
import { listVisitedNodes, type SchemaIndex, type SchemaVisit } from './indexSchemas';
import { findVisitedEntry } from './locateEntry';

const MAX_RESULT_COUNT = 100;

/** A member of the object that `source` visits, or a parameter. */
type NamedField = { name: string; searchedName: string; source: SchemaVisit | SchemaEntry };

/** `matchCount` includes the matches beyond the listed ones. */
type FieldMatches = { entries: OutlineEntry[]; matchCount: number };

const fieldsByIndex = new WeakMap<SchemaIndex, NamedField[]>();

/** A search for `placed_at` also finds `placedAt`. */
function foldName(name: string): string {
  return normalizeSearchText(name).replace(/[\s_-]/g, '');
}

/** Lists the members that `node` declares, and those that it requires and no schema around declares. */
function listOwnNames(node: SchemaNode): string[] {
  const requiredNames = listNames([node], 'required');
  const names = listNames([node], 'properties');
  if (requiredNames.length === 0) {
    return names;
  }
  const declaredNames = new Set(listNames(listEnclosingSchemas(node), 'properties'));
  return names.concat(requiredNames.filter(name => !declaredNames.has(name)));
}

function listNamedFields({ starts, visits }: SchemaIndex): NamedField[] {
  const fields: NamedField[] = [];
  const foldedNames = new Map<string, string>();
  function addField(name: string, source: NamedField['source']): void {
    fields.push({
      name,
      searchedName: getOrInsert(foldedNames, name, () => foldName(name)),
      source,
    });
  }
  for (const visit of visits) {
    listOwnNames(visit.node).forEach(name => addField(name, visit));
  }
  starts.filter(({ kind }) => kind === 'parameter').forEach(entry => addField(entry.name, entry));
  return fields;
}

/** Names what leads to a field, including the other fields that share a definition on the way. */
function formatContext(outline: Outline, source: NamedField['source']): string {
  if (!('node' in source)) {
    return foldName(formatEntryPath(source));
  }
  const names = listVisitedNodes(source).flatMap(node => {
    const definitionName = findDefinitionName(node);
    return definitionName === null
      ? node.path.slice(1)
      : outline
          .listReferrers(getNodePointer(node))
          .flatMap(referrer => referrer.path.slice(1))
          .concat(definitionName);
  });
  return foldName([formatEntryPath(source.start), ...names].join('.'));
}

function rankName(searchedName: string, word: string): number {
  return Number(searchedName !== word) + Number(!searchedName.startsWith(word));
}

/** True when the object that has the field is itself named `word`, as a definition or as a field. */
function isOwnerNamed({ source }: NamedField, word: string | undefined): boolean {
  const ownerName = 'node' in source ? source.node.path[source.node.path.length - 1] : undefined;
  return ownerName !== undefined && foldName(ownerName) === word;
}

function findFieldEntry({ name, source }: NamedField): OutlineEntry | undefined {
  return 'node' in source
    ? listChildren(findVisitedEntry(source)).find(
        child => child.kind === 'field' && child.name === name,
      )
    : source;
}

/**
 * Finds the fields whose name contains the last word of `searchText`, and whose path has the other
 * words, as in `customer.email`. A field of a shared definition is listed once, by its shortest path.
 */
export function searchFields(outline: Outline, searchText: string): FieldMatches {
  const index = outline.getIndex();
  const wholeText = foldName(searchText);
  const words = searchText
    .split(/[\s./[\]]+/)
    .map(foldName)
    .filter(Boolean);
  const lastWord = words.pop() ?? wholeText;
  const contexts = new Map<NamedField['source'], string>();
  const isInContext = ({ source }: NamedField): boolean =>
    words.every(word =>
      getOrInsert(contexts, source, () => formatContext(outline, source)).includes(word),
    );

  const matchesByRank: NamedField[][] = [[], [], [], []];
  for (const field of getOrInsert(fieldsByIndex, index, () => listNamedFields(index))) {
    const { searchedName } = field;
    if (searchedName.includes(wholeText)) {
      matchesByRank[rankName(searchedName, wholeText)].push(field);
    } else if (searchedName.includes(lastWord) && isInContext(field)) {
      const distance = isOwnerNamed(field, words[words.length - 1]) ? 0 : 1;
      matchesByRank[rankName(searchedName, lastWord) + distance].push(field);
    }
  }
  const matches = matchesByRank.flat();
  const listed = matches.slice(0, MAX_RESULT_COUNT);
  // Several parts of one object can declare the same field.
  const entries = Array.from(new Set(listed.flatMap(field => findFieldEntry(field) ?? [])));
  return { entries, matchCount: entries.length + matches.length - listed.length };
}
