import type { JsonValue } from '../../../json/types';
import { forEachCandidateError } from '../../../replay/forEachCandidateError';
import type { Validator } from '../../../schema/evaluation/createValidator';
import { convertToLimitEvidence } from '../../../schema/evaluation/EvaluationLimitError';
import type { ValidationError } from '../../../schema/evaluation/types';

/** Includes the errors that evidence omits. It is empty when a limit ends the evaluation. */
export function listAllErrors(validator: Validator, instance: JsonValue): ValidationError[] {
  const { errors, omittedCount, isAborted } = validator.findErrors(instance);
  if (isAborted) {
    return [];
  }
  if (omittedCount === 0) {
    return errors;
  }
  const allErrors: ValidationError[] = [];
  try {
    forEachCandidateError([], validator, instance, error => allErrors.push(error));
    return allErrors;
  } catch (error) {
    // This throws again unless the error is an exceeded limit.
    convertToLimitEvidence(error);
    return [];
  }
}
