import { getKeywordPointer } from '../document/SchemaNode';
import type { UnsupportedKeyword } from '../types';
import type { KeywordProblem } from './findKeywordProblems';

/** In UTF-16 code units. The list ends here, because every pointer can repeat a huge name. */
const MAX_LIST_TEXT_LENGTH = 2_000_000;

/** Turns problems into plain data. One that several copies of a node have is listed once. */
export function locateProblems(problems: KeywordProblem[]): UnsupportedKeyword[] {
  const unsupported = new Map<string, UnsupportedKeyword>();
  let textLength = 0;
  for (let index = 0; index < problems.length && textLength <= MAX_LIST_TEXT_LENGTH; index++) {
    const { node, keyword, reason, remedy } = problems[index];
    const pointer = getKeywordPointer(node, keyword);
    textLength += pointer.length + reason.length;
    unsupported.set(pointer + reason, { pointer, keyword, reason, remedy });
  }
  return Array.from(unsupported.values());
}
