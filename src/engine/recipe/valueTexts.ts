import { parseJson } from '../json/parsing/parseJson';
import { decodeString } from '../json/parsing/scanner';
import { getCanonicalKey } from '../json/values/getCanonicalKey';

/** The literals and small integers, which are their own canonical keys. */
const CANONICAL_WORD = /^(?:true|false|null|0|-?[1-9]\d{0,14})$/;

/** Returns null unless `valueText` is the source text of a string. */
export function readString(valueText: string): string | null {
  return valueText[0] === '"' ? decodeString(valueText, 0, valueText.length) : null;
}

/** Returns a key that two valid texts share exactly when their values are equal. */
export function getValueKey(valueText: string): string {
  if (valueText[0] === '"' ? !valueText.includes('\\') : CANONICAL_WORD.test(valueText)) {
    return valueText;
  }
  const parsed = parseJson(valueText);
  if (!parsed.ok) {
    throw new Error(`valueText is not valid JSON: ${parsed.error.message}`);
  }
  return getCanonicalKey(parsed.value);
}
