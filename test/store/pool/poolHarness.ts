import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { importCapture } from '../../../src/store/imports/importCapture';
import { runReplay } from '../../../src/store/replay/runReplay';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createIsolatedWorkers } from '../../fakes/createIsolatedWorkers';
import { getWorkspace, type ProjectSeed, seedProject, startStore } from '../../support/startStore';

const SCHEMAS = {
  baseline: '{"properties": {"amount": {"minimum": 0}}}',
  candidate: '{"properties": {"amount": {"minimum": 0, "multipleOf": 3}}}',
};

export const createAmountTexts = (count: number) =>
  Array.from({ length: count }, (_, index) => `{"amount": ${index}}`);

/** A project on isolated workers. Only a third of the amounts pass its candidate. */
export async function startPoolHarness(
  poolOptions?: Parameters<typeof createIsolatedWorkers>[0],
  seed: ProjectSeed = {},
) {
  const workers = createIsolatedWorkers(poolOptions);
  const { store, services } = await startStore({
    ...(await createFakeServices()),
    ...workers.services,
  });
  const projectId = await seedProject(store, { ...SCHEMAS, ...seed });

  return {
    store,
    services,
    workers,
    projectId,
    importLines(texts: string[], options = {}) {
      const files = [services.fileService.copyFile({ name: 'a.jsonl', content: texts.join('\n') })];
      const selection = { projectId, files, options: { ...DEFAULT_CAPTURE_OPTIONS, ...options } };
      return store.dispatch(importCapture(selection)).unwrap();
    },
    runReplay: () => store.dispatch(runReplay({ projectId })).unwrap(),
    createPatchRequest: (operations: unknown[]) => ({
      projectId,
      patchText: JSON.stringify(operations),
      expandsWildcards: false,
      payloadIds: getWorkspace(store).payloads.map(payload => payload.id),
    }),
  };
}
