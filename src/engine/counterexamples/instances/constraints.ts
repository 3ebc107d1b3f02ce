import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { convertToDouble } from '../../json/numbers/numbers';
import {
  createConstraint,
  listConstraints,
  type Constraint,
} from '../../schema/comparison/conjunctions';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { getUnevaluatedKeyword, listChildSchemas } from '../../schema/query/childSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import type { ChildKey } from '../../schema/types';
import type { ResolvedGoal } from './Search';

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
