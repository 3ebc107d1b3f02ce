import type { JsonType } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { Assertion, Predicate } from './types';

const { isArray } = Array;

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

/** A value or a length in the range of all `bounds` needs no call of them. */
function combineWithRange(
  typeName: string,
  hasType: Predicate,
  assertions: Assertion[],
): Predicate {
  const bounds = assertions.filter(({ validRange }) => validRange !== undefined);
  const others = assertions.filter(({ validRange }) => validRange === undefined);
  const ranges = bounds.flatMap(({ validRange }) => validRange ?? []);
  const lower = Math.max(...ranges.map(range => range.lower));
  const upper = Math.min(...ranges.map(range => range.upper));
  const meetsBounds = conjoin(bounds);
  const rest = others.length === 0 ? null : conjoin(others);
  switch (typeName) {
    case 'string':
      return instance =>
        typeof instance === 'string' &&
        ((instance.length > lower && instance.length < upper) || meetsBounds(instance)) &&
        (rest === null || rest(instance));
    case 'array':
      return instance =>
        isArray(instance) &&
        ((instance.length > lower && instance.length < upper) || meetsBounds(instance)) &&
        (rest === null || rest(instance));
    default: {
      const isInteger = typeName === 'integer';
      return instance =>
        (typeof instance === 'number' && instance > lower && instance < upper
          ? !isInteger || Number.isInteger(instance)
          : hasType(instance) && meetsBounds(instance)) &&
        (rest === null || rest(instance));
    }
  }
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
  const type = typeName === 'integer' ? 'number' : (typeName as JsonType);
  const hasType = assertions[0].isValid;
  const others = assertions.slice(1).filter(assertion => canFail(assertion, type));
  if (type === 'string' || type === 'array' || type === 'number') {
    return combineWithRange(typeName, hasType, others);
  }
  const rest = conjoin(others);
  return type === 'object'
    ? instance => (instance?.constructor === Object || hasType(instance)) && rest(instance)
    : instance => hasType(instance) && rest(instance);
}
