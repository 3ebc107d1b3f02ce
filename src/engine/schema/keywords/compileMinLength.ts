import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber } from '../../json/types';
import { countCodePoints } from '../../text/textLength';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at least `limit` code points (Validation 2020-12, 6.3.2). */
export function compileMinLength(limit: JsonNumber): Assertion<string> {
  const count = convertToDouble(limit);
  // A code point has at most two code units, so a longer text needs no count.
  const safeLength = 2 * (count - 1);
  return {
    instanceType: 'string',
    isValid: instance =>
      instance.length > safeLength ||
      (instance.length >= count && countCodePoints(instance) >= count),
    safeAbove: safeLength,
    formatMessage: () => `must have at least ${formatCount(limit, 'character')}`,
  };
}
