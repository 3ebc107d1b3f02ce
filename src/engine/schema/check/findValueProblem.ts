import { compareNumbers, isIntegerNumber, isJsonNumber } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { ValueKind } from '../document/keywordSyntax';

const TYPE_NAMES: JsonValue[] = [
  'string',
  'object',
  'array',
  'boolean',
  'integer',
  'number',
  'null',
];

type ValueRule = { accepts: (value: JsonValue) => boolean; reason: string };

export function isSchema(value: JsonValue): boolean {
  return typeof value === 'boolean' || isJsonObject(value);
}

function isString(value: JsonValue): boolean {
  return typeof value === 'string';
}

function isNameList(value: JsonValue): boolean {
  return Array.isArray(value) && value.every(isString);
}

function isTypeName(value: JsonValue): boolean {
  return TYPE_NAMES.includes(value);
}

function isNonEmptyArrayOf(value: JsonValue, accepts: ValueRule['accepts']): boolean {
  return Array.isArray(value) && value.length > 0 && value.every(accepts);
}

function isObjectOf(value: JsonValue, accepts: ValueRule['accepts']): boolean {
  return isJsonObject(value) && Object.values(value).every(accepts);
}

const SCHEMA_MAP_RULE: ValueRule = {
  accepts: value => isObjectOf(value, isSchema),
  reason: 'Must be an object in which every value is a schema',
};

const STRING_RULE: ValueRule = { accepts: isString, reason: 'Must be a string' };

const VALUE_RULES: Record<ValueKind, ValueRule> = {
  schema: { accepts: isSchema, reason: 'Must be a schema: an object, true or false' },
  schemaArray: {
    accepts: value => isNonEmptyArrayOf(value, isSchema),
    reason: 'Must be an array of one or more schemas',
  },
  schemaOrSchemaArray: {
    accepts: value => isSchema(value) || isNonEmptyArrayOf(value, isSchema),
    reason: 'Must be a schema, or an array of one or more schemas',
  },
  schemaMap: SCHEMA_MAP_RULE,
  patternSchemaMap: SCHEMA_MAP_RULE,
  schemaOrNamesMap: {
    accepts: value => isObjectOf(value, member => isSchema(member) || isNameList(member)),
    reason: 'Must be an object in which every value is a schema or an array of property names',
  },
  any: { accepts: () => true, reason: '' },
  array: { accepts: Array.isArray, reason: 'Must be an array' },
  boolean: { accepts: value => typeof value === 'boolean', reason: 'Must be true or false' },
  count: {
    accepts: value =>
      isJsonNumber(value) && isIntegerNumber(value) && compareNumbers(value, 0) >= 0,
    reason: 'Must be an integer of 0 or more',
  },
  names: { accepts: isNameList, reason: 'Must be an array of property names' },
  namesMap: {
    accepts: value => isObjectOf(value, isNameList),
    reason: 'Must be an object in which every value is an array of property names',
  },
  number: { accepts: isJsonNumber, reason: 'Must be a number' },
  positiveNumber: {
    accepts: value => isJsonNumber(value) && compareNumbers(value, 0) > 0,
    reason: 'Must be a number greater than 0',
  },
  pattern: STRING_RULE,
  reference: STRING_RULE,
  string: STRING_RULE,
  types: {
    accepts: value => isTypeName(value) || isNonEmptyArrayOf(value, isTypeName),
    reason: `Must be one of ${TYPE_NAMES.join(', ')}, or an array of them`,
  },
  unimplemented: {
    accepts: () => false,
    reason: 'Its meaning in the declared draft is not supported. Update the schema to 2020-12',
  },
};

/** Returns why `value` is malformed, as text for users, or null when it has the form of `kind`. */
export function findValueProblem(value: JsonValue, kind: ValueKind): string | null {
  const rule = VALUE_RULES[kind];
  return rule.accepts(value) ? null : rule.reason;
}
