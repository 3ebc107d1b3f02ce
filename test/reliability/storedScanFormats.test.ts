// The app wrote these files. Users keep such files, so never regenerate them.
import { runReplay } from '../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../src/store/reports/reportPreviewQuery';
import { acceptFields } from '../support/acceptanceSteps';
import { describeOutcome } from '../support/scanSteps';
import { getWorkspace, readQuery } from '../support/startStore';
import { openDatabaseFixture, openPackageFixture } from './openFixture';

describe('the scan of a version 9 database', () => {
  test('counts after a replay', async () => {
    const app = await openDatabaseFixture('version9.sqlite');

    await app.store.dispatch(runReplay({ projectId: app.projectId })).unwrap();

    expect(describeOutcome(app)).toContain(
      'Already accepted: 1 breaking change and 2 scanned regressions.',
    );
  });

  test("refers to the rows of today's diff", async () => {
    const app = await openDatabaseFixture('version9.sqlite');

    await acceptFields(app.store, ['GET /coupons']);

    expect(describeOutcome(app)).toContain(
      'Already accepted: 2 breaking changes and 3 scanned regressions.',
    );
  });

  test('can be reported', async () => {
    const { store, projectId } = await openDatabaseFixture('version9.sqlite');
    const request = { projectId, format: 'json', filter: { kind: 'all' } };

    const { text } = await readQuery(store, reportPreviewQuery, request);

    expect(JSON.parse(text).scan).toMatchObject({
      fileName: 'März.har',
      counts: { stable: 3, regression: 4, recovered: 1 },
      unmatchedCount: 2,
      skippedCount: 0,
      causes: [{ instancePattern: '/items/*', firstPosition: 1 }, { keyword: 'paths' }],
    });
  });
});

test('a version 6 package gives the regression count of its scan', async () => {
  const app = await openPackageFixture('version6.jsonforge');

  await app.store.dispatch(runReplay({ projectId: app.projectId })).unwrap();

  expect(describeOutcome(app)).toContain(
    'The package left out a scan. That scan found 3 regressions',
  );
});

test('a version 8 database has no scan', async () => {
  expect(getWorkspace((await openDatabaseFixture('version8.sqlite')).store).scan).toBeNull();
});
