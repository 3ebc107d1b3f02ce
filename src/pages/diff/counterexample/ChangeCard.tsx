import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import type { FormattedDiff } from '../../../store/diff/types';
import { spacing } from '../../../theme/metrics';
import { AffectedPayloadLinks } from '../list/AffectedPayloadLinks';
import { ChangeButton } from '../list/ChangeButton';
import { useImpact } from '../list/useImpact';

type ChangeCardProps = { diff: FormattedDiff; entryIndex: number };

/** The change, and what is known of its impact, which adding the example and replaying alters. */
export function ChangeCard({ diff, entryIndex }: ChangeCardProps): ReactElement {
  const row = diff.rows[entryIndex];
  const impact = useImpact(diff);
  const entryImpact = impact.status === 'ready' ? impact.value[entryIndex] : undefined;
  const isUnexercised =
    impact.status === 'noPayloads' || (impact.status === 'ready' && entryImpact === undefined);
  return (
    <Card>
      <ChangeButton row={row} impact={entryImpact} />
      {entryImpact && (
        <View style={styles.links}>
          <AffectedPayloadLinks row={row} impact={entryImpact} />
        </View>
      )}
      {isUnexercised && (
        <Row>
          <Text variant="caption" color="textSecondary">
            No payload in the corpus hits this change.
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ links: { paddingHorizontal: spacing.lg } });
