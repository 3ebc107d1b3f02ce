import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Text } from '../../../Components/primitives/Text';
import { SCHEMA_SIDES } from '../../../models/schema';
import { spacing } from '../../../theme/metrics';
import type { MatrixLayout } from './matrixLayout';

type MatrixHeadingProps = { layout: MatrixLayout; isSelecting: boolean };

/** Hidden from screen readers, because each row names its own columns. */
export function MatrixHeading({ layout, isSelecting }: MatrixHeadingProps): ReactElement {
  const { sideLabels, columnWidths } = layout;
  return (
    <CardSegment isFirst isLast={false}>
      <View aria-hidden style={styles.heading}>
        <Text variant="caption" color="textSecondary" style={styles.name}>
          Payload
        </Text>
        {columnWidths && (
          <>
            {!isSelecting &&
              SCHEMA_SIDES.map(side => (
                <Text
                  key={side}
                  variant="caption"
                  color="textSecondary"
                  style={{ width: columnWidths[side] }}
                >
                  {sideLabels[side]}
                </Text>
              ))}
            <Text variant="caption" color="textSecondary" style={{ width: columnWidths.verdict }}>
              Verdict
            </Text>
          </>
        )}
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
