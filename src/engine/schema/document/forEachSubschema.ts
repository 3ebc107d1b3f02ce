import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { ValueKind } from './keywordSyntax';

/** `key` is the member name or array index, or null when the keyword's value is the subschema. */
export type SubschemaVisitor = (subschema: JsonValue, key: string | null) => void;

/** Visits the subschemas in a keyword's value. A value of the wrong form holds none. */
export function forEachSubschema(value: JsonValue, kind: ValueKind, visit: SubschemaVisitor): void {
  switch (kind) {
    case 'schema':
      return visit(value, null);
    case 'schemaArray':
      return visitItems(value, visit);
    case 'schemaOrSchemaArray':
      return Array.isArray(value) ? visitItems(value, visit) : visit(value, null);
    case 'schemaMap':
    case 'patternSchemaMap':
      return visitMembers(value, visit);
    case 'schemaOrNamesMap':
      return visitMembers(value, (member, key) => {
        if (!Array.isArray(member)) {
          visit(member, key);
        }
      });
  }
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
