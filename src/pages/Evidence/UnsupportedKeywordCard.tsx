import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '../../Components/Card';
import { Row } from '../../Components/Row';
import type { EvidenceError } from '../../engine/replay/types';
import { ErrorTitle } from './ErrorTitle';
import { SchemaPointerRow } from './SchemaPointerRow';

type UnsupportedKeywordCardProps = {
  error: EvidenceError;
  onShowSchema(): void;
  style?: StyleProp<ViewStyle>;
};

/** An error of a side that fails closed. The payload is not at fault, so only the schema is linked. */
export function UnsupportedKeywordCard({
  error,
  onShowSchema,
  style,
}: UnsupportedKeywordCardProps): ReactElement {
  return (
    <Card style={style}>
      <Row>
        <ErrorTitle error={error} />
      </Row>
      <SchemaPointerRow error={error} onPress={onShowSchema} />
    </Card>
  );
}
