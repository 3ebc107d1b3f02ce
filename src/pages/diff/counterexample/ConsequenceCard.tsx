import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Card } from '../../../Components/layout/Card';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { SchemaSide } from '../../../engine/schema/types';
import { SCHEMA_SIDES } from '../../../models/schema';
import { spacing } from '../../../theme/metrics';

const CONSEQUENCES: Record<SchemaSide, { title: string; explanation: string }> = {
  baseline: {
    title: 'This payload would break',
    explanation: 'Whoever sends one like it today would be rejected after the change.',
  },
  candidate: {
    title: 'This payload would become valid',
    explanation:
      'If the schema describes responses, one like it would break consumers that still expect the baseline.',
  },
};

export function ConsequenceCard({ validSide }: { validSide: SchemaSide }): ReactElement {
  const { title, explanation } = CONSEQUENCES[validSide];
  useAnnouncement(title);
  return (
    <Card isPadded style={styles.card}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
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
  card: { marginTop: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 6 },
});
