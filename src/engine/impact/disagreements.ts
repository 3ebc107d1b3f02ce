import { getOrInsert } from '../collections';
import { canCauseRejection, listRejectingChanges, listRejectingEdges } from '../diff/graph/edges';
import { listSelectedKeys } from '../diff/selectors';
import type { JsonObject, JsonValue } from '../json/types';
import { hasMember } from '../json/values/hasMember';
import { isJsonObject } from '../json/values/isJsonObject';
import type { Evaluator } from '../schema/comparison/createEvaluator';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode, ValueChange } from '../schema/comparison/types';
import { ROOT_KEYWORD } from '../schema/document/keywordSyntax';
import { getInstanceTypeMask } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';

/** An instance that one side of a pair rejects. The other accepts it, except in `findViolatedChanges`. */
export type Disagreement = {
  evaluators: Sides<Evaluator>;
  pair: SchemaPairNode;
  instance: JsonValue;
  rejectingSide: SchemaSide;
};

/** Collects why pairs disagree: changes of their own, and disagreements of their subschemas. */
export type Explanation = { changes: Change[]; inner: Disagreement[] };

/** The parts of a pair that can make one side reject what the other side accepts. */
type RejectingParts = {
  changes: ValueChange[];
  edges: PairEdge[];
  /** The edges of that side's `unevaluated*` keywords, whatever their effect. */
  unevaluatedEdges: PairEdge[];
};

/** A pair can have hundreds of edges, and a replay visits it for every payload that it rejects. */
const rejectingPartsByPair = new WeakMap<SchemaPairNode, Sides<RejectingParts>>();

function findRejectingParts(pair: SchemaPairNode): Sides<RejectingParts> {
  return mapSides(pair.nodes, (_node, side) => ({
    changes: listRejectingChanges(pair, side),
    edges: listRejectingEdges(pair, side),
    unevaluatedEdges: pair.edges.filter(
      ({ combiningKeyword, slots }) =>
        combiningKeyword?.startsWith('unevaluated') && slots[side].value !== undefined,
    ),
  }));
}

export function getRejectingParts({ pair, rejectingSide }: Disagreement): RejectingParts {
  const parts =
    rejectingPartsByPair.get(pair) ??
    getOrInsert(rejectingPartsByPair, pair, () => findRejectingParts(pair));
  return parts[rejectingSide];
}

/** Explains `roots` and then their inner disagreements, each instance once for each pair. A change can repeat. */
export function collectChanges(
  roots: Disagreement[],
  explain: (disagreement: Disagreement, explanation: Explanation) => void,
): Change[] {
  const explanation: Explanation = { changes: [], inner: roots.slice() };
  const visitedInstances = new Map<SchemaPairNode, Set<JsonValue>>();
  for (let index = 0; index < explanation.inner.length; index++) {
    const disagreement = explanation.inner[index];
    const instances = getOrInsert(visitedInstances, disagreement.pair, () => new Set());
    if (!instances.has(disagreement.instance)) {
      instances.add(disagreement.instance);
      explain(disagreement, explanation);
    }
  }
  return explanation.changes;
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

/** The pair's own changes that can reject an instance, and that this one fails. */
export function listFailedChanges(disagreement: Disagreement): ValueChange[] {
  return getRejectingParts(disagreement).changes.filter(change =>
    failsChange(disagreement, change),
  );
}

/** Evaluates each combining keyword once, however many branches it has. */
export function listFailedEdges(disagreement: Disagreement): PairEdge[] {
  const { edges } = getRejectingParts(disagreement);
  let results: Map<string, boolean> | undefined;
  return edges.filter(
    edge =>
      edge.combiningKeyword === null ||
      getOrInsert((results ??= new Map()), edge.combiningKeyword, () =>
        failsCombiningKeyword(disagreement, edge),
      ),
  );
}

/** Lists the values that the subschemas of `edge` are applied to, on at least one side. */
export function listSelectedValues(
  { evaluators, instance }: Pick<Disagreement, 'evaluators' | 'instance'>,
  { selector }: Pick<PairEdge, 'selector'>,
): JsonValue[] {
  switch (selector.kind) {
    case 'self':
      return selector.typeMask === undefined || getInstanceTypeMask(instance) & selector.typeMask
        ? [instance]
        : [];
    case 'member':
      return hasMember(instance, selector.name) ? [(instance as JsonObject)[selector.name]] : [];
    case 'items':
      return Array.isArray(instance) ? instance.slice(selector.startIndex, selector.endIndex) : [];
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
    case 'members':
      return listSelectedKeys(selector, instance).map(key => (instance as JsonObject)[key]);
  }
}

/** Adds the disagreements of the edge's subschemas that can cause that of their parent. */
export function explainEdge(outer: Disagreement, edge: PairEdge, explanation: Explanation): void {
  const { evaluators } = outer;
  const { changes, inner } = explanation;
  const innerCount = inner.length;
  const values = listSelectedValues(outer, edge);
  for (let index = 0; index < values.length; index++) {
    const instance = values[index];
    const isBaselineValid = evaluators.baseline.isValid(edge.nodes.baseline, instance);
    const rejectingSide = isBaselineValid ? 'candidate' : 'baseline';
    if (
      canCauseRejection(edge, rejectingSide, outer.rejectingSide) &&
      isBaselineValid !== evaluators.candidate.isValid(edge.nodes.candidate, instance)
    ) {
      inner.push({ evaluators, pair: edge.target, instance, rejectingSide });
    }
  }
  if (edge.change !== null && inner.length > innerCount) {
    changes.push(edge.change);
  }
}
