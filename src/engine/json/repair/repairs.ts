import { BOM_MESSAGE, COMMENT_MESSAGE, TRAILING_COMMA_MESSAGE } from '../parsing/syntaxErrors';
import type { ParseError } from '../types';
import { removeCommentsAndTrailingCommas } from './removeCommentsAndTrailingCommas';

export function removeBom(text: string): string {
  return text.startsWith('\ufeff') ? text.slice(1) : text;
}

/** Edits that remove a cause of parse errors and keep every other character. */
export const REPAIRS = { removeBom, removeCommentsAndTrailingCommas };

export type Repair = keyof typeof REPAIRS;

/** Returns the repair that removes the cause of `error`. The text may have further errors. */
export function findRepair({ message, startOffset }: ParseError): Repair | null {
  if (message === BOM_MESSAGE && startOffset === 0) {
    return 'removeBom';
  }
  return message === COMMENT_MESSAGE || message === TRAILING_COMMA_MESSAGE
    ? 'removeCommentsAndTrailingCommas'
    : null;
}
