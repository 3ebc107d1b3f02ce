import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { formatRecipe } from '../../engine/recipe/file/formatRecipe';
import type { SchemaSide } from '../../engine/schema/types';
import { FailureError } from '../../models/failure';
import { SCHEMA_SIDES, type SchemaPairReference } from '../../models/schema';
import type { EncodedPatch } from '../../worker/applyEncodedPatch';
import { createContent, encodeDocumentText } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import type { PatchSource } from '../state/patchTypes';

export type PreparedPatch = {
  patch: EncodedPatch;
  schemaPair: SchemaPairReference;
  failClosedSides: SchemaSide[];
};

function encodePatch(context: ThunkContext, source: PatchSource): EncodedPatch {
  const text = 'recipe' in source ? formatRecipe(source.recipe) : source.patchText;
  const content = createContent(context, encodeDocumentText(text, null));
  if ('recipe' in source) {
    return { ...content, kind: 'recipe' };
  }
  return { ...content, kind: source.expandsWildcards ? 'wildcards' : 'plain' };
}

/** Refuses a patch or a recipe that does not parse. */
export async function preparePatch(
  context: ThunkContext,
  request: PatchSource & { projectId: string },
): Promise<PreparedPatch> {
  const patch = encodePatch(context, request);
  const reason = await context.engineWorker.runTask('findPatchProblem', patch);
  if (reason !== null) {
    throw new FailureError({ code: 'invalidInput', reason });
  }
  const schemaPair = await readCurrentSchemaPairReference(context.database, request.projectId);
  const unsupported = await runSchemaTask(context, schemaPair, 'prepareReplayer', {});
  const failClosedSides = SCHEMA_SIDES.filter(side => unsupported[side].length > 0);
  return { patch, schemaPair, failClosedSides };
}
