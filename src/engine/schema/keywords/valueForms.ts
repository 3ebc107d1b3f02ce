import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { compareNumbers, isIntegerNumber, isJsonNumber } from '../../json/numbers/numbers';
import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SubschemaVisitor, ValueForm } from '../document/keywordSyntax';
import { isSchema } from '../document/SchemaNode';

function isString(value: JsonValue): value is string {
  return typeof value === 'string';
}

function isNameList(value: JsonValue): value is string[] {
  return Array.isArray(value) && value.every(isString);
}

function isSchemaArray(value: JsonValue): value is JsonValue[] {
  return Array.isArray(value) && value.length > 0 && value.every(isSchema);
}

function createMapTest(accepts: (member: JsonValue) => boolean): ValueForm<JsonObject>['accepts'] {
  return (value): value is JsonObject => isJsonObject(value) && Object.values(value).every(accepts);
}

function visitItems(value: JsonValue, visit: SubschemaVisitor): void {
  if (Array.isArray(value)) {
    for (let index = 0; index < value.length; index++) {
      visit(value[index], String(index));
    }
  }
}

function visitMembers(value: JsonValue, visit: SubschemaVisitor): void {
  if (isJsonObject(value)) {
    for (const key in value) {
      visit(value[key], key);
    }
  }
}

export const SCHEMA: ValueForm = {
  accepts: isSchema,
  reason: 'Must be a schema: an object, true or false',
  forEachSubschema: (value, visit) => visit(value, null),
};

export const SCHEMA_ARRAY: ValueForm<JsonValue[]> = {
  accepts: isSchemaArray,
  reason: 'Must be an array of one or more schemas',
  forEachSubschema: visitItems,
};

export const SCHEMA_OR_SCHEMA_ARRAY: ValueForm = {
  accepts: value => isSchema(value) || isSchemaArray(value),
  reason: 'Must be a schema, or an array of one or more schemas',
  forEachSubschema: (value, visit) =>
    Array.isArray(value) ? visitItems(value, visit) : visit(value, null),
};

export const SCHEMA_MAP: ValueForm<JsonObject> = {
  accepts: createMapTest(isSchema),
  reason: 'Must be an object in which every value is a schema',
  forEachSubschema: visitMembers,
};

export const SCHEMA_OR_NAMES_MAP: ValueForm<JsonObject> = {
  accepts: createMapTest(member => isSchema(member) || isNameList(member)),
  reason: 'Must be an object in which every value is a schema or an array of property names',
  isComparedWhole: true,
  forEachSubschema: (value, visit) =>
    visitMembers(value, (member, key) => {
      if (!Array.isArray(member)) {
        visit(member, key);
      }
    }),
};

export const NAMES: ValueForm<string[]> = {
  accepts: isNameList,
  reason: 'Must be an array of property names',
};

export const NAMES_MAP: ValueForm<JsonObject> = {
  accepts: createMapTest(isNameList),
  reason: 'Must be an object in which every value is an array of property names',
};

export const COUNT: ValueForm<JsonNumber> = {
  accepts: (value): value is JsonNumber =>
    isJsonNumber(value) && isIntegerNumber(value) && compareNumbers(value, 0) >= 0,
  reason: 'Must be an integer of 0 or more',
};

export const BOOLEAN: ValueForm<boolean> = {
  accepts: value => typeof value === 'boolean',
  reason: 'Must be true or false',
};

export const NUMBER: ValueForm<JsonNumber> = { accepts: isJsonNumber, reason: 'Must be a number' };
export const STRING: ValueForm<string> = { accepts: isString, reason: 'Must be a string' };
export const ARRAY: ValueForm<JsonValue[]> = { accepts: Array.isArray, reason: 'Must be an array' };
