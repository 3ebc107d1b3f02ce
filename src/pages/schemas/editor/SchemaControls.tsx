import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectOutlineRequest,
  setOutlineSearchText,
} from '../../../store/state/schemaOutlineSlice';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import type { SideState, SideStates } from '../sides/useSideState';
import { SchemaStatusButton } from './SchemaStatusButton';
import { SchemaTabs } from './SchemaTabs';
import { SchemaViewSwitch } from './SchemaViewSwitch';
import type { SchemaViewState } from './useSchemaView';

type SchemaControlsProps = SchemaViewState & { sides: SideStates; current: SideState };

/** The choice of the side and the view, and the search of the outline, which also opens it. */
export function SchemaControls({
  sides,
  current,
  view,
  setView,
}: SchemaControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText, isCompact, isNarrow, isShort, isSplit } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const searchText = useAppSelector(state => selectOutlineRequest(state).searchText);
  const isOutline = view === 'outline';
  const isStacked = hasLargeText && isCompact && !isShort;
  const viewSwitch = <SchemaViewSwitch view={view} setView={setView} isFullWidth={isStacked} />;
  // Where the switch has another row, the text leaves the search's height to the editor.
  const isSwitchBesideSearch = !isShort && !isStacked;
  const hasSearch = isOutline || (isSwitchBesideSearch && !isKeyboardVisible);
  const isSearchWidened = isNarrow && isOutline && searchText !== '';

  return (
    <View style={[styles.controls, !isShort && styles.spacedControls]}>
      {!(isShort && isKeyboardVisible) && (
        <View style={styles.row}>
          <SchemaTabs sides={sides} selectedSide={current.side} />
          {isShort && viewSwitch}
          {isShort && !isSplit && <SchemaStatusButton sideState={current} placement="inline" />}
        </View>
      )}
      {isStacked && !isKeyboardVisible && viewSwitch}
      {hasSearch && (
        <View style={[styles.row, styles.searchRow]}>
          <View style={styles.search}>
            <SearchField
              label={current.isDescription ? 'Search the description' : 'Find a field'}
              placeholder={current.isDescription ? 'Path or field' : undefined}
              value={searchText}
              onFocus={isOutline ? undefined : () => setView?.('outline')}
              onChangeText={text => dispatch(setOutlineSearchText(text))}
            />
          </View>
          {isSwitchBesideSearch && !isSearchWidened && viewSwitch}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xxs, paddingHorizontal: PAGE_PADDING },
  spacedControls: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchRow: { paddingBottom: spacing.xxs },
  search: { flex: 1 },
});
