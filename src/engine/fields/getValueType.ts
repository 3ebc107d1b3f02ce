import { isIntegerNumber } from '../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';
import type { ValueType } from './types';

export function getValueType(value: JsonValue): ValueType {
  const type = getJsonType(value);
  return type === 'number' && isIntegerNumber(value as JsonNumber) ? 'integer' : type;
}
