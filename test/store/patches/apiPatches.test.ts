import { isDryRunCurrent } from '../../../src/pages/patches/dryRun/summarizeDryRun';
import { fetchQuery } from '../../../src/store/core/queries';
import { applyInverse } from '../../../src/store/patches/applyInverse';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { listCurrentResults } from '../../../src/store/patches/listTargets';
import { dryRunTargetQuery } from '../../../src/store/patches/patchQueries';
import { runDryRun } from '../../../src/store/patches/runDryRun';
import { assignPayloads } from '../../../src/store/payloads/assignPayloads';
import { runReplay } from '../../../src/store/replay/runReplay';
import { createSampleApiProject } from '../../../src/store/sample/createSampleProject';
import { openProject } from '../../../src/store/workspace/openProject';
import { getWorkspace, readPatchRuns, startStore } from '../../support/startStore';

/** The request repairs the two order requests of the sample that lack a `sku`. */
async function startSampleApi() {
  const { store } = await startStore();
  const { projectId } = await store.dispatch(createSampleApiProject()).unwrap();
  await store.dispatch(openProject({ projectId })).unwrap();
  const payloadIds = getWorkspace(store)
    .replay.results.filter(result => result.verdict === 'regression')
    .map(result => result.payloadId);
  const patchText = '[{"op":"add","path":"/items/*/sku","value":"MUG-01"}]';
  const request = { projectId, patchText, expandsWildcards: true, payloadIds };
  return { store, projectId, request };
}

test('the sample API has regressions, a recovered response and an unmatched call', async () => {
  const { store } = await startSampleApi();

  expect(getWorkspace(store).replay.run.counts).toMatchObject({
    stable: 17,
    regression: 2,
    recovered: 1,
    unmatched: 1,
  });
});

test('a dry run judges each target by the body that it routes to', async () => {
  const { store, request } = await startSampleApi();

  const { targets } = await store.dispatch(runDryRun(request)).unwrap();

  expect(targets.map(target => target.verdicts)).toEqual([
    { before: 'regression', after: 'stable' },
    { before: 'regression', after: 'stable' },
  ]);
});

test('a dry run gives no verdict to a target that matches no operation', async () => {
  const { store, request } = await startSampleApi();
  const payloadIds = [getWorkspace(store).payloads.at(-1).id];

  const dryRun = await store
    .dispatch(runDryRun({ ...request, patchText: '[]', payloadIds }))
    .unwrap();

  expect(dryRun.targets[0].verdicts).toBeNull();
});

test('the preview of a recipe runs the steps of the body that the target routes to', async () => {
  const { store, request } = await startSampleApi();
  const { projectId, payloadIds } = request;
  const step = {
    kind: 'set',
    field: '/items/*/sku',
    value: '"NEW"',
    route: 'POST /orders request',
  };
  const recipe = { name: 'Migration', steps: [step] };
  const dryRun = await store.dispatch(runDryRun({ projectId, payloadIds, recipe })).unwrap();

  const preview = await fetchQuery(store.dispatch, dryRunTargetQuery, {
    dryRunId: dryRun.id,
    payloadId: request.payloadIds[0],
  });

  expect(preview.resultText).toContain('"NEW"');
});

describe('after its targets are assigned', () => {
  const assignment = { kind: 'component', name: 'Order', messageKind: 'response' } as const;

  test('a dry run is outdated', async () => {
    const { store, request } = await startSampleApi();
    const dryRun = await store.dispatch(runDryRun(request)).unwrap();

    await store.dispatch(assignPayloads({ ...request, assignment })).unwrap();

    const targets = getWorkspace(store).payloads.filter(({ id }) =>
      request.payloadIds.includes(id),
    );
    const { schemaPairKey } = dryRun;
    expect(isDryRunCurrent(dryRun, { request, targets, schemaPairKey })).toBe(false);
  });

  test('their earlier verdicts select no targets', async () => {
    const { store, request } = await startSampleApi();

    await store.dispatch(assignPayloads({ ...request, assignment })).unwrap();

    const verdicts = listCurrentResults(getWorkspace(store)).map(result => result.verdict);
    expect(verdicts).not.toContain('regression');
  });
});

test('the verdict of an operation that fails closed selects no targets', async () => {
  const { store } = await startSampleApi();
  const { payloads, replay } = getWorkspace(store);
  const results = [{ ...replay.results[0], route: { failsClosed: true } }];

  expect(listCurrentResults({ payloads, replay: { ...replay, results } })).toEqual([]);
});

test('a patched payload still routes to its operation', async () => {
  const { store, projectId, request } = await startSampleApi();

  await store.dispatch(applyPatch(request)).unwrap();

  expect(await store.dispatch(runReplay({ projectId })).unwrap()).toMatchObject({ stable: 19 });
});

test('the inverse restores the payloads with their calls', async () => {
  const { store, projectId, request } = await startSampleApi();
  const listPayloads = () =>
    getWorkspace(store).payloads.map(({ sha256, exchange }) => ({ sha256, exchange }));
  const expected = listPayloads();
  await store.dispatch(applyPatch(request)).unwrap();

  await store
    .dispatch(applyInverse({ projectId, runId: (await readPatchRuns(store))[0].id }))
    .unwrap();

  expect(listPayloads()).toEqual(expected);
});
