import { useMemo } from 'react';
import type { FilterChip } from '../../../Components/controls/FilterChips';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import type { DiffImpact } from '../../../models/diffImpact';
import { useAppSelector } from '../../../store/hooks';
import { type DiffFilter, selectDiffFilter } from '../../../store/state/diffSlice';
import { DIRECTION_APPEARANCE, DIRECTIONS } from './directionAppearance';
import { filterEntries } from './listDiffItems';

/** A diff with fewer rows shows no filter. */
const MIN_FILTERABLE_ROW_COUNT = 7;

const CHIPS: FilterChip<DiffFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'affecting', label: 'With impact', tone: 'danger' },
  ...DIRECTIONS.map(value => {
    const { label, tone } = DIRECTION_APPEARANCE[value];
    return { value, label, tone };
  }),
];

/**
 * Offers only filters that match an entry, and none unless one of them shortens the list. A chosen
 * filter that is not offered falls back to `all`.
 */
export function useDiffFilter(
  rows: DiffRow[],
  impact: DiffImpact | null,
): { filter: DiffFilter; chips: FilterChip<DiffFilter>[] } {
  const chosenFilter = useAppSelector(selectDiffFilter);
  const chips = useMemo(() => {
    if (rows.length < MIN_FILTERABLE_ROW_COUNT) {
      return [];
    }
    const matchingChips = CHIPS.map(chip => ({
      ...chip,
      count: filterEntries(rows, chip.value, impact).length,
    })).filter(chip => chip.count > 0);
    return matchingChips.some(chip => chip.count < rows.length) ? matchingChips : [];
  }, [rows, impact]);
  return { chips, filter: chips.some(chip => chip.value === chosenFilter) ? chosenFilter : 'all' };
}
