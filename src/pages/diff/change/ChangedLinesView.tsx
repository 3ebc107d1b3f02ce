import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Text } from '../../../Components/primitives/Text';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import { formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import { describeFailure } from '../../shared/actions/describeFailure';
import { formatValues } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';
import { useChangeDetails } from './useChangeDetails';

export function ChangedLinesView({ change }: { change: Change }): ReactElement {
  const details = useChangeDetails(change);
  if (details.status === 'loading') {
    return <LoadingState label="Reading the lines" />;
  }
  if (details.status === 'error') {
    return (
      <ErrorBanner
        title="The lines could not be read."
        message={describeFailure(details.failure)}
        onRetry={details.retry}
        style={styles.banner}
      />
    );
  }

  const { hunks, omittedLineCount } = details.value.changedLines;
  // Equal lines can change their meaning, as when a reference leads to another schema.
  if (hunks.length === 0) {
    return (
      <Text variant="code" style={styles.values}>
        {formatValues(change.row)}
      </Text>
    );
  }
  return (
    <View>
      {hunks.map((lines, index) => (
        <SourceExcerpt key={index} lines={lines} isReformatted />
      ))}
      {omittedLineCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {`and ${formatQuantity(omittedLineCount, 'more changed line')}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.md },
  values: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
