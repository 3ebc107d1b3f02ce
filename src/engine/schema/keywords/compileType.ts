import { isIntegerNumber } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { Assertion } from '../evaluation/types';

export type TypeValue = string | string[];

export function listTypeNames(value: TypeValue): string[] {
  return typeof value === 'string' ? [value] : value;
}

function matchesType(instance: JsonValue, typeNames: string[]): boolean {
  const type = getJsonType(instance);
  return (
    typeNames.includes(type) ||
    (type === 'number' && typeNames.includes('integer') && isIntegerNumber(instance as JsonNumber))
  );
}

/** Returns text such as `a string or null`. */
export function formatTypeNames(typeNames: string[]): string {
  return Array.from(new Set(typeNames), name =>
    name === 'null' ? name : `${/^[aio]/.test(name) ? 'an' : 'a'} ${name}`,
  ).join(' or ');
}

/** Requires the instance to have one of the named types (Validation 2020-12, 6.1.1). */
export function compileType(value: TypeValue): Assertion {
  const typeNames = listTypeNames(value);
  return {
    acceptedTypes: typeNames,
    isValid: instance => matchesType(instance, typeNames),
    formatMessage: () => `must be ${formatTypeNames(typeNames)}`,
  };
}
