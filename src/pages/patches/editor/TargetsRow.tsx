import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import { describeTargets } from './describeTargets';

type TargetsRowProps = { selection: TargetSelection; targets: Payload[]; onPress(): void };

export function TargetsRow({ selection, targets, onPress }: TargetsRowProps): ReactElement {
  const unparsedCount = usePayloadCount() - targets.length;
  const description = describeTargets(selection, targets);
  const unparsedNote =
    unparsedCount === 0 ? null : `Leaves out ${formatQuantity(unparsedCount, 'parse error')}`;
  const note = selection.kind === 'all' ? unparsedNote : selection.label;

  return (
    <Row hasChevron accessibilityLabel={`Targets: ${description}`} onPress={onPress}>
      <Text variant="bodyMedium" style={styles.label}>
        Targets
      </Text>
      <View style={styles.value}>
        <Text
          color={targets.length === 0 ? 'accent' : 'text'}
          truncate="middle"
          style={styles.text}
        >
          {description}
        </Text>
        {note !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
            {note}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0 },
  value: { flex: 1 },
  text: { textAlign: 'right' },
});
