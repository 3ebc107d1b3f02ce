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
  /** A `row` leaves out the sentences after the headline. A `page` has the headline as its heading. */
  variant: 'row' | 'card' | 'page';
  style?: StyleProp<ViewStyle>;
};

/** The outcome that a past run or a snapshot had. */
export function OutcomeSummary({
  outcome,
  caption,
  variant,
  style,
}: OutcomeSummaryProps): ReactElement {
  const { kind, headline, detailText, verdictCounts } = outcome;
  const isPage = variant === 'page';
  const isChecked = kind !== 'not_checked';
  const hasCounts = isChecked && sumVerdictCounts(verdictCounts) > 0;
  return (
    <View style={[styles.summary, style]}>
      <View style={styles.tags}>
        {isChecked && <Tag {...getOutcomeTag(outcome)} />}
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Text role={isPage ? 'heading' : undefined} variant={isPage ? 'title' : 'bodyMedium'}>
        {headline}
      </Text>
      {hasCounts && (
        <View aria-hidden style={styles.bar}>
          <VerdictBar counts={verdictCounts} isThin={!isPage} />
        </View>
      )}
      {hasCounts && (
        <Text variant="caption" color="textSecondary">
          {formatVerdictCounts(verdictCounts)}
        </Text>
      )}
      {variant !== 'row' && detailText !== '' && (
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
