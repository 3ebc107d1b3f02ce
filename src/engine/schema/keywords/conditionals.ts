import { CHANGES, MIXED } from '../comparison/effects';
import { mapSides } from '../comparison/sides';
import type { EdgeOptions, PairBuilder } from '../comparison/types';
import { getPresence, getSlotNode } from '../comparison/views';
import { getKeywordValue } from '../document/getKeywordValue';
import { applyInPlace } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { SCHEMA } from './valueForms';

function compareConditionals(builder: PairBuilder): void {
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

/** Applies `then` or `else`, as the instance passes or fails `if` (Core 2020-12, 10.2.2). */
export const IF: Keyword = {
  role: 'inPlace',
  valueForm: SCHEMA,
  isInSubset: false,
  siblings: ['if', 'then', 'else'],
  compile: (_, context) => {
    const condition = context.getSubschema('if');
    const [whenValid, whenInvalid] = ['then', 'else'].map(keyword =>
      getKeywordValue(context.node, keyword) === undefined
        ? undefined
        : context.getSubschema(keyword),
    );
    return {
      ...applyInPlace(instance => (condition.isValid(instance) ? whenValid : whenInvalid)),
      listAppliedSubschemas: instance =>
        (condition.isValid(instance) ? [condition, whenValid] : [whenInvalid]).filter(
          subschema => subschema !== undefined,
        ),
    };
  },
  compare: compareConditionals,
};

/** `then` and `else`, which `if` evaluates. */
export const CONDITIONAL_BRANCH: Keyword = { ...IF, compile: () => null };
