import { listSelectedKeys } from '../diff/selectors';
import type { JsonObject, JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { NEGATIVE, POSITIVE } from '../schema/comparison/effects';
import { SIDES, type Sides } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode, ValueChange } from '../schema/comparison/types';
import { ROOT_KEYWORD } from '../schema/rootKeyword';
import type { SchemaSide } from '../schema/types';
import type { Evaluator } from './createEvaluator';

/** An instance that one side of a pair rejects. The other accepts it, except in `findViolatedChanges`. */
export type Disagreement = {
  evaluators: Sides<Evaluator>;
  pair: SchemaPairNode;
  instance: JsonValue;
  rejectingSide: SchemaSide;
};

/** A growing work list that takes each instance once for each pair. */
export function createDisagreementQueue(roots: Disagreement[]): {
  queue: Disagreement[];
  enqueue(disagreement: Disagreement): void;
} {
  const queue: Disagreement[] = [];
  const visitedInstances = new Map<SchemaPairNode, Set<JsonValue>>();
  function enqueue(disagreement: Disagreement): void {
    const instances = visitedInstances.get(disagreement.pair) ?? new Set();
    if (!instances.has(disagreement.instance)) {
      visitedInstances.set(disagreement.pair, instances.add(disagreement.instance));
      queue.push(disagreement);
    }
  }
  roots.forEach(enqueue);
  return { queue, enqueue };
}

function hasMember(instance: JsonValue, name: string | null): boolean {
  return name !== null && isJsonObject(instance) && Object.hasOwn(instance, name);
}

/** True when the changed keyword, or the changed part of it, fails on the rejecting side. */
export function failsChange(disagreement: Disagreement, change: ValueChange): boolean {
  const { evaluators, instance, rejectingSide } = disagreement;
  const { owner, keyword, value } = change.slots[rejectingSide];
  switch (keyword) {
    case ROOT_KEYWORD:
      return true;
    case 'required':
      return value !== undefined && isJsonObject(instance) && !hasMember(instance, change.key);
    case 'dependencies':
    case 'dependentRequired':
      return (
        hasMember(instance, change.key) &&
        ((value ?? []) as string[]).some(name => !hasMember(instance, name))
      );
    case 'minContains':
    case 'maxContains':
      return !evaluators[rejectingSide].passesKeyword(owner, 'contains', instance);
    default:
      return !evaluators[rejectingSide].passesKeyword(owner, keyword, instance);
  }
}

/** False when the edge belongs to a keyword such as `anyOf` that holds on the rejecting side. */
export function failsCombiningKeyword(disagreement: Disagreement, edge: PairEdge): boolean {
  const { evaluators, instance, rejectingSide } = disagreement;
  const { owner } = edge.slots[rejectingSide];
  const keyword = edge.combiningKeyword;
  // A schema that is compared as the only branch of a union lacks the keyword.
  return (
    keyword === null ||
    (owner.schema as JsonObject)[keyword] === undefined ||
    !evaluators[rejectingSide].passesKeyword(owner, keyword, instance)
  );
}

/** Lists the values that the subschemas of `edge` are applied to, on at least one side. */
export function listSelectedValues(
  { evaluators, instance }: Disagreement,
  { selector }: PairEdge,
): JsonValue[] {
  switch (selector.kind) {
    case 'self':
      return [instance];
    case 'dependent':
      return hasMember(instance, selector.name) ? [instance] : [];
    case 'conditional': {
      const isApplied = SIDES.some(side => {
        const condition = selector.conditions[side];
        return condition && evaluators[side].isValid(condition, instance) === selector.isThen;
      });
      return isApplied ? [instance] : [];
    }
    case 'names':
      return isJsonObject(instance) ? Object.keys(instance) : [];
    default:
      return listSelectedKeys(selector, instance).map(key => (instance as JsonObject)[key]);
  }
}

/** Lists the disagreements of the edge's subschemas that can cause that of their parent. */
export function listInnerDisagreements(outer: Disagreement, edge: PairEdge): Disagreement[] {
  const { evaluators } = outer;
  return listSelectedValues(outer, edge).flatMap(instance => {
    const isBaselineValid = evaluators.baseline.isValid(edge.nodes.baseline, instance);
    if (isBaselineValid === evaluators.candidate.isValid(edge.nodes.candidate, instance)) {
      return [];
    }
    const rejectingSide = isBaselineValid ? 'candidate' : 'baseline';
    const polarity = rejectingSide === outer.rejectingSide ? POSITIVE : NEGATIVE;
    return edge.getPolarity() & polarity
      ? [{ evaluators, pair: edge.target, instance, rejectingSide }]
      : [];
  });
}
