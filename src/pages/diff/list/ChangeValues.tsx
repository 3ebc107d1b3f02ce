import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { JsonText } from '../../../Components/source/JsonText';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import { clipText } from '../../../engine/text/clipText';
import { spacing } from '../../../theme/metrics';
import { ABSENT_VALUE_LABEL, formatKeyword } from './describeChange';

const MAX_INLINE_LENGTH = 36;
const MAX_VALUE_LENGTH = 300;
const LABEL_WIDTH = 70;

type ValueProps = { text: string | null; isMuted?: boolean; lineCount?: number };

function Value({ text, isMuted, lineCount }: ValueProps): ReactElement {
  const clippedText = clipText(text ?? ABSENT_VALUE_LABEL, MAX_VALUE_LENGTH);
  if (text === null || isMuted) {
    return (
      <Text variant="code" color="textSecondary" numberOfLines={lineCount}>
        {clippedText}
      </Text>
    );
  }
  return <JsonText text={clippedText} numberOfLines={lineCount} />;
}

function LabeledValue({ label, ...valueProps }: ValueProps & { label: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.labeledValue}>
      <Text variant="caption" color="textSecondary" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.value}>
        <Value lineCount={3} {...valueProps} />
      </View>
    </View>
  );
}

/** Short values share a line. Long ones are stacked and clipped: the schema has them in full. */
export function ChangeValues({ row }: { row: DiffRow }): ReactElement {
  const { beforeText, afterText, enumChange } = row;
  // The values of a replaced keyword name both keywords.
  const keyword = row.replacedKeyword === undefined && (
    <Text variant="code" color="textSecondary">
      {formatKeyword(row)}:
    </Text>
  );

  if ((beforeText?.length ?? 0) + (afterText?.length ?? 0) <= MAX_INLINE_LENGTH) {
    return (
      <View style={styles.inline}>
        {keyword}
        <Value text={beforeText} isMuted />
        <View style={styles.after}>
          <Icon name="arrow-right" size={16} />
          <Value text={afterText} />
        </View>
      </View>
    );
  }
  if (enumChange !== null) {
    const { removedText, addedText } = enumChange;
    return (
      <View style={styles.stack}>
        {keyword}
        <LabeledValue label="Before" text={beforeText} isMuted lineCount={1} />
        <LabeledValue label="After" text={afterText} isMuted lineCount={1} />
        {removedText !== null && <LabeledValue label="Removed" text={removedText} />}
        {addedText !== null && <LabeledValue label="Added" text={addedText} />}
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {keyword}
      <LabeledValue label="Before" text={beforeText} isMuted />
      <LabeledValue label="After" text={afterText} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  after: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  stack: { gap: spacing.xxs },
  labeledValue: { flexDirection: 'row', alignItems: 'baseline' },
  value: { flex: 1 },
});
