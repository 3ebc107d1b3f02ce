import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { JsonText } from '../../../Components/source/JsonText';
import type { OperationRecord } from '../../../engine/patch/types';
import { formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel } from '../../../models/labels';
import type { OperationSummary } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';

const MAX_PRE_STATE_LENGTH = 160;

function OperationRow({ record }: { record: OperationRecord }): ReactElement {
  const { index, op, path, from, preState } = record;
  const pointers = from === null ? [path] : [from, path];
  // JSON has line breaks only between tokens, so this changes no value.
  const valueText = preState.kind === 'value' ? preState.text.replace(/\s*[\r\n]\s*/g, ' ') : null;
  return (
    <Row
      accessibilityLabel={`Operation ${index}, ${op} ${pointers.map(formatPointerLabel).join(' to ')}, was ${valueText ?? 'absent'}`}
      style={styles.row}
    >
      <View style={styles.name}>
        <Text variant="code" color="textSecondary">
          {index}
        </Text>
        <Tag label={op} tone="accent" />
      </View>
      <View style={styles.details}>
        <Text variant="code">{pointers.map(formatWrappablePointer).join(' → ')}</Text>
        <Text variant="caption" color="textSecondary">
          was
          {valueText === null ? (
            ' absent'
          ) : (
            <JsonText text={` ${valueText}`} maxLength={MAX_PRE_STATE_LENGTH} />
          )}
        </Text>
      </View>
    </Row>
  );
}

/** The operations that ran on one payload, each with what its path held before. */
export function OperationList({ summary }: { summary: OperationSummary }): ReactElement {
  const { records, totalCount } = summary;
  const omittedCount = totalCount - records.length;
  const note =
    totalCount === 0
      ? 'No operation applies to this payload.'
      : `and ${formatQuantity(omittedCount, 'more operation')}`;
  return (
    <Card>
      {records.map((record, recordIndex) => (
        <OperationRow key={recordIndex} record={record} />
      ))}
      {(totalCount === 0 || omittedCount > 0) && (
        <Row>
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 1,
  },
});
