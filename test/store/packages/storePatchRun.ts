import { buildInsertContent, readContent } from '../../../src/database/contentRepository';
import {
  buildInsertPatchTarget,
  buildPublishPatchRun,
  buildStagePatchRun,
} from '../../../src/database/patchRunRepository';
import { buildUpdatePayload, listPayloads } from '../../../src/database/payloadRepository';
import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { decodeUtf8, encodeUtf8 } from '../../../src/models/utf8';
import { createTextContent } from '../../../src/store/content/createContent';
import { preparePayload } from '../../../src/store/payloads/preparePayloads';

/** Patches every payload with the engine and stores the run. */
export function storePatchRun(store, projectId, patchText) {
  return store.dispatch(async (_dispatch, _getState, context) => {
    const run = { projectId, runId: context.idGenerator.generateId() };
    const statements = [];
    function insertText(text) {
      const content = createTextContent(context, text);
      statements.push(buildInsertContent(content));
      return content.sha256;
    }

    const patchSha = insertText(patchText);
    const appliedAt = context.clock.getIsoTimestamp();
    statements.push(
      buildStagePatchRun(projectId, { id: run.runId, patchSha, appliedAt, expandsWildcards: true }),
    );
    for (const { id, fileName, sha256 } of await listPayloads(context.database, projectId)) {
      const result = applyPatch(decodeUtf8(await readContent(context.database, sha256)), patchText);
      const identity = { payloadId: id, fileName, beforeSha: sha256 };
      if (!result.ok) {
        statements.push(buildInsertPatchTarget(run, { ...identity, ...result, status: 'failed' }));
        continue;
      }
      const bytes = encodeUtf8(result.resultText);
      const { payload } = await preparePayload(context, { id, fileName, bytes });
      const target = {
        ...identity,
        status: 'applied',
        patchSha,
        afterSha: insertText(result.resultText),
        inverseSha: insertText(result.inversePatchText),
        operationsSha: insertText(JSON.stringify(result.operations)),
      };
      statements.push(buildUpdatePayload(projectId, payload), buildInsertPatchTarget(run, target));
    }
    await context.database.runBatch([...statements, buildPublishPatchRun(run)]);
  });
}
