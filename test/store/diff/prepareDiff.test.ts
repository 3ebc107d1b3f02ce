import { getSchemaPairKey, getSchemaPairReference } from '../../../src/models/schema';
import { diffQuery } from '../../../src/store/diff/diffQuery';
import { cancelDiff, resumeDiff, selectDiffProgress } from '../../../src/store/state/diffSlice';
import { clearBoundedCaches } from '../../../src/worker/createBoundedCache';
import { SHOP_API } from '../../support/replayApiFixtures';
import { getWorkspace, readQuery, startStoreWithProject } from '../../support/startStore';

async function startShopStore() {
  const { baseline, candidate } = SHOP_API;
  const { store, services } = await startStoreWithProject({ baseline, candidate });
  const { schemas, project } = getWorkspace(store);
  const reference = getSchemaPairReference(schemas, project.schemaOptions);
  const schemaPairKey = getSchemaPairKey(reference);
  const getProgress = () => selectDiffProgress(store.getState(), schemaPairKey);
  const readDiff = () => readQuery(store, diffQuery, reference);
  return { store, services, schemaPairKey, getProgress, readDiff };
}

/** Cancels the comparison once it has reported three steps. `failure` is what it rejects with. */
async function cancelShopDiff() {
  const started = await startShopStore();
  const { store, schemaPairKey, getProgress, readDiff } = started;
  const unsubscribe = store.subscribe(() => {
    if (getProgress().completedCount === 3) {
      unsubscribe();
      store.dispatch(cancelDiff(schemaPairKey));
    }
  });
  return { ...started, failure: await readDiff().catch(failure => failure) };
}

// A pair that the worker has compared takes one step.
beforeEach(clearBoundedCaches);

test('the comparison of an API reports each step out of one total', async () => {
  const { store, getProgress, readDiff } = await startShopStore();
  const reports = new Set();
  store.subscribe(() => getProgress().totalCount > 0 && reports.add(getProgress()));

  await readDiff();

  expect(Array.from(reports)).toEqual(
    Array.from({ length: 14 }, (_, index) => ({ completedCount: index + 1, totalCount: 15 })),
  );
});

describe('a comparison that is cancelled between two steps', () => {
  test('rejects as cancelled', async () => {
    const { failure } = await cancelShopDiff();

    expect(failure).toMatchObject({ code: 'cancelled' });
  });

  test('reports no further step', async () => {
    const { getProgress } = await cancelShopDiff();

    expect(getProgress().completedCount).toBe(3);
  });

  test('lists every change when it is started again', async () => {
    const { store, readDiff } = await cancelShopDiff();
    store.dispatch(resumeDiff());

    const { rows } = await readDiff();

    expect(rows.map(row => row.field)).toEqual([
      'Description',
      'GET /coupons',
      'items[].sku',
      'Customer.email',
      'Order.status',
    ]);
  });
});
