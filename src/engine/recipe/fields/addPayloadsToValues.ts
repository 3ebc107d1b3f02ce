import type { ValueList } from '../../fields/types';
import { ValueCounter } from '../../fields/ValueCounter';
import { createDocument, getNodeText, type SourceNode } from '../../patch/sourceTree';
import { formatPointer } from '../../pointer/formatPointer';
import { parsePointer } from '../../pointer/parsePointer';
import { findPairedMatch, listMatches, type Match } from '../../wildcards/listMatches';
import type { RecipeStep, StepCondition } from '../types';
import { getValueKey } from '../valueTexts';

/** It applies to the rejected values and to the others separately. */
export const MAX_VALUE_COUNT = 500;

export type ValueSource = Pick<RecipeStep, 'field' | 'where'>;

/** `text` is valid JSON, and `rejectedPointers` are the locations of the candidate's errors in it. */
export type ValuePayload = { text: string; rejectedPointers: Set<string> };

function meetsCondition(root: SourceNode, match: Match, where: StepCondition): boolean {
  const { node } = findPairedMatch(root, parsePointer(where.field) ?? [], match.indices);
  return node !== undefined && getValueKey(getNodeText(node)) === getValueKey(where.equals);
}

/** Returns `list` with the values that a step at `source` would read in `payloads` added. */
export function addPayloadsToValues(
  list: ValueList,
  { field, where }: ValueSource,
  payloads: ValuePayload[],
): ValueList {
  const counter = new ValueCounter(list, MAX_VALUE_COUNT);
  const fieldTokens = parsePointer(field) ?? [];
  for (const { text, rejectedPointers } of payloads) {
    const { root } = createDocument(text);
    for (const match of listMatches(root, fieldTokens)) {
      if (match.node && (!where || meetsCondition(root, match, where))) {
        const isRejected = rejectedPointers.has(formatPointer(match.tokens));
        counter.addValue(getNodeText(match.node), isRejected);
      }
    }
  }
  return counter.getList();
}
