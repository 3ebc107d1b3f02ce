// `npm run bench:runs` measures the same with 20 whole replays, and with real descriptions.
import { randomUUID } from 'node:crypto';
import { buildAddPastRun, readPastRunContents } from '../../src/database/pastRunRepository';
import { LIMITS } from '../../src/models/limits';
import { runReplay } from '../../src/store/replay/runReplay';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { readRunHistory } from '../support/runHistorySteps';
import { startStoreWithProject } from '../support/startStore';

/** Archives 25 runs of a full corpus with the longest verdicts. A change takes 150 bytes. */
async function archiveLargeRuns(changeCount: number, idLength: number) {
  const { store, services, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  await store.dispatch(runReplay({ projectId })).unwrap();
  const [run] = await readRunHistory(store);
  const [recorded] = run.verdicts;
  const verdicts = Array.from({ length: LIMITS.payloadCount }, () => ({
    ...recorded,
    payloadId: randomUUID().padEnd(idLength, '0'),
    verdict: 'still_failing',
    assignmentHash: recorded.textHash,
  }));
  const change = { ...run.breakingChanges[0], field: 'f'.repeat(81), message: 'm'.repeat(23) };
  const contents = { verdicts, breakingChanges: Array(changeCount).fill(change) };
  const database = store.dispatch((_dispatch, _getState, extra) => extra.database);
  const initialSizeBytes = services.sqlDriver.exportFile().length;

  for (let runIndex = 0; runIndex < 25; runIndex += 1) {
    await database.runBatch(buildAddPastRun(projectId, { ...run, id: `${runIndex}` }, contents));
  }
  return {
    growthBytes: services.sqlDriver.exportFile().length - initialSizeBytes,
    storedContents: await readPastRunContents(database, { projectId, runId: '24' }),
  };
}

test.each([
  [1990, 36, 1990],
  [5000, 36, undefined],
  // A package from another tool can have IDs of this length.
  [1990, 128, undefined],
])(
  'runs of %i breaking changes and 2,000 payloads with IDs of length %i take at most 10 MB',
  async (changeCount, idLength, keptCount) => {
    const { growthBytes, storedContents } = await archiveLargeRuns(changeCount, idLength);

    expect(storedContents.verdicts).toHaveLength(2000);
    expect(storedContents.breakingChanges?.length).toBe(keptCount);
    expect(growthBytes).toBeLessThanOrEqual(10_000_000);
  },
);
