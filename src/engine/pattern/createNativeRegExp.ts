import { translatePattern } from './translatePattern';

/** `problem` is text for users, which follows the pattern. */
type NativeRegExp = { ok: true; regExp: RegExp } | { ok: false; problem: string };

const INVALID_PATTERN = { ok: false, problem: 'is not a valid regular expression' } as const;

/** Returns null when the engine rejects `source` with `flags`. */
function tryCreateRegExp(source: string, flags: string): NativeRegExp | null {
  try {
    return { ok: true, regExp: new RegExp(source, flags) };
  } catch {
    return null;
  }
}

function hasUnicodeOnlyEscape(source: string): boolean {
  return /\\(?:[pP]|u\{)/.test(source.replace(/\\\\/g, ''));
}

/**
 * Compiles `pattern` in Unicode mode, which rejects the syntax of other engines. Such a pattern is
 * translated, and runs without that mode if it must, unless an escape would change its meaning.
 */
export function createNativeRegExp(pattern: string): NativeRegExp {
  const standardRegExp = tryCreateRegExp(pattern, 'u');
  if (standardRegExp !== null) {
    return standardRegExp;
  }
  const { source, flags, foreignConstruct } = translatePattern(pattern);
  const unicodeRegExp = tryCreateRegExp(source, `${flags}u`);
  if (unicodeRegExp !== null) {
    return unicodeRegExp;
  }
  if (foreignConstruct !== null) {
    const problem = `uses ${foreignConstruct}, which belongs to another regular expression engine`;
    return { ok: false, problem };
  }
  return (hasUnicodeOnlyEscape(source) ? null : tryCreateRegExp(source, flags)) ?? INVALID_PATTERN;
}
