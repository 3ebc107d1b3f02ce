import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import { SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import { getObservedSeverity } from '../../../engine/diff/listSeverities';
import type { EntryImpact } from '../../../models/diffImpact';
import { useAppDispatch } from '../../../store/hooks';
import { showSchema } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { ChangeValues } from './ChangeValues';
import { describeChange } from './describeChange';
import { DIRECTION_APPEARANCE } from './directionAppearance';

type ChangeButtonProps = {
  row: DiffRow;
  impact: EntryImpact | undefined;
  style?: StyleProp<ViewStyle>;
};

/** The pointer, severity, direction and values of a change. It opens the side that has the keyword. */
export function ChangeButton({ row, impact, style }: ChangeButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hasLargeText } = useLayout();
  const side = row.failClosedSide ?? (row.afterText === null ? 'baseline' : 'candidate');
  const severity = getObservedSeverity(row.severity, impact?.brokenPayloadIds.length ?? 0);
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${describeChange(row)}. ${SEVERITY_APPEARANCE[severity].label}`}
      accessibilityHint={`Opens the ${side} at this keyword`}
      onPress={() => dispatch(showSchema({ side, pointer: row.sourcePointers[side] }))}
      style={[styles.button, style]}
    >
      <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
        <Text variant="code" style={styles.pointer}>
          {formatWrappablePointer(row.pointer)}
        </Text>
        <Tag {...SEVERITY_APPEARANCE[severity]} />
      </View>
      <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
        <View style={styles.values}>
          <ChangeValues row={row} />
        </View>
        <Tag {...DIRECTION_APPEARANCE[row.direction]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedHeading: { flexDirection: 'column-reverse', gap: spacing.xs },
  values: { flexShrink: 1 },
  pointer: { paddingVertical: 1 },
});
