import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { EvidenceError } from '../../engine/replay/types';
import { formatLongPointer, formatWrappablePointer } from '../formatters/formatLongPointer';
import { Row } from '../layout/Row';
import { Text } from '../primitives/Text';

type SchemaPointerRowProps = {
  error: Pick<EvidenceError, 'side' | 'schemaPointer'>;
  onPress(): void;
};

export function SchemaPointerRow({ error, onPress }: SchemaPointerRowProps): ReactElement {
  const pointer = formatLongPointer(error.schemaPointer);
  return (
    <Row accessibilityLabel={`Show ${pointer} in the ${error.side}`} hasChevron onPress={onPress}>
      <Text variant="code" color="textSecondary" style={styles.pointer}>
        {formatWrappablePointer(error.schemaPointer)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ pointer: { flex: 1, fontSize: 12, lineHeight: 18 } });
