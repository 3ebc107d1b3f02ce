import { countCommonPrefix } from '../collections';

const INVALID_ESCAPE = /~(?![01])/;
const ARRAY_INDEX = /^(?:0|[1-9]\d*)$/;

function unescapeToken(token: string): string {
  return token.includes('~') ? token.replace(/~1/g, '/').replace(/~0/g, '~') : token;
}

/** Returns the unescaped reference tokens (RFC 6901), or null when `pointer` is malformed. */
export function parsePointer(pointer: string): string[] | null {
  if (pointer === '') {
    return [];
  }
  if (pointer[0] !== '/') {
    return null;
  }
  const tokens = pointer.slice(1).split('/');
  if (!pointer.includes('~')) {
    return tokens;
  }
  return INVALID_ESCAPE.test(pointer) ? null : tokens.map(unescapeToken);
}

/** Returns null for a token that is no index, such as `-` or `01`. */
export function parseArrayIndex(token: string): number | null {
  const index = +token;
  // The comparison spares most indices the pattern, which is several times slower on Hermes.
  return (index >= 0 && String(index | 0) === token) || ARRAY_INDEX.test(token) ? index : null;
}

/** Returns true when `ancestorTokens` is a proper prefix of `tokens`. */
export function isAncestor(ancestorTokens: string[], tokens: string[]): boolean {
  return (
    ancestorTokens.length < tokens.length &&
    countCommonPrefix(ancestorTokens, tokens) === ancestorTokens.length
  );
}
