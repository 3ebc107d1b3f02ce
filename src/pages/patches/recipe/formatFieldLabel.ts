import { formatMemberStep } from '../../../engine/fields/formatMemberStep';
import { parseArrayIndex, parsePointer } from '../../../engine/pointer/parsePointer';
import type { FieldPointer } from '../../../engine/recipe/types';
import { clipText } from '../../../engine/text/clipText';

const MAX_NAME_LENGTH = 40;

function formatToken(token: string): string {
  if (token === '*') {
    return '[]';
  }
  if (parseArrayIndex(token) !== null) {
    return `[${token}]`;
  }
  return formatMemberStep(clipText(token, MAX_NAME_LENGTH));
}

/** For example `items[].sku`. */
export function formatFieldLabel(field: FieldPointer): string {
  if (field === '') {
    return 'the whole payload';
  }
  return parsePointer(field)?.map(formatToken).join('').replace(/^\./, '') ?? field;
}
