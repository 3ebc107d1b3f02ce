import { convertToDouble } from '../json/numbers/numbers';
import type { JsonNumber } from '../json/types';
import type { ValueChange } from '../schema/comparison/types';
import { ALL_TYPES, getTypeMask, TYPE_MASKS } from '../schema/typeMasks';
import type { SchemaSide } from '../schema/types';
import type { Requirements } from './instances/types';

const { string, number, array, object } = TYPE_MASKS;

/** Returns the requirements for a value that fails the changed keyword on `rejectingSide`. */
export function getViolation(
  change: ValueChange,
  rejectingSide: SchemaSide,
): Partial<Requirements> {
  const { keyword, value } = change.slots[rejectingSide];
  const readCount = (): number => convertToDouble((value ?? 1) as JsonNumber);
  const names = change.key === null ? [] : [change.key];
  switch (keyword) {
    case 'type':
      return { typeMask: ALL_TYPES & ~getTypeMask(value) };
    case 'minimum':
    case 'maximum':
    case 'exclusiveMinimum':
    case 'exclusiveMaximum':
    case 'multipleOf':
      return { typeMask: number, bounds: [value as JsonNumber] };
    case 'minLength':
      return { typeMask: string, maxLength: readCount() - 1 };
    case 'maxLength':
      return { typeMask: string, minLength: readCount() + 1 };
    case 'pattern':
      return { typeMask: string };
    case 'minItems':
      return { typeMask: array, maxItems: readCount() - 1 };
    case 'maxItems':
    case 'maxContains':
      return { typeMask: array, minItems: readCount() + 1 };
    case 'uniqueItems':
      return { typeMask: array, minItems: 2, hasDuplicateItems: true };
    case 'contains':
    case 'minContains':
      return { typeMask: array };
    case 'minProperties':
      return { typeMask: object, maxProperties: readCount() - 1 };
    case 'maxProperties':
      return { typeMask: object, minProperties: readCount() + 1 };
    case 'required':
      return { typeMask: object, omittedNames: names };
    case 'dependencies':
    case 'dependentRequired':
      return { typeMask: object, requiredNames: names };
    default:
      return {};
  }
}
