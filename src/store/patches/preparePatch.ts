import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { SchemaSide } from '../../engine/schema/types';
import { FailureError } from '../../models/failure';
import { SCHEMA_SIDES, type SchemaPairReference } from '../../models/schema';
import type { EncodedPatch } from '../../worker/patchTasks';
import { createContent, encodeDocumentText } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import type { PatchSource } from '../state/patchTypes';

export type PreparedPatch = {
  patch: EncodedPatch;
  schemaPair: SchemaPairReference;
  failClosedSides: SchemaSide[];
};

function refusePatch(reason: string): never {
  throw new FailureError({ code: 'invalidInput', reason });
}

/** Refuses a patch that does not parse, or that cannot run with the saved schemas. */
export async function preparePatch(
  context: ThunkContext,
  { projectId, patchText, expandsWildcards }: PatchSource,
): Promise<PreparedPatch> {
  const patchContent = createContent(context, encodeDocumentText(patchText, null));
  const parsed = await context.engineWorker.runTask('inspectPatch', patchContent);
  if (!parsed.ok) {
    refusePatch(parsed.reason);
  }
  if (parsed.hasConditions && parsed.hasWildcards && !expandsWildcards) {
    refusePatch('This patch selects array items with "onlyIfFails". Turn on Wildcards to run it.');
  }

  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const unsupported = await runSchemaTask(context, schemaPair, 'prepareReplayer', {});
  const failClosedSides = SCHEMA_SIDES.filter(side => unsupported[side].length > 0);
  if (parsed.hasConditions && failClosedSides.includes('candidate')) {
    refusePatch('The candidate schema fails closed, so "onlyIfFails" cannot select any items.');
  }
  return { patch: { ...patchContent, expandsWildcards }, schemaPair, failClosedSides };
}
