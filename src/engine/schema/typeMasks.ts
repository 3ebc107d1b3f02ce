import { isIntegerNumber, isJsonNumber } from '../json/numbers/numbers';
import type { JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';

export type TypeValue = string | string[];

export function listTypeNames(value: TypeValue): string[] {
  return typeof value === 'string' ? [value] : value;
}

/** Returns text such as `a string or null`. */
export function formatTypeNames(typeNames: string[]): string {
  return Array.from(new Set(typeNames), name =>
    name === 'null' ? name : `${/^[aio]/.test(name) ? 'an' : 'a'} ${name}`,
  ).join(' or ');
}

/** A set of types. `number` is two flags, so that it contains `integer`. */
export type TypeMask = number;

export const TYPE_MASKS = {
  null: 1,
  boolean: 2,
  string: 4,
  integer: 8,
  fraction: 16,
  number: 24,
  array: 32,
  object: 64,
};

export const ALL_TYPES = 127;

/** `typeValue` is the value of a `type` keyword, or undefined when there is none. */
export function getTypeMask(typeValue: JsonValue | undefined): TypeMask {
  if (typeValue === undefined) {
    return ALL_TYPES;
  }
  return listTypeNames(typeValue as TypeValue).reduce(
    (mask, name) => mask | TYPE_MASKS[name as keyof typeof TYPE_MASKS],
    0,
  );
}

const TYPE_NAMES = ['string', 'number', 'integer', 'boolean', 'object', 'array', 'null'] as const;

/** The inverse of `getTypeMask`. `integer` is listed only without `number`. */
export function listMaskTypeNames(typeMask: TypeMask): string[] {
  const omittedName = typeMask & TYPE_MASKS.fraction ? 'integer' : 'number';
  return TYPE_NAMES.filter(name => name !== omittedName && typeMask & TYPE_MASKS[name]);
}

export function getInstanceTypeMask(instance: JsonValue): TypeMask {
  if (isJsonNumber(instance)) {
    return isIntegerNumber(instance) ? TYPE_MASKS.integer : TYPE_MASKS.fraction;
  }
  return TYPE_MASKS[getJsonType(instance)];
}
