import { findConflictingMember } from '../../patch/sourceTree';
import { parsePointer } from '../../pointer/parsePointer';
import { getLastToken, getParentPointer } from '../../pointer/splitPointer';
import { findPairedMatch, WILDCARD, type Match } from '../../wildcards/listMatches';
import type { FieldPointer } from '../types';
import type { StepRun } from './StepRun';

/** Finds another field of a step, whose wildcards take the indices of `match`. */
export type Locator = (run: StepRun, match: Match) => Match;

export function getTokens(pointer: FieldPointer): string[] {
  const tokens = parsePointer(pointer);
  if (tokens === null) {
    throw new Error(`pointer ${pointer} is malformed`);
  }
  return tokens;
}

/** The locator of `pointer`, for the matches of `field`. A sibling is found from their parent. */
export function compileLocator(pointer: FieldPointer, field: FieldPointer): Locator {
  const pointerTokens = getTokens(pointer);
  const name = getLastToken(pointer);
  const isSibling =
    pointer !== '' && name !== WILDCARD && getParentPointer(pointer) === getParentPointer(field);
  return (run, match) => {
    const { parent, indices } = match;
    if (!isSibling || !parent?.childrenByKey) {
      return findPairedMatch(run.document.root, pointerTokens, indices);
    }
    const tokens = match.tokens.slice();
    tokens[tokens.length - 1] = name;
    return { tokens, indices, node: findConflictingMember(parent, name)?.value, parent };
  };
}
