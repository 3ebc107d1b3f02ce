import { previewRepairs, repairPayloads } from '../../src/store/payloads/repairPayloads';
import { getWorkspace, readPayloadTexts, startStoreWithProject } from '../support/startStore';

const PAYLOADS = {
  'bom.json': '\ufeff{}\r\n',
  'both.json': '\ufeff[1.10, /* Note */]',
  'unquoted.json': '{"url": http://a.example,}',
  'unclosed.json': '// Note\n{',
  'valid.json': '"// Text"',
};

async function selectAllPayloads() {
  const app = await startStoreWithProject({ payloads: PAYLOADS, isReplayed: true });
  const payloadIds = getWorkspace(app.store).payloads.map(payload => payload.id);
  return { ...app, selection: { projectId: app.projectId, payloadIds } };
}

test('only the payloads that parse afterwards are overwritten', async () => {
  const { store, selection } = await selectAllPayloads();

  await store.dispatch(repairPayloads(selection)).unwrap();

  expect(await readPayloadTexts(store)).toEqual({
    ...PAYLOADS,
    'bom.json': '{}\r\n',
    'both.json': '[1.10 ]',
  });
});

test('a payload outside the selection stays unchanged', async () => {
  const { store, projectId } = await selectAllPayloads();
  const { id } = getWorkspace(store).payloads.find(({ fileName }) => fileName === 'bom.json');

  await store.dispatch(repairPayloads({ projectId, payloadIds: [id] })).unwrap();

  expect(await readPayloadTexts(store)).toEqual({ ...PAYLOADS, 'bom.json': '{}\r\n' });
});

test('a repair makes the replay stale', async () => {
  const { store, selection } = await selectAllPayloads();

  await store.dispatch(repairPayloads(selection)).unwrap();

  expect(getWorkspace(store).project.replayStale).toBe(true);
});

test('a preview counts the payloads and stores nothing', async () => {
  const { store, selection } = await selectAllPayloads();

  const preview = await store.dispatch(previewRepairs(selection)).unwrap();

  expect(preview.payloadIds).toHaveLength(2);
  expect(await readPayloadTexts(store)).toEqual(PAYLOADS);
});
