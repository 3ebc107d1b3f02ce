import type { FieldWording } from '../../../../engine/outline/words/describeSchema';
import { formatFieldWording } from '../../../../engine/outline/words/formatFieldWording';
import { expectationQuery } from '../../../../store/payloadTree/payloadTreeQueries';
import { useQuery } from '../../queries/useQuery';
import type { ParsedSubject } from '../types';

type ExpectationState = { wording: FieldWording | null; summary: string | undefined };

/** What the candidate says about the value at `pointer`, which need not exist yet. */
export function useExpectation(
  { source, schema }: ParsedSubject,
  pointer: string | null,
): ExpectationState {
  const query = useQuery(
    expectationQuery,
    pointer === null ? null : { source, ...schema, pointer },
  );
  if (query.status === 'error') {
    return { wording: null, summary: 'The candidate could not be read' };
  }
  if (query.status === 'loading' || query.value === null) {
    return { wording: null, summary: undefined };
  }
  const { wording } = query.value;
  const summary = wording
    ? `Candidate: ${formatFieldWording(wording)}`
    : 'Not declared in the candidate';
  return { wording, summary };
}
