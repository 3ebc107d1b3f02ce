import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { removeLineBreaks } from '../../../Components/formatters/removeLineBreaks';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { OperationRecord } from '../../../engine/patch/types';
import { formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel } from '../../../models/labels';
import type { OperationSummary } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import type { SourceKind } from './describeSource';
import { InlineValue } from './InlineValue';

function OperationRow({
  record,
  kind,
}: {
  record: OperationRecord;
  kind: SourceKind;
}): ReactElement {
  const { index, op, path, from, preState } = record;
  const pointers = from === null ? [path] : [from, path];
  const number = kind === 'patch' ? index : index + 1;
  const valueText = preState.kind === 'value' ? removeLineBreaks(preState.text) : null;
  return (
    <Row
      accessibilityLabel={`${kind === 'patch' ? 'Operation' : 'Step'} ${number}, ${op} ${pointers.map(formatPointerLabel).join(' to ')}, was ${valueText ?? 'absent'}`}
      style={styles.row}
    >
      <View style={styles.name}>
        <Text variant="code" color="textSecondary">
          {number}
        </Text>
        <Tag label={op} tone="accent" />
      </View>
      <View style={styles.details}>
        <Text variant="code">{pointers.map(formatWrappablePointer).join(' → ')}</Text>
        <Text variant="caption" color="textSecondary">
          was
          {valueText === null ? ' absent' : <InlineValue valueText={` ${valueText}`} />}
        </Text>
      </View>
    </Row>
  );
}

/** The operations that ran on one payload, each with what its path held before. */
export function OperationList({
  summary,
  kind,
}: {
  summary: OperationSummary;
  kind: SourceKind;
}): ReactElement {
  const { records, totalCount } = summary;
  const omittedCount = totalCount - records.length;
  const note =
    totalCount === 0
      ? `No ${kind === 'patch' ? 'operation' : 'step'} applies to this payload.`
      : `and ${formatQuantity(omittedCount, 'more operation')}`;
  return (
    <Card>
      {records.map((record, recordIndex) => (
        <OperationRow key={recordIndex} record={record} kind={kind} />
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
