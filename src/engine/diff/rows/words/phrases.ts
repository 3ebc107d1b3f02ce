import type { JsonValue } from '../../../json/types';
import { isJsonObject } from '../../../json/values/isJsonObject';
import { stringifyJson } from '../../../json/values/stringifyJson';
import { formatSchemaCount } from '../../../schema/formatSchemaValue';
import { clipText } from '../../../text/clipText';

export const MAX_VALUE_LENGTH = 40;

const MAX_NAMED_VALUE_COUNT = 3;

/** The words of one change. */
export type Wording = {
  message: string;
  /** Describes the payloads that the change concerns, such as "with a longer value". */
  condition?: string;
};

/** Returns a scalar or a short array as JSON text, and counts the members or items of the rest. */
export function formatShortValue(value: JsonValue): string {
  if (typeof value === 'string') {
    return JSON.stringify(clipText(value, MAX_VALUE_LENGTH));
  }
  if (isJsonObject(value)) {
    const memberCount = Object.keys(value).length;
    return memberCount === 0 ? '{}' : `object with ${formatSchemaCount(memberCount, 'field')}`;
  }
  if (Array.isArray(value)) {
    const text = `[${value.slice(0, MAX_VALUE_LENGTH).map(formatShortValue).join(', ')}]`;
    return text.length > MAX_VALUE_LENGTH ? formatSchemaCount(value.length, 'item') : text;
  }
  return clipText(stringifyJson(value), MAX_VALUE_LENGTH);
}

/** A value within a sentence. */
export function quoteValue(value: JsonValue): string {
  if (value === '') {
    return 'an empty string';
  }
  const text = formatShortValue(value);
  return typeof value === 'string' ? `“${text.slice(1, -1)}”` : text;
}

/** Returns "a", "a or b", "a, b or c", or "a, b or 5 others". */
export function joinWords(words: string[], conjunction: 'and' | 'or'): string {
  const namedCount = MAX_NAMED_VALUE_COUNT - 1;
  const shownWords =
    words.length > MAX_NAMED_VALUE_COUNT
      ? [...words.slice(0, namedCount), `${words.length - namedCount} others`]
      : words;
  const leadingText = shownWords.slice(0, -1).join(', ');
  return [leadingText, ...shownWords.slice(-1)].filter(Boolean).join(` ${conjunction} `);
}

export function quoteValues(values: JsonValue[], conjunction: 'and' | 'or' = 'or'): string {
  return joinWords(values.map(quoteValue), conjunction);
}
