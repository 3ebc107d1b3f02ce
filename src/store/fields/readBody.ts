import { listPayloads } from '../../database/payloadRepository';
import { isValidJson, type Payload } from '../../models/payload';
import { fetchQuery } from '../core/queries';
import type { ThunkApi } from '../core/types';
import { type CorpusVersion, type FieldBody, fieldBodiesQuery } from './fieldBodiesQuery';

export type BodyVersion = CorpusVersion & { bodyKey: string };

export async function findBody(
  { dispatch }: ThunkApi,
  { projectId, inputRevision, bodyKey }: BodyVersion,
): Promise<FieldBody> {
  const { bodies } = await fetchQuery(dispatch, fieldBodiesQuery, { projectId, inputRevision });
  const body = bodies.find(({ key }) => key === bodyKey);
  if (body === undefined) {
    throw new Error(`no body has bodyKey "${bodyKey}" at inputRevision ${inputRevision}`);
  }
  return body;
}

/** Returns the body with the rows of its payloads. */
export async function readBody(
  api: ThunkApi,
  version: BodyVersion,
): Promise<FieldBody & { payloads: Payload[] }> {
  const body = await findBody(api, version);
  const payloadIds = new Set(body.payloadIds);
  // A payload may have been edited since `inputRevision`.
  const payloads = (await listPayloads(api.extra.database, version.projectId)).filter(
    payload => payloadIds.has(payload.id) && isValidJson(payload),
  );
  return { ...body, payloads };
}
