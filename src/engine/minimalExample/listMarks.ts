import type { JsonValue } from '../json/types';
import { areValuesEqual } from '../json/values/areValuesEqual';
import { stringifyJson } from '../json/values/stringifyJson';
import { appendToken } from '../pointer/formatPointer';
import { getAllowedValues } from '../schema/query/keywordValues';
import { clipText } from '../text/clipText';
import type { ExampleNode } from './ExampleNode';
import { isPossibleIdentifier } from './possibleIdentifiers';
import { isMappedValue } from './replaceValues';
import type { SchemaLocation } from './SchemaLocation';
import type { MarkReason, OriginalMark } from './types';

const MAX_MARK_COUNT = 200;
const MAX_MARK_TEXT_LENGTH = 200;

/** The reasons that can reveal most come first. */
const MARK_REASONS: MarkReason[] = ['stepLimit', 'needed', 'declared', 'listed', 'generated'];

export type ReplacementResults = {
  untriedValues: Set<ExampleNode>;
  untriedNames: Set<ExampleNode>;
  freeBooleans: Set<ExampleNode>;
};

/** True for a mark of something that can be a customer's data. */
export function isPayloadData({ reason }: OriginalMark): boolean {
  return reason !== 'listed' && reason !== 'generated';
}

function isListed({ nodes }: SchemaLocation, value: JsonValue): boolean {
  return nodes.some(node => getAllowedValues(node)?.some(item => areValuesEqual(item, value)));
}

function findValueReason(node: ExampleNode, results: ReplacementResults): MarkReason | null {
  const { original, edit } = node;
  if (!node.isScalar() || results.freeBooleans.has(node)) {
    return null;
  }
  if (edit.value !== undefined && !areValuesEqual(edit.value, original)) {
    return null;
  }
  if (results.untriedValues.has(node)) {
    return 'stepLimit';
  }
  if (
    typeof original === 'boolean' ||
    isListed(node.getLocation(), original) ||
    isMappedValue(node)
  ) {
    return 'listed';
  }
  return edit.value === undefined ? 'needed' : 'generated';
}

function findNameReason(node: ExampleNode, results: ReplacementResults): MarkReason | null {
  const { parent, key, edit } = node;
  if (parent === null || typeof key === 'number' || (edit.name ?? key) !== key) {
    return null;
  }
  if (!node.hasUndeclaredName()) {
    return isPossibleIdentifier(key) ? 'declared' : null;
  }
  if (results.untriedNames.has(node)) {
    return 'stepLimit';
  }
  if (isListed(parent.getLocation().getNameLocation(), key)) {
    return 'listed';
  }
  return edit.name === undefined ? 'needed' : 'generated';
}

function createMark(
  pointer: string,
  part: OriginalMark['part'],
  reason: MarkReason | null,
  value: JsonValue,
): OriginalMark[] {
  if (reason === null) {
    return [];
  }
  const text = clipText(stringifyJson(value), MAX_MARK_TEXT_LENGTH);
  return [{ pointer, part, reason, text, count: 1 }];
}

function mergeMarks(pointer: string, marks: OriginalMark[]): OriginalMark {
  const reasons = new Set(marks.map(mark => mark.reason));
  const [reason] = MARK_REASONS.filter(item => reasons.has(item));
  const count = marks.reduce((sum, mark) => sum + mark.count, 0);
  return { pointer, part: 'contents', reason, text: '', count };
}

/** Marks each scalar other than null, and each undeclared or unusual name, that the original has. */
export function listMarks(
  node: ExampleNode,
  results: ReplacementResults,
  pointer = '',
): OriginalMark[] {
  const children = node.listChildren();
  const innerMarks: OriginalMark[] = [];
  for (let index = 0; index < children.length; index++) {
    const { key, edit } = children[index];
    const childPointer = appendToken(pointer, typeof key === 'number' ? index : (edit.name ?? key));
    listMarks(children[index], results, childPointer).forEach(mark => innerMarks.push(mark));
  }
  return createMark(pointer, 'name', findNameReason(node, results), node.key).concat(
    createMark(pointer, 'value', findValueReason(node, results), node.original),
    innerMarks.length > MAX_MARK_COUNT ? mergeMarks(pointer, innerMarks) : innerMarks,
  );
}
