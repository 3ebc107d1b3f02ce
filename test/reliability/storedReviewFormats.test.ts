// The app wrote these files. Users keep such files, so never regenerate them. They also pin the
// identities of changes: with other hashes, every stored acceptance would stop covering its change.
import { runReplay } from '../../src/store/replay/runReplay';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { readChangeStatuses } from '../support/acceptanceSteps';
import { compareLastRuns, readRunHistory } from '../support/runHistorySteps';
import { getWorkspace, readSnapshots } from '../support/startStore';
import { openDatabaseFixture, openPackageFixture } from './openFixture';
import { listIntegrityProblems } from './readStoredState';

describe.each([
  ['version 8 database', () => openDatabaseFixture('version8.sqlite')],
  ['version 5 package', () => openPackageFixture('version5.jsonforge')],
])('a %s', (_format, openFixture) => {
  test('has content that matches every fingerprint', async () => {
    expect(await listIntegrityProblems((await openFixture()).services)).toEqual([]);
  });

  test('gives its note and its reasons', async () => {
    const { acceptances, note } = getWorkspace((await openFixture()).store).review;

    expect(note).toBe('Second review\nfor 東京');
    expect(acceptances.map(({ reason }) => reason)).toEqual(
      Array(4).fill('Announced in “November”'),
    );
  });

  test("has acceptances that match the API's changes", async () => {
    const { store } = await openFixture();

    expect(await readChangeStatuses(store)).toMatchObject({
      'GET /coupons': 'accepted',
      'items[].sku': 'accepted',
      'Customer.email': 'accepted',
      'Order.status': 'accepted',
    });
  });

  test('gives the outcome of a snapshot', async () => {
    const [{ outcome }] = await readSnapshots((await openFixture()).store);

    expect(outcome).toMatchObject({
      kind: 'compatible',
      hasAcceptances: true,
      headline: '1 breaking change, accepted',
      verdictCounts: { regression: 1, stable: 1 },
    });
  });

  test("has a snapshot whose acceptance matches its schema's change", async () => {
    const { store, projectId } = await openFixture();
    const [{ id: snapshotId }] = await readSnapshots(store);

    await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();

    expect(getWorkspace(store).review.note).toBe('First review');
    expect(await readChangeStatuses(store)).toEqual({ amount: 'accepted' });
  });
});

describe('the runs of a version 8 database', () => {
  test('have their outcomes and verdicts', async () => {
    const history = await readRunHistory((await openDatabaseFixture('version8.sqlite')).store);

    expect(history.map(({ outcome, verdicts }) => [outcome.kind, verdicts.length])).toEqual([
      ['needs_review', 10],
      ['compatible', 10],
      ['compatible', 2],
    ]);
  });

  test('can be compared', async () => {
    const comparison = await compareLastRuns((await openDatabaseFixture('version8.sqlite')).store);

    expect(comparison.newRegressions).toHaveLength(3);
    expect(comparison.breakingChanges.added).toHaveLength(3);
  });
});

describe.each(['version1.sqlite', 'version2.sqlite', 'version6.sqlite'])(
  'the run of %s',
  fileName => {
    test('becomes the first entry of the history', async () => {
      const { store, projectId } = await openDatabaseFixture(fileName);
      const { project, replay } = getWorkspace(store);

      await store.dispatch(runReplay({ projectId })).unwrap();

      expect((await readRunHistory(store)).slice(1)).toMatchObject([
        {
          id: replay.run.id,
          outcome: { kind: project.outcome.kind, headline: project.outcome.headline },
          verdicts: replay.results.map(({ payloadId, verdict }) => ({ payloadId, verdict })),
          breakingChanges: null,
        },
      ]);
    });
  },
);

test('a snapshot of version 6 has no outcome and no review', async () => {
  const snapshots = await readSnapshots((await openDatabaseFixture('version6.sqlite')).store);

  expect(snapshots[0]).toMatchObject({ outcome: null, acceptanceCount: 0, hasNote: false });
});
