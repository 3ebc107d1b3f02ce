import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  type SearchedList,
  selectSearchText,
  setSearchText,
} from '../../../store/state/searchSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { SelectButton } from '../selection/SelectButton';
import type { PayloadSelection } from './usePayloadSelection';

const SEARCH_LABELS: Record<SearchedList, string> = {
  corpus: 'Search payloads',
  replay: 'Search results',
};

type SearchToolbarProps = { list: SearchedList; selection: PayloadSelection };

/** The search field of Corpus or Replay, and the button that starts and ends a selection. */
export function SearchToolbar({ list, selection }: SearchToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(state => selectSearchText(state, list));
  const { isNarrow, hasLargeText } = useLayout();
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField
          label={SEARCH_LABELS[list]}
          placeholder={isNarrow || hasLargeText ? 'Name or value' : 'Name, value, or status = paid'}
          value={searchText}
          onChangeText={text => dispatch(setSearchText({ list, text }))}
        />
      </View>
      <SelectButton selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.md },
  search: { flex: 1 },
});
