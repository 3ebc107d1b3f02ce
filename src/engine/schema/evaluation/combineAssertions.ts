import { ExactNumber } from '../../json/ExactNumber';
import { getJsonType } from '../../json/getJsonType';
import { isIntegerNumber } from '../../json/numbers';
import type { JsonType } from '../../json/types';
import { listTypeNames, type TypeValue } from '../keywords/compileType';
import type { KeywordAssertion, Predicate } from './types';

export const acceptInstance: Predicate = () => true;
export const rejectInstance: Predicate = () => false;

/** The plain path: an instance is valid when every assertion for its type holds. */
export function combineAssertions(assertions: KeywordAssertion[]): Predicate {
  return instance => {
    const instanceType = getJsonType(instance);
    for (const { assertion } of assertions) {
      if (
        (assertion.instanceType ?? instanceType) === instanceType &&
        !assertion.isValid(instance)
      ) {
        return false;
      }
    }
    return true;
  };
}

function conjoinPredicates(predicates: Predicate[]): Predicate {
  if (predicates.length <= 1) {
    return predicates[0] ?? acceptInstance;
  }
  const first = predicates[0];
  const second = predicates[1];
  if (predicates.length === 2) {
    return instance => first(instance) && second(instance);
  }
  const rest = conjoinPredicates(predicates.slice(2));
  return instance => first(instance) && second(instance) && rest(instance);
}

/**
 * The fast path of `combineAssertions`. It inspects the instance's type once, which also decides
 * the `type` keyword, and runs only the assertions for that type.
 */
export function combineAssertionsByType(
  assertions: KeywordAssertion[],
  typeValue: TypeValue | undefined,
): Predicate {
  if (typeValue === undefined && assertions.every(({ assertion }) => !assertion.instanceType)) {
    return conjoinPredicates(assertions.map(({ assertion }) => assertion.isValid));
  }

  function combineForType(type: JsonType): Predicate {
    const predicates: Predicate[] = [];
    if (typeValue !== undefined && !listTypeNames(typeValue).includes(type)) {
      if (type !== 'number' || !listTypeNames(typeValue).includes('integer')) {
        return rejectInstance;
      }
      predicates.push(isIntegerNumber as Predicate);
    }
    for (let index = 0; index < assertions.length; index++) {
      const { keyword, assertion } = assertions[index];
      if (keyword !== 'type' && (assertion.instanceType ?? type) === type) {
        predicates.push(assertion.isValid);
      }
    }
    return conjoinPredicates(predicates);
  }

  if (typeValue === 'string') {
    const isValidString = combineForType('string');
    return instance => typeof instance === 'string' && isValidString(instance);
  }
  if (typeValue === 'number' || typeValue === 'integer') {
    const isValidNumber = combineForType('number');
    return instance =>
      (typeof instance === 'number' || instance instanceof ExactNumber) && isValidNumber(instance);
  }
  if (typeValue === 'array') {
    const isValidArray = combineForType('array');
    return instance => Array.isArray(instance) && isValidArray(instance);
  }
  if (typeValue === 'object') {
    const isValidObject = combineForType('object');
    return instance => getJsonType(instance) === 'object' && isValidObject(instance);
  }
  const predicatesByType: Partial<Record<JsonType, Predicate>> = {};
  return instance => {
    const type = getJsonType(instance);
    return (predicatesByType[type] ??= combineForType(type))(instance);
  };
}

/** Returns the `typeof` result that satisfies a schema whose only assertion is `type`. */
export function findAcceptedTypeof(
  assertions: KeywordAssertion[],
  typeValue: TypeValue | undefined,
): string | null {
  if (typeValue === undefined || assertions.length !== 1) {
    return null;
  }
  const isPrimitive = (name: string): boolean =>
    name === 'string' || name === 'number' || name === 'boolean';
  return listTypeNames(typeValue).find(isPrimitive) ?? null;
}
