import type { JsonNumber } from '../json/numbers/ExactNumber';
import { convertToDouble } from '../json/numbers/numbers';
import type { ValueChange } from '../schema/comparison/types';
import { ALL_TYPES, getTypeMask, TYPE_MASKS } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';
import type { Requirements } from './instances/types';

const { string, number, array, object } = TYPE_MASKS;

/** Returns the requirements for a value that fails the changed keyword on `rejectingSide`. */
export function getViolation(change: ValueChange, rejectingSide: SchemaSide): Requirements {
  const { keyword, value } = change.slots[rejectingSide];
  const readCount = (): number => convertToDouble((value ?? 1) as JsonNumber);
  switch (keyword) {
    case 'type':
      return { typeMask: ALL_TYPES & ~getTypeMask(value) };
    case 'minimum':
    case 'maximum':
    case 'exclusiveMinimum':
    case 'exclusiveMaximum':
    case 'multipleOf':
      return { typeMask: number, bound: value as JsonNumber };
    case 'minLength':
      return { typeMask: string, maxSize: readCount() - 1 };
    case 'maxLength':
      return { typeMask: string, minSize: readCount() + 1 };
    case 'pattern':
      return { typeMask: string };
    case 'minItems':
      return { typeMask: array, maxSize: readCount() - 1 };
    case 'maxItems':
    case 'maxContains':
      return { typeMask: array, minSize: readCount() + 1 };
    case 'uniqueItems':
      return { typeMask: array, minSize: 2, hasDuplicateItems: true };
    case 'contains':
    case 'minContains':
      return { typeMask: array };
    case 'minProperties':
      return { typeMask: object, maxSize: readCount() - 1 };
    case 'maxProperties':
      return { typeMask: object, minSize: readCount() + 1 };
    case 'required':
      return { typeMask: object, omittedName: change.key };
    case 'dependencies':
    case 'dependentRequired':
      return { typeMask: object, requiredNames: change.key === null ? [] : [change.key] };
    default:
      return {};
  }
}
