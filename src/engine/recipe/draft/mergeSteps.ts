import { isWithin } from '../../pointer/splitPointer';
import type { RecipeStep, ValueMapping } from '../types';
import { getValueKey } from '../valueTexts';
import { getScopeKey, includesScope, listStepFields } from './stepFields';

/** Lists those of `mappings` whose value none of `knownMappings` has. */
export function omitKnownMappings(
  mappings: ValueMapping[],
  knownMappings: ValueMapping[],
): ValueMapping[] {
  const knownKeys = new Set(knownMappings.map(({ from }) => getValueKey(from)));
  return mappings.filter(({ from }) => !knownKeys.has(getValueKey(from)));
}

/** Returns what `step` adds to `steps`: nothing if one of its kind has its field, except mappings. */
export function omitExistingParts(steps: RecipeStep[], step: RecipeStep): RecipeStep | null {
  const similarSteps = steps.filter(
    other => other.kind === step.kind && other.field === step.field && includesScope(other, step),
  );
  if (step.kind !== 'map') {
    return similarSteps.length === 0 ? step : null;
  }
  const knownMappings = similarSteps.flatMap(other => (other.kind === 'map' ? other.mappings : []));
  const mappings = omitKnownMappings(step.mappings, knownMappings);
  return mappings.length === 0 ? null : { ...step, mappings };
}

/** Appends `step`. A map joins an earlier one instead, if no step in between concerns its fields. */
export function mergeStep(steps: RecipeStep[], step: RecipeStep): RecipeStep[] {
  const readFields = step.where ? [step.field, step.where.field] : [step.field];
  const previous = steps
    .filter(other =>
      listStepFields(other).some(field =>
        readFields.some(readField => isWithin(readField, field) || isWithin(field, readField)),
      ),
    )
    .pop();
  if (
    step.kind !== 'map' ||
    previous?.kind !== 'map' ||
    previous.field !== step.field ||
    getScopeKey(previous) !== getScopeKey(step)
  ) {
    return [...steps, step];
  }
  const merged = { ...previous, mappings: previous.mappings.concat(step.mappings) };
  return steps.map(other => (other === previous ? merged : other));
}
