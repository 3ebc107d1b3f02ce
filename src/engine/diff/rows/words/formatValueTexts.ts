import { countCommonPrefix } from '../../../collections';
import type { JsonValue } from '../../../json/types';
import { areValuesEqual } from '../../../json/values/areValuesEqual';
import { isJsonObject } from '../../../json/values/isJsonObject';
import { listMissingValues } from '../../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../../schema/comparison/createComparedSchema';
import { getOtherSide, mapSides, type Sides } from '../../../schema/comparison/sides';
import { formatSchemaCount } from '../../../schema/formatSchemaValue';
import { UNION_KEYWORDS } from '../../../schema/query/keywordValues';
import { listTypeNames, type TypeValue } from '../../../schema/typeMasks';
import { alignToCodePoint, clipText, ELLIPSIS } from '../../../text/clipText';
import { getValueLists } from '../getValueLists';
import type { ChangeEntry, SchemaChange } from '../SchemaChange';
import type { DiffRow } from '../types';
import { getPropertyName, isDiscriminatorEntry } from './describeDiscriminator';
import { findValueNodes } from './findValueNodes';
import { formatShortValue, MAX_VALUE_LENGTH } from './phrases';
import { summarizeSchema, summarizeValues } from './summarizeSchema';

const CONTEXT_LENGTH = 10;

const BOUND_SYMBOLS = new Map([
  ['minimum', '≥'],
  ['exclusiveMinimum', '>'],
  ['maximum', '≤'],
  ['exclusiveMaximum', '<'],
]);

/** Omits the start of a long text, so that its first difference from `other` stays visible. */
function skipCommonStart(text: string, other: JsonValue | undefined): string {
  const prefixLength = typeof other === 'string' ? countCommonPrefix(text, other) : 0;
  return prefixLength > MAX_VALUE_LENGTH - CONTEXT_LENGTH
    ? ELLIPSIS + text.slice(alignToCodePoint(text, prefixLength - CONTEXT_LENGTH))
    : text;
}

/** An array or an object that would look like `other` is shown by its first part that differs. */
function formatDifferingValue(value: JsonValue, other: JsonValue | undefined): string {
  if (typeof value === 'string') {
    return formatShortValue(skipCommonStart(value, other));
  }
  const text = formatShortValue(value);
  const isComposite = isJsonObject(value) || Array.isArray(value);
  if (!isComposite || other === undefined || text !== formatShortValue(other)) {
    return text;
  }
  const otherParts = new Map(Object.entries(other ?? {}));
  const part = Object.entries(value).find(([key, child]) => {
    const otherChild = otherParts.get(key);
    return otherChild === undefined || !areValuesEqual(child, otherChild);
  });
  if (part === undefined) {
    return text;
  }
  const [key, child] = part;
  const label = Array.isArray(value) ? `item ${Number(key) + 1}` : clipText(key, MAX_VALUE_LENGTH);
  return `${label}: ${formatDifferingValue(child, otherParts.get(key))}`;
}

/** Counts tell two lists apart, unless values were both added and removed. */
function formatValueList(values: JsonValue[], otherValues: JsonValue[] | null): string {
  const [ownValue] = listMissingValues(values, otherValues ?? values);
  const [otherValue] = listMissingValues(otherValues ?? values, values);
  if (ownValue === undefined || otherValue === undefined) {
    return summarizeValues(values);
  }
  const text = formatDifferingValue(ownValue, otherValue);
  return values.length === 1 ? text : `${text} and ${values.length - 1} more`;
}

function formatKeywordValue(
  entry: ChangeEntry,
  ownKeyword: string,
  value: JsonValue,
  other: JsonValue | undefined,
): string {
  const { keyword, replacedKeyword } = entry;
  if (isDiscriminatorEntry(entry)) {
    return `by ${formatShortValue(getPropertyName(value))}`;
  }
  if (replacedKeyword !== undefined && BOUND_SYMBOLS.has(ownKeyword)) {
    return `${BOUND_SYMBOLS.get(ownKeyword)} ${formatShortValue(value)}`;
  }
  if (keyword === 'type') {
    return listTypeNames(value as TypeValue).join(' or ');
  }
  if (keyword === 'pattern' && typeof value === 'string') {
    return clipText(skipCommonStart(value, other), MAX_VALUE_LENGTH);
  }
  return UNION_KEYWORDS.includes(keyword) && Array.isArray(value)
    ? formatSchemaCount(value.length, 'alternative')
    : formatDifferingValue(value, other);
}

export function formatValueTexts(
  change: SchemaChange,
  schemas: Sides<ComparedSchema>,
): Pick<DiffRow, 'beforeText' | 'afterText'> {
  const { entry, kind } = change;
  const values = { baseline: entry.before, candidate: entry.after };
  const keywords = { baseline: entry.replacedKeyword ?? entry.keyword, candidate: entry.keyword };
  const nodes = findValueNodes(change, schemas);
  const lists = getValueLists(entry);
  const texts = mapSides(values, (value, side) => {
    const [node, list, otherSide] = [nodes[side], lists[side], getOtherSide(side)];
    if (value === undefined) {
      return null;
    }
    if (node !== null) {
      return summarizeSchema(schemas[side], node);
    }
    if (list !== null) {
      return formatValueList(list, lists[otherSide]);
    }
    return kind === 'unsupported'
      ? formatDifferingValue(value, values[otherSide])
      : formatKeywordValue(entry, keywords[side], value, values[otherSide]);
  });
  return { beforeText: texts.baseline, afterText: texts.candidate };
}
