import { getOrInsert, listReachable } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getChildValue } from '../../pointer/getValueAtPointer';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { Sides } from '../../schema/comparison/sides';
import type { ValueForm } from '../../schema/document/keywordSyntax';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { findReferenceTarget } from '../../schema/query/subschemas';

/** No row depends on these, unlike other annotations such as `default`. */
export const DOCUMENTATION_KEYWORDS = new Set([
  'description',
  'title',
  'example',
  'examples',
  '$comment',
]);

/** Maps a baseline node to the candidate node that equals it. */
export type UnchangedNodes = Map<SchemaNode, SchemaNode>;

/**
 * Finds the subschemas of `roots` that both sides write alike, with all that they refer to. This is
 * much cheaper than comparing them. It may miss some, which are then compared.
 */
export function findUnchangedNodes(
  schemas: Sides<ComparedSchema>,
  roots: Sides<SchemaNode>[],
): UnchangedNodes {
  const baselineDocument = schemas.baseline.document;
  const candidateDocument = schemas.candidate.document;
  const counterparts: UnchangedNodes = new Map();
  /** The baseline nodes that apply a node without being its parent. */
  const referrers = new Map<SchemaNode, SchemaNode[]>();

  /** Queues the nodes, and returns false if `baseline` already has another counterpart. */
  function pairNodes(user: SchemaNode, baseline: SchemaNode, candidate: SchemaNode): boolean {
    if (baseline.parent !== user) {
      getOrInsert(referrers, baseline, () => []).push(user);
    }
    const counterpart = counterparts.get(baseline);
    if (counterpart === undefined) {
      counterparts.set(baseline, candidate);
    }
    return counterpart === undefined || counterpart === candidate;
  }

  /** `key` is null when the value of `keyword` is the subschema. */
  function pairSubschema(nodes: Sides<SchemaNode>, keyword: string, key: string | null): boolean {
    const { baseline, candidate } = nodes;
    const otherValue = (candidate.schema as JsonObject)[keyword];
    return (
      (key === null || getChildValue(otherValue, key) !== undefined) &&
      pairNodes(
        baseline,
        baselineDocument.getSubschema(baseline, keyword, key ?? undefined),
        candidateDocument.getSubschema(candidate, keyword, key ?? undefined),
      )
    );
  }

  /** Pairs the subschemas at equal keys, also when others differ. */
  function pairSubschemas(nodes: Sides<SchemaNode>, keyword: string, form: ValueForm): boolean {
    const value = (nodes.baseline.schema as JsonObject)[keyword] as JsonObject;
    const otherValue = (nodes.candidate.schema as JsonObject)[keyword] as JsonObject;
    if (Array.isArray(value) !== Array.isArray(otherValue)) {
      return false;
    }
    const pairedKeys: (string | null)[] = [];
    form.forEachSubschema?.(value, (_, key) => {
      if (pairSubschema(nodes, keyword, key)) {
        pairedKeys.push(key);
      }
    });
    const isCovered = (children: JsonObject): boolean =>
      Object.keys(children).length === pairedKeys.length;
    return pairedKeys[0] === null || (isCovered(value) && isCovered(otherValue));
  }

  function pairKeyword(nodes: Sides<SchemaNode>, keyword: string, value: JsonValue): boolean {
    const otherValue = (nodes.candidate.schema as JsonObject)[keyword];
    const form = nodes.baseline.resource.dialect[keyword]?.valueForm;
    if (otherValue === undefined) {
      return false;
    }
    if (form?.isReference) {
      const target = findReferenceTarget(baselineDocument, nodes.baseline);
      const otherTarget = findReferenceTarget(candidateDocument, nodes.candidate);
      return (
        keyword === '$ref' &&
        value === otherValue &&
        target !== null &&
        otherTarget !== null &&
        pairNodes(nodes.baseline, target, otherTarget)
      );
    }
    return form?.forEachSubschema
      ? pairSubschemas(nodes, keyword, form)
      : areValuesEqual(value, otherValue);
  }

  /** True when the nodes are equal if all the subschemas that this pairs are. */
  function pairKeywords(nodes: Sides<SchemaNode>): boolean {
    const schema = nodes.baseline.schema;
    const otherSchema = nodes.candidate.schema;
    if (!isJsonObject(schema) || !isJsonObject(otherSchema)) {
      return schema === otherSchema;
    }
    let isEqual = true;
    for (const keyword in schema) {
      if (!DOCUMENTATION_KEYWORDS.has(keyword)) {
        isEqual = pairKeyword(nodes, keyword, schema[keyword]) && isEqual;
      }
    }
    for (const keyword in otherSchema) {
      isEqual &&= schema[keyword] !== undefined || DOCUMENTATION_KEYWORDS.has(keyword);
    }
    return isEqual;
  }

  roots.forEach(({ baseline, candidate }) => getOrInsert(counterparts, baseline, () => candidate));
  const changedNodes: SchemaNode[] = [];
  // Iterating a Map also visits the entries that are added meanwhile.
  counterparts.forEach((candidate, baseline) => {
    const isSameDialect = baseline.resource.dialect === candidate.resource.dialect;
    if (!isSameDialect || !pairKeywords({ baseline, candidate })) {
      changedNodes.push(baseline);
    }
  });
  listReachable(changedNodes, node =>
    (referrers.get(node) ?? []).concat(node.parent ?? []),
  ).forEach(node => counterparts.delete(node));
  return counterparts;
}
