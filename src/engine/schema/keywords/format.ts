import { isJsonNumber } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { CHANGES, createEffect, INFORMS, type Effect } from '../comparison/effects';
import type { KeywordComparison } from '../comparison/types';
import { ANNOTATION, ANY } from '../document/keywordSyntax';
import { getKeywordPointer } from '../document/SchemaNode';
import { EvaluationLimitError } from '../evaluation/EvaluationLimitError';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { CHECKED_FORMATS } from '../formats/checkedFormats';
import { formatSchemaValue } from '../formatSchemaValue';
import type { Keyword } from './Keyword';

type FormatName = JsonValue | undefined;

const LIMIT_MESSAGE = 'could not be checked: the text is too long for its format';

/** `getEffect` gets two different names, of which one can be absent. */
function compareFormats(
  getEffect: (before: FormatName, after: FormatName) => Effect,
): KeywordComparison {
  return (builder, keyword) => {
    const slots = builder.getSlots(keyword);
    const [before, after] = [slots.baseline.value, slots.candidate.value];
    if (!areValuesEqual(before ?? null, after ?? null)) {
      builder.addChange(slots, getEffect(before, after));
    }
  };
}

function isNarrowerFormat(name: FormatName, otherName: FormatName): boolean {
  return CHECKED_FORMATS.get(name)?.widerFormats?.includes(otherName as string) ?? false;
}

function getFormatEffect(before: FormatName, after: FormatName): Effect {
  if (!CHECKED_FORMATS.has(before) && !CHECKED_FORMATS.has(after)) {
    return INFORMS;
  }
  if (before === undefined || isNarrowerFormat(after, before)) {
    return createEffect(true, false);
  }
  // Other validators can check a format that is unchecked here, so it proves no direction.
  return after === undefined || isNarrowerFormat(before, after)
    ? createEffect(false, true)
    : CHANGES;
}

function compileFormat(
  name: JsonValue,
  { node }: KeywordContext,
  keyword: string,
): Assertion | null {
  const format = CHECKED_FORMATS.get(name);
  if (format === undefined) {
    return null;
  }
  const formatMessage = (): string =>
    `must be ${format.description} (format ${formatSchemaValue(name)})`;
  if (format.instanceType === 'number') {
    return { isValid: value => !isJsonNumber(value) || format.accepts(value), formatMessage };
  }
  return {
    isValid: value => {
      try {
        return typeof value !== 'string' || format.accepts(value);
      } catch {
        // The check ran out of call stack or of backtracking stack.
        throw new EvaluationLimitError(getKeywordPointer(node, keyword), keyword, LIMIT_MESSAGE);
      }
    },
    formatMessage,
  };
}

/** It asserts nothing, but the diff lists its changes (Validation 2020-12, 7.2.1). */
export const FORMAT_ANNOTATION: Keyword = { ...ANNOTATION, compare: compareFormats(() => INFORMS) };

/** Requires the instance to have the format, if that is a checked one (Validation 2020-12, 7.2.2). */
export const FORMAT_ASSERTION: Keyword = {
  role: 'assertion',
  valueForm: ANY,
  isInSubset: false,
  siblings: [],
  compile: compileFormat,
  compare: compareFormats(getFormatEffect),
};
