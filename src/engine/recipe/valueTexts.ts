import { parseJson } from '../json/parsing/parseJson';
import { decodeString } from '../json/parsing/scanner';
import { getCanonicalKey } from '../json/values/getCanonicalKey';

/** Returns null unless `valueText` is the source text of a string. */
export function readString(valueText: string): string | null {
  return valueText[0] === '"' ? decodeString(valueText, 0, valueText.length) : null;
}

/** Returns a key that two valid texts share exactly when their values are equal. */
export function getValueKey(valueText: string): string {
  if (valueText[0] === '"' && !valueText.includes('\\')) {
    return valueText;
  }
  const parsed = parseJson(valueText);
  if (!parsed.ok) {
    throw new Error(`valueText is not valid JSON: ${parsed.error.message}`);
  }
  return getCanonicalKey(parsed.value);
}
