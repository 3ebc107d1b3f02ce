import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatQuantity } from '../../../models/formatCount';
import { diffQuery } from '../../../store/diff/diffQuery';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import { PendingDiffState } from '../shared/PendingDiffState';
import { SnapshotChangeList } from './SnapshotChangeList';

const SIDE_SEGMENTS = [
  { value: 'candidate', label: 'Its candidate' },
  { value: 'baseline', label: 'Its baseline' },
] as const;

/** The diff from one side of a snapshot to the saved candidate, with the project's current options. */
export function SnapshotComparisonPage({
  label,
  shas,
}: DetailParams['snapshotComparison']): ReactElement {
  const [side, setSide] = useState<SchemaSide>('candidate');
  const reference = { ...useSchemaPairReference(), baselineSha: shas[side] };
  const diff = { ...useQuery(diffQuery, reference), reference };
  const changeCount = diff.status === 'ready' ? diff.value.rows.length : 0;
  const subtitle =
    changeCount > 0
      ? `${formatQuantity(changeCount, 'change')} in today’s candidate`
      : 'Compared with today’s candidate';
  return (
    <DetailFrame title={label} subtitle={subtitle}>
      <View style={styles.sides}>
        <SegmentedControl<SchemaSide>
          label="The snapshot’s side"
          segments={SIDE_SEGMENTS}
          selectedValue={side}
          onSelect={setSide}
        />
      </View>
      {diff.status === 'ready' ? (
        <SnapshotChangeList key={side} diff={diff.value} side={side} />
      ) : (
        <PendingDiffState diff={diff} />
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: PAGE_PADDING, paddingBottom: spacing.xs },
});
