import { getPresence } from './compareUnevaluated';
import { CHANGES, MIXED } from './effects';
import { mapSides } from './sides';
import type { EdgeOptions, PairBuilder } from './types';
import { getSlotNode } from './views';

export function compareConditionals(builder: PairBuilder): void {
  if (!builder.hasKeyword('if')) {
    return;
  }
  const { views, tracking } = builder;
  const conditionSlots = builder.getSlots('if');
  const hasCondition = getPresence(conditionSlots);
  const conditions = mapSides(conditionSlots, (slot, side) =>
    hasCondition[side] ? getSlotNode(views[side], slot) : null,
  );
  const isTracked = tracking.members || tracking.items;
  const isOnBothSides = hasCondition.baseline && hasCondition.candidate;
  const sharedOptions = { combiningKeyword: 'if', isInPlace: true };

  if (isOnBothSides && (isTracked || builder.hasKeyword('then') || builder.hasKeyword('else'))) {
    const getPolarity = (): number => MIXED;
    builder.addEdge({
      ...sharedOptions,
      slots: conditionSlots,
      selector: { kind: 'self' },
      getPolarity,
    });
  } else if (isTracked) {
    builder.addChange(conditionSlots, CHANGES);
  }
  for (const keyword of ['then', 'else']) {
    const edge: EdgeOptions = {
      ...sharedOptions,
      // Without `if`, the other two keywords have no effect.
      slots: mapSides(builder.getSlots(keyword), (slot, side) =>
        hasCondition[side] ? slot : { ...slot, value: undefined },
      ),
      selector: { kind: 'conditional', conditions, isThen: keyword === 'then' },
    };
    builder.addEdge(edge);
    if (!isOnBothSides) {
      // An added or removed `if` has the effects of its `then` and its `else`.
      builder.addEdge({ ...edge, change: { slots: conditionSlots, key: null } });
    }
  }
}
