import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { Tag } from '../../../Components/primitives/Tag';
import { MAX_FONT_SCALE } from '../../../theme/typography';
import type { SchemaViewState } from './useSchemaView';

const VIEW_SEGMENTS = [
  { value: 'outline', label: 'Outline' },
  { value: 'text', label: 'Text' },
] as const;

const WIDTH = 140;

/** A description that is too large for the editor has a tag in its place. */
export function SchemaViewSwitch({
  view,
  setView,
  isFullWidth,
}: SchemaViewState & { isFullWidth: boolean }): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  if (setView === null) {
    return view === 'outline' ? <Tag label="Read-only" icon="lock-outline" /> : null;
  }
  return (
    <View style={!isFullWidth && { width: WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
      <SegmentedControl
        label="View"
        segments={VIEW_SEGMENTS}
        selectedValue={view}
        onSelect={setView}
      />
    </View>
  );
}
