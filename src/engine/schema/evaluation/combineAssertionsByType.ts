import { ExactNumber } from '../../json/numbers/ExactNumber';
import { isIntegerNumber } from '../../json/numbers/numbers';
import type { JsonType } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { isJsonObject } from '../../json/values/isJsonObject';
import { listTypeNames, type TypeValue } from '../typeMasks';
import { conjoinPredicates, rejectInstance } from './combineAssertions';
import type { Assertion, Predicate } from './types';

/**
 * The assertions for one type. `isInBounds` combines those that have a safe range, and is known to
 * hold when the number or the length lies strictly between `above` and `below`.
 */
type TypeChecks = {
  above: number;
  below: number;
  isInBounds: Predicate;
  isOtherwiseValid: Predicate | null;
};

// Hermes reads a captured variable faster than a property of a global.
const { isArray } = Array;
const ObjectConstructor = Object;

function selectAssertions(assertions: Assertion[], type: JsonType): Assertion[] {
  return assertions.filter(assertion => (assertion.instanceType ?? type) === type);
}

function createTypeChecks(assertions: Assertion[], type: JsonType): TypeChecks {
  const bounds: Predicate[] = [];
  const others: Predicate[] = [];
  let above = -Infinity;
  let below = Infinity;
  selectAssertions(assertions, type).forEach(({ safeAbove, safeBelow, isValid }) => {
    (safeAbove === undefined && safeBelow === undefined ? others : bounds).push(isValid);
    above = Math.max(above, safeAbove ?? above);
    below = Math.min(below, safeBelow ?? below);
  });
  const isOtherwiseValid = others.length === 0 ? null : conjoinPredicates(others);
  return { above, below, isInBounds: conjoinPredicates(bounds), isOtherwiseValid };
}

function combineForString(assertions: Assertion[]): Predicate {
  const { above, below, isInBounds, isOtherwiseValid } = createTypeChecks(assertions, 'string');
  return instance => {
    if (typeof instance !== 'string') {
      return false;
    }
    const { length } = instance;
    return (
      ((length > above && length < below) || isInBounds(instance)) &&
      (isOtherwiseValid === null || isOtherwiseValid(instance))
    );
  };
}

function combineForArray(assertions: Assertion[]): Predicate {
  const { above, below, isInBounds, isOtherwiseValid } = createTypeChecks(assertions, 'array');
  return instance => {
    if (!isArray(instance)) {
      return false;
    }
    const { length } = instance;
    return (
      ((length > above && length < below) || isInBounds(instance)) &&
      (isOtherwiseValid === null || isOtherwiseValid(instance))
    );
  };
}

function combineForNumber(assertions: Assertion[], allowsFractions: boolean): Predicate {
  const { above, below, isInBounds, isOtherwiseValid } = createTypeChecks(assertions, 'number');
  return instance =>
    (typeof instance === 'number'
      ? (allowsFractions || instance % 1 === 0) &&
        ((instance > above && instance < below) || isInBounds(instance))
      : instance instanceof ExactNumber &&
        (allowsFractions || isIntegerNumber(instance)) &&
        isInBounds(instance)) &&
    (isOtherwiseValid === null || isOtherwiseValid(instance));
}

function conjoinForType(assertions: Assertion[], type: JsonType): Predicate {
  return conjoinPredicates(selectAssertions(assertions, type).map(assertion => assertion.isValid));
}

/**
 * The fast path of `combineAssertions`. It inspects the instance's type once, which also decides
 * `typeValue`, and runs only the assertions for that type. `assertions` does not include `type`.
 */
export function combineAssertionsByType(
  assertions: Assertion[],
  typeValue: TypeValue | undefined,
): Predicate {
  if (typeValue === 'string') {
    return combineForString(assertions);
  }
  if (typeValue === 'array') {
    return combineForArray(assertions);
  }
  if (typeValue === 'number' || typeValue === 'integer') {
    return combineForNumber(assertions, typeValue === 'number');
  }
  if (typeValue === 'object') {
    const isValidObject = conjoinForType(assertions, 'object');
    // Reading `constructor` is much cheaper than the full test, and proves most objects to be one.
    return instance =>
      (instance?.constructor === ObjectConstructor || isJsonObject(instance)) &&
      isValidObject(instance);
  }
  if (typeValue === undefined && assertions.every(assertion => !assertion.instanceType)) {
    return conjoinPredicates(assertions.map(assertion => assertion.isValid));
  }

  const typeNames = typeValue === undefined ? undefined : listTypeNames(typeValue);
  function combineForType(type: JsonType): Predicate {
    if (typeNames === undefined || typeNames.includes(type)) {
      return conjoinForType(assertions, type);
    }
    return type === 'number' && typeNames.includes('integer')
      ? combineForNumber(assertions, false)
      : rejectInstance;
  }
  const predicatesByType: Partial<Record<JsonType, Predicate>> = {};
  return instance => {
    const type = getJsonType(instance);
    return (predicatesByType[type] ??= combineForType(type))(instance);
  };
}

/** Returns the `typeof` result that satisfies a schema whose only assertion is `type`. */
export function findAcceptedTypeof(typeValue: TypeValue): string | null {
  const isPrimitive = (name: string): boolean =>
    name === 'string' || name === 'number' || name === 'boolean';
  return listTypeNames(typeValue).find(isPrimitive) ?? null;
}
