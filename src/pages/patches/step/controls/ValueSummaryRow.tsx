import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../Components/layout/Row';
import { Text } from '../../../../Components/primitives/Text';
import { JsonText } from '../../../../Components/source/JsonText';
import type { ValueList } from '../../../../engine/fields/types';
import { countValues } from '../../../../engine/recipe/fields/countValues';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { spacing } from '../../../../theme/metrics';
import { formatOccurrences } from '../formatOccurrences';

const MAX_SHOWN_VALUE_COUNT = 6;

type ValueSummaryRowProps = { field: FieldPointer; list: ValueList };

/** The most frequent values of `list`, and how often all of them occur. */
export function ValueSummaryRow({ field, list }: ValueSummaryRowProps): ReactElement {
  const { values, unlistedCount } = list;
  const shownTexts = values.slice(0, MAX_SHOWN_VALUE_COUNT).map(value => value.valueText);
  const isPartial = shownTexts.length < values.length || unlistedCount > 0;
  return (
    <Row>
      <View style={styles.texts}>
        {shownTexts.length > 0 && (
          <JsonText text={shownTexts.join(', ') + (isPartial ? ', …' : '')} />
        )}
        <Text variant="caption" color="textSecondary">
          {formatOccurrences(field, countValues(values) + unlistedCount)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
