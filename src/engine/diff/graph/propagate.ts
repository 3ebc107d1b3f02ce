import { applyPolarity, NO_EFFECT, POSITIVE, type Effect } from '../../schema/comparison/effects';
import type { SchemaPairNode } from '../../schema/comparison/types';
import { getEdgeEffect, indexIncomingEdges } from './edges';

/** Sets `effect` of each pair. Flags are only ever added, so a pair is queued a few times at most. */
export function propagateEffects(pairs: SchemaPairNode[]): void {
  const incomingEdges = indexIncomingEdges(pairs);
  const queue: SchemaPairNode[] = [];

  function addEffect(pair: SchemaPairNode, effect: Effect): void {
    if ((pair.effect | effect) !== pair.effect) {
      pair.effect |= effect;
      queue.push(pair);
    }
  }

  pairs.forEach(source => {
    source.changes.forEach(change => addEffect(source, change.effect));
    source.edges.forEach(edge => addEffect(source, getEdgeEffect(edge)));
  });
  for (let index = 0; index < queue.length; index++) {
    incomingEdges.get(queue[index])?.forEach(({ source, edge }) => {
      addEffect(source, getEdgeEffect(edge));
    });
  }
}

/** Sets `polarity` of each pair whose changes are listed. The effects must be known. */
export function propagatePolarities(rootPairs: SchemaPairNode[]): void {
  rootPairs.forEach(root => (root.polarity = POSITIVE));
  const queue = rootPairs.slice();
  for (let index = 0; index < queue.length; index++) {
    const source = queue[index];
    source.edges.forEach(({ target, change, getPolarity }) => {
      if (change !== null || target.effect === NO_EFFECT) {
        return;
      }
      const polarity = target.polarity | applyPolarity(source.polarity, getPolarity());
      if (polarity !== target.polarity) {
        target.polarity = polarity;
        queue.push(target);
      }
    });
  }
}
