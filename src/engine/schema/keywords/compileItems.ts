import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyToItems } from './applyToItems';
import { compilePrefixItems } from './compilePrefixItems';

/**
 * Applies to the items after `prefixItems` (Core 2020-12, 10.3.1.2). Before 2020-12, an array of
 * schemas has the meaning of `prefixItems`.
 */
export function compileItems(value: JsonValue, context: KeywordContext): Assertion<JsonValue[]> {
  if (Array.isArray(value)) {
    return compilePrefixItems(value, context, 'items');
  }
  const prefixItems = getKeywordValue(context.node, 'prefixItems');
  return applyToItems(
    context.getSubschema('items'),
    Array.isArray(prefixItems) ? prefixItems.length : 0,
  );
}
