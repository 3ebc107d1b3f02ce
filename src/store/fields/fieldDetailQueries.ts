import { readContents } from '../../database/contentRepository';
import type { FieldSchema } from '../../engine/fields/describeFieldSchemas';
import type { FieldLayout } from '../../engine/fields/fieldLayout';
import type { FieldStep, Occurrence, OccurrenceFilter, ValueList } from '../../engine/fields/types';
import { EMPTY_VALUE_LIST } from '../../engine/fields/ValueCounter';
import { getEncodedPayload } from '../../models/payload';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { reducePayloadChunks } from '../payloads/reducePayloadChunks';
import { type BodyVersion, findBody, readBody } from './readBody';

/** Long enough for a look at a payload. A pass that is still running then is aborted. */
const DETAIL_QUERY_OPTIONS = { keepUnusedDataFor: 20 };

/** `layout` is that of `fieldListQuery`. */
type BodyLayout = BodyVersion & { layout: FieldLayout };

type FieldVersion = BodyLayout & { steps: FieldStep[] };

export type PayloadOccurrence = Occurrence & { payloadId: string };

export const fieldSchemasQuery = defineQuery(
  'fieldSchemas',
  async ({ layout, steps, ...version }: FieldVersion, api): Promise<FieldSchema[]> => {
    const { schemaPair } = await findBody(api, version);
    return runSchemaTask(api.extra, schemaPair, 'describeBodyField', { layout, steps });
  },
  DETAIL_QUERY_OPTIONS,
);

export const distinctValuesQuery = defineTrackedQuery(
  'distinctValues',
  async ({ layout, steps, ...version }: FieldVersion, api, reportProgress): Promise<ValueList> => {
    const { schemaPair, payloads } = await readBody(api, version);
    const pass = { payloads, schemaPair, signal: api.signal, reportProgress };
    return reducePayloadChunks(api.extra, pass, EMPTY_VALUE_LIST, (workerContext, list, chunk) =>
      runSchemaTask(workerContext, schemaPair, 'addChunkToFieldValues', {
        layout,
        steps,
        list,
        payloads: chunk,
      }),
    );
  },
  DETAIL_QUERY_OPTIONS,
);

/** Lists the payloads that `filter` selects, in corpus order. */
export const fieldOccurrencesQuery = defineTrackedQuery(
  'fieldOccurrences',
  async (
    { layout, steps, filter, ...version }: FieldVersion & { filter: OccurrenceFilter },
    api,
    reportProgress,
  ): Promise<PayloadOccurrence[]> => {
    const { schemaPair, payloads } = await readBody(api, version);
    const occurrences = await reducePayloadChunks<(Occurrence | null)[]>(
      api.extra,
      { payloads, schemaPair, signal: api.signal, reportProgress },
      [],
      async (workerContext, earlierOccurrences, chunk) => {
        const input = { layout, steps, filter, payloads: chunk };
        return earlierOccurrences.concat(
          await runSchemaTask(workerContext, schemaPair, 'findChunkOccurrences', input),
        );
      },
    );
    return occurrences.flatMap((occurrence, index) =>
      occurrence ? { ...occurrence, payloadId: payloads[index].id } : [],
    );
  },
  DETAIL_QUERY_OPTIONS,
);

/** `path` is null when the saved payload has no value at `pointer`. */
export const fieldPathQuery = defineTrackedQuery(
  'fieldPath',
  async (
    { layout, payloadId, pointer, ...version }: BodyLayout & { payloadId: string; pointer: string },
    api,
  ): Promise<{ path: string | null }> => {
    const { schemaPair, payloads } = await readBody(api, version);
    const payload = payloads.find(({ id }) => id === payloadId);
    if (payload === undefined) {
      return { path: null };
    }
    const [bytes] = await readContents(api.extra.database, [payload.sha256]);
    const input = { layout, pointer, payload: getEncodedPayload({ ...payload, bytes }) };
    return { path: await runSchemaTask(api.extra, schemaPair, 'findFieldPath', input) };
  },
);
