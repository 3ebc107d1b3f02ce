import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../Components/layout/Card';
import { Text } from '../../../../Components/primitives/Text';
import { spacing } from '../../../../theme/metrics';
import { PresenceBar } from '../PresenceBar';
import type { SurveyedBody } from '../useBodyFields';
import { describeCoverage } from '../words/describeCoverage';

export function CoverageCard({ body, fields }: Omit<SurveyedBody, 'version'>): ReactElement {
  const { headline, usedCount, declaredCount, notes } = useMemo(
    () => describeCoverage(body, fields),
    [body, fields],
  );
  return (
    <Card isPadded style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {headline}
      </Text>
      {declaredCount > 0 && <PresenceBar isThick fraction={usedCount / declaredCount} />}
      <Text variant="caption" color="textSecondary">
        {notes.join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
