import { discardDrafts } from '../../src/store/drafts/discardDrafts';
import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { savePayload } from '../../src/store/payloads/savePayload';
import { selectDraftText, setDraftText } from '../../src/store/state/draftsSlice';
import { computeSha256 } from '../fakes/createFakeServices';
import {
  getPayloadId,
  getWorkspace,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';
import { observeServices } from './observeServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithDraft() {
  const { store, services, projectId } = await startStoreWithProject({
    payloads: { 'a.json': '1' },
  });
  const payloadId = getPayloadId(store, 'a.json');
  const draft = { projectId, draftKey: `payload:${payloadId}`, text: '2' } as const;
  store.dispatch(setDraftText(draft));
  await waitUntilIdle(store);

  /** Calls `interleave` once the next batch has run, before the app learns that it has. */
  function interleaveWithNextBatch(interleave: () => void) {
    const stopObserving = observeServices(services, async ({ method, run }) => {
      const result = await run();
      if (method === 'runBatch') {
        stopObserving();
        interleave();
      }
      return result;
    });
  }

  return { store, services, projectId, payloadId, draft, interleaveWithNextBatch };
}

test('the draft of a deleted payload is not stored again', async () => {
  const { store, services, projectId, payloadId, interleaveWithNextBatch } = await startWithDraft();
  interleaveWithNextBatch(() => store.dispatch(storeDrafts()));

  await store.dispatch(deletePayloads({ projectId, payloadIds: [payloadId] })).unwrap();
  await store.dispatch(storeDrafts());

  expect(services.sqlDriver.countRows('Draft')).toBe(0);
});

test('text typed during the batch of a save stays as a draft', async () => {
  const { store, projectId, payloadId, draft, interleaveWithNextBatch } = await startWithDraft();
  interleaveWithNextBatch(() => store.dispatch(setDraftText({ ...draft, text: '23' })));

  await store.dispatch(savePayload({ projectId, payloadId, text: '2' })).unwrap();

  expect(selectDraftText(store.getState(), draft)).toBe('23');
});

test('a draft that is discarded and typed again while it is being stored is stored', async () => {
  const { store, services, projectId, draft, interleaveWithNextBatch } = await startWithDraft();
  interleaveWithNextBatch(() => {
    store.dispatch(discardDrafts({ projectId, draftKeys: [draft.draftKey] }));
    store.dispatch(setDraftText(draft));
  });

  await store.dispatch(storeDrafts());
  await store.dispatch(storeDrafts());

  expect(services.sqlDriver.countRows('Draft')).toBe(1);
});

test('during a save, the state never falls back to the old text', async () => {
  const { store, projectId, payloadId, draft } = await startWithDraft();
  const shownShas = new Set();
  store.subscribe(() => {
    const draftText = selectDraftText(store.getState(), draft);
    shownShas.add(draftText ? computeSha256(draftText) : getWorkspace(store).payloads[0].sha256);
  });

  await store.dispatch(savePayload({ projectId, payloadId, text: '2' })).unwrap();

  expect([...shownShas]).toEqual([computeSha256('2')]);
});
