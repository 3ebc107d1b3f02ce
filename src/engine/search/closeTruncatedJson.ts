/** A string, which may lack its closing quote, or the punctuation of a container. */
const STRUCTURAL_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}[\],]/g;

/**
 * `prefix` is the start of a valid text. Returns the valid text of what precedes its last comma
 * between two values, or null when it has no such comma.
 */
export function closeTruncatedJson(prefix: string): string | null {
  let closingBrackets = '';
  let lastComma: { offset: number; closingBrackets: string } | null = null;
  for (const { 0: token, index: offset } of prefix.matchAll(STRUCTURAL_TOKEN)) {
    if (token === '{' || token === '[') {
      closingBrackets = (token === '{' ? '}' : ']') + closingBrackets;
    } else if (token === '}' || token === ']') {
      closingBrackets = closingBrackets.slice(1);
    } else if (token === ',') {
      lastComma = { offset, closingBrackets };
    }
  }
  return lastComma && prefix.slice(0, lastComma.offset) + lastComma.closingBrackets;
}
