import { decodeString, skipString } from '../../engine/json/parsing/scanner';

/** Spells every string of a valid text as `JSON.stringify` does, which is how YAML's arrive. */
export function normalizeStringEscapes(text: string): string {
  if (!text.includes('\\')) {
    return text;
  }
  const parts: string[] = [];
  let endOffset = 0;
  for (let offset = text.indexOf('"'); offset !== -1; offset = text.indexOf('"', endOffset)) {
    parts.push(text.slice(endOffset, offset));
    endOffset = skipString(text, offset);
    parts.push(JSON.stringify(decodeString(text, offset, endOffset)));
  }
  return parts.join('') + text.slice(endOffset);
}
