import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../Components/layout/Row';
import { Text } from '../../Components/primitives/Text';
import type { TrafficMatch } from '../../store/state/schemaImportTypes';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { describeTrafficMatch } from './describePayloads';

type TrafficMatchRowProps = { match: TrafficMatch; onPress?(): void };

export function TrafficMatchRow({ match, onPress }: TrafficMatchRowProps): ReactElement {
  const styles = useStyles();
  const { matchedCount, unmatchedCount } = match;
  const sentence = describeTrafficMatch(match);
  return (
    <Row accessibilityLabel={sentence} hasChevron={onPress !== undefined} onPress={onPress}>
      <View style={styles.content}>
        <View style={styles.bar}>
          {matchedCount > 0 && <View style={[styles.matched, { flexGrow: matchedCount }]} />}
          {unmatchedCount > 0 && <View style={[styles.unmatched, { flexGrow: unmatchedCount }]} />}
        </View>
        <Text variant="caption" color="textSecondary" hasTabularFigures>
          {sentence}
        </Text>
      </View>
    </Row>
  );
}

/** Keeps one body in 2,000 visible. */
const MIN_SEGMENT_WIDTH = 6;

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1, gap: 6, paddingTop: spacing.xs },
  bar: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
  matched: { flexBasis: MIN_SEGMENT_WIDTH, backgroundColor: colors.accent },
  unmatched: { flexBasis: MIN_SEGMENT_WIDTH, backgroundColor: colors.border },
}));
