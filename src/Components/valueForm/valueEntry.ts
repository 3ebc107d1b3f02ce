import { parseJson } from '../../engine/json/parsing/parseJson';
import { getValueTextType } from '../../engine/json/parsing/getValueTextType';
import { getWordKind } from '../../engine/json/parsing/scanner';
import type { JsonType } from '../../engine/json/types';
import { readString } from '../../engine/recipe/valueTexts';

/** A value as it is typed. Each type keeps its text, so that changing the type loses nothing. */
export type ValueEntry = {
  type: JsonType;
  texts: Record<JsonType, string>;
  /** The string is shown with JSON's escapes, because an input would drop some of its characters. */
  isEscaped: boolean;
};

export type ValueEntryResult = { ok: true; valueText: string } | { ok: false; error: string };

const BLANK_TEXTS: ValueEntry['texts'] = {
  string: '',
  number: '',
  boolean: 'true',
  null: 'null',
  object: '{}',
  array: '[]',
};

/** Any control character but the tab and the line feed. */
const CONTROL_CHARACTER = /[^\t\n\x20-\uffff]/;

function getDeclaredType(typeNames: string[]): JsonType {
  const typeName = typeNames.find(name => name !== 'null') ?? typeNames[0] ?? 'string';
  return typeName === 'integer' ? 'number' : (typeName as JsonType);
}

/** Without `valueText`, the entry is blank, and of the first of the schema's `typeNames`. */
export function createValueEntry(valueText: string | null, typeNames: string[]): ValueEntry {
  if (valueText === null) {
    return { type: getDeclaredType(typeNames), texts: BLANK_TEXTS, isEscaped: false };
  }
  const type = getValueTextType(valueText);
  const text = readString(valueText) ?? valueText;
  const isEscaped = type === 'string' && CONTROL_CHARACTER.test(text);
  const texts = { ...BLANK_TEXTS, [type]: isEscaped ? valueText.slice(1, -1) : text };
  return { type, texts, isEscaped };
}

/** Carries the text over where the new type can spell it: `"12"` to `12`, or `true` to `"true"`. */
export function changeEntryType(entry: ValueEntry, type: JsonType): ValueEntry {
  const text = entry.texts[entry.type];
  const isCarried =
    type === 'string'
      ? entry.texts.string === '' && (entry.type === 'number' || entry.type === 'boolean')
      : entry.type === 'string' &&
        getWordKind(text) !== 'invalid' &&
        getValueTextType(text) === type;
  return { ...entry, type, texts: isCarried ? { ...entry.texts, [type]: text } : entry.texts };
}

/** A number stays text, so it keeps every digit. */
export function readValueEntry({ type, texts, isEscaped }: ValueEntry): ValueEntryResult {
  const text = texts[type];
  const stringText = isEscaped ? `"${text}"` : JSON.stringify(text);
  const valueText = type === 'string' ? stringText : text.trim();
  if (type === 'number' && getWordKind(valueText) !== 'number') {
    return {
      ok: false,
      error: 'Enter a number such as 12, -0.5 or 1e6, with a point and no leading zeros.',
    };
  }
  const parsed = parseJson(valueText);
  if (!parsed.ok) {
    return { ok: false, error: `This is not valid JSON: ${parsed.error.message}` };
  }
  if (getValueTextType(valueText) !== type) {
    const example = type === 'object' ? '{"id": 1}' : '[1, 2]';
    return { ok: false, error: `Enter an ${type} such as ${example}, or choose another type.` };
  }
  return { ok: true, valueText };
}
