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

export type FieldBodyList = {
  /** Those with the most payloads come first, and the payloads that match no operation last. */
  bodies: FieldBody[];
  /** Counts the requests and responses of an API that have no payload that parses. */
  unseenBodyCount: number;
};

function compareBodies(left: FieldBody, right: FieldBody): number {
  return (
    Number(left.route === null) - Number(right.route === null) ||
    right.payloadIds.length - left.payloadIds.length
  );
}

export const fieldBodiesQuery = defineTrackedQuery(
  'fieldBodies',
  async ({ projectId }: CorpusVersion, { extra }): Promise<FieldBodyList> => {
    const schemaPair = await readCurrentSchemaPairReference(extra.database, projectId);
    const payloads = await listPayloads(extra.database, projectId);
    const addresses = payloads.map(getPayloadAddress);
    const groups = await runSchemaTask(extra, schemaPair, 'listBodies', { addresses });
    const unseenBodyCount = await runSchemaTask(extra, schemaPair, 'countBodiesWithoutPayloads', {
      addresses: payloads.filter(isValidJson).map(getPayloadAddress),
    });
    const bodies = groups
      .map(({ payloadIndexes, ...body }) => {
        const validPayloads = payloadIndexes.map(index => payloads[index]).filter(isValidJson);
        return {
          ...body,
          schemaPair,
          payloadIds: validPayloads.map(({ id }) => id),
          parseErrorCount: payloadIndexes.length - validPayloads.length,
        };
      })
      .sort(compareBodies);
    return { bodies, unseenBodyCount };
  },
  FIELD_QUERY_OPTIONS,
);
