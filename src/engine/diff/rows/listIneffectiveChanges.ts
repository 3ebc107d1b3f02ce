import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { getOtherSide, SIDES, type Sides } from '../../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import { findDefinitionName, getKeywordSyntax } from '../../schema/document/SchemaNode';
import { describeSchemas } from '../../schema/query/describeSchemas';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { getTypeMask } from '../../schema/typeMasks';
import type { ComparisonGraph } from '../compareRoots';
import { createEntry } from '../listGraphEntries';
import type { SchemaChange } from './SchemaChange';

/** True for a keyword such as `maxLength` on an object, which is usually meant for another schema. */
function isOnOtherType(
  schemas: Sides<ComparedSchema>,
  { nodes }: SchemaPairNode,
  { slots }: Change,
): boolean {
  return SIDES.every(side => {
    const instanceType = getKeywordSyntax(slots[side].owner, slots[side].keyword)?.instanceType;
    const { typeNames } = describeSchemas(schemas[side].document, [nodes[side]]);
    return (getTypeMask(instanceType) & getTypeMask(typeNames ?? undefined)) === 0;
  });
}

/** True for a component that joins or leaves a union. A generated client has a type for each. */
function isNamedAlternative(schemas: Sides<ComparedSchema>, { slots, nodes }: PairEdge): boolean {
  const side = slots.baseline.value === undefined ? 'candidate' : 'baseline';
  const otherSide = getOtherSide(side);
  const { owner, keyword, value } = slots[otherSide];
  if (value !== undefined || !UNION_KEYWORDS.includes(keyword)) {
    return false;
  }
  const name = findDefinitionName(schemas[side].resolveAlias(nodes[side]));
  const otherNames = listSubschemas(schemas[otherSide].document, owner, keyword).map(branch =>
    findDefinitionName(schemas[otherSide].resolveAlias(branch)),
  );
  return name !== null && otherNames.length > 0 && !otherNames.includes(name);
}

/** Lists the edits of `pairs` that change no verdict, and still matter to the clients of an API. */
export function listIneffectiveChanges(
  { schemas, entryIndexes }: ComparisonGraph,
  pairs: SchemaPairNode[],
): SchemaChange[] {
  const changes: SchemaChange[] = [];
  for (const pair of pairs) {
    const source = { entryIndexes: [], pairs: [pair] };
    for (const change of pair.changes) {
      if (!entryIndexes.has(change) && isOnOtherType(schemas, pair, change)) {
        const entry = { ...createEntry(change), direction: null };
        changes.push({ ...source, kind: 'inapplicable', entry });
      }
    }
    for (const edge of pair.edges) {
      if (edge.change && !entryIndexes.has(edge.change) && isNamedAlternative(schemas, edge)) {
        const entry = { ...createEntry(edge.change), direction: null };
        changes.push({ ...source, kind: 'redundantBranch', entry, subschemas: edge.nodes });
      }
    }
  }
  return changes;
}
