import type { JsonType } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { Assertion, Predicate } from './types';

export function canFail({ instanceType, typeNames }: Assertion, type: JsonType): boolean {
  return (instanceType ?? type) === type && !typeNames?.includes(type);
}

function conjoin(assertions: Assertion[]): Predicate {
  if (assertions.length <= 1) {
    return assertions[0]?.isValid ?? (() => true);
  }
  const first = assertions[0].isValid;
  const second = assertions[1].isValid;
  if (assertions.length === 2) {
    return instance => first(instance) && second(instance);
  }
  const rest = conjoin(assertions.slice(2));
  return instance => first(instance) && second(instance) && rest(instance);
}

function conjoinForType(assertions: Assertion[], type: JsonType): Predicate {
  return conjoin(assertions.filter(assertion => canFail(assertion, type)));
}

/** An instance is valid when every assertion for its type holds. */
export function combineByInstanceType(assertions: Assertion[]): Predicate {
  const predicates: Partial<Record<JsonType, Predicate>> = {};
  return instance => {
    const type = getJsonType(instance);
    return (predicates[type] ??= conjoinForType(assertions, type))(instance);
  };
}

/**
 * A fast path of `combineByInstanceType`. It selects the assertions once when none depends on the
 * type, or when the first one allows a single type, whose usual values it recognizes without a call.
 */
export function combineByDeclaredType(assertions: Assertion[]): Predicate {
  const typeNames = assertions[0]?.typeNames;
  if (typeNames?.length !== 1 || assertions.length === 1) {
    const dependsOnType = assertions.some(({ instanceType }) => instanceType !== undefined);
    return dependsOnType ? combineByInstanceType(assertions) : conjoin(assertions);
  }
  const typeName = typeNames[0];
  const hasType = assertions[0].isValid;
  const rest = conjoinForType(
    assertions.slice(1),
    typeName === 'integer' ? 'number' : (typeName as JsonType),
  );
  switch (typeName) {
    case 'string':
      return instance => typeof instance === 'string' && rest(instance);
    case 'number':
      return instance => (typeof instance === 'number' || hasType(instance)) && rest(instance);
    case 'integer':
      return instance => (Number.isInteger(instance) || hasType(instance)) && rest(instance);
    case 'array':
      return instance => Array.isArray(instance) && rest(instance);
    case 'object':
      return instance => (instance?.constructor === Object || hasType(instance)) && rest(instance);
    default:
      return instance => hasType(instance) && rest(instance);
  }
}
