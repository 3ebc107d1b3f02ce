import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { VirtualList } from '../../../Components/list/VirtualList';
import { spacing } from '../../../theme/metrics';
import { filterByName } from '../../shared/search/filterByName';

type FileSearchListProps<Item> = {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** A row above the matches, while there are any. */
  renderFirstRow?(matches: Item[]): ReactElement;
};

/** The content of a dialog: rows that a search field filters by file name. */
export function FileSearchList<Item extends { fileName: string }>({
  items,
  getKey,
  renderRow,
  renderFirstRow,
}: FileSearchListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = filterByName(items, searchText, item => item.fileName);
  return (
    <VirtualList
      data={matches}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          <View style={styles.search}>
            <SearchField label="Search payloads" value={searchText} onChangeText={setSearchText} />
          </View>
          {matches.length > 0 && renderFirstRow?.(matches)}
        </>
      }
      ListEmptyComponent={
        <EmptyState isInline icon="magnify" title="No matches" message="Try another file name." />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
