import { getJsonType } from '../../json/values/getJsonType';
import type { KeywordAssertion, Predicate } from './types';

const acceptInstance: Predicate = () => true;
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

export function conjoinPredicates(predicates: Predicate[]): Predicate {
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
