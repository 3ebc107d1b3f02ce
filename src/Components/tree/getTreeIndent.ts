const WIDE_STEP = 14;
const NARROW_STEP = 4;

/** Deeper rows are indented by so little more that they also show their level. */
export const MAX_WIDE_DEPTH = 4;

const MAX_INDENTED_DEPTH = 10;

/** In points. It is bounded, so that a row of any depth keeps room for text on a narrow phone. */
export function getTreeIndent(depth: number): number {
  const wideDepth = Math.min(depth, MAX_WIDE_DEPTH);
  const narrowDepth = Math.min(depth, MAX_INDENTED_DEPTH) - wideDepth;
  return wideDepth * WIDE_STEP + narrowDepth * NARROW_STEP;
}
