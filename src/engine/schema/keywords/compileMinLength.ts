import { countCodePoints } from '../../json/countCodePoints';
import { convertToDouble } from '../../json/numbers';
import type { JsonNumber } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at least `limit` code points (Validation 2020-12, 6.3.2). */
export function compileMinLength(limit: JsonNumber): Assertion<string> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'string',
    // A code point has at most two code units, so a long text needs no count.
    isValid: instance => instance.length >= 2 * count || countCodePoints(instance) >= count,
    safeAbove: 2 * count - 1,
    formatMessage: () => `must have at least ${formatCount(limit, 'character')}`,
  };
}
