import { getOrInsert } from '../../collections';
import {
  createConstraint,
  createRootConstraint,
  type Constraint,
} from '../../schema/comparison/conjunctions';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import {
  CHANGES,
  getRejectionEffect,
  INFORMS,
  NO_EFFECT,
  POSITIVE,
  type Effect,
} from '../../schema/comparison/effects';
import { getOtherSide, mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type {
  BranchContext,
  Change,
  KeywordSlot,
  PairEdge,
  SchemaPairNode,
} from '../../schema/comparison/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { ALL_TYPES, type TypeMask } from '../../schema/typeMasks';
import type { SchemaSide } from '../../schema/types';
import type { PairGraph } from '../graph/buildPairGraph';
import { canCauseRejection } from '../graph/edges';
import { getSelectingTypes, isInPlaceSelector } from '../selectors';
import { createClaimKeyFormatter, listChildPremises, type Claim, type Conclusion } from './claims';
import { createImplicationProver } from './createImplicationProver';
import { getDifferenceMask } from './impliesConclusion';

// Forgetting a fact never hides a change, so these limits can only add entries.
const MAX_USES_PER_PAIR = 16;
const MAX_FACT_COUNT = 12;
const MAX_CROSS_CHECKED_BRANCH_COUNT = 8;

/** What is known of a value: its types, the subschemas that it passes, and those that it fails. */
type Facts = { typeMask: TypeMask; passed: Constraint[]; failed: Conclusion[] };

/** One path to a pair, for a value that only `rejectingSide` of the pair rejects. */
type Use = Facts & { pair: SchemaPairNode; rejectingSide: SchemaSide };

const NO_FACTS: Facts = { typeMask: ALL_TYPES, passed: [], failed: [] };

/** The claim that no value has these facts. */
function denyFacts({ typeMask, passed, failed }: Facts): Claim {
  return { typeMask, premises: passed, conclusions: failed };
}

/** Checking each edited branch of such a union against all the others would be quadratic. */
function isInLargeUnion({ owner, keyword, value }: KeywordSlot): boolean {
  const branches = getKeywordValue(owner, keyword);
  return (
    value !== undefined &&
    Array.isArray(branches) &&
    branches.length > MAX_CROSS_CHECKED_BRANCH_COUNT
  );
}

function indexPairsByNode(pairs: SchemaPairNode[]): Map<SchemaNode, SchemaPairNode[]> {
  const pairsByNode = new Map<SchemaNode, SchemaPairNode[]>();
  for (const pair of pairs) {
    SIDES.forEach(side => getOrInsert(pairsByNode, pair.nodes[side], () => []).push(pair));
  }
  return pairsByNode;
}

/**
 * Returns the effect of each change on any root. A keyword cannot reject a value if what the
 * value is known to pass implies that keyword, so a change that only respells a schema has no effect.
 */
export function findChangeEffects(
  schemas: Sides<ComparedSchema>,
  { pairs, rootPairs }: PairGraph,
  branchContext: BranchContext,
): Map<Change, Effect> {
  const effects = new Map<Change, Effect>();
  const changedRoots = Array.from(new Set(rootPairs)).filter(pair => pair.effect !== NO_EFFECT);
  if (changedRoots.length === 0) {
    return effects;
  }
  const roots = mapSides(schemas, createRootConstraint);
  const pairsByNode = indexPairsByNode(pairs.filter(pair => pair.effect !== CHANGES));
  const proveClaim = createImplicationProver({ roots, branchContext, pairsByNode });
  const formatClaimKey = createClaimKeyFormatter();

  const isImpossible = (facts: Facts): boolean =>
    facts.failed.length > 0 && proveClaim(denyFacts(facts));

  /** Adds that the value fails the keyword of `slot`, or the whole subschema when that lacks it. */
  function addFailure(use: Use, slot: KeywordSlot, name: string | null): Facts {
    const { owner, keyword, value } = slot;
    const root = roots[use.rejectingSide];
    const hasKeyword =
      getKeywordValue(owner, keyword) !== undefined &&
      (value !== undefined || UNION_KEYWORDS.includes(keyword));
    const failure = hasKeyword
      ? { ...root, node: owner, keyword, name }
      : { ...root, node: use.pair.nodes[use.rejectingSide] };
    return { ...use, failed: [failure, ...use.failed] };
  }

  function getInnerFacts(use: Use, { selector, combiningKeyword, slots }: PairEdge): Facts {
    const side = use.rejectingSide;
    if (use.pair.isTracked) {
      return NO_FACTS;
    }
    if (!isInPlaceSelector(selector)) {
      return { ...NO_FACTS, passed: listChildPremises(use.passed, selector) };
    }
    if (selector.kind === 'conditional') {
      const condition = selector.isThen ? selector.conditions[side] : null;
      const conditions = condition === null ? [] : [createConstraint(roots[side], condition)];
      return { ...use, passed: conditions.concat(use.passed) };
    }
    const isBranch = combiningKeyword !== null && UNION_KEYWORDS.includes(combiningKeyword);
    const isCrossChecked = isBranch && !SIDES.every(own => isInLargeUnion(slots[own]));
    return isCrossChecked ? addFailure(use, slots[side], null) : use;
  }

  function createUse(pair: SchemaPairNode, rejectingSide: SchemaSide, facts: Facts): Use {
    const acceptingSide = getOtherSide(rejectingSide);
    const accepting = createConstraint(roots[acceptingSide], pair.nodes[acceptingSide]);
    return {
      pair,
      rejectingSide,
      typeMask: facts.typeMask,
      passed: [accepting, ...facts.passed].slice(0, MAX_FACT_COUNT),
      failed: facts.failed.slice(0, MAX_FACT_COUNT),
    };
  }

  /** False when no value of `use` can reach the edge, or fail its keyword. */
  function canFailEdge(use: Use, { slots, change, getPolarity }: PairEdge): boolean {
    const slot = slots[use.rejectingSide];
    // Below a positive edge, the facts decide for each inner change, which is cheaper.
    const isDecidedBelow = change === null && getPolarity() === POSITIVE;
    const facts = isDecidedBelow ? use : addFailure(use, slot, slot.key);
    return use.pair.isTracked || !isImpossible(facts);
  }

  function canFailTarget(use: Use): boolean {
    const { pair, rejectingSide, failed } = use;
    const rejecting = createConstraint(roots[rejectingSide], pair.nodes[rejectingSide]);
    return !isImpossible({ ...use, failed: [rejecting, ...failed] });
  }

  /** Adds the effect of each change that can make a root of `rootSide` reject. */
  function addEffects(rootSide: SchemaSide): void {
    const queue = changedRoots.map(pair => createUse(pair, rootSide, NO_FACTS));
    const useKeysByPair = new Map<SchemaPairNode, Set<string>>();

    function addEffect(change: Change, innerEffect: Effect): void {
      const rejection = innerEffect & CHANGES ? getRejectionEffect(rootSide) : NO_EFFECT;
      effects.set(change, (effects.get(change) ?? NO_EFFECT) | rejection | (innerEffect & INFORMS));
    }

    function enqueueUse(exactUse: Use): void {
      const { pair, rejectingSide } = exactUse;
      const keys = getOrInsert(useKeysByPair, pair, () => new Set());
      const use =
        keys.size < MAX_USES_PER_PAIR ? exactUse : createUse(pair, rejectingSide, NO_FACTS);
      const key = `${rejectingSide} ${formatClaimKey(denyFacts(use))}`;
      if (!keys.has(key)) {
        keys.add(key);
        queue.push(use);
      }
    }

    function followEdge(outer: Use, edge: PairEdge, innerSide: SchemaSide): void {
      const effect = (edge.target.effect | edge.evaluationEffect) & getDifferenceMask(innerSide);
      if (!effect || !canCauseRejection(edge, innerSide, outer.rejectingSide)) {
        return;
      }
      const use = { ...outer, typeMask: outer.typeMask & getSelectingTypes(edge.selector) };
      if (!canFailEdge(use, edge)) {
        return;
      }
      const innerUse = createUse(edge.target, innerSide, getInnerFacts(use, edge));
      if (edge.change === null) {
        enqueueUse(innerUse);
      } else if (use.pair.isTracked || canFailTarget(innerUse)) {
        addEffect(edge.change, effect);
      }
    }

    for (const use of queue) {
      const { pair, rejectingSide } = use;
      for (const change of pair.changes) {
        const effect = change.effect & getDifferenceMask(rejectingSide);
        const slot = change.slots[rejectingSide];
        if (effect && (pair.isTracked || !isImpossible(addFailure(use, slot, change.key)))) {
          addEffect(change, effect);
        }
      }
      pair.edges.forEach(edge => SIDES.forEach(innerSide => followEdge(use, edge, innerSide)));
    }
  }

  SIDES.forEach(addEffects);
  return effects;
}
