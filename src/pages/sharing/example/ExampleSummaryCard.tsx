import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Text } from '../../../Components/primitives/Text';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatRouteLabel, VERDICT_LABELS } from '../../../models/labels';
import type { ShownExample } from '../../../models/sharing';
import { spacing } from '../../../theme/metrics';
import { describeMarks } from '../common/describeMarks';

function describeRemovals({ valueCounts, isFullyReduced }: ShownExample): string {
  const removedCount = valueCounts.original - valueCounts.example;
  const text = `${formatCount(removedCount)} of ${formatQuantity(valueCounts.original, 'value')} removed`;
  if (!isFullyReduced) {
    return `${text} before the search reached its limit`;
  }
  return removedCount === 0 ? 'The failure needs the whole structure' : text;
}

export function ExampleSummaryCard({ example }: { example: ShownExample }): ReactElement {
  const { marks, verdict, errors, route, sizesBytes } = example;
  const { title, message, hasPayloadData } = describeMarks(marks);
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" color={hasPayloadData ? 'stillFailing' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      <ListRow
        icon="check"
        iconColor="accent"
        title={`Replayed: ${VERDICT_LABELS[verdict]}, same ${errors.length === 1 ? 'cause' : 'causes'}`}
        subtitle={route === null ? undefined : formatRouteLabel(route)}
      />
      <ListRow
        icon="arrow-collapse-vertical"
        title={`${formatBytes(sizesBytes.original)} before, ${formatBytes(sizesBytes.example)} now`}
        subtitle={describeRemovals(example)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
