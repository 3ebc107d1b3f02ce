import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPatchSetup, updatePatchSetup } from '../../../store/state/patchesSlice';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import { describeTargets } from './describeTargets';

type PatchOptionsProps = { targets: Payload[]; onChooseTargets(): void };

export function PatchOptions({ targets, onChooseTargets }: PatchOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { selection, expandsWildcards } = useAppSelector(selectPatchSetup);
  const unparsedCount = usePayloadCount() - targets.length;
  const description = describeTargets(selection, targets);
  const unparsedNote =
    unparsedCount === 0 ? null : `Leaves out ${formatQuantity(unparsedCount, 'parse error')}`;
  const note = selection.kind === 'all' ? unparsedNote : selection.label;

  return (
    <Card>
      <Row hasChevron accessibilityLabel={`Targets: ${description}`} onPress={onChooseTargets}>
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
      <ChoiceRow
        role="switch"
        title="Wildcards"
        subtitle="* means every array item"
        isChecked={expandsWildcards}
        onPress={() => dispatch(updatePatchSetup({ expandsWildcards: !expandsWildcards }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0 },
  value: { flex: 1 },
  text: { textAlign: 'right' },
});
