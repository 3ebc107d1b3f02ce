import fc from 'fast-check';
import { listClassifiedTargets } from '../../src/database/patchRunRepository';
import { listSnapshotPayloads } from '../../src/database/snapshotRepository';
import { computeSha256 } from '../fakes/createFakeServices';
import { getPropertyParameters } from '../support/getPropertyParameters';
import {
  readText,
  readWorkspaceWithHistory,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';
import { MODEL_COMMANDS, type ModelApp } from './modelCommands';
import {
  createSchemaText,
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
  const { project, payloads, schemas, snapshots, patchRuns, replay } =
    await readWorkspaceWithHistory(store);

  const readInputs = async (inputPayloads: typeof payloads, candidateSha: string, { role }) => ({
    role,
    minimum: JSON.parse(await readText(store, candidateSha)).properties.amount.minimum,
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
  const readSnapshot = async ({ id: snapshotId, label, candidateSha, schemaOptions }) => ({
    label,
    ...(await readInputs(
      await listSnapshotPayloads(database, { projectId, snapshotId }),
      candidateSha,
      schemaOptions,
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
    ...(await readInputs(payloads, schemas.candidate.sha256, project.schemaOptions)),
    snapshots: await Promise.all(snapshots.map(readSnapshot)),
    patchRuns: await Promise.all(patchRuns.map(readTargets)),
    isStale: project.replayStale,
    verdicts: formatVerdicts(replay?.results),
  };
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
  return { ...model, patchRuns, verdicts: formatVerdicts(model.verdicts) };
}

test('after each action of a random sequence, the stored project equals the model', async () => {
  const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async commands => {
    const model = {
      payloads: [],
      minimum: 1,
      role: 'incoming',
      snapshots: [],
      patchRuns: [],
      isStale: true,
      verdicts: null,
    };
    const app = { ...(await startStoreWithProject({ candidate: createSchemaText(1) })), model };

    for (const { name, index, ...input } of commands) {
      const { requiredList, run } = MODEL_COMMANDS[name];
      const recordCount = requiredList === undefined ? 1 : model[requiredList].length;
      if (recordCount > 0) {
        await run(app, { ...input, index: index % recordCount });
        await waitUntilIdle(app.store);
        updateResultNames(model);
        expect(await readProject(app)).toEqual(getExpectedProject(model));
        expect(await listIntegrityProblems(app.services)).toEqual([]);
      }
    }
  });

  await fc.assert(property, getPropertyParameters(12));
}, 600_000);
