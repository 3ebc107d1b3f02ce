import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { EvidenceError } from '../../engine/replay/types';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { ErrorTitle } from './ErrorTitle';
import { SchemaPointerRow } from './SchemaPointerRow';

type SchemaErrorCardProps = {
  error: EvidenceError;
  onShowSchema(): void;
  style?: StyleProp<ViewStyle>;
};

/** An error that links only to its schema keyword, not to a payload. */
export function SchemaErrorCard({
  error,
  onShowSchema,
  style,
}: SchemaErrorCardProps): ReactElement {
  return (
    <Card style={style}>
      <Row>
        <ErrorTitle error={error} />
      </Row>
      <SchemaPointerRow error={error} onPress={onShowSchema} />
    </Card>
  );
}
