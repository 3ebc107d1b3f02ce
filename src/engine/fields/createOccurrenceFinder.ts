import type { JsonValue } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import { isComposite } from '../json/values/isComposite';
import { isJsonObject } from '../json/values/isJsonObject';
import { stringifyJson } from '../json/values/stringifyJson';
import { formatPointer } from '../pointer/formatPointer';
import { getValueKey } from '../recipe/valueTexts';
import { clipText } from '../text/clipText';
import { getValueType } from './getValueType';
import type { SchemaField } from './SchemaField';
import type { Field, Occurrence, OccurrenceFilter } from './types';
import { walkFields } from './walkFields';

const MAX_PREVIEW_LENGTH = 80;

type ValueTest = (field: Field, value: JsonValue) => boolean;

function createValueTest(target: SchemaField, filter: OccurrenceFilter): ValueTest {
  switch (filter.kind) {
    case 'present':
    case 'absent':
      return field => field === target;
    case 'partial':
      return (field, value) =>
        (field as SchemaField).owner === target.parent &&
        isJsonObject(value) &&
        !Object.hasOwn(value, String(target.step));
    case 'type':
      return (field, value) => field === target && filter.types.includes(getValueType(value));
    case 'value': {
      const key = getValueKey(filter.valueText);
      return (field, value) =>
        field === target && !isComposite(value) && getCanonicalKey(value) === key;
    }
  }
}

function findMatches(root: Field, instance: JsonValue, isMatch: ValueTest): Occurrence | null {
  let first: Occurrence | null = null;
  walkFields(root, instance, (field, value, keys) => {
    if (isMatch(field, value)) {
      first ??= {
        pointer: formatPointer(keys),
        count: 0,
        valuePreview: isComposite(value)
          ? null
          : clipText(stringifyJson(value), MAX_PREVIEW_LENGTH),
      };
      first.count++;
    }
    return true;
  });
  return first;
}

/**
 * The finder returns null for a payload that `filter` does not select. For a payload that lacks
 * `target`, the location is an object that could hold it, or else the root.
 */
export function createOccurrenceFinder(
  root: SchemaField,
  target: SchemaField,
  filter: OccurrenceFilter,
): (instance: JsonValue) => Occurrence | null {
  const isMatch = createValueTest(target, filter);
  const isParent = createValueTest(target, { kind: 'partial' });
  return instance => {
    const occurrence = findMatches(root, instance, isMatch);
    if (filter.kind !== 'absent') {
      return occurrence;
    }
    return occurrence === null
      ? (findMatches(root, instance, isParent) ?? { pointer: '', count: 1, valuePreview: null })
      : null;
  };
}
