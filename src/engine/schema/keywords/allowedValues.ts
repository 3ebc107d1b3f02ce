import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import { compareAllowedValues } from '../comparison/compareValues';
import { createEffect } from '../comparison/effects';
import { mapSides } from '../comparison/sides';
import type { KeywordSlot, PairBuilder, SchemaView } from '../comparison/types';
import { getSlot } from '../comparison/views';
import { ANY } from '../document/keywordSyntax';
import { formatAllowedValues, formatSchemaValue } from '../formatSchemaValue';
import type { Keyword } from './Keyword';
import { ARRAY } from './valueForms';

const VALUE_KEYWORDS = ['const', 'enum'];

/** Returns the values that pass both keywords, in the slot of the one that says the most. */
function findValueList(view: SchemaView): { slot: KeywordSlot; values: JsonValue[] | null } {
  const constSlot = getSlot(view, 'const');
  const enumSlot = getSlot(view, 'enum');
  const constant = constSlot.value;
  const listed = (enumSlot.value ?? null) as JsonValue[] | null;
  if (constant === undefined) {
    return { slot: enumSlot, values: listed };
  }
  const isListed = listed?.some(value => areValuesEqual(value, constant)) ?? true;
  return { slot: constSlot, values: isListed ? [constant] : [] };
}

/** `const` and `enum` replace each other, so they have one change between them. */
function compareValueLists(builder: PairBuilder): void {
  const lists = mapSides(builder.views, findValueList);
  const { baseline, candidate } = mapSides(lists, list => list.values);
  const effect =
    baseline === null || candidate === null
      ? createEffect(candidate !== null, baseline !== null)
      : compareAllowedValues(baseline, candidate);
  builder.addChange(
    mapSides(lists, list => list.slot),
    effect,
  );
}

/** Requires the instance to equal the value (Validation 2020-12, 6.1.3). */
export const CONST: Keyword = {
  role: 'assertion',
  valueForm: ANY,
  isInSubset: true,
  siblings: VALUE_KEYWORDS,
  compile: value => ({
    isValid: isComposite(value)
      ? instance => areValuesEqual(value, instance)
      : instance => instance === value,
    formatMessage: () => `must be ${formatSchemaValue(value)}`,
  }),
  compare: compareValueLists,
};

/** Requires the instance to equal one of the values (Validation 2020-12, 6.1.2). */
export const ENUM: Keyword<JsonValue[]> = {
  role: 'assertion',
  valueForm: ARRAY,
  isInSubset: true,
  siblings: VALUE_KEYWORDS,
  compile: values => {
    const primitives = new Set(values);
    const canonicalKeys = new Set(values.filter(isComposite).map(getCanonicalKey));
    return {
      isValid: instance =>
        primitives.has(instance) ||
        (canonicalKeys.size > 0 &&
          isComposite(instance) &&
          canonicalKeys.has(getCanonicalKey(instance))),
      formatMessage: () =>
        values.length === 0 ? 'is not allowed' : `must be ${formatAllowedValues(values)}`,
    };
  },
  compare: compareValueLists,
};
