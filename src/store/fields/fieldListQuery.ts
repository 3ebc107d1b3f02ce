import type { FieldLayout } from '../../engine/fields/fieldLayout';
import type { FieldEntryList } from '../../engine/fields/types';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { defineQuery, fetchQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { diffQuery } from '../diff/diffQuery';
import { reducePayloadChunks } from '../payloads/reducePayloadChunks';
import { FIELD_QUERY_OPTIONS } from './fieldBodiesQuery';
import { type BodyVersion, findBody, readBody } from './readBody';

export type BodyFields = FieldEntryList & { layout: FieldLayout };

export const fieldListQuery = defineTrackedQuery(
  'fieldList',
  async (version: BodyVersion, api, reportProgress): Promise<BodyFields> => {
    const { extra, signal } = api;
    const { schemaPair, addresses, payloads } = await readBody(api, version);

    async function surveyPayloads(layout: FieldLayout): Promise<BodyFields> {
      const surveyText = await reducePayloadChunks<string | null>(
        extra,
        { payloads, schemaPair, signal, reportProgress },
        null,
        (workerContext, earlierText, chunk) =>
          runSchemaTask(workerContext, schemaPair, 'addChunkToSurvey', {
            layout,
            surveyText: earlierText,
            payloads: chunk,
          }),
      );
      const input = { layout, surveyText };
      const output = await runSchemaTask(extra, schemaPair, 'listSurveyEntries', input);
      return 'nextLayout' in output ? surveyPayloads(output.nextLayout) : { ...output, layout };
    }

    return surveyPayloads({ addresses, mapPaths: [] });
  },
  FIELD_QUERY_OPTIONS,
);

/** The indexes of the diff's rows, for each of the body's entries. It waits for the diff. */
export const fieldChangesQuery = defineQuery(
  'fieldChanges',
  async (version: BodyVersion, api): Promise<number[][]> => {
    const { schemaPair } = await findBody(api, version);
    const { layout, entries } = await fetchQuery(api.dispatch, fieldListQuery, version);
    await fetchQuery(api.dispatch, diffQuery, schemaPair);
    const fields = entries.map(({ steps }) => ({ steps }));
    return runSchemaTask(api.extra, schemaPair, 'findFieldChanges', { layout, fields });
  },
  FIELD_QUERY_OPTIONS,
);
