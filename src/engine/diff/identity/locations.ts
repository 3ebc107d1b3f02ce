import { removeParameterNames } from '../../api/reading/readOperations';
import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import { getChildValue } from '../../pointer/getValueAtPointer';
import { parsePointer } from '../../pointer/parsePointer';
import { COMBINATORS } from '../../schema/comparison/compareCombinators';
import { describeValue } from './createSchemaHasher';
import { hashParts } from './hashParts';

const UNORDERED_LISTS = [...COMBINATORS, 'parameters', 'servers'];

const UNORDERED_ITEM = new RegExp(`/(?:${UNORDERED_LISTS.join('|')})/\\d+(?=/|$)`, 'g');

/** The members that tell a branch or a parameter from its siblings. */
const NAMING_MEMBERS = ['$ref', 'in', 'name'];

function removePathParameterNames(pointer: string): string {
  return pointer.replace(/^\/paths\/[^/]*/, removeParameterNames);
}

/** Leaves out of `pointer` what a reordering, or the renaming of a path parameter, would change. */
export function removeIndexes(pointer: string): string {
  return removePathParameterNames(pointer.replace(UNORDERED_ITEM, ''));
}

function listConstants(properties: JsonValue | undefined): string[] {
  return Object.entries(isJsonObject(properties) ? properties : {}).flatMap(([name, schema]) => {
    if (!isJsonObject(schema)) {
      return [];
    }
    const values = schema.const === undefined ? schema.enum : [schema.const];
    return Array.isArray(values) && values.length === 1 ? [getCanonicalKey([name, values[0]])] : [];
  });
}

/** Lists what names an item of an unordered list, such as its `$ref` or its discriminating values. */
export function listItemNames(item: JsonValue | undefined): string[] {
  if (!isJsonObject(item)) {
    return [];
  }
  return NAMING_MEMBERS.filter(name => typeof item[name] === 'string')
    .map(name => `${name} ${item[name]}`)
    .concat(listConstants(item.properties).sort());
}

function summarizeItem(item: JsonValue): string {
  const type = describeValue('type', isJsonObject(item) ? item.type : undefined);
  return hashParts([listItemNames(item), type]);
}

/**
 * The locator replaces each index of an unordered list in a pointer into `root` with the item's
 * names and type. `hashItem` tells apart the items that have the same ones.
 */
export function createLocator(
  root: JsonValue,
  hashItem: (pointer: string) => string,
): (pointer: string) => string {
  const keysByList = new Map<JsonValue[], string[]>();

  function listItemKeys(items: JsonValue[], listPointer: string): string[] {
    const summaries = items.map(summarizeItem);
    const counts = new Map<string, number>();
    summaries.forEach(summary => counts.set(summary, (counts.get(summary) ?? 0) + 1));
    return summaries.map((summary, index) =>
      counts.get(summary) === 1 ? summary : hashItem(`${listPointer}/${index}`),
    );
  }

  return pointer => {
    if (removeIndexes(pointer) === pointer) {
      return pointer;
    }
    let value: JsonValue | undefined = root;
    let parentPointer = '';
    let location = '';
    let isUnordered = false;
    for (const token of parsePointer(pointer) ?? []) {
      const items = isUnordered && Array.isArray(value) ? value : null;
      const keys =
        items && getOrInsert(keysByList, items, () => listItemKeys(items, parentPointer));
      location = appendToken(location, keys?.[Number(token)] ?? token);
      parentPointer = appendToken(parentPointer, token);
      value = value === undefined ? undefined : getChildValue(value, token);
      isUnordered = UNORDERED_LISTS.includes(token);
    }
    return removePathParameterNames(location);
  };
}
