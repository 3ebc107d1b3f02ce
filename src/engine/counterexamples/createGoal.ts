import { isInPlaceSelector } from '../diff/selectors';
import { getRejectionEffect } from '../schema/comparison/effects';
import { getOtherSide, type Sides } from '../schema/comparison/sides';
import type { Selector } from '../schema/comparison/types';
import { ALL_TYPES, TYPE_MASKS } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';
import type { Route, ViolationTarget } from './findTargets';
import { getViolation } from './getViolation';
import { createConstraint } from './instances/constraints';
import type { Constraint, Goal } from './instances/types';

/** Makes the subschema behind an in-place selector apply to the value. */
function addCondition(
  roots: Sides<Constraint>,
  goal: Goal,
  selector: Selector,
  side: SchemaSide,
): Goal {
  if (selector.kind === 'dependent') {
    const typeMask = (goal.typeMask ?? ALL_TYPES) & TYPE_MASKS.object;
    return { ...goal, typeMask, requiredNames: (goal.requiredNames ?? []).concat(selector.name) };
  }
  const condition = selector.kind === 'conditional' && selector.isThen && selector.conditions[side];
  return condition
    ? { ...goal, constraints: goal.constraints.concat(createConstraint(roots[side], condition)) }
    : goal;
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
): { goal: Goal; validSide: SchemaSide } {
  let { route } = target;
  const requirements = target.change ? getViolation(target.change, route.rejectingSide) : {};
  let goal = addPair(roots, { ...requirements, constraints: [] }, route);
  while (route.previous !== null) {
    const { selector } = route.previous.edge;
    route = route.previous.route;
    const typeMask = selector.kind === 'items' ? TYPE_MASKS.array : TYPE_MASKS.object;
    const parentGoal = isInPlaceSelector(selector)
      ? addCondition(roots, goal, selector, route.rejectingSide)
      : { constraints: [], typeMask, child: { selector, goal } };
    goal = addPair(roots, parentGoal, route);
  }
  return { goal, validSide: getOtherSide(route.rejectingSide) };
}
