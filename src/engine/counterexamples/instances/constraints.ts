import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { convertToDouble } from '../../json/numbers/numbers';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { getUnevaluatedKeyword, listChildSchemas } from '../../schema/query/childSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import type { ChildKey } from '../../schema/types';
import type { ResolvedGoal } from './Search';
import type { Constraint } from './types';

export function createConstraint({ schema, evaluator }: Constraint, node: SchemaNode): Constraint {
  return { schema, evaluator, node: schema.resolveAlias(node) };
}

/** Asks each of `parents` for subschemas, which stay on the side of their parent. */
export function selectConstraints(
  parents: Constraint[],
  select: (document: SchemaDocument, node: SchemaNode) => SchemaNode[],
): Constraint[] {
  return parents.flatMap(parent =>
    select(parent.schema.document, parent.node).map(node => createConstraint(parent, node)),
  );
}

export function listConstraints(parents: Constraint[], keyword: string): Constraint[] {
  return selectConstraints(parents, (document, node) => listSubschemas(document, node, keyword));
}

/** `unevaluated*` is taken to apply to a member or item that nothing else evaluates. */
export function listChildConstraints({ conjuncts }: ResolvedGoal, key: ChildKey): Constraint[] {
  const children = conjuncts.flatMap(parent =>
    listChildSchemas(parent.schema, parent.node, key).map(node => createConstraint(parent, node)),
  );
  return children.length > 0 ? children : listConstraints(conjuncts, getUnevaluatedKeyword(key));
}

export function listNumericValues(nodes: SchemaNode[], keyword: string): number[] {
  return (listKeywordValues(nodes, keyword) as JsonNumber[]).map(convertToDouble);
}

/** Combines the size that the goal asks for with the limits of its constraints. */
export function getSizeRange(
  { goal, nodes }: ResolvedGoal,
  minKeyword: string,
  maxKeyword: string,
): [min: number, max: number] {
  return [
    Math.max(goal.minSize ?? 0, ...listNumericValues(nodes, minKeyword)),
    Math.min(goal.maxSize ?? Infinity, ...listNumericValues(nodes, maxKeyword)),
  ];
}
