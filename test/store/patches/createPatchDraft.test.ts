import { MAX_CHUNK_ITEMS } from '../../../src/models/chunks';
import { applyPatch as applyRequest } from '../../../src/store/patches/applyPatch';
import { createPatchDraft } from '../../../src/store/patches/createPatchDraft';
import { savePayload } from '../../../src/store/payloads/savePayload';
import { runReplay } from '../../../src/store/replay/runReplay';
import { getWorkspace, readPayloadTexts } from '../../support/startStore';
import { startPatchHarness } from './patchHarness';

async function startReplayedProject() {
  const harness = await startPatchHarness({
    candidate: '{"items":{"required":["sku"],"properties":{"sku":{"default":"-"}}}}',
    payloads: { a: '[{"sku":"A"},{}]', b: '[{},{"sku":"B"}]', valid: '[{"sku":"C"}]' },
  });
  const { store, projectId } = harness;
  await store.dispatch(runReplay({ projectId })).unwrap();
  const source = { kind: 'cause', cause: getWorkspace(store).replay.causes[0] } as const;
  return {
    ...harness,
    createDraft: () => store.dispatch(createPatchDraft({ projectId, source })).unwrap(),
  };
}

test('a draft for a cause repairs items at different indices and keeps the valid ones', async () => {
  const { store, createDraft, applyPatch } = await startReplayedProject();

  await applyPatch(JSON.parse((await createDraft()).proposal.draft.patchText), true);

  expect(await readPayloadTexts(store)).toEqual({
    a: '[{"sku":"A"},{"sku":"-"}]',
    b: '[{"sku":"-"},{"sku":"B"}]',
    valid: '[{"sku":"C"}]',
  });
});

test('a draft for a cause targets the payloads that have it', async () => {
  const { createDraft } = await startReplayedProject();

  expect((await createDraft()).payloadIds).toEqual(['a', 'b']);
});

test('a payload that was edited after the replay is not a target', async () => {
  const { store, projectId, createDraft } = await startReplayedProject();
  await store.dispatch(savePayload({ projectId, payloadId: 'a', text: '[]' }));

  expect((await createDraft()).payloadIds).toEqual(['b']);
});

test('a draft renames a respelled member of the last payload instead of adding a default', async () => {
  const emptyPayloads = Array.from({ length: MAX_CHUNK_ITEMS + 1 }, (_, index) => [
    `a${index}`,
    '{}',
  ]);
  const { store, projectId } = await startPatchHarness({
    baseline: '{"type":"object"}',
    candidate: '{"required":["currency"],"properties":{"currency":{"default":"USD"}}}',
    payloads: { ...Object.fromEntries(emptyPayloads), respelled: '{"Currency":"EUR"}' },
  });
  await store.dispatch(runReplay({ projectId })).unwrap();
  const source = { kind: 'cause', cause: getWorkspace(store).replay.causes[0] } as const;

  const { proposal } = await store.dispatch(createPatchDraft({ projectId, source })).unwrap();

  expect(proposal.draft.fix).toEqual({ op: 'move', from: '/Currency', path: '/currency' });
});

test('drafts migrate payloads that fail both sides, one cause after another', async () => {
  const createSchema = (properties: object) =>
    JSON.stringify({ properties, required: Object.keys(properties), additionalProperties: false });
  const { store, projectId } = await startPatchHarness({
    baseline: createSchema({ id: {}, user_id: {}, status: { enum: ['canceled', 'new'] } }),
    candidate: createSchema({
      id: {},
      userId: {},
      status: { enum: ['cancelled', 'new'] },
      currency: { default: 'USD' },
    }),
    payloads: {
      regression: '{"id":1,"user_id":7,"status":"canceled"}',
      withoutId: '{"user_id":8,"status":"canceled"}',
    },
  });
  async function replayCauses() {
    await store.dispatch(runReplay({ projectId })).unwrap();
    return getWorkspace(store).replay.causes;
  }

  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    const source = { kind: 'cause', cause: (await replayCauses())[0] } as const;
    const draft = await store.dispatch(createPatchDraft({ projectId, source })).unwrap();
    const request = { projectId, payloadIds: draft.payloadIds, expandsWildcards: false };
    await store.dispatch(applyRequest({ ...request, ...draft.proposal.draft })).unwrap();
  }

  expect(await replayCauses()).toEqual([]);
  expect(await readPayloadTexts(store)).toEqual({
    regression: '{"id":1,"userId":7,"status":"cancelled","currency":"USD"}',
    withoutId: '{"userId":8,"status":"cancelled","currency":"USD"}',
  });
});
