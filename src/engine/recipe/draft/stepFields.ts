import { isWithin } from '../../pointer/splitPointer';
import type { FieldPointer, RecipeStep } from '../types';
import type { StepScope } from './types';

/** The fields that a move, a split or a join takes its values from. */
export function listSourceFields(step: RecipeStep): FieldPointer[] {
  if (step.kind === 'join') {
    return step.from;
  }
  return step.kind === 'move' || step.kind === 'split' ? [step.field] : [];
}

/** The fields that a move, a split or a join writes. */
export function listDestinationFields(step: RecipeStep): FieldPointer[] {
  switch (step.kind) {
    case 'move':
      return step.to === null ? [] : [step.to];
    case 'split':
      return step.into;
    case 'join':
      return [step.field];
    default:
      return [];
  }
}

export function listStepFields(step: RecipeStep): FieldPointer[] {
  return [step.field, ...listSourceFields(step), ...listDestinationFields(step)];
}

export function getScope({ where, route }: StepScope): StepScope {
  return { ...(where && { where }), ...(route !== undefined && { route }) };
}

/** Equal scopes give equal keys. */
export function getScopeKey({ where, route }: StepScope): string {
  return JSON.stringify([route, where?.field, where?.equals]);
}

/** True when a step with the scope `outer` applies wherever one with `inner` does. */
export function includesScope(outer: StepScope, inner: StepScope): boolean {
  const { route = inner.route, where = inner.where } = outer;
  return getScopeKey({ route, where }) === getScopeKey(inner);
}

/** Returns the field that the moves of `steps` have turned into `field`. */
export function findOriginalField(steps: RecipeStep[], field: FieldPointer): FieldPointer {
  return steps.reduceRight(
    (current, step) =>
      step.kind === 'move' && step.to !== null && isWithin(current, step.to)
        ? step.field + current.slice(step.to.length)
        : current,
    field,
  );
}
