import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import type { OtherBranch } from '../../../engine/replay/createReplayer';
import { formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';

type BranchRowProps = { branch: OtherBranch; isFirst: boolean; isLast: boolean; onPress(): void };

/** Why the payload fails a branch of `anyOf` or `oneOf` that the evidence does not follow. */
export function BranchRow({ branch, isFirst, isLast, onPress }: BranchRowProps): ReactElement {
  const { title, schemaPointer, errors, omittedErrorCount } = branch;
  return (
    <View style={[styles.indented, isFirst && styles.first]}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row onPress={onPress} style={styles.row}>
          <View style={styles.texts}>
            <View>
              {title ? (
                <Text variant="captionStrong" truncate="tail">
                  {title}
                </Text>
              ) : null}
              <Text variant="code" color="accent" style={styles.pointer}>
                {formatWrappablePointer(schemaPointer)}
              </Text>
            </View>
            {errors.map(({ instancePointer, message }, index) => (
              <Text key={index} variant="caption" color="textSecondary">
                <Text variant="code" style={styles.pointer}>
                  {formatWrappablePointer(instancePointer)}
                </Text>
                {` ${message}`}
              </Text>
            ))}
            {omittedErrorCount > 0 && (
              <Text variant="captionMedium" color="textSecondary">
                {`and ${formatQuantity(omittedErrorCount, 'more error')}`}
              </Text>
            )}
          </View>
          <Icon name="chevron-right" />
        </Row>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: spacing.lg },
  first: { marginTop: spacing.sm },
  row: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xs },
  pointer: { fontSize: 12, lineHeight: 18 },
});
