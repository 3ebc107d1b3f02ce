import { zipSync } from 'fflate';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { patchRunQuery } from '../../src/store/patches/patchQueries';
import { addPayload } from '../../src/store/payloads/addPayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { openProject } from '../../src/store/workspace/openProject';
import type { startImportHarness } from '../store/imports/importHarness';
import { MINIMAL_FILES, openPackageBytes } from '../store/packages/packageHarness';
import { getWorkspace, readQuery } from '../support/startStore';

export type ImportApp = Awaited<ReturnType<typeof startImportHarness>>;

/** Opens a package whose entries are stored, which is faster to build than a deflated one. */
export async function openPackageFiles(app: ImportApp, files: Record<string, string | undefined>) {
  const entries = Object.entries({ ...MINIMAL_FILES, 'corpus/a.json': undefined, ...files })
    .filter(([, text]) => text !== undefined)
    .map(([name, text]) => [name, new TextEncoder().encode(text)]);
  const { projectId } = await openPackageBytes(
    app,
    zipSync(Object.fromEntries(entries), { level: 0 }),
  );
  await app.store.dispatch(openProject({ projectId }));
}

/** Patches every payload, and resolves to the run's targets. */
export async function patchCorpus({ store, projectId }: ImportApp, patchText: string) {
  const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
  const { patchRunId } = await store
    .dispatch(applyPatch({ projectId, patchText, payloadIds, expandsWildcards: false }))
    .unwrap();
  const { entries } = await readQuery(store, patchRunQuery, { projectId, runId: patchRunId });
  return entries.map(({ target }) => target);
}

/** The ways in which text becomes a payload of an empty project, apart from a patch. */
export const ENTRY_ROUTES: Record<string, (app: ImportApp, text: string) => Promise<unknown>> = {
  file: (app, content) => app.runFileImport([{ name: 'a.json', content }]),
  paste: ({ store, projectId }, text) =>
    store.dispatch(addPayload({ projectId, fileName: 'a.json', text })).unwrap(),
  async edit({ store, projectId }, text) {
    const { id } = await store
      .dispatch(addPayload({ projectId, fileName: 'a.json', text: '' }))
      .unwrap();
    return store.dispatch(savePayload({ projectId, payloadId: id, text })).unwrap();
  },
  capture: (app, text) => app.runCaptureImport({ name: 'a.jsonl', content: `${text}\r\n` }),
  package: (app, text) => openPackageFiles(app, { 'corpus/a.json': text }),
};
