import type { JsonValue } from '../../json/types';
import { compareItems } from '../comparison/compareItems';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext, Subschema } from '../evaluation/types';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_ARRAY, SCHEMA_OR_SCHEMA_ARRAY } from './valueForms';

export const ITEM_KEYWORDS = ['prefixItems', 'items', 'additionalItems'];

/** Builds the assertion of a keyword that applies `subschema` to the items from `startIndex` on. */
function applyToItems(subschema: Subschema, startIndex: number): Assertion<JsonValue[]> {
  return {
    isValid: items => {
      const { length } = items;
      for (let index = startIndex; index < length; index++) {
        if (!subschema.isValid(items[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (items, reporter) => {
      const { length } = items;
      for (let index = startIndex; index < length && !reporter.isFinished; index++) {
        if (!subschema.isValid(items[index])) {
          reporter.reportChild(subschema, items[index], index, '/' + index);
        }
      }
    },
    evaluatesChild: index => (index as number) >= startIndex,
  };
}

/** Applies each subschema to the item at the same index. */
function compileTuple(
  schemas: JsonValue[],
  context: KeywordContext,
  keyword: string,
): Assertion<JsonValue[]> {
  const subschemas = schemas.map((_, index) => context.getSubschema(keyword, index));
  return {
    isValid: items => {
      for (let index = 0; index < subschemas.length && index < items.length; index++) {
        if (!subschemas[index].isValid(items[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (items, reporter) => {
      for (let index = 0; index < subschemas.length && index < items.length; index++) {
        reporter.checkChild(subschemas[index], items[index], index);
      }
    },
    evaluatesChild: index => (index as number) < subschemas.length,
  };
}

/** Applies a tuple of subschemas to the first items (Core 2020-12, 10.3.1.1). */
export const PREFIX_ITEMS: Keyword<JsonValue[]> = {
  role: 'assertion',
  valueForm: SCHEMA_ARRAY,
  isInSubset: true,
  siblings: ITEM_KEYWORDS,
  isConjunction: true,
  instanceType: 'array',
  compile: compileTuple,
  compare: compareItems,
};

/** Applies to the items after `prefixItems` (Core 2020-12, 10.3.1.2). */
export const ITEMS: Keyword = {
  ...PREFIX_ITEMS,
  valueForm: SCHEMA,
  compile: (_, context) => {
    const prefixItems = (getKeywordValue(context.node, 'prefixItems') ?? []) as JsonValue[];
    return applyToItems(context.getSubschema('items'), prefixItems.length);
  },
};

/** Before 2020-12, an array in `items` has the meaning of `prefixItems` (draft-07, 6.4.1). */
export const LEGACY_ITEMS: Keyword = {
  ...PREFIX_ITEMS,
  valueForm: SCHEMA_OR_SCHEMA_ARRAY,
  findSubsetProblem: value =>
    Array.isArray(value) ? 'The strict subset has no array form of items' : null,
  compile: (value, context) =>
    Array.isArray(value)
      ? compileTuple(value, context, 'items')
      : applyToItems(context.getSubschema('items'), 0),
};

/** Applies to the items after an array of `items`, and otherwise to none (draft-07, 6.4.2). */
export const ADDITIONAL_ITEMS: Keyword = {
  ...ITEMS,
  isInSubset: false,
  isConjunction: false,
  compile: (_, context) => {
    const items = getKeywordValue(context.node, 'items');
    return Array.isArray(items)
      ? applyToItems(context.getSubschema('additionalItems'), items.length)
      : null;
  },
};
