import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber } from '../../json/types';
import { countCodePoints } from '../../text/textLength';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at most `limit` code points (Validation 2020-12, 6.3.1). */
export function compileMaxLength(limit: JsonNumber): Assertion<string> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'string',
    // A code point has at least one code unit, so a short text needs no count.
    isValid: instance => instance.length <= count || countCodePoints(instance) <= count,
    safeBelow: count + 1,
    formatMessage: () => `must have at most ${formatCount(limit, 'character')}`,
  };
}
