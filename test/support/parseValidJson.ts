import { parseJson } from '../../src/engine/json/parsing/parseJson';

/** Returns the strictly parsed value of `text`, and throws when it does not parse. */
export function parseValidJson(text: string) {
  const result = parseJson(text);
  if (!result.ok) {
    throw new Error(`text is not valid JSON: ${result.error.message}`);
  }
  return result.value;
}
