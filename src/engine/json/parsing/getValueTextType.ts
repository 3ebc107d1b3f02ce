import type { JsonType } from '../types';

const TYPES_BY_FIRST_CHARACTER: Partial<Record<string, JsonType>> = {
  '"': 'string',
  '{': 'object',
  '[': 'array',
  t: 'boolean',
  f: 'boolean',
  n: 'null',
};

/** Returns the type of the valid value that starts at `offset` of `text`. */
export function getValueTextType(text: string, offset = 0): JsonType {
  return TYPES_BY_FIRST_CHARACTER[text[offset]] ?? 'number';
}
