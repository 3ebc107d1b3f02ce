import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeTag } from '../../../Components/changes/ChangeTag';
import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { Text } from '../../../Components/primitives/Text';
import { SEVERITY_LABELS } from '../../../models/labels';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import {
  DIRECTION_LABELS,
  formatReason,
  formatValues,
  formatWrappableField,
} from './describeChange';
import type { Note } from './describeReach';
import type { Change } from './listChanges';

const MAX_REASON_LINE_COUNT = 2;

/** The Accepted tag takes the place of the severity's, so this line keeps the severity. */
function StateText({ change: { state, severity } }: { change: Change }): ReactElement | null {
  if (state.status === 'accepted') {
    return (
      <Text variant="caption" numberOfLines={MAX_REASON_LINE_COUNT}>
        {SEVERITY_LABELS[severity] + (state.reason && ` · ${formatReason(state.reason)}`)}
      </Text>
    );
  }
  return state.status === 'lapsed' ? (
    <Text variant="captionStrong" color="stillFailing">
      Changed since it was accepted
    </Text>
  ) : null;
}

export function ChangeTexts({ change, reach }: { change: Change; reach: Note }): ReactElement {
  const { hasLargeText } = useLayout();
  const { row, severity } = change;
  const isAccepted = change.state.status === 'accepted';
  const reachColor = TONES[isAccepted ? 'neutral' : reach.tone].foreground;
  return (
    <View style={styles.texts}>
      <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
        <Text variant="code" style={styles.field}>
          {formatWrappableField(row)}
        </Text>
        <View style={styles.tag}>
          <ChangeTag severity={severity} isAccepted={isAccepted} />
        </View>
      </View>
      <Text variant="bodyMedium">{row.message}</Text>
      <View>
        <Text variant="code" color="textSecondary" truncate="middle" style={styles.detail}>
          {formatLongPointer(row.pointer)}
        </Text>
        <Text variant="code" color="textSecondary" style={styles.detail}>
          {formatValues(row)}
          {row.direction !== null && (
            <Text variant="caption" color="textSecondary">
              {'\u00a0· '}
              <Text variant="caption" color="textSecondary">
                {DIRECTION_LABELS[row.direction]}
              </Text>
            </Text>
          )}
        </Text>
      </View>
      {reach.text !== '' && (
        <Text variant="captionStrong" color={reachColor} style={styles.reach}>
          {reach.text}
        </Text>
      )}
      <StateText change={change} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  stackedHeading: { flexDirection: 'column-reverse', gap: spacing.xs },
  field: { fontSize: 14, paddingVertical: 1 },
  tag: { flexShrink: 0 },
  detail: { fontSize: 12, lineHeight: 18 },
  reach: { marginTop: spacing.xxs },
});
