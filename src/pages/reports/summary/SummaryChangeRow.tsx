import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeTag } from '../../../Components/changes/ChangeTag';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import type { SummaryChange } from '../../../formats/report/summary/createReviewSummary';
import { spacing } from '../../../theme/metrics';

export function SummaryChangeRow({ change }: { change: SummaryChange }): ReactElement {
  const { field, message, severity, state, operationLabel, counts } = change;
  return (
    <Row>
      <View accessible style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="code">{field}</Text>
          <ChangeTag severity={severity} isAccepted={state.status === 'accepted'} />
        </View>
        <Text variant="caption" color="textSecondary">
          {[message, operationLabel, ...counts].filter(Boolean).join(' · ')}
        </Text>
        {state.status === 'accepted' && state.reason !== '' && (
          <Text variant="caption">{`“${state.reason}”`}</Text>
        )}
        {state.status === 'lapsed' && (
          <Text variant="captionStrong" color="stillFailing">
            Changed since it was accepted
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
});
