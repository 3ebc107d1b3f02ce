import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import {
  filterResults,
  VERDICTS,
  type ReplayFilter,
  type ReplayResult,
} from '../../../models/replay';

type ScopeOption = {
  filter: ReplayFilter;
  label: string;
  resultCount: number;
  isSelected: boolean;
  isCurrentFilter: boolean;
};

export function getScopeLabel(filter: ReplayFilter): string {
  switch (filter.kind) {
    case 'all':
      return 'All verdicts';
    case 'verdict':
      return VERDICT_APPEARANCE[filter.verdict].label;
    case 'payloads':
      return filter.label;
  }
}

function getScopeKey(filter: ReplayFilter): string {
  return filter.kind === 'verdict' ? filter.verdict : filter.kind;
}

/** All verdicts, the filter of the impact matrix, and each verdict that has payloads. */
export function listScopeOptions(
  results: ReplayResult[],
  selectedFilter: ReplayFilter,
  replayFilter: ReplayFilter,
): ScopeOption[] {
  const filters: ReplayFilter[] = [
    { kind: 'all' },
    ...(replayFilter.kind === 'payloads' ? [replayFilter] : []),
    ...VERDICTS.map(verdict => ({ kind: 'verdict' as const, verdict })),
  ];
  return filters
    .map(filter => ({
      filter,
      label: getScopeLabel(filter),
      resultCount: filterResults(results, filter).length,
      isSelected: getScopeKey(filter) === getScopeKey(selectedFilter),
      isCurrentFilter: filter.kind !== 'all' && getScopeKey(filter) === getScopeKey(replayFilter),
    }))
    .filter(option => option.resultCount > 0 || option.isSelected || option.filter.kind === 'all');
}
