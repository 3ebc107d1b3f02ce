import { getOrInsert } from '../../collections';
import { createConstraint, type Constraint } from '../../schema/comparison/conjunctions';
import type { Selector } from '../../schema/comparison/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listChildSchemas, listDeclaredSchemas } from '../../schema/query/childSchemas';
import { MAX_DESCRIBED_COUNT } from '../../schema/query/describeSchemas';
import { listConjuncts } from '../../schema/query/inPlaceSchemas';
import type { TypeMask } from '../../schema/typeMasks';

/** A subschema, or only its `keyword`. `name` narrows `properties` or `required` to one member. */
export type Conclusion = Constraint & { keyword?: string; name?: string | null };

/** Each instance of these types that passes all `premises` passes one of `conclusions`. */
export type Claim = { premises: Constraint[]; typeMask: TypeMask; conclusions: Conclusion[] };

function listSelectedSchemas({ schema, node }: Constraint, selector: Selector): SchemaNode[] {
  if (selector.kind === 'member') {
    return listChildSchemas(schema, node, selector.name);
  }
  if (selector.kind !== 'items') {
    return [];
  }
  const { startIndex, endIndex } = selector;
  const isInTuple = listDeclaredSchemas(schema.document, [node], startIndex).length > 0;
  return isInTuple && endIndex > startIndex + 1 ? [] : listChildSchemas(schema, node, startIndex);
}

/** Lists subschemas that each selected member or item passes when its parent passes `premises`. */
export function listChildPremises(premises: Constraint[], selector: Selector): Constraint[] {
  return premises.flatMap(premise =>
    listConjuncts(premise.schema.document, [premise.node], MAX_DESCRIBED_COUNT)
      .flatMap(node => listSelectedSchemas({ ...premise, node }, selector))
      .map(node => createConstraint(premise, node)),
  );
}

/** Equal claims get equal keys. */
export function createClaimKeyFormatter(): (claim: Claim) => string {
  const nodeIds = new Map<SchemaNode, number>();

  function formatPart({ node, keyword, name }: Conclusion): string {
    const id =
      typeof node.schema === 'boolean'
        ? node.schema
        : getOrInsert(nodeIds, node, () => nodeIds.size);
    return keyword === undefined ? String(id) : JSON.stringify([id, keyword, name]);
  }

  const formatParts = (parts: Conclusion[]): string =>
    Array.from(new Set(parts.map(formatPart))).join();
  return ({ premises, typeMask, conclusions }) =>
    `${formatParts(premises)} ${typeMask} ${formatParts(conclusions)}`;
}
