import { SCALAR_STYLE, type ScalarEvent } from 'js-yaml';

type ScalarType = 'null' | 'bool' | 'number' | 'str';

// The core schema (YAML 1.2, 10.3.2). The library's own would round numbers.
const NULL = /^(?:~|null|Null|NULL|)$/;
const BOOLEAN = /^(?:true|True|TRUE|false|False|FALSE)$/;
const DECIMAL_NUMBER = /^([-+]?)(?=\.?\d)0*(\d*)(?:\.(\d*))?([eE][-+]?\d+)?$/;
const HEXADECIMAL_OR_OCTAL_NUMBER = /^0(?:x[\da-fA-F]{1,1000}|o[0-7]{1,1000})$/;
const OTHER_NUMBER = /^(?:[-+]?\.(?:inf|Inf|INF)|\.(?:nan|NaN|NAN)|0x[\da-fA-F]+|0o[0-7]+)$/;

/** Most plain scalars are text, which their first character shows. */
const NON_STRING_START = /^(?:[-+.\d~nNtTfF]|$)/;

/** JSON has timestamps and binary values as strings, which is how they are read without a tag. */
const TYPES_BY_TAG = new Map<string, ScalarType>([
  ['!', 'str'],
  ['!!str', 'str'],
  ['!!timestamp', 'str'],
  ['!!binary', 'str'],
  ['!!null', 'null'],
  ['!!bool', 'bool'],
  ['!!int', 'number'],
  ['!!float', 'number'],
]);

function resolveType(value: string): ScalarType {
  if (!NON_STRING_START.test(value)) {
    return 'str';
  }
  if (NULL.test(value)) {
    return 'null';
  }
  if (BOOLEAN.test(value)) {
    return 'bool';
  }
  return DECIMAL_NUMBER.test(value) || OTHER_NUMBER.test(value) ? 'number' : 'str';
}

/** Respells a number for JSON, without rounding. Null if JSON has none. */
function convertNumber(value: string): string | null {
  const match = DECIMAL_NUMBER.exec(value);
  if (match === null) {
    return HEXADECIMAL_OR_OCTAL_NUMBER.test(value) ? BigInt(value).toString() : null;
  }
  const [, sign, integer, fraction, exponent = ''] = match;
  return `${sign === '-' ? '-' : ''}${integer || '0'}${fraction ? `.${fraction}` : ''}${exponent}`;
}

/** True when JSON has the type that `tag` names, and `value` is of that type. */
export function isScalarTagSupported(tag: string, value: string): boolean {
  const type = TYPES_BY_TAG.get(tag);
  return type === 'str' || type === resolveType(value);
}

/** Returns the JSON text, or null for a number that JSON lacks. `tag` is supported or empty. */
export function convertYamlScalar(scalar: ScalarEvent, value: string, tag: string): string | null {
  const implicitType = scalar.style === SCALAR_STYLE.PLAIN ? resolveType(value) : 'str';
  switch (TYPES_BY_TAG.get(tag) ?? implicitType) {
    case 'str':
      return JSON.stringify(value);
    case 'null':
      return 'null';
    case 'bool':
      return value.toLowerCase();
    case 'number':
      return convertNumber(value);
  }
}
