import type { JsonObject, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { compareItems } from '../comparison/compareItems';
import { compareMembers } from '../comparison/compareMembers';
import { compareUnevaluated } from '../comparison/evaluationTracking';
import type { Assertion, KeywordContext, Subschema } from '../evaluation/types';
import type { ChildKey } from '../types';
import { ITEM_KEYWORDS } from './items';
import type { Keyword } from './Keyword';
import { MEMBER_KEYWORDS } from './properties';
import { SCHEMA } from './valueForms';

type Container = JsonObject | JsonValue[];

// Evaluation recurses through these loops, deeper than Hermes allows through native methods.

/** Lists the assertions for `instance` in `start`, except `ownKeyword`, and in place below it. */
function listAppliedAssertions(
  start: Subschema,
  ownKeyword: string,
  instance: Container,
): Assertion[] {
  const instanceType = getJsonType(instance);
  const applied: Assertion[] = [];
  // Iterating a Set also visits the entries that are added meanwhile.
  const subschemas = new Set([start]);
  for (const subschema of subschemas) {
    for (const { keyword, assertion } of subschema.getAssertionsForType(instanceType)) {
      if (subschema !== start || keyword !== ownKeyword) {
        applied.push(assertion);
        assertion.listAppliedSubschemas?.(instance).forEach(inner => subschemas.add(inner));
      }
    }
  }
  return applied;
}

function isEvaluated(assertions: Assertion[], key: ChildKey, instance: Container): boolean {
  for (let index = 0; index < assertions.length; index++) {
    if (assertions[index].evaluatesChild?.(key, instance)) {
      return true;
    }
  }
  return false;
}

/**
 * Applies to the members or items that no other keyword has evaluated. It serves
 * `unevaluatedProperties` and `unevaluatedItems` (Core 2020-12, 11).
 */
function compileUnevaluated(
  _: JsonValue,
  context: KeywordContext,
  keyword: string,
): Assertion<Container> {
  const subschema = context.getSubschema(keyword);
  const enclosing = context.getSubschemaAt(context.node);

  function listUnevaluatedKeys(instance: Container): ChildKey[] {
    const keys: ChildKey[] = Array.isArray(instance)
      ? instance.map((_item, index) => index)
      : Object.keys(instance);
    const others = listAppliedAssertions(enclosing, keyword, instance);
    const unevaluatedKeys: ChildKey[] = [];
    for (let index = 0; index < keys.length; index++) {
      if (!isEvaluated(others, keys[index], instance)) {
        unevaluatedKeys.push(keys[index]);
      }
    }
    return unevaluatedKeys;
  }

  return {
    isValid: instance => {
      for (const key of listUnevaluatedKeys(instance)) {
        if (!subschema.isValid((instance as JsonObject)[key])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const key of listUnevaluatedKeys(instance)) {
        reporter.checkChild(subschema, (instance as JsonObject)[key], key);
      }
    },
    evaluatesChild: () => true,
  };
}

export const UNEVALUATED_PROPERTIES: Keyword = {
  role: 'assertion',
  valueForm: SCHEMA,
  isInSubset: false,
  siblings: 'all',
  instanceType: 'object',
  compile: compileUnevaluated,
  compare: builder => {
    // It can stand for `additionalProperties`, so the members are compared even without a sibling.
    if (!MEMBER_KEYWORDS.some(builder.hasKeyword)) {
      compareMembers(builder);
    }
    compareUnevaluated(builder, 'unevaluatedProperties');
  },
};

export const UNEVALUATED_ITEMS: Keyword = {
  ...UNEVALUATED_PROPERTIES,
  instanceType: 'array',
  compare: builder => {
    if (!ITEM_KEYWORDS.some(builder.hasKeyword)) {
      compareItems(builder);
    }
    compareUnevaluated(builder, 'unevaluatedItems');
  },
};
