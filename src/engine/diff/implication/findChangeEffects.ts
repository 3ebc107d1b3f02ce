import { getOrInsert } from '../../collections';
import { createConstraint, type Constraint } from '../../schema/comparison/conjunctions';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { createEvaluator } from '../../schema/comparison/createEvaluator';
import {
  CHANGES,
  getRejectionEffect,
  INFORMS,
  NO_EFFECT,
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
import { canCauseRejection } from '../graph/edges';
import { isInPlaceSelector } from '../selectors';
import {
  createClaimKeyFormatter,
  getSelectingTypes,
  listChildPremises,
  type Conclusion,
} from './claims';
import { createImplicationProver } from './createImplicationProver';
import { getDifferenceMask } from './impliesConclusion';

// Forgetting a fact never hides a change, so these limits can only add entries.
const MAX_USES_PER_PAIR = 16;
const MAX_FACT_COUNT = 12;

/** What is known of a value: the subschemas that it passes, and those that it fails. */
type Facts = { passed: Constraint[]; failed: Conclusion[] };

/** One path to a pair, for a value that only `rejectingSide` of the pair rejects. */
type Use = Facts & { pair: SchemaPairNode; rejectingSide: SchemaSide };

const NO_FACTS: Facts = { passed: [], failed: [] };

function indexPairsByNode(pairs: SchemaPairNode[]): Map<SchemaNode, SchemaPairNode[]> {
  const pairsByNode = new Map<SchemaNode, SchemaPairNode[]>();
  for (const pair of pairs) {
    SIDES.forEach(side => getOrInsert(pairsByNode, pair.nodes[side], () => []).push(pair));
  }
  return pairsByNode;
}

/**
 * Returns the effect of each change on the whole schema. A keyword cannot reject a value if what the
 * value is known to pass implies that keyword, so a change that only respells a schema has no effect.
 */
export function findChangeEffects(
  schemas: Sides<ComparedSchema>,
  pairs: SchemaPairNode[],
  branchContext: BranchContext,
): Map<Change, Effect> {
  const effects = new Map<Change, Effect>();
  if (pairs[0].effect === NO_EFFECT) {
    return effects;
  }
  const roots = mapSides(schemas, schema => {
    return { schema, evaluator: createEvaluator(schema), node: schema.document.root };
  });
  const pairsByNode = indexPairsByNode(pairs.filter(pair => pair.effect !== CHANGES));
  const proveClaim = createImplicationProver({ roots, branchContext, pairsByNode });
  const formatClaimKey = createClaimKeyFormatter();

  /** True when no value has these facts. */
  function isImpossible({ passed, failed }: Facts, typeMask: TypeMask = ALL_TYPES): boolean {
    return proveClaim({ premises: passed, typeMask, conclusions: failed });
  }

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
    return { passed: use.passed, failed: [failure, ...use.failed] };
  }

  function getInnerFacts(use: Use, { selector, combiningKeyword, slots }: PairEdge): Facts {
    const side = use.rejectingSide;
    if (use.pair.isTracked) {
      return NO_FACTS;
    }
    if (!isInPlaceSelector(selector)) {
      return { passed: listChildPremises(use.passed, selector), failed: [] };
    }
    if (selector.kind === 'conditional') {
      const condition = selector.isThen ? selector.conditions[side] : null;
      const conditions = condition === null ? [] : [createConstraint(roots[side], condition)];
      return { passed: conditions.concat(use.passed), failed: use.failed };
    }
    const isBranch = combiningKeyword !== null && UNION_KEYWORDS.includes(combiningKeyword);
    return isBranch ? addFailure(use, slots[side], null) : use;
  }

  function createUse(pair: SchemaPairNode, rejectingSide: SchemaSide, facts: Facts): Use {
    const acceptingSide = getOtherSide(rejectingSide);
    const accepting = createConstraint(roots[acceptingSide], pair.nodes[acceptingSide]);
    return {
      pair,
      rejectingSide,
      passed: [accepting, ...facts.passed].slice(0, MAX_FACT_COUNT),
      failed: facts.failed.slice(0, MAX_FACT_COUNT),
    };
  }

  /** False when no value of `use` can reach the edge, or fail the keyword that it lists. */
  function canFailEdge(use: Use, { selector, slots, change }: PairEdge): boolean {
    const slot = slots[use.rejectingSide];
    const facts = change === null ? use : addFailure(use, slot, slot.key);
    return use.pair.isTracked || !isImpossible(facts, getSelectingTypes(selector));
  }

  function canFailTarget(use: Use): boolean {
    const { pair, rejectingSide, passed, failed } = use;
    const rejecting = createConstraint(roots[rejectingSide], pair.nodes[rejectingSide]);
    return !isImpossible({ passed, failed: [rejecting, ...failed] });
  }

  /** Adds the effect of each change that can make the root of `rootSide` reject. */
  function addEffects(rootSide: SchemaSide): void {
    const queue = [createUse(pairs[0], rootSide, NO_FACTS)];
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
      const claim = { premises: use.passed, typeMask: ALL_TYPES, conclusions: use.failed };
      const key = `${rejectingSide} ${formatClaimKey(claim)}`;
      if (!keys.has(key)) {
        keys.add(key);
        queue.push(use);
      }
    }

    function followEdge(use: Use, edge: PairEdge, innerSide: SchemaSide): void {
      const effect = (edge.target.effect | edge.evaluationEffect) & getDifferenceMask(innerSide);
      if (
        !effect ||
        !canCauseRejection(edge, innerSide, use.rejectingSide) ||
        !canFailEdge(use, edge)
      ) {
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
