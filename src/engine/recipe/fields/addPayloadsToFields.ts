import { listReachable } from '../../collections';
import type { JsonType, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { isJsonObject } from '../../json/values/isJsonObject';
import { stringifyJson } from '../../json/values/stringifyJson';
import { appendToken } from '../../pointer/formatPointer';
import { getLastToken, getParentPointer } from '../../pointer/splitPointer';
import { clipText } from '../../text/clipText';
import { WILDCARD } from '../../wildcards/listMatches';
import type { FieldList, FieldSummary } from './types';

/** Bounds a recursive structure. */
export const MAX_FIELD_DEPTH = 12;
/** Bounds an object whose keys are data, such as IDs. */
export const MAX_MEMBER_COUNT = 500;
export const MAX_FIELD_COUNT = 5000;
const MAX_SAMPLE_LENGTH = 60;
const SAMPLE_TYPES: JsonType[] = ['string', 'number', 'boolean'];

export const EMPTY_FIELD_LIST: FieldList = { fields: [], isTruncated: false };

type FieldNode = {
  summary: FieldSummary;
  children: Map<string, FieldNode>;
  lastPayloadIndex: number;
};

function createNode(summary: FieldSummary): FieldNode {
  return { summary: { ...summary }, children: new Map(), lastPayloadIndex: -1 };
}

function createEmptyNode(pointer: string): FieldNode {
  return createNode({ pointer, types: [], payloadCount: 0, valueCount: 0, sampleText: null });
}

function buildTree([rootSummary, ...summaries]: FieldSummary[]): FieldNode {
  const root = rootSummary ? createNode(rootSummary) : createEmptyNode('');
  const nodesByPointer = new Map([['', root]]);
  for (const summary of summaries) {
    const node = createNode(summary);
    const parent = nodesByPointer.get(getParentPointer(summary.pointer));
    parent?.children.set(getLastToken(summary.pointer), node);
    nodesByPointer.set(summary.pointer, node);
  }
  return root;
}

function countValue(node: FieldNode, value: JsonValue, payloadIndex: number): void {
  const { summary } = node;
  const type = getJsonType(value);
  summary.valueCount++;
  if (node.lastPayloadIndex !== payloadIndex) {
    node.lastPayloadIndex = payloadIndex;
    summary.payloadCount++;
  }
  if (!summary.types.includes(type)) {
    summary.types = summary.types.concat(type);
  }
  if (summary.sampleText === null && SAMPLE_TYPES.includes(type)) {
    summary.sampleText = clipText(stringifyJson(value), MAX_SAMPLE_LENGTH);
  }
}

/** Keeps the MAX_FIELD_COUNT fields that are nearest to the root. */
function flattenTree(root: FieldNode): FieldList {
  const listChildren = (node: FieldNode): FieldNode[] => Array.from(node.children.values());
  const nodes = listReachable([root], listChildren, MAX_FIELD_COUNT + 1);
  const keptNodes = new Set(nodes.slice(0, MAX_FIELD_COUNT));
  const listSummaries = (node: FieldNode): FieldSummary[] =>
    keptNodes.has(node) ? [node.summary, ...listChildren(node).flatMap(listSummaries)] : [];
  return { fields: listSummaries(root), isTruncated: nodes.length > MAX_FIELD_COUNT };
}

/** Returns `list` with the fields of `instances` added, so a corpus can be read in chunks. */
export function addPayloadsToFields(list: FieldList, instances: JsonValue[]): FieldList {
  if (instances.length === 0) {
    return list;
  }
  const root = buildTree(list.fields);
  let { isTruncated } = list;
  let payloadIndex = 0;

  function addChild(parent: FieldNode, token: string, value: JsonValue, depth: number): void {
    let child = parent.children.get(token);
    if (child === undefined) {
      if (depth > MAX_FIELD_DEPTH || parent.children.size >= MAX_MEMBER_COUNT) {
        isTruncated = true;
        return;
      }
      child = createEmptyNode(appendToken(parent.summary.pointer, token));
      parent.children.set(token, child);
    }
    addValue(child, value, depth);
  }

  function addValue(node: FieldNode, value: JsonValue, depth: number): void {
    countValue(node, value, payloadIndex);
    if (Array.isArray(value)) {
      value.forEach(item => addChild(node, WILDCARD, item, depth + 1));
    } else if (isJsonObject(value)) {
      Object.keys(value).forEach(name => addChild(node, name, value[name], depth + 1));
    }
  }

  for (; payloadIndex < instances.length; payloadIndex++) {
    addValue(root, instances[payloadIndex], 0);
  }
  const flattened = flattenTree(root);
  return { fields: flattened.fields, isTruncated: isTruncated || flattened.isTruncated };
}
