import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { SearchField } from '../../../Components/controls/SearchField';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { VirtualList } from '../../../Components/list/VirtualList';
import { formatAssignment } from '../../../models/formatAddress';
import { createStylesHook } from '../../../theme/createStylesHook';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { createWordMatcher } from '../search/createWordMatcher';
import { AssignmentTargetRow } from './AssignmentTargetRow';
import type { AssignmentTarget, TargetGroup } from './listAssignmentTargets';

const GROUPS: { value: TargetGroup; label: string }[] = [
  { value: 'operation', label: 'Operations' },
  { value: 'webhook', label: 'Webhooks' },
  { value: 'component', label: 'Components' },
];

type AssignmentTargetListProps = {
  targets: AssignmentTarget[];
  /** The key of the target that the payloads are assigned to. */
  currentKey: string | null;
  onSelect(target: AssignmentTarget): void;
};

/** An operation or a component has a target for each of its bodies. */
function countSubjects(targets: AssignmentTarget[]): number {
  return new Set(
    targets.map(({ subject }) => (typeof subject === 'string' ? subject : subject.key)),
  ).size;
}

export function AssignmentTargetList({
  targets,
  currentKey,
  onSelect,
}: AssignmentTargetListProps): ReactElement {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [chosenGroup, setChosenGroup] = useState(
    () => targets.find(({ key }) => key === currentKey)?.group,
  );
  const matches = useMemo(() => {
    const matchesWords = createWordMatcher(searchText);
    return targets.filter(target => matchesWords(formatAssignment(target.assignment)));
  }, [targets, searchText]);

  if (targets.length === 0) {
    return (
      <EmptyState
        icon="link-variant"
        tone="neutral"
        title="Nothing to assign to"
        message="Neither description has a body or a component."
      />
    );
  }
  const chips = GROUPS.map(chip => ({
    ...chip,
    count: countSubjects(matches.filter(({ group }) => group === chip.value)),
  })).filter(({ count }) => count > 0);
  // A search never leaves the list on a group without matches.
  const selectedChip = chips.find(({ value }) => value === chosenGroup) ?? chips.at(0);
  return (
    <>
      <View style={styles.filters}>
        <SearchField label="Search the API" value={searchText} onChangeText={setSearchText} />
        <FilterChips
          label="Kind"
          chips={chips}
          selectedValue={selectedChip?.value ?? null}
          onSelect={group => setChosenGroup(group)}
        />
      </View>
      <VirtualList
        // Other rows start at the top.
        key={`${selectedChip?.value} ${searchText}`}
        data={matches.filter(({ group }) => group === selectedChip?.value)}
        keyExtractor={target => target.key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <>
            {index > 0 && <View style={styles.separator} />}
            <AssignmentTargetRow
              target={item}
              isCurrent={item.key === currentKey}
              onPress={() => onSelect(item)}
            />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            isInline
            icon="magnify"
            tone="neutral"
            title="No matches"
            message="Search by method, path, status or component name."
          />
        }
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  filters: { gap: spacing.xs, paddingHorizontal: PAGE_PADDING },
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
