import type { ErrorList, ValidationError } from '../schema/evaluation/types';
import type { UnsupportedKeyword } from '../schema/types';
import { clipText } from '../text/clipText';

/** Every payload stores these errors, so there are few and they are short. */
const MAX_ERROR_COUNT = 20;
const MAX_FIELD_LENGTH = 1000;

/** The errors of any payload on a side that fails closed: one for the first use of each keyword. */
export function listFailClosedErrors(unsupported: UnsupportedKeyword[]): ErrorList {
  const errorsByKeyword = new Map<string, ValidationError>();
  for (const { pointer, keyword, reason } of unsupported) {
    if (!errorsByKeyword.has(keyword) && errorsByKeyword.size < MAX_ERROR_COUNT) {
      errorsByKeyword.set(keyword, {
        instancePointer: '',
        schemaPointer: clipText(pointer, MAX_FIELD_LENGTH),
        keyword: clipText(keyword, MAX_FIELD_LENGTH),
        message: `could not be checked, because the schema fails closed. ${reason}`,
        union: null,
      });
    }
  }
  const errors = Array.from(errorsByKeyword.values());
  return { errors, omittedCount: unsupported.length - errors.length };
}
