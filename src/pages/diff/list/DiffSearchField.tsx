import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDiffSearchText, setDiffSearchText } from '../../../store/state/diffSlice';
import { spacing } from '../../../theme/metrics';

const MIN_SEARCHABLE_ROW_COUNT = 7;

type DiffSearchFieldProps = { label: string; rowCount: number; fallback?: ReactElement };

/** A short list has no search, unless a search is in effect. It shows `fallback` instead. */
export function DiffSearchField({
  label,
  rowCount,
  fallback,
}: DiffSearchFieldProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectDiffSearchText);
  if (rowCount < MIN_SEARCHABLE_ROW_COUNT && searchText === '') {
    return fallback ?? null;
  }
  return (
    <View style={styles.field}>
      <SearchField
        label={label}
        value={searchText}
        onChangeText={text => dispatch(setDiffSearchText(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: spacing.xs } });
