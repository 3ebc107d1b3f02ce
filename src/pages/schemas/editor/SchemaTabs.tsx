import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import type { SchemaSide } from '../../../engine/schema/types';
import { SIDE_LABELS } from '../../../models/labels';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppDispatch } from '../../../store/hooks';
import { setSchemaSide } from '../../../store/state/navigationSlice';
import type { SideState, SideStates } from '../sides/useSideState';

type SchemaTabsProps = { sides: SideStates; selectedSide: SchemaSide };

type Segment = ComponentProps<typeof SegmentedControl<SchemaSide>>['segments'][number];

function createSegment({ side, isUnsaved, isDescription, compilation }: SideState): Segment {
  const label = SIDE_LABELS[side];
  const segment = { value: side, label };
  if (isUnsaved) {
    return { ...segment, icon: 'circle-medium', accessibilityLabel: `${label}, unsaved` };
  }
  if (compilation.status === 'ready' && compilation.value.unsupported.length > 0) {
    const accessibilityLabel = `${label}, ${isDescription ? 'partly fails' : 'fails'} closed`;
    return { ...segment, icon: 'shield-alert-outline', accessibilityLabel };
  }
  return segment;
}

export function SchemaTabs({ sides, selectedSide }: SchemaTabsProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.tabs}>
      <SegmentedControl
        label="Schema"
        segments={SCHEMA_SIDES.map(side => createSegment(sides[side]))}
        selectedValue={selectedSide}
        onSelect={side => dispatch(setSchemaSide(side))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
