import { getLastToken } from '../../../pointer/splitPointer';
import { clipText } from '../../../text/clipText';
import type { FieldPointer, ValueText } from '../../types';

const MAX_LENGTH = 40;

export function formatName(name: string): string {
  return name === '' ? '""' : clipText(name, MAX_LENGTH);
}

export function formatValue(valueText: ValueText): string {
  return clipText(valueText, MAX_LENGTH);
}

export function quoteFieldName(field: FieldPointer): string {
  return `“${clipText(getLastToken(field), MAX_LENGTH)}”`;
}
