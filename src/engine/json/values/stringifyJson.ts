import { ExactNumber } from '../numbers/ExactNumber';
import type { JsonValue } from '../types';
import { mapInLoop } from './mapInLoop';

function stringifyValue(value: JsonValue, indentUnit: string, lineStart: string): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value);
  }
  if (value instanceof ExactNumber) {
    return value.text;
  }
  const childLineStart = lineStart + indentUnit;
  const colon = indentUnit === '' ? ':' : ': ';
  const stringifyChild = (child: JsonValue): string =>
    stringifyValue(child, indentUnit, childLineStart);
  const children = Array.isArray(value)
    ? mapInLoop(value, stringifyChild)
    : mapInLoop(
        Object.keys(value),
        key => JSON.stringify(key) + colon + stringifyChild(value[key]),
      );
  const content =
    children.length === 0 ? '' : childLineStart + children.join(',' + childLineStart) + lineStart;
  return Array.isArray(value) ? `[${content}]` : `{${content}}`;
}

/** Like `JSON.stringify(value, null, indent)`, but an exact number keeps its source text. */
export function stringifyJson(value: JsonValue, indent: number | string = 0): string {
  const indentUnit = typeof indent === 'number' ? ' '.repeat(indent) : indent;
  return stringifyValue(value, indentUnit, indentUnit === '' ? '' : '\n');
}
