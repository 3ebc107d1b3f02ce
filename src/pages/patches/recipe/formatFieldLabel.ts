import { parseArrayIndex, parsePointer } from '../../../engine/pointer/parsePointer';
import type { FieldPointer } from '../../../engine/recipe/types';
import { clipText } from '../../../engine/text/clipText';

const MAX_NAME_LENGTH = 40;
/** Any other name is quoted, so that it cannot be read as a path or as part of a sentence. */
const PLAIN_NAME = /^[^\s.[\]"]+$/;

function formatToken(token: string): string {
  if (token === '*') {
    return '[]';
  }
  if (parseArrayIndex(token) !== null) {
    return `[${token}]`;
  }
  const name = clipText(token, MAX_NAME_LENGTH);
  return PLAIN_NAME.test(token) ? `.${name}` : `[${JSON.stringify(name)}]`;
}

/** For example `items[].sku`. */
export function formatFieldLabel(field: FieldPointer): string {
  if (field === '') {
    return 'the whole payload';
  }
  return parsePointer(field)?.map(formatToken).join('').replace(/^\./, '') ?? field;
}
