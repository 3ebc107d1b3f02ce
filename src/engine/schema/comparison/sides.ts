import type { SchemaSide } from '../types';

export type Sides<Value> = Record<SchemaSide, Value>;

export const SIDES: readonly SchemaSide[] = ['baseline', 'candidate'];

export function getOtherSide(side: SchemaSide): SchemaSide {
  return side === 'baseline' ? 'candidate' : 'baseline';
}

export function mapSides<Value, Result>(
  sides: Sides<Value>,
  mapValue: (value: Value, side: SchemaSide) => Result,
): Sides<Result> {
  return {
    baseline: mapValue(sides.baseline, 'baseline'),
    candidate: mapValue(sides.candidate, 'candidate'),
  };
}

/** Returns the names of both lists without duplicates, the candidate's first. */
export function mergeNames({ baseline, candidate }: Sides<string[]>): string[] {
  return Array.from(new Set(candidate.concat(baseline)));
}
