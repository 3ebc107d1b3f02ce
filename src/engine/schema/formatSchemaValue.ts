import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { clipText } from '../text/clipText';

const MAX_VALUE_LENGTH = 120;
const MAX_LISTED_VALUE_COUNT = 8;

/** Quotes a schema value or a property name in a message. */
export function formatSchemaValue(value: JsonValue): string {
  return typeof value === 'string'
    ? JSON.stringify(clipText(value, MAX_VALUE_LENGTH))
    : clipText(stringifyJson(value), MAX_VALUE_LENGTH);
}

/** Returns `"a"`, `one of "a", "b"`, or for a long list `one of "a", … and 3 more`. */
export function formatAllowedValues(values: JsonValue[]): string {
  const list = values.slice(0, MAX_LISTED_VALUE_COUNT).map(formatSchemaValue).join(', ');
  const omittedCount = values.length - MAX_LISTED_VALUE_COUNT;
  if (values.length === 1) {
    return list;
  }
  return omittedCount > 0 ? `one of ${list} and ${omittedCount} more` : `one of ${list}`;
}

export function formatSchemaCount(
  count: JsonValue,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatSchemaValue(count)} ${count === 1 ? singular : plural}`;
}

/** Patterns are quoted without JSON escapes, as a regular expression is usually read. */
export function formatPattern(source: string): string {
  return clipText(source, MAX_VALUE_LENGTH);
}
