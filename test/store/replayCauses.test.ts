import { readCausePayloadIds } from '../../src/store/replay/readCausePayloadIds';
import { runReplay } from '../../src/store/replay/runReplay';
import { getPayloadId, getWorkspace, startStoreWithProject } from '../support/startStore';

async function replayProject(seed) {
  const { store, projectId } = await startStoreWithProject(seed);
  await store.dispatch(runReplay({ projectId })).unwrap();
  return { store, projectId, replay: getWorkspace(store).replay };
}

const STILL_FAILING_PROJECT = {
  baseline: '{"required":["id"]}',
  candidate: '{"required":["id"],"properties":{"note":{"maxLength":3}}}',
  payloads: { 'long.json': '{"note":"too long"}', 'short.json': '{"note":"ok"}' },
};

test('only the new errors of payloads that fail both sides are causes', async () => {
  const { replay } = await replayProject(STILL_FAILING_PROJECT);

  expect(replay.causes).toMatchObject([{ instancePattern: '/note', payloadCount: 1 }]);
});

test('a cause selects the payload that fails both sides', async () => {
  const { store, projectId, replay } = await replayProject(STILL_FAILING_PROJECT);
  const query = readCausePayloadIds({ projectId, runId: replay.run.id, cause: replay.causes[0] });

  expect(await store.dispatch(query).unwrap()).toEqual([getPayloadId(store, 'long.json')]);
});

test("a cause after a payload's 200th error is listed", async () => {
  const { replay } = await replayProject({
    candidate: '{"properties":{"list":{"items":false},"total":{"minimum":1}}}',
    payloads: { 'a.json': JSON.stringify({ list: Array(300).fill(0), total: 0 }) },
  });

  expect(replay.causes.map(cause => cause.instancePattern)).toEqual(['/list/*', '/total']);
});

test('a payload has more causes than stored errors', async () => {
  const required = Array.from({ length: 250 }, (_, index) => `p${index}`);

  const { replay } = await replayProject({
    candidate: JSON.stringify({ required }),
    payloads: { 'a.json': '{}' },
  });

  expect(replay.causeCount).toBe(250);
});

test('a candidate that fails closed has no causes', async () => {
  const { replay } = await replayProject({
    candidate: '{"unknown":1}',
    payloads: { 'a.json': '{}' },
  });

  expect(replay.causes).toEqual([]);
});
