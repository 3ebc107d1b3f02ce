import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import type { LatestReplay } from '../../../models/workspace';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectReplaySearchText, setReplaySearchText } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';

/** Fewer results are read faster than they are searched. */
const MIN_SEARCHABLE_COUNT = 10;

export function ResultSearchField({ replay }: { replay: LatestReplay }): ReactElement | null {
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectReplaySearchText);
  if (replay.results.length < MIN_SEARCHABLE_COUNT && searchText === '') {
    return null;
  }
  return (
    <View style={styles.field}>
      <SearchField
        label="Search results"
        value={searchText}
        onChangeText={text => dispatch(setReplaySearchText(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: spacing.sm } });
