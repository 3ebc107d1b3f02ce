import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { Body } from '../../engine/fields/groupPayloadsByBody';
import { getPayloadAddress, isValidJson } from '../../models/payload';
import type { SchemaPairReference } from '../../models/schema';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';

/** A return to Fields, or from a field's page, should not count again. */
export const FIELD_QUERY_OPTIONS = { keepUnusedDataFor: 300 };

/** `inputRevision` increases with each change of the payloads or the schemas. */
export type CorpusVersion = { projectId: string; inputRevision: number };

export type FieldBody = Omit<Body, 'payloadIndexes'> & {
  schemaPair: SchemaPairReference;
  /** Those that parse. */
  payloadIds: string[];
  parseErrorCount: number;
};

/** Lists the bodies that have payloads, starting with those that have the most. */
export const fieldBodiesQuery = defineTrackedQuery(
  'fieldBodies',
  async ({ projectId }: CorpusVersion, { extra }): Promise<FieldBody[]> => {
    const schemaPair = await readCurrentSchemaPairReference(extra.database, projectId);
    const payloads = await listPayloads(extra.database, projectId);
    const addresses = payloads.map(getPayloadAddress);
    const bodies = await runSchemaTask(extra, schemaPair, 'listBodies', { addresses });
    return bodies
      .map(({ payloadIndexes, ...body }) => {
        const validPayloads = payloadIndexes.map(index => payloads[index]).filter(isValidJson);
        return {
          ...body,
          schemaPair,
          payloadIds: validPayloads.map(({ id }) => id),
          parseErrorCount: payloadIndexes.length - validPayloads.length,
        };
      })
      .sort((left, right) => right.payloadIds.length - left.payloadIds.length);
  },
  FIELD_QUERY_OPTIONS,
);
