const REPEATED_GROUP_OR_BACKREFERENCE = /\)[*+{]|\\[1-9k]/;
const VARIABLE_REPETITION = /[*+]|\{\d+,/g;
const BINARY_CHOICE = /[?|]/g;

function countMatches(source: string, regExp: RegExp): number {
  return source.match(regExp)?.length ?? 0;
}

/**
 * A coarse upper bound on the backtracking steps of `source` on a text of `textLength`. It needs no
 * syntax tree, so that simple patterns are never parsed. Escaped operators only raise the bound.
 */
export function estimateStepsFromSource(source: string, textLength: number): number {
  if (REPEATED_GROUP_OR_BACKREFERENCE.test(source)) {
    return Infinity;
  }
  const isAnchored = source.startsWith('^') && !source.includes('|');
  const startCount = isAnchored ? 1 : textLength + 1;
  const pathCount =
    (textLength + 1) ** countMatches(source, VARIABLE_REPETITION) *
    2 ** countMatches(source, BINARY_CHOICE);
  const pathLength = source.length + (source.includes('{') ? textLength : 0);
  return startCount * pathCount * pathLength;
}
