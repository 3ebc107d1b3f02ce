import type { IconName } from '../../../Components/primitives/Icon';
import { getParentPointer } from '../../../engine/pointer/splitPointer';
import type { ConversionTarget, RecipeStep } from '../../../engine/recipe/types';
import { clipText } from '../../../engine/text/clipText';
import { formatQuantity } from '../../../models/formatCount';
import { formatFieldLabel } from './formatFieldLabel';

export type StepKind = RecipeStep['kind'];

type StepAppearance = { icon: IconName; label: string; description: string };

const MAX_VALUE_LENGTH = 40;

/** In the order of the menu that adds a step. */
export const STEP_APPEARANCE: Record<StepKind, StepAppearance> = {
  move: {
    icon: 'rename-outline',
    label: 'Rename or move',
    description: 'Give a field another name or parent',
  },
  convert: {
    icon: 'swap-horizontal',
    label: 'Convert type',
    description: 'Turn "12" into 12, or a value into a list',
  },
  map: {
    icon: 'format-list-bulleted',
    label: 'Map values',
    description: 'Replace each old value with a new one',
  },
  split: { icon: 'call-split', label: 'Split', description: 'Cut one text into several fields' },
  join: { icon: 'call-merge', label: 'Join', description: 'Combine several fields into one text' },
  date: {
    icon: 'calendar-outline',
    label: 'Reformat a date',
    description: 'Turn 31/01/2024 into 2024-01-31',
  },
  set: {
    icon: 'playlist-plus',
    label: 'Set where missing',
    description: 'Add a value, and overwrite none',
  },
  remove: {
    icon: 'playlist-remove',
    label: 'Remove',
    description: 'Delete a field and discard its values',
  },
};

export const STEP_KINDS = Object.keys(STEP_APPEARANCE) as StepKind[];

const CONVERSION_NAMES: Record<ConversionTarget, string> = {
  string: 'string',
  number: 'number',
  integer: 'integer',
  boolean: 'boolean',
  array: 'a list',
  single: 'a single value',
};

function formatMoveTitle(field: string, to: string | null): string {
  const label = formatFieldLabel(field);
  if (to === null) {
    return `Rename or move ${label}`;
  }
  const parent = getParentPointer(field);
  return field !== '' && to !== '' && parent === getParentPointer(to)
    ? `Rename ${label} to ${formatFieldLabel(to.slice(parent.length))}`
    : `Move ${label} to ${formatFieldLabel(to)}`;
}

/** For example "Rename mail to email" or "Map status". */
export function formatStepTitle(step: RecipeStep): string {
  const label = formatFieldLabel(step.field);
  switch (step.kind) {
    case 'move':
      return formatMoveTitle(step.field, step.to);
    case 'convert':
      return `Convert ${label} to ${CONVERSION_NAMES[step.to]}`;
    case 'map':
      return `Map ${label}`;
    case 'split':
      return `Split ${label} into ${formatQuantity(step.into.length, 'field')}`;
    case 'join':
      return `Join ${formatQuantity(step.from.length, 'field')} into ${label}`;
    case 'date':
      return `Reformat ${label}`;
    case 'set':
      return `Set ${label} where missing`;
    case 'remove':
      return `Remove ${label}`;
  }
}

/** For example `Only where type is "card" · POST /orders request`. Null for a step without limits. */
export function formatStepScope({ where, route }: RecipeStep): string | null {
  if (where === undefined) {
    return route === undefined ? null : `Only in ${route}`;
  }
  const condition = `Only where ${formatFieldLabel(where.field)} is ${clipText(where.equals, MAX_VALUE_LENGTH)}`;
  return route === undefined ? condition : `${condition} · ${route}`;
}
