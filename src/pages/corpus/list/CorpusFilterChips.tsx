import { type ReactElement, useMemo } from 'react';
import { type FilterChip, FilterChips } from '../../../Components/controls/FilterChips';
import {
  getStatusAppearance,
  STATUS_APPEARANCE,
} from '../../../Components/verdicts/getStatusAppearance';
import type { CorpusFilter } from '../../../models/corpusFilter';
import type { PayloadStatus } from '../../../models/payloadStatus';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectStatusFinder } from '../../../store/payloads/selectStatusFinder';
import { selectCorpusFilter, setCorpusFilter } from '../../../store/state/corpusSlice';
import { usePayloads } from '../../shared/queries/workspaceHooks';
import { selectOriginals } from './corpusSelectors';

type ChipValue = Exclude<CorpusFilter['kind'], 'payloads'>;

/** What needs attention comes first, because a phone shows only three chips at once. */
const CHIP_ORDER: Exclude<ChipValue, 'all'>[] = [
  'regression',
  'parse_error',
  'duplicate',
  'still_failing',
  'unmatched',
  'not_checked',
  'edited',
  'stale',
  'not_replayed',
  'recovered',
  'stable',
];

function listChips(statuses: PayloadStatus[], duplicateCount: number): FilterChip<ChipValue>[] {
  return CHIP_ORDER.map(value => {
    if (value === 'duplicate') {
      return { value, label: 'Duplicate', count: duplicateCount };
    }
    const { label, tone } = STATUS_APPEARANCE[value];
    const group = statuses.filter(status => status.kind === value);
    // One recovered payload that old readers reject keeps the chip from looking like good news.
    const hasWarning = group.some(status => getStatusAppearance(status).tone === 'warning');
    return { value, label, tone: hasWarning ? 'warning' : tone, count: group.length };
  });
}

/** Offers the filters that have payloads, and the selected one. */
export function CorpusFilterChips(): ReactElement {
  const dispatch = useAppDispatch();
  const payloads = usePayloads();
  const filter = useAppSelector(selectCorpusFilter);
  const findStatus = useAppSelector(selectStatusFinder);
  const duplicateCount = useAppSelector(state => selectOriginals(state).size);
  const chips = useMemo(
    () => listChips(payloads.map(findStatus), duplicateCount),
    [payloads, findStatus, duplicateCount],
  );
  return (
    <FilterChips<ChipValue>
      label="Filter payloads"
      chips={[
        { value: 'all', label: 'All', count: payloads.length },
        ...chips.filter(chip => chip.count !== 0 || chip.value === filter.kind),
      ]}
      selectedValue={filter.kind === 'payloads' ? null : filter.kind}
      onSelect={kind => dispatch(setCorpusFilter({ kind }))}
    />
  );
}
