import { ROOT_KEYWORD } from '../document/keywordSyntax';
import type { ValidationError } from './types';

/**
 * Ends the evaluation of one instance without an answer. It is thrown, not returned, so that `not`,
 * `if` and the unions cannot treat it as a mismatch. The message is text for users.
 */
export class EvaluationLimitError extends Error {
  readonly schemaPointer: string;
  readonly keyword: string;

  constructor(schemaPointer: string, keyword: string, message: string) {
    super(message);
    this.schemaPointer = schemaPointer;
    this.keyword = keyword;
  }
}

/** Describes an exceeded limit, including a stack overflow. It throws any other `error` again. */
export function convertToLimitEvidence(error: unknown): ValidationError {
  if (error instanceof EvaluationLimitError) {
    const { schemaPointer, keyword, message } = error;
    return { instancePointer: '', schemaPointer, keyword, message, union: null };
  }
  if (error instanceof RangeError) {
    const message = 'could not be checked: the schema or the payload is nested too deeply';
    return { instancePointer: '', schemaPointer: '', keyword: ROOT_KEYWORD, message, union: null };
  }
  throw error;
}
