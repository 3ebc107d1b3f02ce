import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { JsonText } from '../../../Components/source/JsonText';
import { isPayloadData } from '../../../engine/minimalExample/listMarks';
import type { MarkReason, OriginalMark } from '../../../engine/minimalExample/types';
import { formatCount } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';

const REASON_TEXTS: Record<MarkReason, string> = {
  needed: 'No placeholder fails the same way',
  stepLimit: 'Not replaced: the search reached its limit',
  declared: 'A schema declares it, but it may be an ID or an address',
  listed: 'A schema names it, or depends on it',
  generated: 'Its placeholder is the same',
};

/** `fileName` and `exampleText` are of the example that has the mark. */
export type ExampleMark = { mark: OriginalMark; fileName: string; exampleText: string };

type MarkRowProps = ExampleMark & { showsFileName: boolean };

/** Opens the example at the marked value. */
export function MarkRow({
  mark,
  fileName,
  exampleText,
  showsFileName,
}: MarkRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { pointer, part, reason, text, count } = mark;
  const notes = [showsFileName && fileName, part === 'name' && 'A name', REASON_TEXTS[reason]];

  function showValue(): void {
    const source = { text: exampleText };
    dispatch(pushDetail({ kind: 'document', title: fileName, source, reveal: { pointer } }));
  }

  return (
    <Row hasChevron onPress={showValue}>
      {isPayloadData(mark) && <Icon name="alert" color="stillFailing" />}
      <View style={styles.texts}>
        <Text variant="code">{formatWrappablePointer(pointer)}</Text>
        {part === 'contents' ? (
          <Text variant="bodyMedium">{`${formatCount(count)} values or names inside`}</Text>
        ) : (
          <JsonText text={text} />
        )}
        <Text variant="caption" color="textSecondary">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
