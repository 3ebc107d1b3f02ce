import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeLineBreaks } from '../../../../Components/formatters/removeLineBreaks';
import { Icon } from '../../../../Components/primitives/Icon';
import { Text } from '../../../../Components/primitives/Text';
import { JsonText } from '../../../../Components/source/JsonText';
import type { LocatedValue } from '../../../../engine/patch/types';
import type { StepExample } from '../../../../engine/recipe/types';
import { spacing } from '../../../../theme/metrics';

const MAX_SIDE_LENGTH = 80;

function joinValues(values: LocatedValue[]): string {
  return values.map(({ valueText }) => removeLineBreaks(valueText)).join(', ');
}

/** For screen readers. */
export function describeExample({ before, after }: StepExample): string {
  return `${joinValues(before) || 'missing'} becomes ${joinValues(after) || 'removed'}`;
}

function ExampleSide({ text, emptyLabel }: { text: string; emptyLabel: string }): ReactElement {
  return text === '' ? (
    <Text variant="caption" color="textSecondary">
      {emptyLabel}
    </Text>
  ) : (
    <JsonText text={text} maxLength={MAX_SIDE_LENGTH} truncate="tail" />
  );
}

/** A value that only moves is shown once. */
export function StepExampleText({ example }: { example: StepExample }): ReactElement {
  const beforeText = joinValues(example.before);
  const afterText = joinValues(example.after);
  return (
    <View style={styles.example}>
      <ExampleSide text={beforeText} emptyLabel="missing" />
      {afterText !== beforeText && (
        <View style={styles.after}>
          <Icon name="arrow-right" size={14} />
          <ExampleSide text={afterText} emptyLabel="removed" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  after: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
