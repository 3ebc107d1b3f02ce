import { getOrInsert } from '../collections';
import { formatNumber, isJsonNumber } from '../json/numbers/numbers';
import { getWordKind } from '../json/parsing/scanner';
import { getJsonType } from '../json/values/getJsonType';
import { isComposite } from '../json/values/isComposite';
import { isSecretName, isSecretText } from '../search/isSecret';
import { listIdentifyingValues } from '../search/listIdentifyingValues';
import { clipText } from '../text/clipText';
import type { PayloadNode } from './PayloadNode';
import type { ChildRange } from './treeEntries';
import type { RangeRowContent, ValueRowContent } from './types';

const MAX_NAME_LENGTH = 80;
const MAX_SCALAR_LENGTH = 160;
const IDENTIFYING_VALUE_COUNT = 2;
const PREVIEW_ITEM_COUNT = 3;
const MAX_PREVIEW_ITEM_LENGTH = 32;
const MAX_SEARCHED_MEMBER_COUNT = 50;
const MAX_SEARCHED_NODE_COUNT = 300;

/** A longer array is not scanned for the sake of its preview. */
const MAX_PREVIEWED_ARRAY_LENGTH = 1000;

/** All visible rows are listed again whenever one of them is toggled. */
const objectSummaries = new WeakMap<PayloadNode, string>();

function getMemberName({ link }: PayloadNode): string {
  return typeof link?.token === 'string' ? link.token : '';
}

/** The first items of an array of scalars, as they are spelled. */
function previewItems(node: PayloadNode): string {
  const itemCount = node.countChildren();
  if (itemCount > MAX_PREVIEWED_ARRAY_LENGTH || isSecretName(getMemberName(node))) {
    return '';
  }
  const texts = Array.from({ length: Math.min(itemCount, PREVIEW_ITEM_COUNT) }, (_, index) =>
    node.getChild(index).getSourceText(),
  );
  if (texts.some(isSecretText)) {
    return '';
  }
  const preview = texts.map(text => clipText(text, MAX_PREVIEW_ITEM_LENGTH)).join(', ');
  return itemCount > PREVIEW_ITEM_COUNT ? `${preview}, …` : preview;
}

/** Identifying values come from the parsed value, which has `1.5` where the text has `1.50`. */
function restoreNumberSpelling(object: PayloadNode, text: string): string {
  const nodes = getWordKind(text) === 'number' ? [object] : [];
  for (let index = 0; index < Math.min(nodes.length, MAX_SEARCHED_NODE_COUNT); index++) {
    const node = nodes[index];
    if (isJsonNumber(node.value) && formatNumber(node.value) === text) {
      return clipText(node.getSourceText(), MAX_PREVIEW_ITEM_LENGTH);
    }
    const childCount = Math.min(
      node.countChildren(),
      Array.isArray(node.value) ? 1 : MAX_SEARCHED_MEMBER_COUNT,
    );
    nodes.push(...Array.from({ length: childCount }, (_, childIndex) => node.getChild(childIndex)));
  }
  return text;
}

function summarizeObject(node: PayloadNode): string {
  return listIdentifyingValues(node.value, IDENTIFYING_VALUE_COUNT, getMemberName(node))
    .map(text => restoreNumberSpelling(node, text))
    .join(' · ');
}

function previewValue(node: PayloadNode, isExpanded: boolean): string {
  const { value } = node;
  if (!isComposite(value)) {
    return clipText(node.getSourceText(), MAX_SCALAR_LENGTH);
  }
  if (isExpanded) {
    return '';
  }
  if (!Array.isArray(value)) {
    return getOrInsert(objectSummaries, node, () => summarizeObject(node));
  }
  return value.slice(0, PREVIEW_ITEM_COUNT).some(isComposite) ? '' : previewItems(node);
}

export function describeNode(node: PayloadNode, isExpanded: boolean): ValueRowContent {
  const token = node.link?.token ?? null;
  return {
    kind: 'value',
    name: typeof token === 'string' ? clipText(token, MAX_NAME_LENGTH) : token,
    type: getJsonType(node.value),
    text: previewValue(node, isExpanded),
    childCount: node.countChildren(),
    sourceRange: { startOffset: node.startOffset, endOffset: node.endOffset },
  };
}

export function describeRange(node: PayloadNode, range: ChildRange): RangeRowContent {
  const getName = (index: number): string =>
    clipText(getMemberName(node.getChild(index)), MAX_NAME_LENGTH);
  const names: RangeRowContent['names'] = Array.isArray(node.value)
    ? null
    : [getName(range.startIndex), getName(range.endIndex - 1)];
  return { kind: 'range', ...range, names };
}
