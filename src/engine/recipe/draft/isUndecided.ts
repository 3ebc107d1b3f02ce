import type { RecipeStep } from '../types';

/** True when the step has a member that the user has yet to choose. */
export function isUndecided(step: RecipeStep): boolean {
  switch (step.kind) {
    case 'move':
      return step.to === null;
    case 'map':
      return step.mappings.some(mapping => mapping.to === null);
    case 'date':
      return step.from === null;
    case 'set':
      return step.value === null;
    default:
      return false;
  }
}
