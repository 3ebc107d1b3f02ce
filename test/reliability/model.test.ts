import fc from 'fast-check';
import { listClassifiedTargets } from '../../src/database/patchRunRepository';
import { listSnapshotPayloads, readSnapshotReview } from '../../src/database/snapshotRepository';
import { getSchemaPairReference } from '../../src/models/schema';
import { computeSha256 } from '../fakes/createFakeServices';
import { getPropertyParameters } from '../support/getPropertyParameters';
import { readRunHistory } from '../support/runHistorySteps';
import {
  getWorkspace,
  readText,
  readWorkspaceWithHistory,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';
import { MODEL_COMMANDS, type ModelApp } from './modelCommands';
import {
  createSchemaText,
  describeModelScan,
  getModelTargetState,
  type ProjectModel,
  updateResultNames,
} from './projectModel';
import { listIntegrityProblems } from './readStoredState';

// Few distinct values make payloads, snapshots and patch results share their content.
const amountArbitrary = fc.nat(3);
const textArbitrary = amountArbitrary.chain(amount =>
  fc.constantFrom(
    `{"amount":${amount}}`,
    `{\r\n\t"amount": ${amount},\r\n\t"note": "é😀\\u0000"\r\n}\r\n`,
    ` {"amount":${amount}, "id": 9007199254740993 }`,
    `{"amount":${amount}\u0000`,
    '',
  ),
);
const FREQUENT_COMMANDS = [
  'import',
  'importHar',
  'assign',
  'patch',
  'patch',
  'inverse',
  'inverse',
  'restore',
  'replay',
  'replay',
  'scan',
  'accept',
];
const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(MODEL_COMMANDS), ...FREQUENT_COMMANDS),
  index: fc.nat(5),
  amount: amountArbitrary,
  texts: fc.array(textArbitrary, { minLength: 1, maxLength: 3 }),
});

/** Reads the open project in the form of the model, with fingerprints for a patch run's texts. */
async function readProject({ store, projectId }: ModelApp) {
  const database = store.dispatch((_dispatch, _getState, extra) => extra.database);
  const { project, payloads, schemas, snapshots, patchRuns, replay, review } =
    await readWorkspaceWithHistory(store);

  const readMinimum = async (sha256: string) =>
    JSON.parse(await readText(store, sha256)).properties.amount.minimum;
  const readInputs = async (inputPayloads: typeof payloads, schemaPair, { acceptances, note }) => ({
    role: schemaPair.schemaOptions.role,
    baselineMinimum: await readMinimum(schemaPair.baselineSha),
    minimum: await readMinimum(schemaPair.candidateSha),
    acceptances: acceptances.map(({ change, reason, acceptedAt }) => ({
      change: `${change.beforeText} to ${change.afterText}, ${change.role}`,
      reason,
      acceptedAt,
    })),
    note,
    payloads: await Promise.all(
      inputPayloads.map(async ({ id, fileName, sha256, exchange, assignment }) => ({
        id,
        fileName,
        exchange,
        assignment,
        text: await readText(store, sha256),
      })),
    ),
  });
  const readSnapshot = async ({ id: snapshotId, label, outcome, ...schemaPair }) => ({
    label,
    regressionCount: outcome?.verdictCounts.regression ?? null,
    headline: outcome?.headline ?? null,
    ...(await readInputs(
      await listSnapshotPayloads(database, { projectId, snapshotId }),
      schemaPair,
      await readSnapshotReview(database, { projectId, snapshotId }),
    )),
  });
  const readTargets = async ({ id: runId }) =>
    (await listClassifiedTargets(database, { projectId, runId })).map(
      ({ state, target: { payloadId, beforeSha, afterSha = beforeSha } }) => ({
        payloadId,
        state,
        beforeSha,
        afterSha,
      }),
    );

  return {
    ...(await readInputs(payloads, getSchemaPairReference(schemas, project.schemaOptions), review)),
    snapshots: await Promise.all(snapshots.map(readSnapshot)),
    patchRuns: await Promise.all(patchRuns.map(readTargets)),
    pastRuns: (await readRunHistory(store))
      .slice(1)
      .map(({ verdicts }) =>
        verdicts.map(({ payloadId, verdict }) => `${payloadId}: ${verdict}`).sort(),
      ),
    isStale: project.replayStale,
    scan: formatScan(replay?.run.findings.scan),
    verdicts: formatVerdicts(replay?.results),
  };
}

function formatScan(scan) {
  return scan ? `${scan.status}: ${scan.regressionCount ?? scan.checkedCounts.regression}` : null;
}

function formatVerdicts(results) {
  return results?.map(({ fileName, verdict }) => `${fileName}: ${verdict}`).sort() ?? null;
}

function getExpectedProject(model: ProjectModel) {
  const patchRuns = model.patchRuns.map(targets =>
    targets.map(target => ({
      payloadId: target.payloadId,
      state: getModelTargetState(model, target),
      beforeSha: computeSha256(target.beforeText),
      afterSha: computeSha256(target.afterText),
    })),
  );
  const pastRuns = model.pastRuns.map(verdicts =>
    verdicts.map(({ id, verdict }) => `${id}: ${verdict}`).sort(),
  );
  return {
    ...model,
    patchRuns,
    pastRuns,
    verdicts: formatVerdicts(model.verdicts),
    scan: describeModelScan(model),
    headline: undefined,
    replayedSchemas: undefined,
  };
}

test('after each action of a random sequence, the stored project equals the model', async () => {
  const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async commands => {
    const model = {
      payloads: [],
      baselineMinimum: 0,
      minimum: 1,
      role: 'incoming',
      acceptances: [],
      note: '',
      pastRuns: [],
      snapshots: [],
      patchRuns: [],
      isStale: true,
      verdicts: null,
      scan: null,
      headline: null,
      replayedSchemas: null,
    };
    const seed = { baseline: createSchemaText(0), candidate: createSchemaText(1) };
    const app = { ...(await startStoreWithProject(seed)), model };

    for (const { name, index, ...input } of commands) {
      const { requiredList, run } = MODEL_COMMANDS[name];
      const recordCount = requiredList === undefined ? 1 : model[requiredList].length;
      if (recordCount > 0) {
        await run(app, { ...input, index: index % recordCount });
        await waitUntilIdle(app.store);
        updateResultNames(model);
        const { replayStale, outcome } = getWorkspace(app.store).project;
        model.headline = replayStale ? null : (outcome?.headline ?? null);
        expect(await readProject(app)).toEqual(getExpectedProject(model));
        expect(await listIntegrityProblems(app.services)).toEqual([]);
      }
    }
  });

  await fc.assert(property, getPropertyParameters(12));
}, 600_000);
