import type { JsonNumber } from '../json/numbers/ExactNumber';
import { convertToDouble } from '../json/numbers/numbers';
import type { KeywordSlot } from '../schema/comparison/types';
import { getKeywordSyntax } from '../schema/document/SchemaNode';
import { CHECKED_FORMATS } from '../schema/formats/checkedFormats';
import { ALL_TYPES, getTypeMask, TYPE_MASKS } from '../schema/typeMasks';
import type { Requirements } from './instances/types';

/** Returns the requirements for a value that fails a keyword. `key` is the name that it concerns. */
export function getViolation({ owner, keyword, value, key }: KeywordSlot): Requirements {
  const typeMask = getTypeMask(getKeywordSyntax(owner, keyword)?.instanceType);
  const readCount = (): number => convertToDouble((value ?? 1) as JsonNumber);
  switch (keyword) {
    case 'type':
      return { typeMask: ALL_TYPES & ~getTypeMask(value) };
    case 'minLength':
    case 'minItems':
    case 'minProperties':
      return { typeMask, maxSize: readCount() - 1 };
    case 'maxLength':
    case 'maxItems':
    case 'maxContains':
    case 'maxProperties':
      return { typeMask, minSize: readCount() + 1 };
    case 'format': {
      const format = CHECKED_FORMATS.get(value);
      const bound = format?.instanceType === 'number' ? format.maximum : undefined;
      return { typeMask: getTypeMask(format?.instanceType), bound };
    }
    case 'uniqueItems':
      return { typeMask, minSize: 2, hasDuplicateItems: true };
    case 'required':
      return { typeMask, omittedName: key };
    case 'dependencies':
    case 'dependentRequired':
      return { typeMask, requiredNames: key === null ? [] : [key] };
    default:
      return typeMask === TYPE_MASKS.number
        ? { typeMask, bound: value as JsonNumber }
        : { typeMask };
  }
}
