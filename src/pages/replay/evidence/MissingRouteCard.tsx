import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SchemaPointerRow } from '../../../Components/source/SchemaPointerRow';
import type { EvidenceError } from '../../../engine/replay/types';

type MissingRouteCardProps = { error: EvidenceError; onShowSchema(): void };

/** Says what a description lacks, and links to the operation if it has that much. */
export function MissingRouteCard({ error, onShowSchema }: MissingRouteCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        icon="help-circle-outline"
        title={`The payload ${error.message}`}
        titleVariant="body"
      />
      {error.schemaPointer !== '' && <SchemaPointerRow error={error} onPress={onShowSchema} />}
    </Card>
  );
}
