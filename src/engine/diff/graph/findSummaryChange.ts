import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { Change, KeywordSlot, SchemaPairNode } from '../../schema/comparison/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { getNodePointer, isGenerated, type SchemaNode } from '../../schema/document/SchemaNode';
import { areDescriptions } from '../areDescriptions';

/** True when the candidate refers to a definition that the baseline has too, but does not use here. */
function isRetargeted(baseline: ComparedSchema, { nodes }: SchemaPairNode): boolean {
  const candidatePointer = getNodePointer(nodes.candidate);
  if (candidatePointer === getNodePointer(nodes.baseline)) {
    return false;
  }
  const previousNode = baseline.document.findNode(candidatePointer);
  return previousNode !== null && baseline.resolveAlias(previousNode) !== nodes.baseline;
}

/**
 * Returns one change for a subschema that was added, removed or replaced as a whole, or null when
 * the differences inside it are listed one by one.
 */
export function findSummaryChange(
  schemas: Sides<ComparedSchema>,
  slots: Sides<KeywordSlot>,
  nodes: Sides<SchemaNode>,
  target: SchemaPairNode,
): Change | null {
  const { baseline, candidate } = slots;
  // An API composes objects with `allOf`, so the fields of a new or removed part are the changes.
  const isComposedPart =
    candidate.keyword === 'allOf' &&
    SIDES.every(side => target.nodes[side].schema !== false) &&
    SIDES.some(side => slots[side].value === undefined);
  if (isComposedPart && areDescriptions(schemas)) {
    return null;
  }
  if (
    baseline.value === undefined ||
    candidate.value === undefined ||
    typeof target.nodes.baseline.schema === 'boolean' ||
    typeof target.nodes.candidate.schema === 'boolean'
  ) {
    return { slots, key: candidate.value === undefined ? baseline.key : candidate.key };
  }
  if (candidate.keyword === '$ref') {
    return isRetargeted(schemas.baseline, target) ? { slots, key: null } : null;
  }
  const isAlias = target.nodes.candidate !== nodes.candidate;
  if (!isAlias || !isRetargeted(schemas.baseline, target)) {
    return null;
  }
  const referenceSlots = mapSides(nodes, owner => {
    return { owner, keyword: '$ref', key: null, value: getKeywordValue(owner, '$ref') };
  });
  return referenceSlots.baseline.value === undefined || isGenerated(nodes.candidate)
    ? { slots, key: candidate.key }
    : { slots: referenceSlots, key: null };
}
