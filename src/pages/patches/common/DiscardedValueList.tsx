import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import type { DiscardSummary } from '../../../models/recipePreview';
import { spacing } from '../../../theme/metrics';
import { InlineValue } from './InlineValue';

/** How many values a patch or a recipe would discard, and the first few. */
export function DiscardedValueList({ summary }: { summary: DiscardSummary }): ReactElement {
  const { count, payloadCount, examples } = summary;
  return (
    <Card>
      <ListRow
        icon="trash-can-outline"
        iconColor="stillFailing"
        title={`${formatQuantity(count, 'value')} would be discarded`}
        subtitle={`In ${formatQuantity(payloadCount, 'payload')}. The inverse keeps ${count === 1 ? 'it' : 'them'}.`}
      />
      {examples.map(({ pointer, valueText }, index) => (
        <Row key={index} style={styles.example}>
          <Text variant="code">{formatWrappablePointer(pointer)}</Text>
          <InlineValue valueText={valueText} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  example: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
});
