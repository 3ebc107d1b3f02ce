import { compareNumbers, isJsonNumber } from '../json/numbers/numbers';
import type { JsonNumber } from '../json/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { TYPE_MASKS } from '../schema/typeMasks';

/** What a bound limits: a number, or the count of characters, items or members. */
export type Measure = 'number' | 'string' | 'array' | 'object';

export type BoundSide = 'lower' | 'upper';

export const BOUND_SIDES: BoundSide[] = ['lower', 'upper'];

export type Bound = { limit: JsonNumber; isExclusive: boolean };

export type Bounds = Record<BoundSide, Bound | null>;

/** The inclusive keyword comes first. */
export const BOUND_KEYWORDS: Record<Measure, Record<BoundSide, string[]>> = {
  number: { lower: ['minimum', 'exclusiveMinimum'], upper: ['maximum', 'exclusiveMaximum'] },
  string: { lower: ['minLength'], upper: ['maxLength'] },
  array: { lower: ['minItems'], upper: ['maxItems'] },
  object: { lower: ['minProperties'], upper: ['maxProperties'] },
};

/** Lists the measures that concern a value of one of the types in `typeMask`. */
export function listMeasures(typeMask: number): Measure[] {
  return (Object.keys(BOUND_KEYWORDS) as Measure[]).filter(name => TYPE_MASKS[name] & typeMask);
}

export function isTighter(bound: Bound, other: Bound, side: BoundSide): boolean {
  const order = compareNumbers(bound.limit, other.limit) * (side === 'lower' ? 1 : -1);
  return order > 0 || (order === 0 && bound.isExclusive);
}

function findBound(nodes: SchemaNode[], measure: Measure, side: BoundSide): Bound | null {
  let tightest: Bound | null = null;
  for (const node of nodes) {
    for (const keyword of BOUND_KEYWORDS[measure][side]) {
      const limit = getKeywordValue(node, keyword);
      const bound = isJsonNumber(limit) && { limit, isExclusive: keyword.startsWith('exclusive') };
      if (bound && (tightest === null || isTighter(bound, tightest, side))) {
        tightest = bound;
      }
    }
  }
  return tightest;
}

/** Returns the tightest bounds among `nodes`, which all apply to one value. */
export function findBounds(nodes: SchemaNode[], measure: Measure): Bounds {
  return { lower: findBound(nodes, measure, 'lower'), upper: findBound(nodes, measure, 'upper') };
}
