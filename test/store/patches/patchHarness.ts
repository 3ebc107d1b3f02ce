import { buildInsertPayloads } from '../../../src/database/payloadRepository';
import { runWrite } from '../../../src/store/core/runWrite';
import { applyInverse } from '../../../src/store/patches/applyInverse';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { patchRunQuery } from '../../../src/store/patches/patchQueries';
import { runDryRun } from '../../../src/store/patches/runDryRun';
import { preparePayloads } from '../../../src/store/payloads/preparePayloads';
import {
  getWorkspace,
  type ProjectSeed,
  readPatchRuns,
  readQuery,
  startStoreWithProject,
} from '../../support/startStore';

export const SET_AMOUNT = [{ op: 'replace', path: '/amount', value: 10 }];

/** A project, and the patch actions with all of its payloads as targets. */
export async function startPatchHarness({ payloads = {}, ...seed }: ProjectSeed) {
  const { store, services, projectId } = await startStoreWithProject(seed);

  // One batch stores 2,000 payloads much faster than one action for each.
  await store.dispatch((dispatch, getState, extra) =>
    runWrite({ dispatch, getState, extra }, async () => {
      const sources = Object.entries(payloads).map(([fileName, text]) => ({
        id: fileName,
        fileName,
        bytes: new TextEncoder().encode(text),
      }));
      const prepared = await preparePayloads(extra, sources);
      await extra.database.runBatch(
        prepared.flatMap(({ insertContent, payload }) => [
          insertContent,
          buildInsertPayloads(projectId, [payload]),
        ]),
      );
    }),
  );

  function createRequest(operations: unknown[], expandsWildcards = false) {
    const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
    return { projectId, patchText: JSON.stringify(operations), expandsWildcards, payloadIds };
  }
  const readRunAddress = async () => ({ projectId, runId: (await readPatchRuns(store))[0].id });
  const readEntries = async () =>
    (await readQuery(store, patchRunQuery, await readRunAddress())).entries;

  return {
    store,
    services,
    projectId,
    readRunAddress,
    runDryRun: (operations: unknown[], expandsWildcards?: boolean) =>
      store.dispatch(runDryRun(createRequest(operations, expandsWildcards))).unwrap(),
    applyPatch: (operations: unknown[], expandsWildcards?: boolean) =>
      store.dispatch(applyPatch(createRequest(operations, expandsWildcards))).unwrap(),
    applyInverse: async (address?) =>
      store.dispatch(applyInverse(address ?? (await readRunAddress()))).unwrap(),
    readTargets: async () => (await readEntries()).map(entry => entry.target),
    readTargetStates: async () => (await readEntries()).map(entry => entry.state),
    listFingerprints: () => getWorkspace(store).payloads.map(payload => payload.sha256),
  };
}
