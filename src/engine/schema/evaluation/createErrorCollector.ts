import { createReporter } from './createReporter';
import type { ErrorList, ErrorSource, Reporter, ValidationError } from './types';

/** In UTF-16 code units. A pointer can contain a huge key, so a count alone is no bound. */
export const MAX_ERROR_TEXT_LENGTH = 100_000;

/** Keeps the first errors of a pass, and counts the rest. */
export type ErrorCollector = {
  reporter: Reporter;
  /** Ends the pass at the first omitted error, so that `omittedCount` is only a lower bound. */
  stopsAtLimit: boolean;
  storeError(error: ValidationError): void;
  /** Adds errors from another pass, except those that this one has found too. */
  addKnownErrors(knownErrors: ValidationError[]): void;
  /** Returns the errors and prepares for the next pass, which is cheaper than a new collector. */
  finishPass(): ErrorList;
};

type ErrorIdentity = Pick<ValidationError, 'instancePointer' | 'schemaPointer' | 'message'>;

export function isSameError(left: ErrorIdentity, right: ErrorIdentity): boolean {
  return (
    left.schemaPointer === right.schemaPointer &&
    left.instancePointer === right.instancePointer &&
    left.message === right.message
  );
}

function includesError(errors: ValidationError[], error: ValidationError): boolean {
  for (let index = errors.length - 1; index >= 0; index--) {
    if (isSameError(errors[index], error)) {
      return true;
    }
  }
  return false;
}

export function createErrorCollector(
  rootSource: ErrorSource,
  maxErrorCount: number,
): ErrorCollector {
  const reporter = createReporter(rootSource, (instancePointer, schemaPointer, keyword, message) =>
    storeError({ instancePointer, schemaPointer, keyword, message, union: reporter.union }),
  );
  let errors: ValidationError[] | null = null;
  let omittedCount = 0;
  let textLength = 0;

  function storeError(error: ValidationError): void {
    textLength += error.instancePointer.length + error.schemaPointer.length + error.message.length;
    if (errors === null) {
      // The first error is kept at any length, so that an invalid payload always has evidence.
      errors = [error];
    } else if (errors.length < maxErrorCount && textLength <= MAX_ERROR_TEXT_LENGTH) {
      errors[errors.length] = error;
    } else {
      omittedCount++;
      reporter.isOnlyCounting = true;
      reporter.isFinished = collector.stopsAtLimit;
    }
  }

  function addKnownErrors(knownErrors: ValidationError[]): void {
    for (let index = 0; index < knownErrors.length; index++) {
      if (errors === null || !includesError(errors, knownErrors[index])) {
        storeError(knownErrors[index]);
      }
    }
  }

  function finishPass(): ErrorList {
    const { branchSelections } = reporter;
    const errorList = { errors: errors ?? [], omittedCount, isAborted: false, branchSelections };
    errors = null;
    omittedCount = 0;
    textLength = 0;
    reporter.branchSelections = null;
    reporter.resetPass();
    return errorList;
  }

  const collector = { reporter, stopsAtLimit: false, storeError, addKnownErrors, finishPass };
  return collector;
}
