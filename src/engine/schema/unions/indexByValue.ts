import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { isComposite } from '../../json/values/isComposite';

/** The branches of a union that restrict one location of the instance to listed values. */
export type ValueIndex<Branch> = {
  valuesByBranch: Map<Branch, JsonValue[]>;
  branchesByValue: Map<JsonValue, Branch[]>;
};

/** `valueLists` has one item for each branch. A list that a `Map` cannot look up counts as none. */
export function indexByValue<Branch>(
  branches: Branch[],
  valueLists: (JsonValue[] | null)[],
): ValueIndex<Branch> {
  const valuesByBranch = new Map<Branch, JsonValue[]>();
  const branchesByValue = new Map<JsonValue, Branch[]>();
  valueLists.forEach((values, index) => {
    if (values !== null && !values.some(isComposite)) {
      valuesByBranch.set(branches[index], values);
      new Set(values).forEach(value =>
        getOrInsert(branchesByValue, value, () => []).push(branches[index]),
      );
    }
  });
  return { valuesByBranch, branchesByValue };
}
