import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { SeenValue, ValueList } from '../../engine/fields/types';
import { EMPTY_VALUE_LIST } from '../../engine/fields/ValueCounter';
import type { ValueSource } from '../../engine/recipe/fields/addPayloadsToValues';
import type { FieldDeclaration, FieldList, MissingField } from '../../engine/recipe/fields/types';
import type { RecipeStep } from '../../engine/recipe/types';
import { getPayloadAddress, type Payload } from '../../models/payload';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { listTargets } from '../patches/listTargets';
import { reducePayloadChunks } from '../payloads/reducePayloadChunks';
import type { TargetSelection } from '../state/patchTypes';

/** The payloads that one step sees. `inputRevision` is as for `recipePreviewQuery`. */
export type StepInput = {
  projectId: string;
  inputRevision: number;
  selection: TargetSelection;
  earlierSteps: RecipeStep[];
  route: string | null;
};

export type StepFields = FieldList & {
  missingFields: MissingField[];
  areMissingFieldsTruncated: boolean;
  /** The bodies of all targets, whatever `route` is. Empty unless the project is an API project. */
  routes: { label: string; payloadCount: number }[];
};

export type FieldValues = ValueList & FieldDeclaration;

type Targets = {
  schemaPair: SchemaPairReference;
  /** Those of `route`. */
  payloads: Payload[];
  routes: StepFields['routes'];
};

async function readTargets(context: ThunkContext, input: StepInput): Promise<Targets> {
  const { projectId, selection, route } = input;
  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const targets = listTargets(await listPayloads(context.database, projectId), selection);
  const addresses = targets.map(getPayloadAddress);
  const labels = await runSchemaTask(context, schemaPair, 'listRouteLabels', { addresses });
  const payloadCounts = new Map<string, number>();
  for (const label of labels.filter(label => label !== null)) {
    payloadCounts.set(label, (payloadCounts.get(label) ?? 0) + 1);
  }
  return {
    schemaPair,
    payloads: targets.filter((_payload, index) => route === null || labels[index] === route),
    routes: Array.from(payloadCounts, ([label, payloadCount]) => ({ label, payloadCount })),
  };
}

export const stepFieldsQuery = defineQuery('stepFields', (input: StepInput, { extra, signal }) =>
  extra.cleanupLock.holdWhile(async (): Promise<StepFields> => {
    const { schemaPair, payloads, routes } = await readTargets(extra, input);
    const { earlierSteps } = input;
    const surveyText = await reducePayloadChunks<string | null>(
      extra,
      { payloads, schemaPair, signal },
      null,
      (workerContext, earlierText, chunk) =>
        runSchemaTask(workerContext, schemaPair, 'addChunkToFields', {
          surveyText: earlierText,
          earlierSteps,
          payloads: chunk,
        }),
    );
    const { list, missing } = await runSchemaTask(extra, schemaPair, 'summarizeStepFields', {
      addresses: payloads.map(getPayloadAddress),
      surveyText,
    });
    const { missingFields, isTruncated } = missing;
    return { ...list, missingFields, areMissingFieldsTruncated: isTruncated, routes };
  }),
);

export const fieldValuesQuery = defineQuery(
  'fieldValues',
  ({ source, ...input }: StepInput & { source: ValueSource }, { extra, signal }) =>
    extra.cleanupLock.holdWhile(async (): Promise<FieldValues> => {
      const { schemaPair, payloads } = await readTargets(extra, input);
      const { earlierSteps } = input;
      const list = await reducePayloadChunks(
        extra,
        { payloads, schemaPair, signal },
        EMPTY_VALUE_LIST,
        (workerContext, earlierList, chunk) =>
          runSchemaTask(workerContext, schemaPair, 'addChunkToValues', {
            list: earlierList,
            source,
            earlierSteps,
            payloads: chunk,
          }),
      );
      const declaration = await runSchemaTask(extra, schemaPair, 'describeCandidateField', {
        addresses: payloads.map(getPayloadAddress),
        field: source.field,
      });
      return { ...list, ...declaration };
    }),
);

export const readableDatesQuery = defineQuery('readableDates', (values: SeenValue[], { extra }) =>
  extra.engineWorker.runTask('countReadableDates', values),
);
