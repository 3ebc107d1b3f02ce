import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { OutcomeRecord } from '../../models/outcomeRecord';
import { sumVerdictCounts } from '../../models/replay';
import { spacing } from '../../theme/metrics';
import { Tag } from '../primitives/Tag';
import { Text } from '../primitives/Text';
import { formatVerdictCounts } from './formatVerdictCounts';
import { getOutcomeTag } from './outcomeAppearance';
import { VerdictBar } from './VerdictBar';

type OutcomeSummaryProps = {
  outcome: OutcomeRecord;
  /** Beside the tag. */
  caption?: string;
  /** For the subject of a page: a heading, with the outcome's other sentences. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The outcome that a past run or a snapshot had. */
export function OutcomeSummary({
  outcome,
  caption,
  isExpanded = false,
  style,
}: OutcomeSummaryProps): ReactElement {
  const { kind, headline, detailText, verdictCounts } = outcome;
  const hasCounts = kind !== 'not_checked' && sumVerdictCounts(verdictCounts) > 0;
  return (
    <View style={[styles.summary, style]}>
      <View style={styles.tags}>
        <Tag {...getOutcomeTag(outcome)} />
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Text role={isExpanded ? 'heading' : undefined} variant={isExpanded ? 'title' : 'bodyMedium'}>
        {headline}
      </Text>
      {hasCounts && (
        <View aria-hidden style={styles.bar}>
          <VerdictBar counts={verdictCounts} isThin={!isExpanded} />
        </View>
      )}
      {hasCounts && (
        <Text variant="caption" color="textSecondary">
          {formatVerdictCounts(verdictCounts)}
        </Text>
      )}
      {isExpanded && detailText !== '' && (
        <Text variant="caption" color="textSecondary">
          {detailText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  bar: { marginVertical: spacing.xxs },
});
