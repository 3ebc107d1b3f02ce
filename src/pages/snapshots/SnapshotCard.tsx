import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/controls/Button';
import { IconButton } from '../../Components/controls/IconButton';
import { formatDateTime } from '../../Components/formatters/formatTime';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { Tag } from '../../Components/primitives/Tag';
import { Text } from '../../Components/primitives/Text';
import { OutcomeSummary } from '../../Components/verdicts/OutcomeSummary';
import { formatQuantity } from '../../models/formatCount';
import { PROFILE_LABELS } from '../../models/labels';
import { ROLE_LABELS } from '../../models/roles';
import type { ListedSnapshot } from '../../models/snapshot';
import { spacing } from '../../theme/metrics';
import { SnapshotFingerprints } from './SnapshotFingerprints';

type SnapshotCardProps = {
  snapshot: ListedSnapshot;
  onRestore(): void;
  onRestoreAndReplay(): void;
  onCompare(): void;
  onOpenMenu(): void;
};

export function SnapshotCard({
  snapshot,
  onRestore,
  onRestoreAndReplay,
  onCompare,
  onOpenMenu,
}: SnapshotCardProps): ReactElement {
  const { label, createdAt, payloadCount, schemaOptions, equalsCurrentState } = snapshot;
  const { outcome, acceptanceCount, hasNote } = snapshot;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text role="heading" variant="headline">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(createdAt)} · {formatQuantity(payloadCount, 'payload')}
          </Text>
          <View style={styles.tags}>
            {equalsCurrentState && (
              <Tag tone="accent" icon="check" label="Equal to the current state" />
            )}
            <Tag label={PROFILE_LABELS[schemaOptions.profile]} />
            {schemaOptions.role !== 'incoming' && (
              <Tag label={`Role: ${ROLE_LABELS[schemaOptions.role]}`} />
            )}
            {/* The count includes lapsed acceptances, which accept no change. */}
            {acceptanceCount > 0 && <Tag label={formatQuantity(acceptanceCount, 'acceptance')} />}
            {hasNote && <Tag icon="note-text-outline" label="Note" />}
          </View>
        </View>
        <IconButton icon="dots-horizontal" label={`Actions for ${label}`} onPress={onOpenMenu} />
      </View>
      <View style={styles.outcome}>
        {outcome === null ? (
          <Text variant="caption" color="textSecondary">
            No outcome was kept. A snapshot keeps one when it is taken after a replay.
          </Text>
        ) : (
          <OutcomeSummary variant="card" outcome={outcome} />
        )}
      </View>
      <SnapshotFingerprints snapshot={snapshot} />
      <ListRow
        icon="compare-horizontal"
        iconColor="accent"
        title="Compare with today’s candidate"
        titleVariant="captionStrong"
        titleColor="accent"
        accessibilityLabel={`Compare ${label} with today’s candidate`}
        hasChevron
        onPress={onCompare}
      />
      <View style={styles.actions}>
        <Button
          size="small"
          style={styles.button}
          variant="secondary"
          label="Restore"
          accessibilityLabel={`Restore ${label}`}
          isDisabled={equalsCurrentState}
          onPress={onRestore}
        />
        <Button
          size="small"
          style={styles.button}
          variant="secondary"
          label="Restore & replay"
          accessibilityLabel={`Restore & replay ${label}`}
          onPress={onRestoreAndReplay}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.xxs },
  summary: { flex: 1, gap: spacing.xxs, paddingLeft: 14, paddingVertical: 11 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  outcome: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Widths follow the labels, so that the longer one stays on one line at 320 points.
  button: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
