import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchField } from '../../../Components/controls/SearchField';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { Tag } from '../../../Components/primitives/Tag';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectOutlineRequest,
  setOutlineSearchText,
} from '../../../store/state/schemaOutlineSlice';
import { spacing } from '../../../theme/metrics';
import { MAX_FONT_SCALE } from '../../../theme/typography';
import { useLayout } from '../../../theme/useLayout';
import type { SchemaViewState } from './useSchemaView';

type SchemaViewControlsProps = SchemaViewState & { isDescription: boolean };

const VIEW_SEGMENTS = [
  { value: 'outline', label: 'Outline' },
  { value: 'text', label: 'Text' },
] as const;

const SWITCH_WIDTH = 140;

/** The search of the outline, which opens it, and the choice between it and the text. */
export function SchemaViewControls({
  view,
  setView,
  isDescription,
}: SchemaViewControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText, isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const searchText = useAppSelector(state => selectOutlineRequest(state).searchText);
  const isStacked = hasLargeText && isCompact;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {(view === 'outline' || !isStacked) && (
        <View style={!isStacked && styles.search}>
          <SearchField
            label={isDescription ? 'Search the description' : 'Find a field'}
            placeholder={isDescription ? 'Path or field' : undefined}
            value={searchText}
            onFocus={() => view === 'text' && setView?.('outline')}
            onChangeText={text => dispatch(setOutlineSearchText(text))}
          />
        </View>
      )}
      {setView ? (
        <View style={!isStacked && { width: SWITCH_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
          <SegmentedControl
            label="View"
            segments={VIEW_SEGMENTS}
            selectedValue={view}
            onSelect={setView}
          />
        </View>
      ) : (
        view === 'outline' && <Tag label="Read-only" icon="lock-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flexDirection: 'column-reverse', gap: spacing.xs },
  search: { flex: 1 },
});
