import { addMapsToLayout, type FieldLayout } from '../../engine/fields/fieldLayout';
import type { FieldEntryList, FieldSurvey } from '../../engine/fields/types';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { defineQuery, fetchQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { diffQuery } from '../diff/diffQuery';
import { FIELD_QUERY_OPTIONS } from './fieldBodiesQuery';
import { type BodyVersion, readBody, readEncodedChunks } from './readBody';

export type BodyFields = FieldEntryList & { layout: FieldLayout };

export const fieldListQuery = defineTrackedQuery(
  'fieldList',
  async (version: BodyVersion, api, reportProgress): Promise<BodyFields> => {
    const { extra } = api;
    const { schemaPair, addresses, payloads } = await readBody(api, version);

    async function surveyPayloads(layout: FieldLayout): Promise<BodyFields> {
      let survey: FieldSurvey = [];
      for await (const chunk of readEncodedChunks(extra, payloads, reportProgress)) {
        const input = { layout, survey, payloads: chunk };
        survey = await runSchemaTask(extra, schemaPair, 'addChunkToSurvey', input);
      }
      const nextLayout = addMapsToLayout(layout, survey);
      if (nextLayout !== null) {
        return surveyPayloads(nextLayout);
      }
      const list = await runSchemaTask(extra, schemaPair, 'listSurveyEntries', { layout, survey });
      return { ...list, layout };
    }

    return surveyPayloads({ addresses, mapPaths: [] });
  },
  FIELD_QUERY_OPTIONS,
);

/** The indexes of the diff's rows, for each of the body's entries. It waits for the diff. */
export const fieldChangesQuery = defineQuery(
  'fieldChanges',
  async (version: BodyVersion, api): Promise<number[][]> => {
    const { schemaPair } = await readBody(api, version);
    const { layout, entries } = await fetchQuery(api.dispatch, fieldListQuery, version);
    await fetchQuery(api.dispatch, diffQuery, schemaPair);
    const fields = entries.map(({ steps }) => ({ steps }));
    return runSchemaTask(api.extra, schemaPair, 'findFieldChanges', { layout, fields });
  },
  FIELD_QUERY_OPTIONS,
);
