import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyToItems } from './applyToItems';

/** Applies to the items after an array of `items`, and otherwise to none (draft-07, 6.4.2). */
export function compileAdditionalItems(
  _: JsonValue,
  context: KeywordContext,
): Assertion<JsonValue[]> | null {
  const items = getKeywordValue(context.node, 'items');
  return Array.isArray(items)
    ? applyToItems(context.getSubschema('additionalItems'), items.length)
    : null;
}
