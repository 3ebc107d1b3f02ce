import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { Text } from '../../../Components/primitives/Text';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import type { DiffOutcome } from '../../../engine/diff/types';
import type { Sides } from '../../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../../engine/schema/types';
import { EMPTY_REVIEW } from '../../../models/acceptance';
import { spacing } from '../../../theme/metrics';
import { OperationFaultBanner } from '../list/OperationFaultBanner';
import { ChangeList } from '../shared/ChangeList';
import { listChanges } from '../shared/listChanges';
import type { ObservedDiff } from '../shared/useObservedDiff';

type SnapshotChangeListProps = { diff: FormattedDiff; side: SchemaSide };

const EQUAL_MESSAGES: Record<Exclude<DiffOutcome['kind'], 'cannotCompare'>, string> = {
  identical: 'The two are structurally identical.',
  equivalent: 'The two are written differently, and accept the same payloads.',
  annotationsOnly: 'Only annotations or unused definitions differ.',
  different: 'Nothing changed in the parts that could be read.',
};

/** The diff's baseline is the snapshot's `side`. */
export function SnapshotChangeList({ diff, side }: SnapshotChangeListProps): ReactElement {
  const { rows, operations, outcome, failClosedSides } = diff;
  const sideNames: Sides<string> = {
    baseline: `The snapshot’s ${side}`,
    candidate: 'Today’s candidate',
  };
  const unobservedDiff = useMemo(
    (): ObservedDiff => ({
      changes: listChanges(diff, EMPTY_REVIEW, null, {}),
      operations,
      impact: { status: 'needsReplay' },
      scanStatus: 'none',
      checksFormats: true,
    }),
    [diff, operations],
  );

  if (outcome.kind === 'cannotCompare') {
    const problems = outcome.problems.map(
      problem => `${sideNames[problem.side]} could not be read. ${problem.reason}`,
    );
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Schemas cannot be compared"
        message={problems.join('\n\n')}
      />
    );
  }
  const header = (
    <View style={styles.header}>
      {failClosedSides.map(failClosedSide => (
        <Banner
          key={failClosedSide}
          tone="warning"
          icon="shield-alert-outline"
          title={`${sideNames[failClosedSide]} fails closed.`}
          message="It rejects every payload, whatever is listed here."
        />
      ))}
      {operations && <OperationFaultBanner operations={operations} />}
      {rows.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Rated from the schemas alone, with today’s settings. No payload was replayed.
        </Text>
      )}
    </View>
  );
  return (
    <ChangeList
      diff={unobservedDiff}
      rows={unobservedDiff.changes}
      header={header}
      emptyState={
        <EmptyState
          isInline
          icon="equal"
          title="No changes"
          message={EQUAL_MESSAGES[outcome.kind]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
