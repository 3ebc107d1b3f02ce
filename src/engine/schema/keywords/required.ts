import type { JsonObject } from '../../json/types';
import { createEffect } from '../comparison/effects';
import { mapSides, mergeNames } from '../comparison/sides';
import type { PairBuilder } from '../comparison/types';
import type { Assertion } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { NAMES } from './valueForms';

const { hasOwn } = Object;

export function requireMembers(
  listedNames: string[],
  messageSuffix: string,
): Assertion<JsonObject> {
  const names = Array.from(new Set(listedNames));
  const nameCount = names.length;
  const messages: (string | undefined)[] = [];
  return {
    isValid: instance => {
      for (let index = 0; index < nameCount; index++) {
        if (!hasOwn(instance, names[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (let index = 0; index < nameCount; index++) {
        if (!hasOwn(instance, names[index])) {
          reporter.addError(
            (messages[index] ??=
              `must have property ${formatSchemaValue(names[index])}${messageSuffix}`),
          );
        }
      }
    },
  };
}

function compareRequired(builder: PairBuilder): void {
  const slots = builder.getSlots('required');
  const names = mapSides(slots, slot => (slot.value ?? []) as string[]);
  const indexes = mapSides(names, list => new Map(list.map((name, index) => [name, index])));
  mergeNames(names).forEach(name => {
    const isAdded = !indexes.baseline.has(name);
    const isRemoved = !indexes.candidate.has(name);
    if (isAdded || isRemoved) {
      const nameSlots = mapSides(slots, (slot, side) => {
        const index = indexes[side].get(name);
        return { ...slot, key: String(index), value: index === undefined ? undefined : name };
      });
      builder.addChange(nameSlots, createEffect(isAdded, isRemoved), name);
    }
  });
}

/** Requires a member for each name (Validation 2020-12, 6.5.3). */
export const REQUIRED: Keyword<string[]> = {
  role: 'assertion',
  valueForm: NAMES,
  isInSubset: true,
  siblings: [],
  instanceType: 'object',
  holdsPropertyNames: true,
  compile: names => requireMembers(names, ''),
  compare: compareRequired,
};
