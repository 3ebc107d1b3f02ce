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

  await applyPatch(JSON.parse((await createDraft()).patchText), true);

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
