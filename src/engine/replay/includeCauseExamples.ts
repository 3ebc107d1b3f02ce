import { isSameError } from '../schema/evaluation/createErrorCollector';
import type { EvidenceError } from './types';

/**
 * Puts an error of each cause first among the candidate's, so that the evidence of a payload shows
 * the cause that led to it. The number of errors stays the same.
 */
export function includeCauseExamples(
  errors: EvidenceError[],
  causeExamples: EvidenceError[] | null,
): EvidenceError[] {
  if (causeExamples === null) {
    return errors;
  }
  const baselineErrors = errors.filter(error => error.side === 'baseline');
  const otherErrors = errors.filter(
    error =>
      error.side === 'candidate' && !causeExamples.some(example => isSameError(example, error)),
  );
  return baselineErrors.concat(causeExamples, otherErrors).slice(0, errors.length);
}
