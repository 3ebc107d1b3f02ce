import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips, type FilterChip } from '../../../Components/controls/FilterChips';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import type { Verdict } from '../../../engine/replay/types';
import { getOutcome } from '../../../models/outcome';
import { VERDICT_COUNT_KEYS, VERDICTS, type ReplayFilter } from '../../../models/replay';
import type { LatestReplay } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { useSetFilter } from './useSetFilter';

type ChipValue = Verdict | 'all';

function getChipValue(filter: ReplayFilter): ChipValue | null {
  if (filter.kind === 'payloads') {
    return null;
  }
  return filter.kind === 'all' ? 'all' : filter.verdict;
}

export function VerdictFilterChips({ replay }: { replay: LatestReplay }): ReactElement {
  const filter = useAppSelector(selectReplayFilter);
  const setFilter = useSetFilter();
  // Without a check, the verdicts follow from the schema alone, so their counts are no findings.
  const isChecked = getOutcome(replay.run).kind !== 'not_checked';
  const { checkedCounts } = replay.run.findings;
  const verdicts = VERDICTS.filter(
    verdict => verdict !== 'unmatched' || checkedCounts.unmatched > 0,
  );
  const chips: FilterChip<ChipValue>[] = [
    { value: 'all', label: 'All', count: replay.results.length },
    ...verdicts.map(verdict => ({
      value: verdict,
      label: VERDICT_APPEARANCE[verdict].label,
      tone: VERDICT_APPEARANCE[verdict].tone,
      count:
        isChecked || verdict === 'parse_error' || verdict === 'unmatched'
          ? checkedCounts[VERDICT_COUNT_KEYS[verdict]]
          : undefined,
    })),
  ];
  return (
    <View style={styles.chips}>
      <FilterChips
        label="Filter by verdict"
        chips={chips}
        selectedValue={getChipValue(filter)}
        onSelect={value =>
          setFilter(value === 'all' ? { kind: 'all' } : { kind: 'verdict', verdict: value })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: spacing.xs } });
