import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { Note } from '../../../../Components/layout/Note';
import { Row } from '../../../../Components/layout/Row';
import type { FieldSchema } from '../../../../engine/fields/describeFieldSchemas';
import type { OccurrenceFilter } from '../../../../engine/fields/types';
import { fieldChangesQuery } from '../../../../store/fields/fieldListQuery';
import { QueryErrorState } from '../../../shared/queries/QueryErrorState';
import { type Query, useQuery } from '../../../shared/queries/useQuery';
import { listUsableSides } from '../classifyEntries';
import { EntrySummary, getEntryLabel } from '../EntrySummary';
import { listEntryTags } from '../words/listEntryTags';
import { ChangeSection } from './ChangeSection';
import { describeScope } from './describeScope';
import type { OpenField } from './FieldGate';
import { PresenceSection } from './PresenceSection';
import { SchemaSection } from './SchemaSection';

const UNCOMPARED_TEXT = 'Its changes are not listed until the versions have been compared.';

type FieldOverviewProps = {
  field: OpenField;
  schemasQuery: Query<FieldSchema[]>;
  onShowPayloads(filter: OccurrenceFilter): void;
};

/** Everything about a field but its values. */
export function FieldOverview({
  field,
  schemasQuery,
  onShowPayloads,
}: FieldOverviewProps): ReactElement {
  const { version, body, entry, entryIndex } = field;
  const { statistics } = entry;
  const changes = useQuery(fieldChangesQuery, version);
  const rowIndexes = changes.status === 'ready' ? changes.value[entryIndex] : [];
  const isChanged = rowIndexes.length > 0;
  const tags = listEntryTags(entry, listUsableSides(body), isChanged);
  const summary = { entry, tags, payloadCount: body.payloadIds.length };
  return (
    <>
      <Card>
        <Row accessibilityLabel={getEntryLabel(summary)}>
          <EntrySummary {...summary} />
        </Row>
      </Card>
      <Note text={describeScope(field)} />
      {statistics && (
        <PresenceSection field={field} statistics={statistics} onShowPayloads={onShowPayloads} />
      )}
      {schemasQuery.status === 'error' && (
        <QueryErrorState title="The schemas could not be read" query={schemasQuery} />
      )}
      {schemasQuery.status === 'ready' && (
        <>
          <SchemaSection body={body} schemas={schemasQuery.value} isChanged={isChanged} />
          {changes.status !== 'ready' && <Note text={UNCOMPARED_TEXT} />}
          {isChanged && <ChangeSection rowIndexes={rowIndexes} />}
        </>
      )}
    </>
  );
}
