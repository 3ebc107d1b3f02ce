import { buildInsertContent } from '../../database/contentRepository';
import { buildInsertPayloads } from '../../database/payloadRepository';
import type { Sides } from '../../engine/schema/comparison/sides';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import { getSchemaPairKey, type SchemaOrigin } from '../../models/schema';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import { selectCapturePayloads } from '../imports/selectCapturePayloads';
import type { FileSelection, ImportSummary } from '../imports/types';
import { type Job, runJob } from '../jobs/runJob';
import { stagePayloads } from '../payloads/preparePayloads';
import { buildNewProject } from '../projects/buildNewProject';
import { chooseProjectName } from '../projects/chooseProjectName';
import { runReplay } from '../replay/runReplay';
import { createSideContent } from '../schemaImport/createSideContent';
import { type ComparedSide, selectComparison } from '../state/comparisonSlice';
import { showProject } from '../state/navigationSlice';
import type { Detail, DetailParams } from '../state/navigationTypes';
import type { SideSource } from '../state/schemaImportTypes';
import {
  selectComparedCaptureOptions,
  selectComparedOptions,
  selectSideMismatch,
} from './comparisonSelectors';

type ReadySchema = { source: SideSource; title: string | null; origin: SchemaOrigin };

type StagedSchema = ReadySchema & { sha256: string };

function getReadySchema(comparedSide: ComparedSide | null): ReadySchema {
  if (comparedSide === null) {
    const reason = 'Choose a baseline and a candidate first.';
    throw new FailureError({ code: 'invalidInput', reason });
  }
  const { origin, content } = comparedSide;
  if (content.status === 'ready') {
    return { source: { text: content.text }, title: content.summary.title, origin };
  }
  if (content.status === 'wholeApi') {
    const { description } = content;
    return { source: { description }, title: description.summary.title, origin };
  }
  const reason =
    content.status === 'failed'
      ? content.failure.problems.join(' ')
      : 'It holds several API descriptions. Choose the one to compare.';
  throw new FailureError({ code: 'invalidFile', fileName: origin.fileName, reason });
}

function suggestProjectName({ title, origin }: ReadySchema): string {
  const stem = origin.fileName.replace(/(?:\.schema)?\.\w+$/, '');
  return sanitizeName(title?.trim() || stem, LIMITS.projectNameLength);
}

/** One side at a time, since each can have 50 MB. */
async function stageSchema(
  context: ThunkContext,
  job: Job,
  schema: ReadySchema,
): Promise<StagedSchema> {
  const content = await createSideContent(context, schema.source);
  job.throwIfCancelled();
  await context.database.runBatch([buildInsertContent(content)]);
  return { ...schema, sha256: content.sha256 };
}

/** Lets the replay use the descriptions as the worker has loaded them. */
async function cacheDescriptions(
  { engineWorker }: ThunkContext,
  { baseline, candidate }: Sides<StagedSchema>,
  schemaOptions: ProjectSchemaOptions,
): Promise<void> {
  if ('description' in baseline.source && 'description' in candidate.source) {
    const shas = { baselineSha: baseline.sha256, candidateSha: candidate.sha256 };
    await engineWorker.runTask('cacheImportedPair', {
      schemaPairKey: getSchemaPairKey({ ...shas, schemaOptions }),
      references: {
        baseline: baseline.source.description.reference,
        candidate: candidate.source.description.reference,
      },
      schemaOptions,
    });
  }
}

/** Only the last batch refers to the staged texts, so no part of the project is visible earlier. */
async function storeProject(
  api: ThunkApi,
  job: Job,
  { projectId, files }: FileSelection,
): Promise<ImportSummary> {
  const { extra, getState } = api;
  const { sides } = selectComparison(getState());
  const options = selectComparedCaptureOptions(getState());
  const baseline = getReadySchema(sides.baseline);
  const candidate = getReadySchema(sides.candidate);
  const mismatch = selectSideMismatch(getState());
  if (mismatch !== null) {
    throw new FailureError({ code: 'invalidInput', reason: mismatch });
  }
  const { payloads, outcome } = await selectCapturePayloads(
    extra,
    job,
    { projectId, files, options },
    chunk => stagePayloads(extra, chunk),
  );
  // The outcome would otherwise read as if these files had been checked.
  if (files.length > 0 && payloads.length === 0) {
    const reason =
      'The chosen files hold no payload that can be replayed. Remove them to compare the schemas alone.';
    throw new FailureError({ code: 'invalidInput', reason });
  }
  const project = {
    id: projectId,
    name: await chooseProjectName(extra.database, suggestProjectName(candidate)),
    schemaOptions: selectComparedOptions(getState()),
  };
  const schemas = {
    baseline: await stageSchema(extra, job, baseline),
    candidate: await stageSchema(extra, job, candidate),
  };
  await cacheDescriptions(extra, schemas, project.schemaOptions);
  await job.commit([
    ...buildNewProject(extra, project, schemas),
    buildInsertPayloads(projectId, payloads),
  ]);
  return outcome;
}

/**
 * Stores the comparison as a project, opens its Replay section, and replays it. With `scanSetup`,
 * the payload file is scanned instead of stored, which leaves the corpus free for examples.
 */
export const compareVersions = createActionThunk(
  'comparison/compareVersions',
  async (scanSetup: DetailParams['scanSetup'] | undefined, api) => {
    const projectId = api.extra.idGenerator.generateId();
    const files = scanSetup ? [] : selectComparison(api.getState()).payloadFiles;
    const { skipGroups } = await runJob(api, { kind: 'createComparison', projectId: null }, job =>
      runWrite(api, () => storeProject(api, job, { projectId, files })),
    );
    // In one action, since the file is deleted as soon as no page refers to it.
    const detail: Detail | undefined = scanSetup && { kind: 'scanSetup', ...scanSetup };
    api.dispatch(showProject({ projectId, section: 'replay', detail }));
    // If this fails, the project is whole and not replayed yet, with Replay one tap away.
    await api.dispatch(runReplay({ projectId })).unwrap().catch(rethrowFailure);
    return { projectId, skipGroups };
  },
);
