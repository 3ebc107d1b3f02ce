import type { ReactElement } from 'react';
import { EmptyState } from '../../../../Components/feedback/EmptyState';
import { formatLongPointer } from '../../../../Components/formatters/formatLongPointer';
import type { FieldEntry } from '../../../../engine/fields/types';
import { fieldPathQuery } from '../../../../store/fields/fieldDetailQueries';
import type { FieldTarget } from '../../../../store/state/navigationTypes';
import { DetailFrame } from '../../../shared/frames/DetailFrame';
import { PendingQueryState } from '../../../shared/queries/PendingQueryState';
import { useTrackedQuery } from '../../../shared/queries/useTrackedQuery';
import { COUNTING_TEXTS, type SurveyedBody, useBodyFields } from '../useBodyFields';
import { formatFieldPath } from '../words/formatFieldPath';

export type OpenField = SurveyedBody & { entry: FieldEntry; entryIndex: number };

type FieldGateProps = { target: FieldTarget; children(field: OpenField): ReactElement };

function explainMissingField(target: FieldTarget, surveyed: SurveyedBody | null): string {
  if (surveyed?.fields.areSeenFieldsTruncated) {
    return 'It is not among the fields that were counted. The payloads have too many to count all.';
  }
  return 'path' in target
    ? 'The payloads and the schemas no longer have it.'
    : 'Fields are counted in saved payloads that parse. Save this payload to include it.';
}

/** Renders a detail once its field has been counted, and until then the state of the count. */
export function FieldGate({ target, children }: FieldGateProps): ReactElement {
  const { pendingQuery, surveyed } = useBodyFields(bodies =>
    bodies.find(({ key, payloadIds }) =>
      'path' in target ? key === target.bodyKey : payloadIds.includes(target.payloadId),
    ),
  );
  const location =
    surveyed && 'pointer' in target
      ? { ...surveyed.version, layout: surveyed.fields.layout, ...target }
      : null;
  const pathQuery = useTrackedQuery(fieldPathQuery, location);
  const locatedPath = pathQuery.status === 'ready' ? pathQuery.value.path : null;
  const path = 'path' in target ? target.path : locatedPath;
  const entryIndex = surveyed?.fields.entries.findIndex(entry => entry.path === path) ?? -1;
  if (surveyed !== null && entryIndex !== -1) {
    return children({ ...surveyed, entry: surveyed.fields.entries[entryIndex], entryIndex });
  }

  const query = location !== null && pathQuery.status !== 'ready' ? pathQuery : pendingQuery;
  return (
    <DetailFrame
      title={'path' in target ? formatFieldPath(target.path) : formatLongPointer(target.pointer)}
    >
      {query === null ? (
        <EmptyState
          icon="help-circle-outline"
          tone="neutral"
          title="Field not found"
          message={explainMissingField(target, surveyed)}
        />
      ) : (
        <PendingQueryState query={query} texts={COUNTING_TEXTS} />
      )}
    </DetailFrame>
  );
}
