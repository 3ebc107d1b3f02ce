import { getSelectingTypes, isInPlaceSelector } from '../diff/selectors';
import { createConstraint, type Constraint } from '../schema/comparison/conjunctions';
import { getRejectionEffect } from '../schema/comparison/effects';
import { getOtherSide, type Sides } from '../schema/comparison/sides';
import type { SchemaPairNode, Selector } from '../schema/comparison/types';
import { ALL_TYPES } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';
import type { Route, ViolationTarget } from './findTargets';
import { getViolation } from './getViolation';
import type { Goal } from './instances/types';

/** Makes the subschema behind an in-place selector apply to the value. */
function addCondition(
  roots: Sides<Constraint>,
  goal: Goal,
  selector: Selector,
  side: SchemaSide,
): Goal {
  const typeMask = (goal.typeMask ?? ALL_TYPES) & getSelectingTypes(selector);
  if (selector.kind === 'dependent') {
    return { ...goal, typeMask, requiredNames: (goal.requiredNames ?? []).concat(selector.name) };
  }
  const condition = selector.kind === 'conditional' && selector.isThen && selector.conditions[side];
  return condition
    ? { ...goal, constraints: goal.constraints.concat(createConstraint(roots[side], condition)) }
    : { ...goal, typeMask };
}

function addPair(roots: Sides<Constraint>, goal: Goal, { pair, rejectingSide }: Route): Goal {
  const acceptingSide = getOtherSide(rejectingSide);
  const accepting = createConstraint(roots[acceptingSide], pair.nodes[acceptingSide]);
  // A pair without this effect can still matter, by leaving the value to `unevaluated*`.
  const violated =
    pair.effect & getRejectionEffect(rejectingSide)
      ? createConstraint(roots[rejectingSide], pair.nodes[rejectingSide])
      : undefined;
  return { ...goal, constraints: goal.constraints.concat(accepting), violated };
}

/** Describes a whole payload that leads along the target's route and violates its keyword. */
export function createGoal(
  roots: Sides<Constraint>,
  target: ViolationTarget,
): { goal: Goal; rootPair: SchemaPairNode } {
  let { route } = target;
  const { change } = target;
  const requirements = change
    ? getViolation({ ...change.slots[route.rejectingSide], key: change.key })
    : {};
  let goal = addPair(roots, { ...requirements, constraints: [] }, route);
  while (route.previous !== null) {
    const { selector } = route.previous.edge;
    route = route.previous.route;
    const parentGoal = isInPlaceSelector(selector)
      ? addCondition(roots, goal, selector, route.rejectingSide)
      : { constraints: [], typeMask: getSelectingTypes(selector), child: { selector, goal } };
    goal = addPair(roots, parentGoal, route);
  }
  return { goal, rootPair: route.pair };
}
