import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Card } from '../../../Components/layout/Card';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { DiffRow } from '../../../engine/diff/rows/types';
import { formatRouteLabel } from '../../../models/labels';
import { SCHEMA_SIDES } from '../../../models/schema';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { spacing } from '../../../theme/metrics';
import { describeExample } from './describeExample';

type ConsequenceCardProps = { counterexample: ExplainedCounterexample; row: DiffRow };

export function ConsequenceCard({ counterexample, row }: ConsequenceCardProps): ReactElement {
  const { validSide, route } = counterexample;
  const { title, explanation } = describeExample(counterexample, row);
  useAnnouncement(title);
  return (
    <Card isPadded>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
      {route !== null && <Text variant="code">{formatRouteLabel(route)}</Text>}
      <View style={styles.tags}>
        {SCHEMA_SIDES.map(side =>
          side === validSide ? (
            <Tag key={side} label={`Valid on ${side}`} tone="success" icon="check" />
          ) : (
            <Tag key={side} label={`Invalid on ${side}`} tone="danger" icon="close" />
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 6 },
});
