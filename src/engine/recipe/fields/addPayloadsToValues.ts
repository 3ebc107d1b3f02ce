import { isOpeningBracket } from '../../json/parsing/scanner';
import { createDocument, getNodeText, type SourceNode } from '../../patch/sourceTree';
import { formatPointer } from '../../pointer/formatPointer';
import { parsePointer } from '../../pointer/parsePointer';
import { findPairedMatch, listMatches, type Match } from '../../wildcards/listMatches';
import type { RecipeStep, StepCondition } from '../types';
import { getValueKey } from '../valueTexts';
import type { ValueList } from './types';

/** It applies to the rejected values and to the others separately. */
export const MAX_VALUE_COUNT = 500;
const MAX_VALUE_LENGTH = 200;

export const EMPTY_VALUE_LIST: ValueList = { values: [], unlistedCount: 0 };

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
  const valuesByKey = new Map(
    list.values.map(value => [getValueKey(value.valueText), { ...value }]),
  );
  const rejectedCount = list.values.filter(value => value.isRejected).length;
  const distinctCounts = { rejected: rejectedCount, accepted: list.values.length - rejectedCount };
  let { unlistedCount } = list;

  /** Returns false when the value is not listed. */
  function countValue(valueText: string, isRejected: boolean): boolean {
    if (isOpeningBracket(valueText[0]) || valueText.length > MAX_VALUE_LENGTH) {
      return false;
    }
    const key = getValueKey(valueText);
    const value = valuesByKey.get(key);
    if (value) {
      value.count++;
      value.isRejected ||= isRejected;
      return true;
    }
    const isWithinLimit = distinctCounts[isRejected ? 'rejected' : 'accepted']++ < MAX_VALUE_COUNT;
    if (isWithinLimit) {
      valuesByKey.set(key, { valueText, count: 1, isRejected });
    }
    return isWithinLimit;
  }

  const fieldTokens = parsePointer(field) ?? [];
  for (const { text, rejectedPointers } of payloads) {
    const { root } = createDocument(text);
    for (const match of listMatches(root, fieldTokens)) {
      if (match.node && (!where || meetsCondition(root, match, where))) {
        const isRejected = rejectedPointers.has(formatPointer(match.tokens));
        unlistedCount += countValue(getNodeText(match.node), isRejected) ? 0 : 1;
      }
    }
  }
  const values = Array.from(valuesByKey.values()).sort((left, right) => right.count - left.count);
  return { values, unlistedCount };
}
