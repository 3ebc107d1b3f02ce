import { applyInversePatch } from '../../engine/patch/applyPatch';
import type { PatchResult } from '../../engine/patch/types';
import type { MappingTarget, RecipeResult } from '../../engine/recipe/types';
import type { MigrationBlock } from '../../models/fileMigration';
import { summarizeUndecided } from '../encodePatchResult';
import { clipForDisplay } from '../summarizeOperations';

/** `line` and `inverseLine` have no line break. */
export type MigratedLine = {
  line: string;
  inverseLine: string;
  block: MigrationBlock | null;
  discardedCount: number;
  mappingTargets: MappingTarget[];
};

/** In the inverse of a text without line breaks, these only separate the operations. */
const OPERATION_SEPARATORS = /\n */g;

const PROOF_FAILED_MESSAGE = 'Its inverse did not restore the original';

function keepLine(
  line: string,
  block: MigrationBlock | null,
  mappingTargets: MappingTarget[] = [],
): MigratedLine {
  return { line, inverseLine: '[]', block, discardedCount: 0, mappingTargets };
}

/**
 * Turns the `result` of a recipe on `line` into the lines to write. The proof runs the inverse as
 * it is written, and the payload stays unchanged unless that restores every character.
 */
export function migrateLine(line: string, result: PatchResult | RecipeResult): MigratedLine {
  if (!result.ok) {
    const message = clipForDisplay(result.message);
    return keepLine(line, { status: 'failed', stepIndex: result.failedIndex, message });
  }
  const mappingTargets = 'mappingTargets' in result ? result.mappingTargets : [];
  if (result.resultText === line) {
    const undecided = 'undecided' in result ? summarizeUndecided(result) : null;
    return keepLine(line, undecided && { status: 'undecided', ...undecided }, mappingTargets);
  }
  const inverseLine = result.inversePatchText.replace(OPERATION_SEPARATORS, '');
  const restored = applyInversePatch(result.resultText, inverseLine);
  if (!restored.ok || restored.resultText !== line) {
    return keepLine(line, { status: 'failed', stepIndex: null, message: PROOF_FAILED_MESSAGE });
  }
  const discardedCount = result.discarded.count;
  return { line: result.resultText, inverseLine, block: null, discardedCount, mappingTargets };
}
