import { buildAutomaton } from './buildAutomaton';
import { createLinearMatcher, type LinearMatcher } from './createLinearMatcher';
import { createNativeRegExp } from './createNativeRegExp';
import { createNativeTest } from './createNativeTest';
import { estimateStepsFromSource } from './estimateStepsFromSource';
import { estimateStepsFromTree } from './estimateStepsFromTree';
import { type ParsedPattern, parsePattern } from './parsePattern';
import { PatternLimitError } from './PatternLimitError';

export type CompiledPattern =
  | {
      ok: true;
      /** Throws PatternLimitError when it cannot answer for `text` in bounded time. */
      test: (text: string) => boolean;
    }
  | { ok: false; reason: string };

/** The native engine backtracks and cannot be interrupted, so its worst case must be small. */
const BASE_NATIVE_STEPS = 100_000;
const NATIVE_STEPS_PER_CHARACTER = 32;
/** The limit when the linear matcher has no answer, as with a backreference. */
const MAX_NATIVE_STEPS = 50_000_000;

const { clz32 } = Math;

function createBoundedTest(source: string, regExp: RegExp): (text: string) => boolean {
  /** Indexed by the bit length of the text's length, so that each estimate serves many texts. */
  const isNativeByBitLength: (boolean | undefined)[] = [];
  const testNatively = createNativeTest(regExp);
  let parsedPattern: ParsedPattern | null | undefined;
  let linearMatcher: LinearMatcher | null | undefined;

  function getParsedPattern(): ParsedPattern | null {
    if (parsedPattern === undefined) {
      parsedPattern = parsePattern(source, regExp.unicode);
    }
    return parsedPattern;
  }

  function testLinearly(text: string): boolean | null {
    if (linearMatcher === undefined) {
      const pattern = getParsedPattern();
      const automaton = pattern && buildAutomaton(pattern);
      linearMatcher = automaton && createLinearMatcher(automaton);
    }
    return linearMatcher && linearMatcher(text);
  }

  function isWithinStepLimit(textLength: number, stepLimit: number): boolean {
    if (estimateStepsFromSource(source, textLength) <= stepLimit) {
      return true;
    }
    const pattern = getParsedPattern();
    return pattern !== null && estimateStepsFromTree(pattern.alternatives, textLength) <= stepLimit;
  }

  function isNativePreferred(bitLength: number): boolean {
    const maxLength = 2 ** bitLength - 1;
    return isWithinStepLimit(maxLength, BASE_NATIVE_STEPS + NATIVE_STEPS_PER_CHARACTER * maxLength);
  }

  function testNativelyWithinLimit(text: string): boolean | null {
    return isWithinStepLimit(text.length, MAX_NATIVE_STEPS) ? testNatively(text) : null;
  }

  return text => {
    const bitLength = 32 - clz32(text.length);
    const isNative = (isNativeByBitLength[bitLength] ??= isNativePreferred(bitLength));
    const isMatch = isNative
      ? (testNatively(text) ?? testLinearly(text))
      : (testLinearly(text) ?? testNativelyWithinLimit(text));
    if (isMatch === null) {
      throw new PatternLimitError(source);
    }
    return isMatch;
  };
}

/** Compiles the value of `pattern` or a name in `patternProperties`: unanchored ECMA-262. */
export function compilePattern(source: string): CompiledPattern {
  const regExp = createNativeRegExp(source);
  if (regExp === null) {
    return { ok: false, reason: `The pattern ${source} is not a valid regular expression` };
  }
  return { ok: true, test: createBoundedTest(source, regExp) };
}
