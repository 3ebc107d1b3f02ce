import type { FieldFilter } from '../../../../store/state/fieldsSlice';

const REQUIRED_SIDE_COUNTS: Record<FieldFilter, number> = {
  all: 0,
  neverSeen: 1,
  undeclared: 1,
  mixed: 0,
  changed: 2,
};

/** A filter that was chosen earlier stays selected after the schemas that it needs become unusable. */
export function isFilterAvailable(filter: FieldFilter, usableSideCount: number): boolean {
  return usableSideCount >= REQUIRED_SIDE_COUNTS[filter];
}
