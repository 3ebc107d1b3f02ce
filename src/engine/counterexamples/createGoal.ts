import { getSelectingTypes, isInPlaceSelector } from '../diff/selectors';
import type { JsonNumber } from '../json/numbers/ExactNumber';
import { convertToDouble } from '../json/numbers/numbers';
import { createConstraint, type Constraint } from '../schema/comparison/conjunctions';
import { getRejectionEffect } from '../schema/comparison/effects';
import { getOtherSide, type Sides } from '../schema/comparison/sides';
import type { SchemaPairNode, Selector, ValueChange } from '../schema/comparison/types';
import { getKeywordSyntax } from '../schema/document/SchemaNode';
import { CHECKED_FORMATS } from '../schema/formats/checkedFormats';
import { ALL_TYPES, getTypeMask, TYPE_MASKS } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';
import type { Route, ViolationTarget } from './findTargets';
import type { Goal, Requirements } from './instances/types';

/** Returns the requirements for a value that fails the changed keyword on `rejectingSide`. */
function getViolation({ slots, key }: ValueChange, rejectingSide: SchemaSide): Requirements {
  const { owner, keyword, value } = slots[rejectingSide];
  const typeMask = getTypeMask(getKeywordSyntax(owner, keyword)?.instanceType);
  const readCount = (): number => convertToDouble((value ?? 1) as JsonNumber);
  switch (keyword) {
    case 'type':
      return { typeMask: ALL_TYPES & ~getTypeMask(value) };
    case 'minLength':
    case 'minItems':
    case 'minProperties':
      return { typeMask, maxSize: readCount() - 1 };
    case 'maxLength':
    case 'maxItems':
    case 'maxContains':
    case 'maxProperties':
      return { typeMask, minSize: readCount() + 1 };
    case 'format': {
      const format = CHECKED_FORMATS.get(value);
      const bound = format?.instanceType === 'number' ? format.maximum : undefined;
      return { typeMask: getTypeMask(format?.instanceType), bound };
    }
    case 'uniqueItems':
      return { typeMask, minSize: 2, hasDuplicateItems: true };
    case 'required':
      return { typeMask, omittedName: key };
    case 'dependencies':
    case 'dependentRequired':
      return { typeMask, requiredNames: key === null ? [] : [key] };
    default:
      return typeMask === TYPE_MASKS.number
        ? { typeMask, bound: value as JsonNumber }
        : { typeMask };
  }
}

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
  const requirements = target.change ? getViolation(target.change, route.rejectingSide) : {};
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
