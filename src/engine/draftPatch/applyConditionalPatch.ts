import { applyParsedPatch } from '../patch/applyParsedPatch';
import type { PatchResult } from '../patch/types';
import type { Validator } from '../schema/evaluation/createValidator';
import { expandWildcards } from '../wildcards/expandWildcards';
import type { ConditionalPatch } from './parseConditionalPatch';
import { selectFailingSteps } from './selectFailingSteps';

/** Expands wildcards, and limits each conditional operation to the locations that fail it. */
export function applyConditionalPatch(
  documentText: string,
  patch: ConditionalPatch,
  validator: Validator,
): PatchResult {
  return applyParsedPatch(documentText, patch, (document, operation, index) => {
    const condition = patch.conditions.get(index);
    return condition === undefined
      ? expandWildcards(document, operation)
      : selectFailingSteps(document, operation, { condition, validator });
  });
}
