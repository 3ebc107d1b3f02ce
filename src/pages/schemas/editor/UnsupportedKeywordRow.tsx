import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import type { UnsupportedKeyword } from '../../../engine/schema/types';
import { formatPointerLabel } from '../../../models/labels';
import { spacing } from '../../../theme/metrics';

type UnsupportedKeywordRowProps = {
  entry: UnsupportedKeyword;
  onReveal(pointer: string): void;
  onMark(keyword: string): void;
};

const MAX_KEYWORD_LENGTH = 60;
const MAX_POINTER_LENGTH = 110;

export function UnsupportedKeywordRow({
  entry,
  onReveal,
  onMark,
}: UnsupportedKeywordRowProps): ReactElement {
  const keyword = truncateMiddle(entry.keyword, MAX_KEYWORD_LENGTH);
  const pointer = truncateMiddle(formatPointerLabel(entry.pointer), MAX_POINTER_LENGTH);
  const canMark = entry.remedy === 'annotationKeyword';
  return (
    <>
      <Row
        hasChevron
        accessibilityLabel={`${keyword} at ${pointer}. ${entry.reason}`}
        onPress={() => onReveal(entry.pointer)}
        style={canMark && styles.aboveLink}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{keyword}</Text>
          <Text variant="code" color="textSecondary">
            {formatWrappablePointer(pointer)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {entry.reason}
          </Text>
        </View>
      </Row>
      {canMark && (
        <LinkButton
          label="Mark as annotation"
          accessibilityLabel={`Mark ${keyword} as an annotation`}
          onPress={() => onMark(entry.keyword)}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  aboveLink: { paddingBottom: 0 },
  link: { paddingHorizontal: spacing.lg },
});
