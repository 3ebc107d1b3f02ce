import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { IconButton } from '../../../Components/controls/IconButton';
import { Input } from '../../../Components/controls/Input';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { StepButtons } from '../../../Components/controls/StepButtons';
import { useDebouncedValue } from '../../../Components/hooks/useDebouncedValue';
import { Text } from '../../../Components/primitives/Text';
import type { TreeMatches } from '../../../engine/payloadTree/searchPayloadTree';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppSelector } from '../../../store/hooks';
import { selectQueryProgress } from '../../../store/state/queryProgressSlice';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { TreeSearch } from './useTreeSearch';

type TreeSearchBarProps = {
  search: TreeSearch;
  selectedPointer: string | null;
  onShowMatch(pointer: string): void;
  onClose(): void;
};

function describeMatches({ matchCount }: TreeMatches, index: number): string {
  if (matchCount === 0) {
    return 'No matches';
  }
  return index === -1
    ? formatQuantity(matchCount, 'match', 'matches')
    : `${formatCount(index + 1)} of ${formatCount(matchCount)}`;
}

function StatusText({ text }: { text: string | null }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      hasTabularFigures
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** Another search text, or closing the search, ends it. */
function SearchProgress({ queryKey }: { queryKey: string }): ReactElement {
  const { colors } = useTheme();
  const { completedCount, totalCount } = useAppSelector(state =>
    selectQueryProgress(state, queryKey),
  );
  return (
    <View style={styles.progress}>
      {totalCount > 0 && (
        <StatusText text={`${Math.floor((100 * completedCount) / totalCount)}%`} />
      )}
      <ActivityIndicator aria-label="Searching" size="small" color={colors.accent} />
    </View>
  );
}

export function TreeSearchBar(props: TreeSearchBarProps): ReactElement {
  const { search, selectedPointer, onShowMatch, onClose } = props;
  const { searchText, matches, setSearchText } = search;
  // The typed text is this component's state, so that a keystroke does not render the rows.
  const [typedText, setTypedText] = useState('');
  const debouncedText = useDebouncedValue(typedText.trim());
  useEffect(() => setSearchText(debouncedText), [debouncedText, setSearchText]);

  const pointers = matches.status === 'ready' ? matches.value.pointers : [];
  const index = selectedPointer === null ? -1 : pointers.indexOf(selectedPointer);
  const status = matches.status === 'ready' ? describeMatches(matches.value, index) : null;
  useAnnouncement(status);

  function renderStatus(): ReactElement | null {
    if (matches.status === 'error') {
      return <LinkButton label="Search failed. Retry" color="regression" onPress={matches.retry} />;
    }
    if (matches.status === 'loading' && searchText !== '') {
      return <SearchProgress queryKey={matches.queryKey} />;
    }
    return <StatusText text={status} />;
  }

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Input
          autoFocus
          role="searchbox"
          aria-label="Search the payload"
          placeholder="Name, value or pointer"
          enterKeyHint="search"
          value={typedText}
          onChangeText={setTypedText}
          trailing={<View style={styles.status}>{renderStatus()}</View>}
        />
      </View>
      {pointers.length > 1 && (
        <StepButtons noun="match" items={pointers} index={index} onStep={onShowMatch} />
      )}
      <IconButton icon="close" label="Close search" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: PAGE_PADDING,
    paddingRight: spacing.xs,
  },
  field: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { marginLeft: -spacing.md, paddingRight: spacing.sm },
});
