import {
  type FieldBody,
  type FieldBodyList,
  fieldBodiesQuery,
} from '../../../store/fields/fieldBodiesQuery';
import { type BodyFields, fieldListQuery } from '../../../store/fields/fieldListQuery';
import type { BodyVersion } from '../../../store/fields/readBody';
import { inputRevisionQuery } from '../../../store/recipes/recipePreviewQuery';
import type { PendingTexts } from '../../shared/queries/PendingQueryState';
import { useQuery } from '../../shared/queries/useQuery';
import { type TrackedQuery, useTrackedQuery } from '../../shared/queries/useTrackedQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';

export const COUNTING_TEXTS: PendingTexts = {
  loading: 'Counting fields',
  cancelledTitle: 'Counting cancelled',
  restart: 'Count fields',
  errorTitle: 'The fields could not be counted',
};

const NO_BODIES: FieldBodyList = { bodies: [], unseenBodyCount: 0 };

export type SurveyedBody = { version: BodyVersion; body: FieldBody; fields: BodyFields };

export type BodyFieldsState = FieldBodyList & {
  /** Undefined until the bodies are known, and when none is selected. */
  body: FieldBody | undefined;
  /** The query that has yet to deliver, or has failed. */
  pendingQuery: TrackedQuery<unknown> | null;
  surveyed: SurveyedBody | null;
};

/** Counts the fields of the body that `selectBody` returns. */
export function useBodyFields(
  selectBody: (bodies: FieldBody[]) => FieldBody | undefined,
): BodyFieldsState {
  const projectId = useProjectId();
  const revision = useQuery(inputRevisionQuery, projectId);
  const corpus = revision.status === 'ready' ? { projectId, inputRevision: revision.value } : null;
  const bodiesQuery = useTrackedQuery(fieldBodiesQuery, corpus);
  const bodyList = bodiesQuery.status === 'ready' ? bodiesQuery.value : NO_BODIES;
  const body = selectBody(bodyList.bodies);
  const version = corpus && body ? { ...corpus, bodyKey: body.key } : null;
  const fieldsQuery = useTrackedQuery(fieldListQuery, version);

  const state = { ...bodyList, body, pendingQuery: null, surveyed: null };
  if (bodiesQuery.status !== 'ready') {
    const pendingQuery =
      revision.status === 'error' ? { ...bodiesQuery, ...revision } : bodiesQuery;
    return { ...state, pendingQuery };
  }
  if (version === null || body === undefined) {
    return state;
  }
  return fieldsQuery.status === 'ready'
    ? { ...state, surveyed: { version, body, fields: fieldsQuery.value } }
    : { ...state, pendingQuery: fieldsQuery };
}
