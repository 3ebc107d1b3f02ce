import { getJsonType } from '../json/getJsonType';
import { parseJson } from '../json/parseJson';
import { stringifyJson } from '../json/stringifyJson';
import type { JsonValue } from '../json/types';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listKeywordValues } from './listApplicableNodes';

function listEnums(nodes: SchemaNode[]): JsonValue[][] {
  return listKeywordValues(nodes, 'enum').filter(value => Array.isArray(value));
}

/** The only value that `nodes` allow, if there is one, and then their default. */
export function listDeclaredValues(nodes: SchemaNode[]): JsonValue[] {
  const onlyValues = listEnums(nodes).flatMap(values => (values.length === 1 ? values : []));
  return listKeywordValues(nodes, 'const').concat(onlyValues, listKeywordValues(nodes, 'default'));
}

/** The nearest value within a bound. Beside an exclusive bound, only an integer has one. */
export function listBoundValues(nodes: SchemaNode[], keyword: string): JsonValue[] {
  const bounds = listKeywordValues(nodes, keyword);
  if (keyword === 'minimum' || keyword === 'maximum') {
    return bounds;
  }
  const isExclusive = keyword === 'exclusiveMinimum' || keyword === 'exclusiveMaximum';
  if (!isExclusive || !listKeywordValues(nodes, 'type').includes('integer')) {
    return [];
  }
  return bounds
    .filter(bound => typeof bound === 'number')
    .map(bound => (keyword === 'exclusiveMinimum' ? Math.floor(bound) + 1 : Math.ceil(bound) - 1));
}

/** The source texts of `value` in another type or letter case, such as `33.40` for `"33.40"`. */
export function listConvertedTexts(nodes: SchemaNode[], value: JsonValue): string[] {
  if (typeof value !== 'string') {
    const isConvertible = ['number', 'boolean'].includes(getJsonType(value));
    return isConvertible ? [JSON.stringify(stringifyJson(value))] : [];
  }
  const sameLetterTexts = listEnums(nodes)
    .flat()
    .filter(allowed => typeof allowed === 'string' && allowed.toLowerCase() === value.toLowerCase())
    .map(allowed => stringifyJson(allowed));
  return parseJson(value).ok ? sameLetterTexts.concat(value.trim()) : sameLetterTexts;
}
