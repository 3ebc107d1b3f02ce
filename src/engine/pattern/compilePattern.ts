import { buildAutomaton } from './buildAutomaton';
import { createLinearMatcher, type LinearMatcher } from './createLinearMatcher';
import { createNativeRegExp } from './createNativeRegExp';
import { estimateSteps, estimateUnparsedSteps } from './estimateSteps';
import { type ParsedPattern, parsePattern } from './parsePattern';

export type CompiledPattern =
  | {
      ok: true;
      /** Throws PatternLimitError when it cannot answer for `text` in bounded time. */
      test: (text: string) => boolean;
    }
  /** `problem` is text for users, which follows the pattern. */
  | { ok: false; problem: string };

/** A pattern cannot be tested on one text in bounded time. The message is text for users. */
export class PatternLimitError extends Error {
  readonly pattern: string;

  constructor(pattern: string) {
    super(`The pattern ${pattern} would take too long to check against this text`);
    this.pattern = pattern;
  }
}

/** The native engine backtracks and cannot be interrupted, so its worst case must be small. */
const BASE_NATIVE_STEPS = 100_000;
const NATIVE_STEPS_PER_CHARACTER = 32;
/** The limit when the linear matcher has no answer, as with a backreference. */
const MAX_NATIVE_STEPS = 50_000_000;

/** Returns null when the engine runs out of backtracking stack. */
function testNatively(regExp: RegExp, text: string): boolean | null {
  try {
    return regExp.test(text);
  } catch {
    return null;
  }
}

function createBoundedTest(source: string, regExp: RegExp): (text: string) => boolean {
  /** Indexed by the bit length of the text's length, so that each estimate serves many texts. */
  const isNativeByBitLength: (boolean | undefined)[] = [];
  let parsedPattern: ParsedPattern | null | undefined;
  let linearMatcher: LinearMatcher | undefined;

  function getParsedPattern(): ParsedPattern | null {
    if (parsedPattern === undefined) {
      parsedPattern = parsePattern(regExp);
    }
    return parsedPattern;
  }

  function estimateNativeSteps(textLength: number): number {
    const pattern = getParsedPattern();
    return pattern ? estimateSteps(pattern, textLength) : estimateUnparsedSteps(source, textLength);
  }

  function testLinearly(text: string): boolean | null {
    if (linearMatcher === undefined) {
      const pattern = getParsedPattern();
      const automaton = pattern && buildAutomaton(pattern);
      linearMatcher = automaton === null ? () => null : createLinearMatcher(automaton);
    }
    return linearMatcher(text);
  }

  function testNativelyWithinLimit(text: string): boolean | null {
    return estimateNativeSteps(text.length) <= MAX_NATIVE_STEPS ? testNatively(regExp, text) : null;
  }

  function isNativePreferred(maxLength: number): boolean {
    const stepCount = estimateNativeSteps(maxLength);
    return stepCount <= BASE_NATIVE_STEPS + NATIVE_STEPS_PER_CHARACTER * maxLength;
  }

  return text => {
    const bitLength = 32 - Math.clz32(text.length);
    const isNative = (isNativeByBitLength[bitLength] ??= isNativePreferred(2 ** bitLength - 1));
    const isMatch = isNative
      ? (testNatively(regExp, text) ?? testLinearly(text))
      : (testLinearly(text) ?? testNativelyWithinLimit(text));
    if (isMatch === null) {
      throw new PatternLimitError(source);
    }
    return isMatch;
  };
}

/** Compiles the value of `pattern` or a name in `patternProperties`: unanchored ECMA-262. */
export function compilePattern(source: string): CompiledPattern {
  const native = createNativeRegExp(source);
  return native.ok ? { ok: true, test: createBoundedTest(source, native.regExp) } : native;
}

/** Returns null when the pattern is malformed or would take too long. */
export function testPattern(pattern: CompiledPattern, text: string): boolean | null {
  try {
    return pattern.ok ? pattern.test(text) : null;
  } catch (error) {
    if (error instanceof PatternLimitError) {
      return null;
    }
    throw error;
  }
}
