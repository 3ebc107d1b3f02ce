import { MAX_LISTED_VALUE_COUNT } from '../../../../engine/fields/addPayloadsToFieldValues';
import type { FieldSchema } from '../../../../engine/fields/describeFieldSchemas';
import type { SeenValue, ValueList } from '../../../../engine/fields/types';
import { MAX_VALUE_LENGTH } from '../../../../engine/fields/ValueCounter';
import { getValueKey } from '../../../../engine/recipe/valueTexts';
import { isOpeningBracket } from '../../../../engine/json/parsing/scanner';
import { formatCount, formatQuantity } from '../../../../models/formatCount';

/** A value that no payload has is listed with the count 0. */
type ValueSection = { title: string; items: SeenValue[] };

/** Lists the values that a side enumerates and that no payload has, as far as that is known. */
function listUnseenValues(values: SeenValue[], schemas: FieldSchema[]): SeenValue[] {
  const allowedTexts = schemas
    .flatMap(({ wording }) => wording.allowedValues ?? [])
    .filter(text => !isOpeningBracket(text[0]) && text.length <= MAX_VALUE_LENGTH);
  if (allowedTexts.length === 0 || values.length >= MAX_LISTED_VALUE_COUNT) {
    return [];
  }
  const seenKeys = new Set(values.map(({ valueText }) => getValueKey(valueText)));
  return Array.from(new Set(allowedTexts))
    .filter(valueText => !seenKeys.has(getValueKey(valueText)))
    .map(valueText => ({ valueText, count: 0, isRejected: false }));
}

export function listValueSections(
  { values, unlistedCount }: ValueList,
  schemas: FieldSchema[],
): ValueSection[] {
  const title = formatQuantity(values.length, 'distinct value');
  return [
    { title: unlistedCount > 0 ? `At least ${title}` : title, items: values },
    { title: 'Allowed, but never seen', items: listUnseenValues(values, schemas) },
  ];
}

/** Returns null when every value is listed. */
export function describeUnlistedValues({ values, unlistedCount }: ValueList): string | null {
  if (unlistedCount === 0) {
    return null;
  }
  const subject = `${formatQuantity(unlistedCount, 'value is', 'values are')} not listed`;
  return values.length >= MAX_LISTED_VALUE_COUNT
    ? `${subject}: the list stops after the first ${formatCount(MAX_LISTED_VALUE_COUNT)} distinct ones.`
    : `${subject} for being longer than ${MAX_VALUE_LENGTH} characters.`;
}
