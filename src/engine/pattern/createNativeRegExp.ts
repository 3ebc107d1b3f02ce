/** Returns null when the engine rejects `source` with `flags`. */
function tryCreateRegExp(source: string, flags: string): RegExp | null {
  try {
    return new RegExp(source, flags);
  } catch {
    return null;
  }
}

function hasUnicodeOnlyEscape(source: string): boolean {
  return /\\(?:[pP]|u\{)/.test(source.replace(/\\\\/g, ''));
}

/**
 * Compiles `source` in Unicode mode. A pattern that only compiles without that mode runs without
 * it, unless an escape would change its meaning. Returns null when neither applies.
 */
export function createNativeRegExp(source: string): RegExp | null {
  const unicodeRegExp = tryCreateRegExp(source, 'u');
  if (unicodeRegExp !== null || hasUnicodeOnlyEscape(source)) {
    return unicodeRegExp;
  }
  return tryCreateRegExp(source, '');
}
