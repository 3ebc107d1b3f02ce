import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { compareLowerBounds, compareSlots, compareUpperBounds } from '../comparison/compareValues';
import { CHANGES, createEffect, MIXED, POSITIVE } from '../comparison/effects';
import { ALL_ITEMS } from '../comparison/evaluationTracking';
import { mapSides } from '../comparison/sides';
import type { PairBuilder } from '../comparison/types';
import { getPresence } from '../comparison/views';
import { extendsLatestDraft } from '../document/drafts';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { formatSchemaCount } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { COUNT, SCHEMA } from './valueForms';

function compileContains(_: JsonValue, context: KeywordContext): Assertion<JsonValue[]> {
  const { node } = context;
  const subschema = context.getSubschema('contains');
  const minLimit = getKeywordValue(node, 'minContains') as JsonNumber | undefined;
  const maxLimit = getKeywordValue(node, 'maxContains') as JsonNumber | undefined;
  const minCount = convertToDouble(minLimit ?? 1);
  const maxCount = convertToDouble(maxLimit ?? Infinity);
  const sufficientCount = maxLimit === undefined ? minCount : Infinity;

  function countMatches(items: JsonValue[]): number {
    let matchCount = 0;
    for (let index = 0; index < items.length && matchCount < sufficientCount; index++) {
      matchCount += subschema.isValid(items[index]) ? 1 : 0;
    }
    return matchCount;
  }

  return {
    isValid: items => {
      const matchCount = countMatches(items);
      return matchCount >= minCount && matchCount <= maxCount;
    },
    reportErrors: (items, reporter) => {
      const matchCount = countMatches(items);
      if (matchCount < minCount) {
        const message = `must contain at least ${formatSchemaCount(minLimit ?? 1, 'matching item')}`;
        reporter.addError(message, undefined, {
          node,
          keyword: minLimit === undefined ? 'contains' : 'minContains',
        });
      } else if (maxLimit !== undefined && matchCount > maxCount) {
        const message = `must contain at most ${formatSchemaCount(maxLimit, 'matching item')}`;
        reporter.addError(message, undefined, { node, keyword: 'maxContains' });
      }
    },
    // In 2019-09, `unevaluatedItems` does not see the items that `contains` matched.
    evaluatesChild: (index, items) =>
      extendsLatestDraft(node.resource.draft) && subschema.isValid(items[index as number]),
  };
}

function compareContains(builder: PairBuilder): void {
  if (!builder.hasKeyword('contains')) {
    return;
  }
  const slots = builder.getSlots('contains');
  const isPresent = getPresence(slots);
  const isTracked = builder.tracking.items;
  if (isPresent.baseline !== isPresent.candidate) {
    const effect = createEffect(isPresent.candidate, isPresent.baseline);
    return builder.addChange(slots, isTracked ? CHANGES : effect);
  }
  // Only in 2020-12 does `contains` evaluate the items that it matches.
  const evaluatesItems = mapSides(slots, slot => extendsLatestDraft(slot.owner.resource.draft));
  if (isTracked && evaluatesItems.baseline !== evaluatesItems.candidate) {
    builder.addChange(slots, CHANGES);
  }
  const minSlots = builder.getSlots('minContains');
  const minCounts = mapSides(minSlots, slot => (slot.value ?? 1) as JsonNumber);
  builder.addChange(minSlots, compareLowerBounds(minCounts.baseline, minCounts.candidate));
  const maxSlots = builder.getSlots('maxContains');
  builder.addChange(maxSlots, compareSlots(maxSlots, compareUpperBounds));
  const polarity = builder.hasKeyword('maxContains') ? MIXED : POSITIVE;
  builder.addEdge({
    slots,
    selector: ALL_ITEMS,
    getPolarity: () => polarity,
    combiningKeyword: 'contains',
  });
}

/** Counts the items that match the subschema (Core 2020-12, 10.3.1.3). */
export const CONTAINS: Keyword = {
  role: 'assertion',
  valueForm: SCHEMA,
  isInSubset: false,
  siblings: ['contains', 'minContains', 'maxContains'],
  instanceType: 'array',
  compile: compileContains,
  compare: compareContains,
};

/** `minContains` and `maxContains`, which `contains` evaluates (Validation 2020-12, 6.4.4). */
export const CONTAINS_BOUND: Keyword = { ...CONTAINS, valueForm: COUNT, compile: () => null };
