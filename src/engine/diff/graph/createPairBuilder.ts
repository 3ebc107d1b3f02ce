import { NO_EFFECT, POSITIVE, type Polarity } from '../../schema/comparison/effects';
import { getTracking } from '../../schema/comparison/evaluationTracking';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type {
  BranchContext,
  EdgeOptions,
  EvaluationTracking,
  PairBuilder,
  PairEdge,
  SchemaView,
  ValueChange,
} from '../../schema/comparison/types';
import { getSlot, getSlotNode } from '../../schema/comparison/views';

export const NO_TRACKING: EvaluationTracking = { members: false, items: false };

/** An edge whose subschemas are not paired yet. */
export type UnlinkedEdge = Omit<PairEdge, 'target'> & { targetTracking: EvaluationTracking };

/** A builder that collects what the keyword comparisons add. */
type CollectingBuilder = PairBuilder & { changes: ValueChange[]; edges: UnlinkedEdge[] };

function getPositivePolarity(): Polarity {
  return POSITIVE;
}

export function createPairBuilder(
  views: Sides<SchemaView>,
  enclosingTracking: EvaluationTracking,
  branchContext: BranchContext,
): CollectingBuilder {
  const tracking = getTracking(views, enclosingTracking);
  const changes: ValueChange[] = [];
  const edges: UnlinkedEdge[] = [];

  function addEdge(options: EdgeOptions): void {
    const { slots } = options;
    edges.push({
      slots,
      nodes: options.nodes ?? mapSides(slots, (slot, side) => getSlotNode(views[side], slot)),
      targetTracking: options.isInPlace ? tracking : NO_TRACKING,
      selector: options.selector,
      getPolarity: options.getPolarity ?? getPositivePolarity,
      combiningKeyword: options.combiningKeyword ?? null,
      evaluationEffect: options.evaluationEffect ?? NO_EFFECT,
      change: options.change ?? null,
    });
  }

  return {
    views,
    tracking,
    enclosingTracking,
    branchContext,
    changes,
    edges,
    hasKeyword: keyword => keyword in views.baseline.owners || keyword in views.candidate.owners,
    getSlots: (keyword, key) => mapSides(views, view => getSlot(view, keyword, key)),
    addChange: (slots, effect, key) => {
      if (effect !== NO_EFFECT) {
        changes.push({ slots, effect, key: key ?? null });
      }
    },
    addEdge,
  };
}
