import type { SchemaSide } from '../../engine/schema/types';
import type { Content } from '../../models/content';
import { FailureError } from '../../models/failure';
import { SCHEMA_SIDES } from '../../models/schema';
import type { PatchKeys } from '../../worker/patchTasks';
import { createContent, encodeDocumentText } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { prepareReplayer } from '../replay/prepareReplayer';
import { readCurrentSchemaPairReference, readSchemaPair } from '../schemas/readSchemaPair';
import type { PatchSource } from '../state/patchTypes';

type PreparedPatch = { keys: PatchKeys; patchContent: Content; failClosedSides: SchemaSide[] };

function refusePatch(reason: string): never {
  throw new FailureError({ code: 'invalidInput', reason });
}

/** Parses the patch and compiles both schemas in the worker. Tasks then find them by `keys`. */
export async function preparePatch(
  context: ThunkContext,
  { projectId, patchText, expandsWildcards }: PatchSource,
): Promise<PreparedPatch> {
  const patchContent = createContent(context, encodeDocumentText(patchText, null));
  const patchSha = patchContent.sha256;
  const parsed = await context.engineWorker.runTask('preparePatch', {
    patchSha,
    patchBytes: patchContent.bytes,
  });
  if (!parsed.ok) {
    refusePatch(parsed.reason);
  }
  if (parsed.hasConditions && parsed.hasWildcards && !expandsWildcards) {
    refusePatch('This patch selects array items with "onlyIfFails". Turn on Wildcards to run it.');
  }

  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const { replayerKey, unsupported } = await prepareReplayer(context, schemaPair);
  const failClosedSides = SCHEMA_SIDES.filter(side => unsupported[side].length > 0);
  if (parsed.hasConditions) {
    if (failClosedSides.includes('candidate')) {
      refusePatch('The candidate schema fails closed, so "onlyIfFails" cannot select any items.');
    }
    const schemas = await readSchemaPair(context.database, schemaPair);
    await context.engineWorker.runTask('prepareConditions', { replayerKey, schemas });
  }
  return { keys: { patchSha, expandsWildcards, replayerKey }, patchContent, failClosedSides };
}
